//! Searches one route line for the next stop, measuring each candidate by road.

use std::rc::Rc;

use crate::corridor::{CorridorCharger, find_corridor_chargers};
use crate::leg::{Leg, Waypoint};
use crate::rules::{CORRIDOR_KM, MAX_DETOUR_KM, MIN_ADDED_PCT};
use crate::trip::Trip;

/// Length of line whose chargers are listed at a time.
const WINDOW_KM: f64 = 30.0;

/// Bound on the chargers compared at the far side of a gap.
const MAX_GAP_CANDIDATE_COUNT: usize = 8;

/// A possible stop, with the roads to it and from it to the destination.
pub(crate) struct Diversion {
    pub charger_index: usize,
    pub approach: Rc<Leg>,
    pub onward: Rc<Leg>,
}

/// A departure from `position` along `line`, which ends at the destination.
pub(crate) struct StopSearch<'a> {
    pub trip: &'a Trip<'a>,
    pub position: &'a Waypoint,
    pub line: &'a Leg,
    pub departure_pct: f64,
}

impl StopSearch<'_> {
    /// The reachable charger furthest along the line at which charging to `charge_to_pct` helps.
    /// A residential charger, or one that needs a long detour, is returned only if no other is.
    pub fn find_furthest_reachable(&self, charge_to_pct: f64) -> Option<Diversion> {
        if self.departure_pct <= self.trip.limits.reserve_pct {
            return None;
        }
        let mut last_resort = None;
        let mut window_end_km = self.find_range_km().next_up();
        while window_end_km > 0.0 {
            let candidates = self.list_candidates(window_end_km - WINDOW_KM, window_end_km);
            window_end_km -= WINDOW_KM;
            for candidate in candidates.iter().rev() {
                let is_residential = self.trip.get_charger(candidate.index).is_residential;
                if (is_residential && last_resort.is_some())
                    || !self.trip.is_stop_allowed(candidate.index)
                {
                    continue;
                }
                let Some(approach) = self.find_reachable_approach(candidate) else {
                    continue;
                };
                let Some(diversion) = self.complete_diversion(candidate, approach, charge_to_pct)
                else {
                    continue;
                };
                if !is_residential && self.measure_detour_km(&diversion) <= MAX_DETOUR_KM {
                    return Some(diversion);
                }
                last_resort.get_or_insert(diversion);
            }
        }
        last_resort
    }

    /// The charger beyond the range that needs the least charge, unless the destination needs less.
    pub fn find_first_unreachable(&self, charge_to_pct: f64) -> Option<Diversion> {
        let range_km = self.find_range_km();
        let mut nearest: Option<Diversion> = None;
        let mut beyond_range_count = 0;
        let estimate_distance_km =
            |candidate: &CorridorCharger| candidate.at_km + candidate.offset_km;
        let mut candidates = self.list_candidates((range_km - WINDOW_KM).max(0.0), f64::INFINITY);
        candidates.sort_by(|first, second| {
            estimate_distance_km(first).total_cmp(&estimate_distance_km(second))
        });
        for candidate in candidates {
            let best = nearest
                .as_ref()
                .map_or(self.line.cost, |best| best.approach.cost);
            if estimate_distance_km(&candidate) - CORRIDOR_KM > best.distance_km
                || beyond_range_count == MAX_GAP_CANDIDATE_COUNT
            {
                break;
            }
            if !self.trip.is_stop_allowed(candidate.index) {
                continue;
            }
            let approach = self.find_approach(&candidate);
            if self.is_reachable(&approach) {
                continue;
            }
            if approach.cost.peak_used_pct < best.peak_used_pct {
                nearest = self
                    .complete_diversion(&candidate, approach, charge_to_pct)
                    .or(nearest);
            }
            beyond_range_count += usize::from(nearest.is_some() && candidate.at_km >= range_km);
        }
        nearest
    }

    /// Distance along the line at which the charge first falls to the reserve.
    fn find_range_km(&self) -> f64 {
        let available_pct = self.departure_pct - self.trip.limits.reserve_pct;
        if available_pct <= 0.0 {
            return 0.0;
        }
        let mut usages = self.trip.consumption.trace_usage(&self.line.points);
        let mut previous = usages.next().unwrap_or_default();
        for usage in usages {
            if usage.get_used_pct() > available_pct {
                let fraction = (available_pct - previous.get_used_pct())
                    / (usage.get_used_pct() - previous.get_used_pct());
                return previous.interpolate_usage(usage, fraction).distance_km;
            }
            previous = usage;
        }
        previous.distance_km
    }

    fn list_candidates(&self, from_km: f64, to_km: f64) -> Vec<CorridorCharger> {
        find_corridor_chargers(self.trip.chargers, &self.line.points, from_km..to_km)
    }

    fn find_approach(&self, candidate: &CorridorCharger) -> Rc<Leg> {
        self.trip
            .find_leg(self.position, self.trip.get_waypoint(candidate.index))
    }

    fn find_reachable_approach(&self, candidate: &CorridorCharger) -> Option<Rc<Leg>> {
        let trip = self.trip;
        let max_km = trip
            .consumption
            .get_flat_range_km(self.departure_pct - trip.limits.reserve_pct);
        trip.find_leg_within(self.position, trip.get_waypoint(candidate.index), max_km)
            .filter(|approach| self.is_reachable(approach))
    }

    fn is_reachable(&self, approach: &Leg) -> bool {
        self.departure_pct >= self.trip.limits.get_departure_pct(&approach.cost)
    }

    /// `None` unless the stop adds charge and raises the charge projected at the destination. The
    /// second test rules out a stop that only restores what its own detour used.
    fn complete_diversion(
        &self,
        candidate: &CorridorCharger,
        approach: Rc<Leg>,
        charge_to_pct: f64,
    ) -> Option<Diversion> {
        if self.departure_pct - approach.cost.used_pct + MIN_ADDED_PCT >= charge_to_pct {
            return None;
        }
        let waypoint = self.trip.get_waypoint(candidate.index);
        let onward = self.trip.find_leg(waypoint, &self.trip.destination);
        let gain_pct =
            (charge_to_pct - onward.cost.used_pct) - (self.departure_pct - self.line.cost.used_pct);
        (gain_pct > MIN_ADDED_PCT).then_some(Diversion {
            charger_index: candidate.index,
            approach,
            onward,
        })
    }

    fn measure_detour_km(&self, diversion: &Diversion) -> f64 {
        diversion.approach.cost.distance_km + diversion.onward.cost.distance_km
            - self.line.cost.distance_km
    }
}
