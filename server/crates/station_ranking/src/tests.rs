use geodesy::KM_PER_DEGREE;
use proptest::prelude::*;

use super::*;

const ORIGIN: Coordinate = Coordinate::new(41.0, 29.0);

/// A station of its own operator, `distance_km` north of `ORIGIN`.
fn build_candidate(station_index: usize, distance_km: f64, price: Option<f64>) -> Candidate {
    Candidate {
        station_index,
        operator_index: station_index,
        coordinate: Coordinate::new(ORIGIN.lat + distance_km / KM_PER_DEGREE, ORIGIN.lng),
        price_try_per_kwh: price,
    }
}

fn rank_candidates(candidates: Vec<Candidate>) -> Vec<RankedStation> {
    RankingIndex::new(candidates).rank_priced_stations(ORIGIN)
}

fn get_indexes(stations: &[RankedStation]) -> Vec<usize> {
    stations
        .iter()
        .map(|station| station.station_index)
        .collect()
}

#[test]
fn weights_distance_and_price_equally() {
    let ranked = rank_candidates(vec![
        build_candidate(0, 5.0, Some(20.0)),
        build_candidate(1, 10.0, Some(5.0)),
    ]);

    assert_eq!(get_indexes(&ranked), [1, 0]);
    assert!((ranked[0].score.unwrap() - 0.625).abs() < 1e-9);
    assert!((ranked[1].score.unwrap() - 0.75).abs() < 1e-9);
}

#[test]
fn excludes_stations_beyond_25_km() {
    let ranked = rank_candidates(vec![
        build_candidate(0, 24.999, Some(10.0)),
        build_candidate(1, 25.001, Some(1.0)),
    ]);

    assert_eq!(get_indexes(&ranked), [0]);
}

#[test]
fn computes_maxima_over_scored_candidates_only() {
    let ranked = rank_candidates(vec![
        build_candidate(0, 5.0, Some(10.0)),
        build_candidate(1, 20.0, None),
        build_candidate(2, 30.0, Some(50.0)),
    ]);

    assert_eq!(ranked[0].score, Some(1.0));
}

#[test]
fn zero_maximum_makes_its_term_zero() {
    let ranked = rank_candidates(vec![build_candidate(0, 0.0, Some(0.0))]);

    assert_eq!(ranked[0].score, Some(0.0));
}

#[test]
fn breaks_score_tie_by_distance() {
    let ranked = rank_candidates(vec![
        build_candidate(0, 10.0, Some(0.0)),
        build_candidate(1, 0.0, Some(10.0)),
    ]);

    assert_eq!(ranked[0].score, ranked[1].score);
    assert_eq!(get_indexes(&ranked), [1, 0]);
}

#[test]
fn breaks_distance_tie_by_index() {
    let ranked = rank_candidates(vec![
        build_candidate(7, 3.0, Some(10.0)),
        build_candidate(2, 3.0, Some(10.0)),
    ]);

    assert_eq!(get_indexes(&ranked), [2, 7]);
}

#[test]
fn lists_ten_nearest_unpriced_stations() {
    let candidates = (0..12).map(|index| build_candidate(index, 12.0 - index as f64, None));

    let unpriced = RankingIndex::new(candidates.collect()).list_unpriced_stations(ORIGIN);

    assert_eq!(get_indexes(&unpriced), [11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
}

#[test]
fn lists_one_unpriced_station_per_site() {
    let candidates = [(0, 1.0), (1, 1.07), (2, 1.14)].map(|(index, distance_km)| Candidate {
        operator_index: 0,
        ..build_candidate(index, distance_km, None)
    });

    let unpriced = RankingIndex::new(candidates.into()).list_unpriced_stations(ORIGIN);

    assert_eq!(get_indexes(&unpriced), [0, 2]);
}

proptest! {
    #[test]
    fn max_distance_equals_linear_scan(offsets in prop::collection::vec((-0.4..0.4, -0.4..0.4), 0..300)) {
        let candidates: Vec<_> = offsets.into_iter()
            .map(|(lat_offset, lng_offset)| Candidate {
                coordinate: Coordinate::new(ORIGIN.lat + lat_offset, ORIGIN.lng + lng_offset),
                ..build_candidate(0, 0.0, None)
            })
            .collect();
        let expected_km = candidates.iter()
            .map(|candidate| ORIGIN.measure_distance_km(candidate.coordinate))
            .filter(|distance_km| *distance_km <= SEARCH_RADIUS_KM)
            .fold(0.0, f64::max);

        let max_distance_km = CandidateTree::new(&candidates).measure_max_distance_km(ORIGIN.into());

        prop_assert!((max_distance_km - expected_km).abs() < 1e-6);
    }
}
