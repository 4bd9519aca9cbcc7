//! The legs between candidates: estimated from the route line, and verified by road once chosen.

use std::collections::HashMap;
use std::rc::Rc;

use crate::candidates::Candidate;
use crate::consumption::Usage;
use crate::itinerary::{Itinerary, Stop, Totals};
use crate::leg::{Leg, Waypoint};
use crate::line_usage::LineUsage;
use crate::optimizer::{ChargingProblem, ScheduledStop, StopOption};
use crate::rules::{ChargeLimits, LegCost};
use crate::trip::Trip;

/// Bound on the rounds of solving and verifying.
const MAX_VERIFICATION_ROUNDS: usize = 4;

/// Lets a schedule match an arrival charge that another has attained, despite rounding.
const ATTAINED_MARGIN_PCT: f64 = 0.1;

/// Nodes are numbered as in [`ChargingProblem`].
pub(crate) struct StopNetwork<'a> {
    trip: &'a Trip<'a>,
    limits: ChargeLimits,
    charger_indexes: Vec<usize>,
    options: Vec<StopOption>,
    /// `costs[to][from]`; `None` for a leg that a full battery does not cover.
    costs: Vec<Vec<Option<LegCost>>>,
    verified_legs: HashMap<(usize, usize), Rc<Leg>>,
}

impl<'a> StopNetwork<'a> {
    /// Every forward leg between `candidates`, at its estimated cost.
    pub fn from_candidates(trip: &'a Trip<'a>, line: &LineUsage, candidates: &[Candidate]) -> Self {
        let stops = candidates
            .iter()
            .map(|stop| (stop.charger_index, stop.is_last_resort));
        let mut network = Self::without_legs(trip, stops);

        let length_km = line.get_length_km();
        let end_usage = line.get_usage(length_km);
        let mut nodes = vec![(0.0, Usage::default(), Usage::default())];
        nodes.extend(
            candidates
                .iter()
                .map(|stop| (stop.at_km, stop.arrival, stop.departure)),
        );
        nodes.push((length_km, end_usage, end_usage));
        let summits_pct: Vec<f64> = nodes
            .windows(2)
            .map(|pair| line.find_peak_physical_pct(pair[0].0, pair[1].0))
            .collect();

        for (to, &(_, arrival, _)) in nodes.iter().enumerate() {
            let mut summit_pct = 0.0_f64;
            for from in (0..to).rev() {
                summit_pct = summit_pct.max(summits_pct[from]);
                let departure = nodes[from].2;
                let cost = (arrival - departure).to_leg_cost(summit_pct - departure.physical_pct);
                let is_drivable =
                    cost.used_pct >= 0.0 && trip.limits.get_departure_pct(&cost) <= 100.0;
                network.costs[to][from] = is_drivable.then_some(cost);
            }
        }
        network
    }

    /// The legs of `itinerary` alone, so that only its charge targets are left to choose.
    pub fn from_itinerary(trip: &'a Trip<'a>, itinerary: &Itinerary) -> Self {
        let stops = itinerary
            .stops
            .iter()
            .map(|stop| (stop.charger_index, false));
        let mut network = Self::without_legs(trip, stops);
        for (from, leg) in itinerary.legs.iter().enumerate() {
            network.record_leg(from, from + 1, leg.clone());
        }
        network.relax_limits(itinerary);
        network
    }

    /// Where no schedule keeps the limits, accepts what `itinerary` achieves: first its arrival
    /// charge, then its unreachable legs.
    pub fn relax_limits(&mut self, itinerary: &Itinerary) {
        let totals = itinerary.calculate_totals(self.trip);
        if totals.misses_destination_pct && self.find_best_schedule(0.0).is_none() {
            let attained_pct = itinerary.get_final_arrival_pct(self.trip) - ATTAINED_MARGIN_PCT;
            self.limits.destination_pct = attained_pct.max(self.limits.reserve_pct);
        }
        if totals.unreachable_count > 0 && self.find_best_schedule(0.0).is_none() {
            self.admit_gaps(itinerary);
        }
    }

    fn admit_gaps(&mut self, itinerary: &Itinerary) {
        for leg_index in itinerary.list_gaps(self.trip) {
            let [start, end] = itinerary.get_leg_chargers(leg_index);
            let from = start.map_or(Some(0), |charger_index| self.find_node(charger_index));
            let to = end.map_or(Some(self.options.len() + 1), |charger_index| {
                self.find_node(charger_index)
            });
            if let (Some(from), Some(to)) = (from, to)
                && from < to
            {
                let leg = &itinerary.legs[leg_index];
                let departure_pct = itinerary.get_departure_pct(self.trip, leg_index);
                self.record_leg(from, to, leg.clone());
                self.costs[to][from] = Some(self.limits.waive_reserve(leg.cost, departure_pct));
            }
        }
    }

    /// The totals of the best schedule on the current estimates, without any path query.
    pub fn estimate_totals(&self, minutes_per_try: f64) -> Option<Totals> {
        let schedule = self.find_best_schedule(minutes_per_try)?;
        let costs = self
            .list_legs(&schedule)
            .into_iter()
            .filter_map(|(from, to)| self.costs[to][from]);
        Some(Totals::from_legs(
            self.trip,
            costs,
            &self.list_stops(&schedule),
        ))
    }

    /// The best itinerary whose legs are all verified by road.
    pub fn find_best_itinerary(&mut self, minutes_per_try: f64) -> Option<Itinerary> {
        for _ in 0..MAX_VERIFICATION_ROUNDS {
            let schedule = self.find_best_schedule(minutes_per_try)?;
            let mut legs = self.list_legs(&schedule);
            legs.retain(|leg| !self.verified_legs.contains_key(leg));
            if legs.is_empty() {
                return Some(self.create_itinerary(&schedule));
            }
            for (from, to) in legs {
                let leg = self
                    .trip
                    .find_leg(self.get_waypoint(from), self.get_waypoint(to));
                self.record_leg(from, to, leg);
            }
        }
        let schedule = self
            .create_problem(minutes_per_try)
            .find_best_schedule(|from, to| {
                self.costs[to][from].filter(|_| self.verified_legs.contains_key(&(from, to)))
            })?;
        Some(self.create_itinerary(&schedule))
    }

    /// `stops` yields each charger's index and whether it is a last resort.
    fn without_legs(trip: &'a Trip<'a>, stops: impl Iterator<Item = (usize, bool)>) -> Self {
        let kwh_per_pct = trip.request.vehicle.convert_to_kwh(1.0);
        let (charger_indexes, options): (Vec<_>, Vec<_>) = stops
            .map(|(charger_index, is_last_resort)| {
                let option = StopOption {
                    times: trip.tabulate_charging_times(charger_index),
                    try_per_pct: kwh_per_pct * trip.get_assumed_price_try_per_kwh(charger_index),
                    is_last_resort,
                };
                (charger_index, option)
            })
            .unzip();
        Self {
            trip,
            limits: trip.limits,
            costs: (0..options.len() + 2).map(|to| vec![None; to]).collect(),
            charger_indexes,
            options,
            verified_legs: HashMap::new(),
        }
    }

    fn find_best_schedule(&self, minutes_per_try: f64) -> Option<Vec<ScheduledStop>> {
        self.create_problem(minutes_per_try)
            .find_best_schedule(|from, to| self.costs[to][from])
    }

    fn find_node(&self, charger_index: usize) -> Option<usize> {
        let option_index = self
            .charger_indexes
            .iter()
            .position(|&index| index == charger_index)?;
        Some(option_index + 1)
    }

    fn create_problem(&self, minutes_per_try: f64) -> ChargingProblem<'_> {
        ChargingProblem {
            options: &self.options,
            limits: self.limits,
            minutes_per_try,
        }
    }

    fn record_leg(&mut self, from: usize, to: usize, leg: Rc<Leg>) {
        self.costs[to][from] = Some(leg.cost);
        self.verified_legs.insert((from, to), leg);
    }

    fn get_waypoint(&self, node: usize) -> &'a Waypoint {
        let trip = self.trip;
        match node
            .checked_sub(1)
            .map(|index| self.charger_indexes.get(index))
        {
            None => &trip.origin,
            Some(Some(&charger_index)) => trip.get_waypoint(charger_index),
            Some(None) => &trip.destination,
        }
    }

    fn list_legs(&self, schedule: &[ScheduledStop]) -> Vec<(usize, usize)> {
        let stop_nodes = schedule.iter().map(|stop| stop.node);
        let starts = std::iter::once(0).chain(stop_nodes.clone());
        starts
            .zip(stop_nodes.chain([self.options.len() + 1]))
            .collect()
    }

    fn list_stops(&self, schedule: &[ScheduledStop]) -> Vec<Stop> {
        schedule
            .iter()
            .map(|stop| Stop {
                charger_index: self.charger_indexes[stop.node - 1],
                charge_to_pct: stop.charge_to_pct,
            })
            .collect()
    }

    fn create_itinerary(&self, schedule: &[ScheduledStop]) -> Itinerary {
        let legs = self.list_legs(schedule);
        Itinerary {
            legs: legs
                .iter()
                .map(|leg| self.verified_legs[leg].clone())
                .collect(),
            stops: self.list_stops(schedule),
        }
    }
}
