//! The standard rule: drive to the furthest reachable charger, charge to the target, repeat.

use std::rc::Rc;

use crate::itinerary::{Itinerary, Stop};
use crate::leg::Leg;
use crate::request::Mode;
use crate::rules::MIN_ADDED_PCT;
use crate::stop_search::{Diversion, StopSearch};
use crate::trip::Trip;

const FULL_PCT: f64 = 100.0;

/// Bounds the work for a target just above the reserve. The rest of the trip is then one leg.
const MAX_STOP_COUNT: usize = 50;

/// Always returns an itinerary; legs that no charger makes reachable stay in it. Outside the
/// standard mode, the stop before such a gap charges above the target, to close or narrow it.
pub(crate) fn plan_greedily(trip: &Trip, direct_leg: Rc<Leg>) -> Itinerary {
    let mut planner = GreedyPlanner {
        trip,
        completed: Itinerary::default(),
        line: direct_leg,
    };
    planner.add_stops_for_reserve();
    planner.raise_arrival_charge();
    planner.completed.legs.push(planner.line);
    planner.completed
}

struct GreedyPlanner<'a> {
    trip: &'a Trip<'a>,
    /// The stops so far and the legs that end at them.
    completed: Itinerary,
    /// From the last stop, or the origin, to the destination.
    line: Rc<Leg>,
}

impl GreedyPlanner<'_> {
    fn add_stops_for_reserve(&mut self) {
        let limits = self.trip.limits;
        let target_pct = f64::from(limits.target_pct);
        while self.get_departure_pct() < limits.get_departure_pct(&self.line.cost)
            && self.completed.stops.len() < MAX_STOP_COUNT
        {
            let search = self.start_search();
            let diversion = search
                .find_furthest_reachable(target_pct)
                .or_else(|| search.find_first_unreachable(target_pct));

            let next_leg = diversion.as_ref().map_or(&self.line, |next| &next.approach);
            let required_pct = limits.get_departure_pct(&next_leg.cost);
            if self.trip.request.mode != Mode::Standard {
                self.raise_last_stop(required_pct);
            }
            match diversion {
                Some(diversion) => self.push_stop(diversion),
                None => break,
            }
        }
    }

    /// Meets `destination_pct`, or comes as close as the chargers allow. One more stop within the
    /// target is preferred to charging above the target, and that to one more stop above it.
    fn raise_arrival_charge(&mut self) {
        let limits = self.trip.limits;
        let required_pct = limits.get_final_departure_pct(&self.line.cost);
        let departure_pct = self.get_departure_pct();
        if departure_pct >= required_pct
            || departure_pct < limits.get_departure_pct(&self.line.cost)
        {
            return;
        }

        let has_stop = !self.completed.stops.is_empty();
        if let Some(diversion) = self.start_search().find_furthest_reachable(FULL_PCT) {
            let arrival_pct = departure_pct - diversion.approach.cost.used_pct;
            let onward_required_pct = limits.get_final_departure_pct(&diversion.onward.cost);
            let is_within_target = onward_required_pct <= f64::from(limits.target_pct);
            let is_only_improvement =
                !has_stop || (required_pct > FULL_PCT && onward_required_pct < required_pct);
            let keeps_reserve = limits.get_departure_pct(&diversion.onward.cost) <= FULL_PCT;
            if (is_within_target || is_only_improvement) && keeps_reserve {
                self.push_stop(diversion);
                self.raise_last_stop(onward_required_pct.max(arrival_pct + MIN_ADDED_PCT));
                return;
            }
        }
        self.raise_last_stop(required_pct);
    }

    fn get_departure_pct(&self) -> f64 {
        self.completed
            .get_departure_pct(self.trip, self.completed.stops.len())
    }

    fn start_search(&self) -> StopSearch<'_> {
        let last_stop = self.completed.stops.last();
        StopSearch {
            trip: self.trip,
            position: last_stop.map_or(&self.trip.origin, |stop| {
                self.trip.get_waypoint(stop.charger_index)
            }),
            line: &self.line,
            departure_pct: self.get_departure_pct(),
        }
    }

    fn push_stop(&mut self, diversion: Diversion) {
        self.completed.legs.push(diversion.approach);
        self.completed.stops.push(Stop {
            charger_index: diversion.charger_index,
            charge_to_pct: self.trip.limits.target_pct,
        });
        self.line = diversion.onward;
    }

    fn raise_last_stop(&mut self, required_pct: f64) {
        if let Some(stop) = self.completed.stops.last_mut() {
            stop.charge_to_pct = stop
                .charge_to_pct
                .max(required_pct.min(FULL_PCT).ceil() as u8);
        }
    }
}
