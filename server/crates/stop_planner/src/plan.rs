//! The result of planning. Every `charger_id` is a [`crate::Charger::id`].

use crate::consumption::Conditions;
use crate::corridor::find_corridor_chargers;
use crate::forecast::{derive_expected_conditions, estimate_lowest_pct};
use crate::itinerary::Itinerary;
use crate::nearby::{NearbyCharger, find_backup, find_nearest_charger};
use crate::polyline::encode_polyline;
use crate::profile::{ProfilePoint, sample_profile};
use crate::request::Availability;
use crate::rules::STOP_OVERHEAD_MIN;
use crate::trip::Trip;

#[derive(Clone, Debug)]
pub struct Plan {
    /// `legs[n]` ends at `stops[n]`, and the last leg at the destination.
    pub legs: Vec<PlannedLeg>,
    pub stops: Vec<PlannedStop>,
    pub distance_km: f64,
    pub driving_min: f64,
    pub energy_kwh: f64,
    pub arrive_pct: f64,
    pub polyline: String,
    pub profile: Vec<ProfilePoint>,
    pub origin_gap_km: f64,
    pub destination_gap_km: f64,
    /// The range on a level motorway under the request's conditions.
    pub usable_range_km: f64,
    pub expected_lowest_pct: f64,
    pub expected_conditions: Conditions,
    pub destination_charger: Option<ChargerDistance>,
    /// Present when the trip starts at or below the reserve.
    pub nearest_charger: Option<ChargerDistance>,
}

#[derive(Clone, Debug)]
pub struct PlannedLeg {
    pub from_km: f64,
    pub to_km: f64,
    pub is_reachable: bool,
    /// The faulty chargers beside the leg, if it is unreachable.
    pub faulty_charger_ids: Vec<usize>,
}

#[derive(Clone, Debug)]
pub struct PlannedStop {
    pub charger_id: usize,
    pub at_km: f64,
    pub arrive_pct: f64,
    pub charge_to_pct: u8,
    pub charging_min: f64,
    pub energy_kwh: f64,
    pub price_try_per_kwh: Option<f64>,
    pub cost_try: Option<f64>,
    pub backup: Option<ChargerDistance>,
}

/// A charger and the drive to it from a point of the plan.
#[derive(Clone, Copy, Debug)]
pub struct ChargerDistance {
    pub charger_id: usize,
    pub distance_km: f64,
    /// Whether the charge at that point covers the drive, using the reserve if necessary.
    pub is_reachable: bool,
}

impl Plan {
    pub fn sum_charging_min(&self) -> f64 {
        self.stops
            .iter()
            .fold(0.0, |sum, stop| sum + stop.charging_min)
    }

    /// Driving, charging and the overhead of each stop.
    pub fn sum_duration_min(&self) -> f64 {
        self.driving_min + self.sum_charging_min() + STOP_OVERHEAD_MIN * self.stops.len() as f64
    }

    /// `None` if a stop has no price.
    pub fn sum_cost_try(&self) -> Option<f64> {
        self.stops
            .iter()
            .try_fold(0.0, |sum, stop| Some(sum + stop.cost_try?))
    }

    pub fn is_reachable(&self) -> bool {
        self.legs.iter().all(|leg| leg.is_reachable)
    }

    pub(crate) fn from_itinerary(
        trip: &Trip,
        itinerary: &Itinerary,
        destination_charger: Option<NearbyCharger>,
    ) -> Self {
        let legs = describe_legs(trip, itinerary);
        let costs = itinerary.legs.iter().map(|leg| leg.cost);
        let arrive_pct = itinerary.get_final_arrival_pct(trip);
        let start_pct = trip.limits.start_pct;
        let nearest_charger = (start_pct <= trip.limits.reserve_pct)
            .then(|| find_nearest_charger(trip, &trip.origin))
            .flatten();
        let mut geometry = Vec::new();
        for leg in &itinerary.legs {
            leg.append_geometry(trip.graph, &mut geometry);
        }
        Self {
            stops: (0..itinerary.stops.len())
                .map(|index| describe_stop(trip, itinerary, index, legs[index].to_km))
                .collect(),
            distance_km: legs[legs.len() - 1].to_km,
            legs,
            driving_min: costs.clone().map(|cost| cost.duration_min).sum(),
            energy_kwh: trip
                .request
                .vehicle
                .convert_to_kwh(costs.map(|cost| cost.used_pct).sum()),
            arrive_pct,
            polyline: encode_polyline(&geometry),
            profile: sample_profile(trip, itinerary),
            origin_gap_km: trip.origin.road.gap_km(),
            destination_gap_km: trip.destination.road.gap_km(),
            usable_range_km: trip.consumption.estimate_range_km(),
            expected_lowest_pct: estimate_lowest_pct(trip, itinerary),
            expected_conditions: derive_expected_conditions(trip, itinerary),
            destination_charger: destination_charger
                .map(|charger| describe_nearby(trip, charger, arrive_pct)),
            nearest_charger: nearest_charger
                .map(|charger| describe_nearby(trip, charger, start_pct)),
        }
    }
}

fn describe_legs(trip: &Trip, itinerary: &Itinerary) -> Vec<PlannedLeg> {
    let mut legs: Vec<PlannedLeg> = Vec::new();
    for (leg_index, leg) in itinerary.legs.iter().enumerate() {
        let from_km = legs.last().map_or(0.0, |previous| previous.to_km);
        let is_reachable = itinerary.is_leg_reachable(trip, leg_index);
        let faulty_charger_ids = if is_reachable {
            Vec::new()
        } else {
            find_corridor_chargers(trip.chargers, &leg.points, 0.0..f64::INFINITY)
                .into_iter()
                .filter(|charger| trip.get_availability(charger.index) == Availability::Faulty)
                .map(|charger| trip.get_charger(charger.index).id)
                .collect()
        };
        legs.push(PlannedLeg {
            from_km,
            to_km: from_km + leg.cost.distance_km,
            is_reachable,
            faulty_charger_ids,
        });
    }
    legs
}

fn describe_stop(trip: &Trip, itinerary: &Itinerary, stop_index: usize, at_km: f64) -> PlannedStop {
    let stop = itinerary.stops[stop_index];
    let arrive_pct = itinerary.get_arrival_pct(trip, stop_index);
    let charge_to_pct = f64::from(stop.charge_to_pct);
    let price_try_per_kwh = trip.get_price_try_per_kwh(stop.charger_index);
    PlannedStop {
        charger_id: trip.get_charger(stop.charger_index).id,
        at_km,
        arrive_pct,
        charge_to_pct: stop.charge_to_pct,
        charging_min: trip
            .tabulate_charging_times(stop.charger_index)
            .estimate_charge_minutes(arrive_pct, charge_to_pct),
        energy_kwh: trip
            .request
            .vehicle
            .convert_to_kwh(charge_to_pct - arrive_pct),
        price_try_per_kwh,
        cost_try: price_try_per_kwh
            .map(|price| trip.calculate_cost_try(charge_to_pct - arrive_pct, price)),
        backup: find_backup(trip, stop.charger_index, arrive_pct)
            .map(|charger| describe_nearby(trip, charger, arrive_pct)),
    }
}

fn describe_nearby(trip: &Trip, nearby: NearbyCharger, charge_pct: f64) -> ChargerDistance {
    ChargerDistance {
        charger_id: trip.get_charger(nearby.charger_index).id,
        distance_km: nearby.cost.distance_km,
        is_reachable: charge_pct >= nearby.cost.get_emergency_departure_pct(),
    }
}
