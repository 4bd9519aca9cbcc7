//! The parts of the API's responses that the plan tests read.

#[path = "../../crates/stop_planner/tests/planning/replay.rs"]
mod replay;

use geodesy::Coordinate;
use serde::Deserialize;

pub const START_PCT: f64 = 90.0;
const RANGE_FACTOR: f64 = 0.85;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct VehicleModel {
    pub id: String,
    pub wltp_combined_km: f64,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Plan {
    pub distance_km: f64,
    pub total_duration_min: f64,
    pub cost_try: Option<f64>,
    pub energy_kwh: f64,
    pub polyline: String,
    pub legs: Vec<Reachability>,
    pub stops: Vec<Stop>,
    pub destination_charger: Reachability,
    pub expected_lowest_pct: f64,
    pub expected_conditions: Conditions,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Reachability {
    pub is_reachable: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Stop {
    pub lat: f64,
    pub lng: f64,
    pub charge_to_pct: f64,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Conditions {
    pub speed_kmh: f64,
    pub temperature_c: f64,
}

impl Plan {
    pub fn is_reachable(&self) -> bool {
        self.legs.iter().all(|leg| leg.is_reachable)
    }

    /// The lowest arrival on a leg marked reachable, from the polyline and the flat factor alone.
    pub fn replay_lowest_arrival_pct(&self, model: &VehicleModel) -> f64 {
        let stops: Vec<_> = self
            .stops
            .iter()
            .map(|stop| Coordinate::new(stop.lat, stop.lng))
            .collect();
        let km_per_pct = model.wltp_combined_km * RANGE_FACTOR / 100.0;
        std::iter::once(START_PCT)
            .chain(self.stops.iter().map(|stop| stop.charge_to_pct))
            .zip(replay::measure_leg_distances_km(&self.polyline, &stops))
            .zip(&self.legs)
            .filter(|(_, leg)| leg.is_reachable)
            .map(|((departure_pct, distance_km), _)| departure_pct - distance_km / km_per_pct)
            .fold(f64::INFINITY, f64::min)
    }
}
