//! Turns a plan into its response: names its stations and rounds its figures.

use stop_planner::{ChargerDistance, Plan, PlanRequest, PlannedLeg, PlannedStop};

use super::query::RouteMode;
use super::response::{
    BackupStation, DestinationCharger, FaultyStation, NearestCharger, RouteAssumption,
    RouteConditions, RouteLeg, RoutePlan, RouteProfilePoint, RouteStop,
};
use crate::snapshot::StationIndex;

pub(super) struct PlanPresenter<'a> {
    pub stations: &'a StationIndex,
    pub request: &'a PlanRequest,
    pub mode: RouteMode,
    pub has_elevation: bool,
}

impl PlanPresenter<'_> {
    pub fn present_plan(&self, plan: Plan) -> RoutePlan {
        let profile = plan.profile.iter().map(|point| RouteProfilePoint {
            at_km: round_to_hundredth(point.at_km),
            charge_pct: floor_to_tenth(point.charge_pct),
            elevation_m: self.has_elevation.then(|| point.elevation_m.round()),
        });
        RoutePlan {
            mode: self.mode,
            distance_km: round_to_hundredth(plan.distance_km),
            duration_min: round_to_tenth(plan.driving_min),
            charge_duration_min: round_to_tenth(plan.sum_charging_min()),
            total_duration_min: round_to_tenth(plan.sum_duration_min()),
            cost_try: plan.sum_cost_try().map(round_to_hundredth),
            energy_kwh: round_to_hundredth(plan.energy_kwh),
            arrive_pct: floor_to_tenth(plan.arrive_pct),
            legs: plan.legs.iter().map(|leg| self.present_leg(leg)).collect(),
            stops: plan
                .stops
                .iter()
                .map(|stop| self.present_stop(stop))
                .collect(),
            assumption: self.present_assumption(&plan),
            origin_gap_km: round_to_hundredth(plan.origin_gap_km),
            destination_gap_km: round_to_hundredth(plan.destination_gap_km),
            profile: profile.collect(),
            expected_lowest_pct: floor_to_tenth(plan.expected_lowest_pct),
            expected_conditions: RouteConditions {
                speed_kmh: plan.expected_conditions.speed_kmh,
                temperature_c: plan.expected_conditions.temperature_c,
            },
            destination_charger: plan
                .destination_charger
                .map(|charger| self.present_destination_charger(charger)),
            nearest_charger: plan
                .nearest_charger
                .map(|charger| self.present_nearest_charger(charger)),
            polyline: plan.polyline,
        }
    }

    fn present_assumption(&self, plan: &Plan) -> RouteAssumption {
        let conditions = self.request.conditions;
        RouteAssumption {
            usable_range_km: round_to_tenth(plan.usable_range_km),
            wltp_combined_km: self.request.vehicle.wltp_range_km as i32,
            range_factor: self.request.range_factor,
            speed_kmh: conditions.map(|conditions| conditions.speed_kmh),
            temperature_c: conditions.map(|conditions| conditions.temperature_c),
            has_elevation: self.has_elevation,
        }
    }

    fn present_leg(&self, leg: &PlannedLeg) -> RouteLeg {
        let faulty_stations = leg.faulty_charger_ids.iter().map(|&id| FaultyStation {
            station_id: self.stations[id].id.clone(),
            name: self.stations[id].name.clone(),
        });
        RouteLeg {
            from_km: round_to_hundredth(leg.from_km),
            to_km: round_to_hundredth(leg.to_km),
            is_reachable: leg.is_reachable,
            faulty_stations: faulty_stations.collect(),
        }
    }

    fn present_stop(&self, stop: &PlannedStop) -> RouteStop {
        let station = &self.stations[stop.charger_id];
        RouteStop {
            station_id: station.id.clone(),
            name: station.name.clone(),
            operator: station.operator.clone(),
            lat: station.coordinate.lat,
            lng: station.coordinate.lng,
            power_kw: station.get_max_ccs_power_kw().unwrap_or_default(),
            socket_count: station.list_ccs_powers_kw().count(),
            is_residential: station.is_residential,
            at_km: round_to_hundredth(stop.at_km),
            arrive_pct: floor_to_tenth(stop.arrive_pct),
            charge_to_pct: stop.charge_to_pct,
            charge_duration_min: round_to_tenth(stop.charging_min),
            energy_kwh: round_to_hundredth(stop.energy_kwh),
            price_try_per_kwh: stop.price_try_per_kwh,
            cost_try: stop.cost_try,
            backup: stop.backup.map(|charger| self.present_backup(charger)),
        }
    }

    fn present_backup(&self, charger: ChargerDistance) -> BackupStation {
        let station = &self.stations[charger.charger_id];
        BackupStation {
            station_id: station.id.clone(),
            name: station.name.clone(),
            operator: station.operator.clone(),
            lat: station.coordinate.lat,
            lng: station.coordinate.lng,
            power_kw: station.get_max_ccs_power_kw().unwrap_or_default(),
            distance_km: round_to_hundredth(charger.distance_km),
        }
    }

    fn present_destination_charger(&self, charger: ChargerDistance) -> DestinationCharger {
        let station = &self.stations[charger.charger_id];
        DestinationCharger {
            station_id: station.id.clone(),
            name: station.name.clone(),
            distance_km: round_to_hundredth(charger.distance_km),
            is_reachable: charger.is_reachable,
        }
    }

    fn present_nearest_charger(&self, charger: ChargerDistance) -> NearestCharger {
        let station = &self.stations[charger.charger_id];
        NearestCharger {
            station_id: station.id.clone(),
            name: station.name.clone(),
            lat: station.coordinate.lat,
            lng: station.coordinate.lng,
            distance_km: round_to_hundredth(charger.distance_km),
        }
    }
}

/// Charge is rounded down, so that a plan never promises more than it computed.
fn floor_to_tenth(value: f64) -> f64 {
    (value * 10.0).floor() / 10.0
}

pub(super) fn round_to_tenth(value: f64) -> f64 {
    (value * 10.0).round() / 10.0
}

fn round_to_hundredth(value: f64) -> f64 {
    (value * 100.0).round() / 100.0
}
