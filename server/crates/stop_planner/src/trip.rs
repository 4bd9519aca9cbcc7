//! One request's view of the roads, the chargers and the vehicle.

use std::cell::RefCell;
use std::rc::Rc;

use road_graph::{RoadGraph, Router};

use crate::chargers::{Charger, ChargerIndex};
use crate::charging::{ChargingCurve, ChargingTimes};
use crate::consumption::{ConsumptionModel, Usage};
use crate::leg::{Leg, Waypoint};
use crate::request::{Availability, ChargerDirectory, PlanRequest};
use crate::rules::ChargeLimits;

pub(crate) struct Trip<'a> {
    pub graph: &'a RoadGraph,
    pub router: &'a RefCell<Router>,
    pub chargers: &'a ChargerIndex,
    pub directory: &'a dyn ChargerDirectory,
    pub request: &'a PlanRequest,
    pub origin: Waypoint,
    pub destination: Waypoint,
    pub limits: ChargeLimits,
    pub consumption: ConsumptionModel,
    pub curve: ChargingCurve,
}

impl Trip<'_> {
    /// The fastest drive between two waypoints. Each call is one path query.
    pub fn find_leg(&self, from: &Waypoint, to: &Waypoint) -> Rc<Leg> {
        let path = self
            .router
            .borrow_mut()
            .find_path(self.graph, from.road, to.road);
        Rc::new(Leg::new(path, &self.consumption, from, to))
    }

    /// As [`Self::find_leg`], but quickly `None` if the drive is over `max_km` without its ferries.
    pub fn find_leg_within(&self, from: &Waypoint, to: &Waypoint, max_km: f64) -> Option<Rc<Leg>> {
        let max_road_km = max_km - from.road.gap_km() - to.road.gap_km();
        let mut router = self.router.borrow_mut();
        let path = router.find_path_within(self.graph, from.road, to.road, max_road_km)?;
        Some(Rc::new(Leg::new(path, &self.consumption, from, to)))
    }

    pub fn measure_usage(&self, from: &Waypoint, to: &Waypoint) -> Usage {
        let leg = self.find_leg(from, to);
        self.consumption
            .trace_usage(&leg.points)
            .last()
            .unwrap_or_default()
    }

    pub fn get_charger(&self, charger_index: usize) -> &Charger {
        &self.chargers.get_snapped_charger(charger_index).charger
    }

    pub fn get_waypoint(&self, charger_index: usize) -> &Waypoint {
        &self.chargers.get_snapped_charger(charger_index).waypoint
    }

    pub fn get_availability(&self, charger_index: usize) -> Availability {
        self.directory
            .get_availability(self.get_charger(charger_index).id)
    }

    pub fn is_stop_allowed(&self, charger_index: usize) -> bool {
        self.get_charger(charger_index).power_kw >= self.request.min_power_kw
            && self.get_availability(charger_index) == Availability::Usable
    }

    pub fn get_price_try_per_kwh(&self, charger_index: usize) -> Option<f64> {
        self.directory
            .get_price_try_per_kwh(self.get_charger(charger_index).id)
    }

    pub fn get_assumed_price_try_per_kwh(&self, charger_index: usize) -> f64 {
        self.get_price_try_per_kwh(charger_index)
            .unwrap_or_else(|| self.directory.get_highest_price_try_per_kwh())
    }

    /// The price of `added_pct`, rounded to kuruş.
    pub fn calculate_cost_try(&self, added_pct: f64, price_try_per_kwh: f64) -> f64 {
        (self.request.vehicle.convert_to_kwh(added_pct) * price_try_per_kwh * 100.0).round() / 100.0
    }

    pub fn tabulate_charging_times(&self, charger_index: usize) -> ChargingTimes {
        self.curve
            .tabulate_times(self.get_charger(charger_index).power_kw)
    }
}
