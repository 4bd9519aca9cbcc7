//! The nearest charger by road: a stop's backup, and the chargers at the trip's endpoints.

use crate::leg::Waypoint;
use crate::request::Availability;
use crate::rules::{EMERGENCY_RESERVE_PCT, LegCost};
use crate::trip::Trip;

/// Chargers of one operator within this distance are one site, and fail together.
const SITE_RADIUS_KM: f64 = 0.1;

/// A backup is at most this many times as far as the nearest one. Proving a backup the nearest
/// doubles the number of path queries.
const BACKUP_DISTANCE_TOLERANCE: f64 = 2.0;

#[derive(Clone, Copy, Debug)]
pub(crate) struct NearbyCharger {
    pub charger_index: usize,
    pub cost: LegCost,
}

/// The usable charger with the shortest drive from `from`.
pub(crate) fn find_nearest_charger(trip: &Trip, from: &Waypoint) -> Option<NearbyCharger> {
    search_by_road(trip, from, f64::INFINITY, 1.0, |_| true)
}

/// A nearby other site that `arrival_pct` reaches from a stop; residential only if no other is.
pub(crate) fn find_backup(
    trip: &Trip,
    stop_charger_index: usize,
    arrival_pct: f64,
) -> Option<NearbyCharger> {
    let stop = trip.get_charger(stop_charger_index);
    [false, true].into_iter().find_map(|is_residential| {
        search_by_road(
            trip,
            trip.get_waypoint(stop_charger_index),
            arrival_pct,
            BACKUP_DISTANCE_TOLERANCE,
            |index| {
                let charger = trip.get_charger(index);
                let is_same_site = charger.operator_key == stop.operator_key
                    && charger.coordinate.measure_distance_km(stop.coordinate) <= SITE_RADIUS_KM;
                charger.is_residential == is_residential && !is_same_site
            },
        )
    })
}

/// Visits chargers in great-circle order until none can be `tolerance` times nearer by road than
/// the best so far.
fn search_by_road(
    trip: &Trip,
    from: &Waypoint,
    charge_pct: f64,
    tolerance: f64,
    is_eligible: impl Fn(usize) -> bool,
) -> Option<NearbyCharger> {
    let mut nearest: Option<NearbyCharger> = None;
    let range_km = trip
        .consumption
        .get_flat_range_km(charge_pct - EMERGENCY_RESERVE_PCT);
    let mut limit_km = range_km;
    for (charger_index, straight_km) in trip.chargers.list_nearest(from.coordinate) {
        if straight_km >= limit_km {
            break;
        }
        let waypoint = trip.get_waypoint(charger_index);
        if from.estimate_min_distance_km(waypoint) >= limit_km
            || !is_eligible(charger_index)
            || trip.get_availability(charger_index) != Availability::Usable
        {
            continue;
        }
        let max_km = nearest.map_or(range_km, |best| best.cost.distance_km);
        let Some(cost) = trip
            .find_leg_within(from, waypoint, max_km)
            .map(|leg| leg.cost)
        else {
            continue;
        };
        let is_nearest = nearest.is_none_or(|best| cost.distance_km < best.cost.distance_km);
        if is_nearest && cost.get_emergency_departure_pct() <= charge_pct {
            limit_km = cost.distance_km / tolerance;
            nearest = Some(NearbyCharger {
                charger_index,
                cost,
            });
        }
    }
    nearest
}
