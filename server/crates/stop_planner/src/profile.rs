//! Charge and elevation along a plan, for the battery chart.

use crate::itinerary::Itinerary;
use crate::line_usage::LineUsage;
use crate::trip::Trip;

const SAMPLE_COUNT: f64 = 100.0;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ProfilePoint {
    pub at_km: f64,
    pub charge_pct: f64,
    pub elevation_m: f64,
}

/// Evenly spaced samples of each leg, including both its ends, so a stop has two points.
pub(crate) fn sample_profile(trip: &Trip, itinerary: &Itinerary) -> Vec<ProfilePoint> {
    let total_km: f64 = itinerary.legs.iter().map(|leg| leg.cost.distance_km).sum();
    let mut profile = Vec::new();
    let mut start_km = 0.0;
    for (leg_index, leg) in itinerary.legs.iter().enumerate() {
        let line = LineUsage::new(&trip.consumption, leg);
        let departure_pct = itinerary.get_departure_pct(trip, leg_index);
        let length_km = leg.cost.distance_km;
        let step_count = ((SAMPLE_COUNT * length_km / total_km) as u32).max(1);
        profile.extend((0..=step_count).map(|step| {
            let at_km = length_km * (f64::from(step) / f64::from(step_count));
            ProfilePoint {
                at_km: start_km + at_km,
                charge_pct: (departure_pct - line.get_usage(at_km).get_used_pct()).max(0.0),
                elevation_m: line.get_elevation_m(at_km),
            }
        }));
        start_km += length_km;
    }
    profile
}
