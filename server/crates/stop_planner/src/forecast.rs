//! Replays an itinerary under the conditions that the driver is likely to meet.

use crate::consumption::{Conditions, MIN_TEMPERATURE_C, USUAL_MOTORWAY_SPEED_KMH};
use crate::itinerary::Itinerary;
use crate::physics::REFERENCE_TEMPERATURE_C;
use crate::trip::Trip;

/// Covers a replanned route that climbs higher than this one.
const TEMPERATURE_MARGIN_C: f64 = 1.0;

/// The lowest charge at each road's usual speed and the month's normal temperature. The driver is
/// taken to leave each stop with the planned charge.
pub(crate) fn estimate_lowest_pct(trip: &Trip, itinerary: &Itinerary) -> f64 {
    let expected = trip.consumption.to_expected(trip.request.climate);
    itinerary
        .legs
        .iter()
        .enumerate()
        .map(|(leg_index, leg)| {
            itinerary.get_departure_pct(trip, leg_index)
                - expected.measure_cost(&leg.points).peak_used_pct
        })
        .fold(f64::INFINITY, f64::min)
}

/// Conditions at least as demanding as both the request's and those of [`estimate_lowest_pct`]:
/// the usual speed, and the normal temperature at the route's highest point.
pub(crate) fn derive_expected_conditions(trip: &Trip, itinerary: &Itinerary) -> Conditions {
    let highest_m = itinerary
        .legs
        .iter()
        .flat_map(|leg| &leg.points)
        .fold(0.0, |highest_m, point| point.elevation_m.max(highest_m));
    let coldest_c = trip.request.climate.estimate_temperature_c(highest_m) - TEMPERATURE_MARGIN_C;
    let expected = Conditions {
        speed_kmh: USUAL_MOTORWAY_SPEED_KMH,
        temperature_c: coldest_c
            .floor()
            .clamp(MIN_TEMPERATURE_C, REFERENCE_TEMPERATURE_C),
    };
    trip.request
        .conditions
        .map_or(expected, |requested| Conditions {
            speed_kmh: requested.speed_kmh.max(expected.speed_kmh),
            // No temperature uses less energy than the reference, so a warmer request stands.
            temperature_c: if expected.temperature_c < REFERENCE_TEMPERATURE_C {
                requested.temperature_c.min(expected.temperature_c)
            } else {
                requested.temperature_c
            },
        })
}
