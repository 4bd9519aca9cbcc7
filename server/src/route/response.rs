//! The body of `GET /route`.

use serde::Serialize;
use utoipa::ToSchema;

use super::query::RouteMode;

/// A trip with its charging stops. Percentages are of the battery's capacity.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutePlan {
    pub mode: RouteMode,
    pub distance_km: f64,
    /// Driving only.
    pub duration_min: f64,
    pub charge_duration_min: f64,
    /// Driving, charging and five minutes of overhead at each stop.
    pub total_duration_min: f64,
    /// Charging at the stops, without tolls. Null if a stop has no tariff.
    #[schema(required)]
    pub cost_try: Option<f64>,
    /// The energy that the whole trip uses, including the starting charge.
    pub energy_kwh: f64,
    /// Charge at the destination; 0 if the battery runs out first.
    pub arrive_pct: f64,
    /// Google's encoding at precision 5. It passes through the endpoints and the stops.
    pub polyline: String,
    /// `legs[n]` ends at `stops[n]`, and the last leg at the destination.
    pub legs: Vec<RouteLeg>,
    pub stops: Vec<RouteStop>,
    pub assumption: RouteAssumption,
    /// Straight distance between the origin and the road; part of `distanceKm`.
    pub origin_gap_km: f64,
    pub destination_gap_km: f64,
    /// About 100 points, with two at each stop: on arrival and on departure.
    pub profile: Vec<RouteProfilePoint>,
    /// The lowest charge when this plan is driven at each road's usual speed, over its hills, at
    /// the month's normal temperature. Negative if the battery would run out.
    pub expected_lowest_pct: f64,
    pub expected_conditions: RouteConditions,
    /// Null if no usable DC station exists.
    #[schema(required)]
    pub destination_charger: Option<DestinationCharger>,
    /// Present when `startPct` is at or below the reserve.
    #[schema(required)]
    pub nearest_charger: Option<NearestCharger>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteLeg {
    pub from_km: f64,
    pub to_km: f64,
    /// False if the charge falls below the reserve anywhere on the leg.
    pub is_reachable: bool,
    /// On an unreachable leg, the stations that were passed over because they are reported faulty.
    pub faulty_stations: Vec<FaultyStation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FaultyStation {
    pub station_id: String,
    pub name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteStop {
    pub station_id: String,
    pub name: String,
    pub operator: String,
    pub lat: f64,
    pub lng: f64,
    /// The most powerful CCS connector.
    pub power_kw: f64,
    /// The number of CCS connectors.
    pub socket_count: usize,
    /// Access may be restricted.
    pub is_residential: bool,
    pub at_km: f64,
    pub arrive_pct: f64,
    pub charge_to_pct: u8,
    pub charge_duration_min: f64,
    /// The energy added to the battery.
    pub energy_kwh: f64,
    #[schema(required)]
    pub price_try_per_kwh: Option<f64>,
    #[schema(required)]
    pub cost_try: Option<f64>,
    /// Null if no other site is reachable on the charge left on arrival.
    #[schema(required)]
    pub backup: Option<BackupStation>,
}

/// Where to go if a stop is out of order.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BackupStation {
    pub station_id: String,
    pub name: String,
    pub operator: String,
    pub lat: f64,
    pub lng: f64,
    pub power_kw: f64,
    /// By road from the stop.
    pub distance_km: f64,
}

/// The figures behind the plan's consumption.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteAssumption {
    /// `wltpCombinedKm × rangeFactor`; with conditions, the range on a level motorway if lower.
    pub usable_range_km: f64,
    pub wltp_combined_km: i32,
    pub range_factor: f64,
    /// Null, like `temperatureC`, when the plan uses the flat range factor.
    #[schema(required)]
    pub speed_kmh: Option<f64>,
    #[schema(required)]
    pub temperature_c: Option<f64>,
    /// False if the routing data has no terrain, so that hills are not counted.
    pub has_elevation: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteProfilePoint {
    pub at_km: f64,
    /// At least 0.
    pub charge_pct: f64,
    /// Null without terrain data.
    #[schema(required)]
    pub elevation_m: Option<f64>,
}

/// Planning with these values and the same `month` keeps the reserve on every reachable leg under
/// the conditions of `expectedLowestPct`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteConditions {
    pub speed_kmh: f64,
    pub temperature_c: f64,
}

/// The usable DC station nearest by road from the destination.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DestinationCharger {
    pub station_id: String,
    pub name: String,
    pub distance_km: f64,
    /// Whether `arrivePct` covers the drive to it with 2 % to spare.
    pub is_reachable: bool,
}

/// The usable DC station nearest by road from the origin.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearestCharger {
    pub station_id: String,
    pub name: String,
    pub lat: f64,
    pub lng: f64,
    pub distance_km: f64,
}
