use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::snapshot::{ChargeKind, Snapshot, Station, StationStatus};

/// The fields that station lists and details share.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationView {
    id: String,
    name: String,
    operator: String,
    address: String,
    lat: f64,
    lng: f64,
    /// Null without an AC connector or an AC price.
    #[schema(required)]
    ac_try_per_kwh: Option<Decimal>,
    /// The price at the most powerful DC connector; null without one or without a DC price.
    #[schema(required)]
    dc_try_per_kwh: Option<Decimal>,
    #[schema(required)]
    max_ac_power_kw: Option<f64>,
    #[schema(required)]
    max_dc_power_kw: Option<f64>,
    /// The name suggests a housing estate, where access may be restricted.
    is_residential: bool,
    status: StationStatus,
    /// Null when `status` is `unknown`.
    #[schema(required)]
    status_reported_at: Option<DateTime<Utc>>,
}

impl StationView {
    pub fn new(station: &Station, snapshot: &Snapshot, now: DateTime<Utc>) -> Self {
        let report = snapshot.reports.find_current_report(&station.id, now);
        Self {
            id: station.id.clone(),
            name: station.name.clone(),
            operator: station.operator.clone(),
            address: station.address.clone(),
            lat: station.coordinate.lat,
            lng: station.coordinate.lng,
            ac_try_per_kwh: snapshot.tariffs.find_station_price(station, ChargeKind::Ac),
            dc_try_per_kwh: snapshot.tariffs.find_station_price(station, ChargeKind::Dc),
            max_ac_power_kw: station.get_max_power_kw(ChargeKind::Ac),
            max_dc_power_kw: station.get_max_power_kw(ChargeKind::Dc),
            is_residential: station.is_residential,
            status: snapshot.reports.get_status(&station.id, now),
            status_reported_at: report.map(|report| report.created_at),
        }
    }
}
