//! The query parameters of `GET /route` and `GET /route/range`.

use chrono::Datelike;
use entity::vehicle_model;
use geodesy::Coordinate;
use serde::{Deserialize, Serialize};
use stop_planner::{Climate, Conditions, ConsumptionModel, Mode, PlanRequest, Vehicle};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::clock::Clock;
use crate::problem::{ApiResult, FieldErrorCode, Problem};
use crate::settings::Settings;

/// `standard` stops at the furthest reachable station and charges to `chargeToPct`. `fastest`
/// minimises total time. `cheapest` seeks the lowest cost within 15 % of the fastest time.
#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RouteMode {
    #[default]
    Standard,
    Fastest,
    Cheapest,
}

impl From<RouteMode> for Mode {
    fn from(mode: RouteMode) -> Self {
        match mode {
            RouteMode::Standard => Self::Standard,
            RouteMode::Fastest => Self::Fastest,
            RouteMode::Cheapest => Self::Cheapest,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RouteQuery {
    /// `lat,lng`
    #[param(max_length = 64, example = "41.0082,28.9784")]
    pub from: String,
    /// `lat,lng`
    #[param(max_length = 64, example = "37.0344,27.4305")]
    pub to: String,
    pub model_id: Uuid,
    #[param(minimum = 0, maximum = 100)]
    pub start_pct: f64,
    #[param(inline)]
    pub mode: Option<RouteMode>,
    #[param(minimum = 0.5, maximum = 1.0, default = json!(Settings::default().range_factor))]
    pub range_factor: Option<f64>,
    #[param(minimum = 0, maximum = 99, default = json!(Settings::default().arrival_reserve_pct))]
    pub arrival_reserve_pct: Option<i32>,
    /// Must be above `arrivalReservePct`.
    #[param(minimum = 1, maximum = 100, default = json!(Settings::default().charge_to_pct))]
    pub charge_to_pct: Option<i32>,
    /// A higher charge to arrive with. The plan comes as close as the stations allow.
    #[param(minimum = 0, maximum = 100)]
    pub destination_pct: Option<f64>,
    /// Motorway cruising speed. Switches on the physical model; 120 if only `temperatureC` is given.
    #[param(minimum = 70, maximum = 160)]
    pub speed_kmh: Option<f64>,
    /// Switches on the physical model; 20 if only `speedKmh` is given.
    #[param(minimum = -30, maximum = 45)]
    pub temperature_c: Option<f64>,
    /// The month of `expectedLowestPct`; defaults to the current one in Türkiye.
    #[param(minimum = 1, maximum = 12)]
    pub month: Option<u32>,
    /// The least power of a stop.
    #[param(minimum = 0, maximum = 1000)]
    pub min_power_kw: Option<f64>,
    #[serde(default)]
    #[param(max_items = 50, required = false)]
    pub exclude_station_id: Vec<String>,
    /// Operator names; case and diacritics are ignored.
    #[serde(default)]
    #[param(max_items = 50, required = false)]
    pub exclude_operator: Vec<String>,
}

impl RouteQuery {
    pub fn to_plan_request(
        &self,
        model: &vehicle_model::Model,
        clock: &dyn Clock,
    ) -> ApiResult<PlanRequest> {
        let defaults = Settings::default();
        let reserve_pct = self
            .arrival_reserve_pct
            .unwrap_or(defaults.arrival_reserve_pct);
        let target_pct = self.charge_to_pct.unwrap_or(defaults.charge_to_pct);
        if target_pct <= reserve_pct {
            let message = format!(
                "chargeToPct is {target_pct}, expected above arrivalReservePct ({reserve_pct})"
            );
            return Err(Problem::invalid_field(
                "chargeToPct",
                FieldErrorCode::TooSmall,
                message,
            ));
        }
        let month = self
            .month
            .unwrap_or_else(|| clock.get_turkey_date().month());
        Ok(PlanRequest {
            origin: parse_coordinate("from", &self.from)?,
            destination: parse_coordinate("to", &self.to)?,
            vehicle: convert_to_vehicle(model),
            mode: self.mode.unwrap_or_default().into(),
            start_pct: self.start_pct,
            range_factor: self.range_factor.unwrap_or(defaults.range_factor.as_f64()),
            reserve_pct: reserve_pct.into(),
            target_pct: target_pct as u8,
            destination_pct: self.destination_pct,
            conditions: Conditions::from_optional(self.speed_kmh, self.temperature_c),
            climate: Climate::for_month(month)
                .ok_or_else(|| Problem::internal(format!("month is {month}, expected 1 to 12")))?,
            min_power_kw: self.min_power_kw.unwrap_or(0.0),
        })
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RangeQuery {
    pub model_id: Uuid,
    #[param(minimum = 0.5, maximum = 1.0, default = json!(Settings::default().range_factor))]
    pub range_factor: Option<f64>,
    #[param(minimum = 70, maximum = 160)]
    pub speed_kmh: Option<f64>,
    #[param(minimum = -30, maximum = 45)]
    pub temperature_c: Option<f64>,
}

impl RangeQuery {
    pub fn estimate_range_km(&self, model: &vehicle_model::Model) -> f64 {
        let range_factor = self
            .range_factor
            .unwrap_or(Settings::default().range_factor.as_f64());
        let conditions = Conditions::from_optional(self.speed_kmh, self.temperature_c);
        ConsumptionModel::new(&convert_to_vehicle(model), range_factor, conditions)
            .estimate_range_km()
    }
}

fn convert_to_vehicle(model: &vehicle_model::Model) -> Vehicle {
    Vehicle {
        wltp_range_km: model.wltp_combined_km.into(),
        battery_kwh: model.battery_kwh.as_f64(),
        dc_charge_min: model.dc_charge_min.map(f64::from),
        dc_charge_from_pct: model.dc_charge_from_pct as u8,
        dc_max_kw: model.dc_max_kw.map(f64::from),
    }
}

fn parse_coordinate(field: &str, text: &str) -> ApiResult<Coordinate> {
    text.split_once(',')
        .and_then(|(lat, lng)| {
            Some(Coordinate::new(
                lat.trim().parse().ok()?,
                lng.trim().parse().ok()?,
            ))
        })
        .filter(|coordinate| coordinate.is_valid())
        .ok_or_else(|| {
            let message = format!("{field} must be `lat,lng` in degrees, within ±90 and ±180");
            Problem::invalid_field(field, FieldErrorCode::InvalidFormat, message)
        })
}
