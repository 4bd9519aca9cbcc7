//! A sequence of legs and stops, and the charge that it leaves at each.

use std::rc::Rc;

use crate::leg::Leg;
use crate::rules::{LegCost, STOP_OVERHEAD_MIN};
use crate::trip::Trip;

#[derive(Clone, Copy, Debug)]
pub(crate) struct Stop {
    /// Index in the `ChargerIndex`.
    pub charger_index: usize,
    pub charge_to_pct: u8,
}

/// `legs[n]` ends at `stops[n]`, and the last leg at the destination.
#[derive(Clone, Default)]
pub(crate) struct Itinerary {
    pub legs: Vec<Rc<Leg>>,
    pub stops: Vec<Stop>,
}

impl Itinerary {
    pub fn get_departure_pct(&self, trip: &Trip, leg_index: usize) -> f64 {
        match leg_index.checked_sub(1) {
            Some(stop_index) => f64::from(self.stops[stop_index].charge_to_pct),
            None => trip.limits.start_pct,
        }
    }

    /// Zero where the battery runs out on the leg.
    pub fn get_arrival_pct(&self, trip: &Trip, leg_index: usize) -> f64 {
        (self.get_departure_pct(trip, leg_index) - self.legs[leg_index].cost.used_pct).max(0.0)
    }

    pub fn get_final_arrival_pct(&self, trip: &Trip) -> f64 {
        self.get_arrival_pct(trip, self.stops.len())
    }

    pub fn is_leg_reachable(&self, trip: &Trip, leg_index: usize) -> bool {
        self.get_departure_pct(trip, leg_index)
            >= trip.limits.get_departure_pct(&self.legs[leg_index].cost)
    }

    /// The indexes of the unreachable legs.
    pub fn list_gaps(&self, trip: &Trip) -> Vec<usize> {
        (0..self.legs.len())
            .filter(|&leg_index| !self.is_leg_reachable(trip, leg_index))
            .collect()
    }

    /// The chargers at the start and end of a leg; `None` for the origin and the destination.
    pub fn get_leg_chargers(&self, leg_index: usize) -> [Option<usize>; 2] {
        [leg_index.checked_sub(1), Some(leg_index)]
            .map(|stop_index| Some(self.stops.get(stop_index?)?.charger_index))
    }

    pub fn calculate_totals(&self, trip: &Trip) -> Totals {
        let costs = self.legs.iter().map(|leg| leg.cost);
        Totals::from_legs(trip, costs, &self.stops)
    }
}

/// The figures by which two itineraries are compared.
#[derive(Clone, Copy, Debug, Default)]
pub(crate) struct Totals {
    pub unreachable_count: usize,
    pub misses_destination_pct: bool,
    pub above_target_count: usize,
    pub duration_min: f64,
    /// Counts an unknown price as the highest known one.
    pub assumed_cost_try: f64,
}

impl Totals {
    /// The departures from the rules, worst kind first. They outrank time and price.
    pub fn count_violations(&self) -> (usize, bool, usize) {
        (
            self.unreachable_count,
            self.misses_destination_pct,
            self.above_target_count,
        )
    }

    pub fn from_legs(
        trip: &Trip,
        leg_costs: impl Iterator<Item = LegCost>,
        stops: &[Stop],
    ) -> Self {
        let mut totals = Self::default();
        let mut charge_pct = trip.limits.start_pct;
        for (leg_index, cost) in leg_costs.enumerate() {
            totals.duration_min += cost.duration_min;
            totals.unreachable_count +=
                usize::from(charge_pct < trip.limits.get_departure_pct(&cost));
            let Some(stop) = stops.get(leg_index) else {
                totals.misses_destination_pct =
                    charge_pct < trip.limits.get_final_departure_pct(&cost);
                break;
            };
            let arrival_pct = (charge_pct - cost.used_pct).max(0.0);
            charge_pct = f64::from(stop.charge_to_pct);
            let times = trip.tabulate_charging_times(stop.charger_index);
            let price = trip.get_assumed_price_try_per_kwh(stop.charger_index);
            totals.above_target_count += usize::from(stop.charge_to_pct > trip.limits.target_pct);
            totals.duration_min +=
                times.estimate_charge_minutes(arrival_pct, charge_pct) + STOP_OVERHEAD_MIN;
            totals.assumed_cost_try += trip.calculate_cost_try(charge_pct - arrival_pct, price);
        }
        totals
    }
}
