//! Selects the best stations around a position by distance and price.

use std::cmp::Ordering;

use geodesy::{Coordinate, EARTH_RADIUS_KM};
use rstar::primitives::GeomWithData;
use rstar::{PointDistance, RTree};

#[cfg(test)]
mod tests;

pub const SEARCH_RADIUS_KM: f64 = 25.0;
const RANKED_COUNT: usize = 3;
const UNPRICED_COUNT: usize = 10;
/// Stations of one operator within this distance of each other are one site.
const SITE_RADIUS_KM: f64 = 0.1;
const DISTANCE_WEIGHT: f64 = 0.5;
const PRICE_WEIGHT: f64 = 0.5;

/// A station with a connector of the ranked kind.
#[derive(Clone, Copy, Debug)]
pub struct Candidate {
    /// Identifies the station in results. The lower index wins a tie in score and distance.
    pub station_index: usize,
    /// Equal for stations of one operator.
    pub operator_index: usize,
    pub coordinate: Coordinate,
    pub price_try_per_kwh: Option<f64>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct RankedStation {
    pub station_index: usize,
    pub distance_km: f64,
    /// From 0 to 1, lowest first; `None` for a station without a price.
    pub score: Option<f64>,
}

type Entry = GeomWithData<[f64; 3], Candidate>;

/// A spatial index of the candidates for one charging kind.
#[derive(Default)]
pub struct RankingIndex {
    priced: RTree<Entry>,
    unpriced: RTree<Entry>,
}

impl RankingIndex {
    pub fn new(candidates: Vec<Candidate>) -> Self {
        let (priced, unpriced) = candidates
            .into_iter()
            .map(|candidate| Entry::new(candidate.coordinate.to_cartesian_km(), candidate))
            .partition(|entry| entry.data.price_try_per_kwh.is_some());
        Self {
            priced: RTree::bulk_load(priced),
            unpriced: RTree::bulk_load(unpriced),
        }
    }

    /// Returns the three lowest-scoring sites within [`SEARCH_RADIUS_KM`] of `origin`.
    pub fn rank_priced_stations(&self, origin: Coordinate) -> Vec<RankedStation> {
        let mut matches = find_matches(&self.priced, origin);
        let max_distance_km = matches.iter().map(|m| m.distance_km).fold(0.0, f64::max);
        let max_price = matches
            .iter()
            .filter_map(Match::get_price)
            .fold(0.0, f64::max);
        for station in &mut matches {
            station.score = station.get_price().map(|price| {
                DISTANCE_WEIGHT * normalize_term(station.distance_km, max_distance_km)
                    + PRICE_WEIGHT * normalize_term(price, max_price)
            });
        }
        select_sites(&matches, RANKED_COUNT)
    }

    /// Returns the ten nearest sites without a price within [`SEARCH_RADIUS_KM`] of `origin`.
    pub fn list_unpriced_stations(&self, origin: Coordinate) -> Vec<RankedStation> {
        select_sites(&find_matches(&self.unpriced, origin), UNPRICED_COUNT)
    }
}

/// A candidate within the search radius.
struct Match<'a> {
    entry: &'a Entry,
    distance_km: f64,
    score: Option<f64>,
}

impl Match<'_> {
    fn get_price(&self) -> Option<f64> {
        self.entry.data.price_try_per_kwh
    }

    fn is_ranked_before(&self, other: &Self) -> bool {
        let get_key = |m: &Self| (m.score, m.distance_km, m.entry.data.station_index);
        get_key(self).partial_cmp(&get_key(other)) == Some(Ordering::Less)
    }

    fn is_same_site(&self, other: &Self) -> bool {
        let (first, second) = (&self.entry.data, &other.entry.data);
        first.operator_index == second.operator_index
            && first.coordinate.measure_distance_km(second.coordinate) <= SITE_RADIUS_KM
    }
}

fn find_matches(tree: &RTree<Entry>, origin: Coordinate) -> Vec<Match<'_>> {
    let position = origin.to_cartesian_km();
    // A chord is shorter than its arc, so the tree returns a superset of the matches.
    tree.locate_within_distance(position, SEARCH_RADIUS_KM.powi(2))
        .map(|entry| Match {
            entry,
            distance_km: convert_chord_to_arc_km(entry.distance_2(&position).sqrt()),
            score: None,
        })
        .filter(|station| station.distance_km <= SEARCH_RADIUS_KM)
        .collect()
}

/// Equals the haversine distance, with one trigonometric call instead of five.
fn convert_chord_to_arc_km(chord_km: f64) -> f64 {
    let diameter_km = 2.0 * EARTH_RADIUS_KM;
    diameter_km * (chord_km / diameter_km).asin()
}

fn normalize_term(value: f64, maximum: f64) -> f64 {
    if maximum > 0.0 { value / maximum } else { 0.0 }
}

/// Selects the first `count` matches in rank order, one per site. `count` linear scans are faster
/// than sorting thousands of matches.
fn select_sites(matches: &[Match], count: usize) -> Vec<RankedStation> {
    let mut selected: Vec<&Match> = Vec::with_capacity(count);
    while selected.len() < count {
        let mut best: Option<&Match> = None;
        for station in matches {
            if best.is_none_or(|best| station.is_ranked_before(best))
                && !selected.iter().any(|listed| listed.is_same_site(station))
            {
                best = Some(station);
            }
        }
        let Some(best) = best else { break };
        selected.push(best);
    }
    selected
        .into_iter()
        .map(|station| RankedStation {
            station_index: station.entry.data.station_index,
            distance_km: station.distance_km,
            score: station.score,
        })
        .collect()
}
