//! Selects the best stations around a position by distance and price.

use geodesy::Coordinate;
use itertools::Itertools;

use crate::spatial::{CandidateTree, Origin};

mod spatial;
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

impl Candidate {
    fn is_same_site(&self, other: &Self) -> bool {
        self.operator_index == other.operator_index
            && self.coordinate.measure_distance_km(other.coordinate) <= SITE_RADIUS_KM
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct RankedStation {
    pub station_index: usize,
    pub distance_km: f64,
    /// From 0 to 1, lowest first; `None` for a station without a price.
    pub score: Option<f64>,
}

impl RankedStation {
    fn new(candidate: &Candidate, distance_km: f64, score: Option<f64>) -> Self {
        Self {
            station_index: candidate.station_index,
            distance_km,
            score,
        }
    }

    fn get_sort_key(&self) -> (Option<f64>, f64, usize) {
        (self.score, self.distance_km, self.station_index)
    }
}

/// A spatial index of the candidates for one charging kind.
///
/// Among stations of one price, the nearer one scores lower. So merging one nearest-first search
/// per price yields stations in rank order, without scoring every station in the radius.
#[derive(Default)]
pub struct RankingIndex {
    /// By ascending price.
    trees_by_price: Vec<(f64, CandidateTree)>,
    priced: CandidateTree,
    unpriced: CandidateTree,
}

impl RankingIndex {
    pub fn new(candidates: Vec<Candidate>) -> Self {
        let get_price = |candidate: &Candidate| candidate.price_try_per_kwh.unwrap_or_default();
        let (mut priced, unpriced): (Vec<_>, Vec<_>) = candidates
            .into_iter()
            .partition(|candidate| candidate.price_try_per_kwh.is_some());
        priced.sort_by(|first, second| get_price(first).total_cmp(&get_price(second)));
        let trees_by_price = priced
            .chunk_by(|first, second| get_price(first) == get_price(second))
            .map(|group| (get_price(&group[0]), CandidateTree::new(group)));
        Self {
            trees_by_price: trees_by_price.collect(),
            priced: CandidateTree::new(&priced),
            unpriced: CandidateTree::new(&unpriced),
        }
    }

    /// Returns the three lowest-scoring sites within [`SEARCH_RADIUS_KM`] of `origin`.
    pub fn rank_priced_stations(&self, origin: Coordinate) -> Vec<RankedStation> {
        let origin = Origin::from(origin);
        let max_distance_km = self.priced.measure_max_distance_km(origin);
        let max_price = self
            .trees_by_price
            .iter()
            .rfind(|(_, tree)| tree.list_nearest(origin).next().is_some())
            .map_or(0.0, |(price, _)| *price);
        let searches = self.trees_by_price.iter().map(|(price, tree)| {
            let search = tree
                .list_nearest(origin)
                .map(move |(candidate, distance_km)| {
                    let score = DISTANCE_WEIGHT * normalize_term(distance_km, max_distance_km)
                        + PRICE_WEIGHT * normalize_term(*price, max_price);
                    (
                        candidate,
                        RankedStation::new(candidate, distance_km, Some(score)),
                    )
                });
            // The merge moves searches within its heap, and an unboxed search is large.
            Box::new(search)
        });
        let stations =
            searches.kmerge_by(|first, second| first.1.get_sort_key() < second.1.get_sort_key());
        select_sites(stations, RANKED_COUNT)
    }

    /// Returns the ten nearest sites without a price within [`SEARCH_RADIUS_KM`] of `origin`.
    pub fn list_unpriced_stations(&self, origin: Coordinate) -> Vec<RankedStation> {
        let stations = self
            .unpriced
            .list_nearest(origin.into())
            .map(|(candidate, distance_km)| {
                (candidate, RankedStation::new(candidate, distance_km, None))
            });
        select_sites(stations, UNPRICED_COUNT)
    }
}

fn normalize_term(value: f64, maximum: f64) -> f64 {
    if maximum > 0.0 { value / maximum } else { 0.0 }
}

/// Takes the first `count` stations that are not at the site of one already taken.
fn select_sites<'a>(
    stations: impl Iterator<Item = (&'a Candidate, RankedStation)>,
    count: usize,
) -> Vec<RankedStation> {
    let mut sites: Vec<&Candidate> = Vec::new();
    let mut selected = Vec::new();
    for (candidate, station) in stations {
        if !sites.iter().any(|site| site.is_same_site(candidate)) {
            sites.push(candidate);
            selected.push(station);
        }
        if selected.len() == count {
            break;
        }
    }
    selected
}
