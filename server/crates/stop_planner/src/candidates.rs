//! Prunes a route's chargers to a few dozen, and measures the detour of each.

use std::collections::BTreeMap;

use crate::consumption::Usage;
use crate::corridor::{CorridorCharger, find_corridor_chargers};
use crate::leg::{Leg, Waypoint};
use crate::line_usage::LineUsage;
use crate::rules::{MAX_DETOUR_KM, MAX_ENDPOINT_GAP_KM};
use crate::trip::Trip;

/// The route is cut into about this many sections, and each contributes its best charger.
const SECTION_COUNT: usize = 24;
const MIN_SECTION_KM: f64 = 10.0;
const MAX_SECTION_KM: f64 = 40.0;

/// Bound on the detours measured in one section.
const MAX_MEASUREMENTS_PER_SECTION: usize = 3;

/// A smaller possible gain does not justify measuring another detour.
const SCORE_TOLERANCE_MIN: f64 = 1.0;

/// The chargers at both ends of a longer stretch without any are kept, however slow.
const GAP_KM: f64 = 40.0;

/// A detour is measured between the points of the line this far before and after the charger.
const DETOUR_REACH_KM: f64 = 10.0;

/// Assumed before a detour is measured: out and back at 40 km/h.
const DETOUR_MIN_PER_OFFSET_KM: f64 = 3.0;

/// The charge that a stop is assumed to add when chargers are ranked.
const TYPICAL_ADDED_PCT: f64 = 50.0;

/// Ranks a last-resort charger behind every other in its section.
const LAST_RESORT_PENALTY_MIN: f64 = 1e4;

/// A charger, with the usage from the origin to it and the usage from which the line continues.
/// Their difference is the detour.
#[derive(Clone, Copy, Debug)]
pub(crate) struct Candidate {
    pub charger_index: usize,
    pub at_km: f64,
    pub arrival: Usage,
    pub departure: Usage,
    pub is_last_resort: bool,
}

pub(crate) struct CandidateSelector<'a> {
    trip: &'a Trip<'a>,
    line: &'a LineUsage<'a>,
    corridor: Vec<CorridorCharger>,
    /// Keyed by index in `corridor`, and so ordered along the line.
    measured: BTreeMap<usize, Candidate>,
}

impl<'a> CandidateSelector<'a> {
    pub fn new(trip: &'a Trip<'a>, direct_leg: &Leg, line: &'a LineUsage<'a>) -> Self {
        let mut corridor =
            find_corridor_chargers(trip.chargers, &direct_leg.points, 0.0..f64::INFINITY);
        corridor.retain(|charger| trip.is_stop_allowed(charger.index));
        let mut selector = Self {
            trip,
            line,
            corridor,
            measured: BTreeMap::new(),
        };
        for corridor_index in 0..selector.corridor.len() {
            if selector.corridor.len() <= SECTION_COUNT || selector.is_beside_gap(corridor_index) {
                selector.measure_candidate(corridor_index);
            }
        }
        selector
    }

    /// Keeps a charger as a candidate, if it lies beside the line.
    pub fn include_charger(&mut self, charger_index: usize) {
        if let Some(corridor_index) = self
            .corridor
            .iter()
            .position(|charger| charger.index == charger_index)
        {
            self.measure_candidate(corridor_index);
        }
    }

    /// Adds each section's best charger at `minutes_per_try`, and returns all candidates so far.
    pub fn select_candidates(&mut self, minutes_per_try: f64) -> Vec<Candidate> {
        let section_km = (self.line.get_length_km() / SECTION_COUNT as f64)
            .clamp(MIN_SECTION_KM, MAX_SECTION_KM);
        let mut start = 0;
        while start < self.corridor.len() {
            let end_km = self.corridor[start].at_km + section_km;
            let end = self
                .corridor
                .partition_point(|charger| charger.at_km < end_km);
            self.measure_section(start..end, minutes_per_try);
            start = end;
        }
        self.measured.values().copied().collect()
    }

    fn is_beside_gap(&self, corridor_index: usize) -> bool {
        let at_km = self.corridor[corridor_index].at_km;
        [corridor_index.checked_sub(1), Some(corridor_index + 1)]
            .into_iter()
            .any(|neighbour| {
                neighbour
                    .and_then(|neighbour| self.corridor.get(neighbour))
                    .is_none_or(|neighbour| (neighbour.at_km - at_km).abs() > GAP_KM)
            })
    }

    /// Measures chargers in order of estimated score, until none is likely to have the lowest.
    fn measure_section(&mut self, corridor_indexes: std::ops::Range<usize>, minutes_per_try: f64) {
        let mut estimates: Vec<(f64, usize)> = corridor_indexes
            .map(|corridor_index| {
                let charger = self.corridor[corridor_index];
                let detour_min = charger.offset_km * DETOUR_MIN_PER_OFFSET_KM;
                let is_residential = self.trip.get_charger(charger.index).is_residential;
                let score = self.score_stop(charger.index, is_residential, minutes_per_try);
                (score + detour_min, corridor_index)
            })
            .collect();
        estimates.sort_unstable_by(|first, second| {
            first.0.total_cmp(&second.0).then(first.1.cmp(&second.1))
        });

        let mut best_score = f64::INFINITY;
        for (estimated_score, corridor_index) in
            estimates.into_iter().take(MAX_MEASUREMENTS_PER_SECTION)
        {
            if best_score <= estimated_score + SCORE_TOLERANCE_MIN {
                break;
            }
            let candidate = self.measure_candidate(corridor_index);
            let detour_min = candidate.arrival.duration_min - candidate.departure.duration_min;
            let score = self.score_stop(
                candidate.charger_index,
                candidate.is_last_resort,
                minutes_per_try,
            );
            best_score = best_score.min(score + detour_min);
        }
    }

    /// The objective of a typical stop, in minutes and without its detour.
    fn score_stop(&self, charger_index: usize, is_last_resort: bool, minutes_per_try: f64) -> f64 {
        let trip = self.trip;
        let mut score = trip
            .curve
            .estimate_typical_stop_min(trip.get_charger(charger_index).power_kw);
        if minutes_per_try > 0.0 {
            let price = trip.get_assumed_price_try_per_kwh(charger_index);
            score += minutes_per_try * trip.calculate_cost_try(TYPICAL_ADDED_PCT, price);
        }
        if is_last_resort {
            score += LAST_RESORT_PENALTY_MIN;
        }
        score
    }

    fn measure_candidate(&mut self, corridor_index: usize) -> Candidate {
        let (trip, line) = (self.trip, self.line);
        let CorridorCharger { index, at_km, .. } = self.corridor[corridor_index];
        *self.measured.entry(corridor_index).or_insert_with(|| {
            let waypoint = trip.get_waypoint(index);
            let [(before_km, before), (after_km, after)] = line
                .find_enclosing_points(at_km - DETOUR_REACH_KM, at_km + DETOUR_REACH_KM)
                .map(|(point_km, coordinate)| {
                    let anchor =
                        Waypoint::snap_to_road(trip.graph, coordinate, MAX_ENDPOINT_GAP_KM);
                    (point_km, anchor.unwrap_or(*waypoint))
                });
            let arrival = line.get_usage(before_km) + trip.measure_usage(&before, waypoint);
            let departure = line.get_usage(after_km) - trip.measure_usage(waypoint, &after);
            let detour_km = arrival.distance_km - departure.distance_km;
            Candidate {
                charger_index: index,
                at_km,
                arrival,
                departure,
                is_last_resort: trip.get_charger(index).is_residential || detour_km > MAX_DETOUR_KM,
            }
        })
    }
}
