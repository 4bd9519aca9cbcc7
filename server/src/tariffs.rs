//! Operators and their prices.

use std::cmp::Reverse;

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use entity::tariff;
use rust_decimal::Decimal;
use sea_orm::EntityTrait;
use serde::{Deserialize, Serialize};
use text_folding::fold_text;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::EditorUser;
use crate::extract::{Json, Path, require_text};
use crate::problem::{ApiResult, FieldErrorCode, Problem};
use crate::state::AppState;
use crate::upsert::{map_duplicate_error, upsert_rows};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_tariffs))
        .routes(routes!(put_tariff, delete_tariff))
        .routes(routes!(list_operators))
}

/// An operator's prices, including VAT.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tariff {
    id: Uuid,
    operator: String,
    #[schema(required)]
    ac_try_per_kwh: Option<Decimal>,
    #[schema(required)]
    dc_try_per_kwh: Option<Decimal>,
    /// The DC price from `highPowerThresholdKw` upward.
    #[schema(required)]
    high_power_dc_try_per_kwh: Option<Decimal>,
    #[schema(required)]
    high_power_threshold_kw: Option<i32>,
    updated_at: DateTime<Utc>,
}

impl From<&tariff::Model> for Tariff {
    fn from(row: &tariff::Model) -> Self {
        Self {
            id: row.id,
            operator: row.operator.clone(),
            ac_try_per_kwh: row.ac_try_per_kwh,
            dc_try_per_kwh: row.dc_try_per_kwh,
            high_power_dc_try_per_kwh: row.high_power_dc_try_per_kwh,
            high_power_threshold_kw: row.high_power_threshold_kw,
            updated_at: row.updated_at,
        }
    }
}

/// Needs an AC or a DC price. The two high-power fields need each other and a DC price.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TariffInput {
    #[schema(min_length = 1, max_length = 150)]
    operator: String,
    #[schema(minimum = 0, maximum = 200, multiple_of = 0.01)]
    ac_try_per_kwh: Option<Decimal>,
    #[schema(minimum = 0, maximum = 200, multiple_of = 0.01)]
    dc_try_per_kwh: Option<Decimal>,
    #[schema(minimum = 0, maximum = 200, multiple_of = 0.01)]
    high_power_dc_try_per_kwh: Option<Decimal>,
    #[schema(minimum = 1, maximum = 1500)]
    high_power_threshold_kw: Option<i32>,
}

impl TariffInput {
    pub fn into_row(
        self,
        id: Uuid,
        updated_at: DateTime<Utc>,
        updated_by: Option<Uuid>,
    ) -> ApiResult<tariff::Model> {
        let operator = require_text("operator", &self.operator)?;
        if let Some((field, condition)) = self.find_missing_field() {
            let message = format!("{field} is required {condition}");
            return Err(Problem::invalid_field(
                field,
                FieldErrorCode::Required,
                message,
            ));
        }
        Ok(tariff::Model {
            id,
            operator_key: fold_text(&operator),
            operator,
            ac_try_per_kwh: self.ac_try_per_kwh,
            dc_try_per_kwh: self.dc_try_per_kwh,
            high_power_dc_try_per_kwh: self.high_power_dc_try_per_kwh,
            high_power_threshold_kw: self.high_power_threshold_kw,
            updated_at,
            updated_by,
        })
    }

    /// Returns a missing field and the condition that requires it.
    fn find_missing_field(&self) -> Option<(&'static str, &'static str)> {
        let has_dc_price = self.dc_try_per_kwh.is_some();
        match (self.high_power_dc_try_per_kwh, self.high_power_threshold_kw) {
            (Some(_), None) => Some(("highPowerThresholdKw", "with highPowerDcTryPerKwh")),
            (None, Some(_)) => Some(("highPowerDcTryPerKwh", "with highPowerThresholdKw")),
            (Some(_), Some(_)) if !has_dc_price => {
                Some(("dcTryPerKwh", "with highPowerDcTryPerKwh"))
            }
            _ if !has_dc_price && self.ac_try_per_kwh.is_none() => {
                Some(("dcTryPerKwh", "without acTryPerKwh"))
            }
            _ => None,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Operator {
    operator: String,
    station_count: usize,
    #[schema(required)]
    tariff_id: Option<Uuid>,
}

/// List tariffs, by operator
#[utoipa::path(get, path = "/tariffs", tag = "tariffs", responses((status = OK, body = Vec<Tariff>)))]
async fn list_tariffs(State(state): State<AppState>) -> ApiResult<Json<Vec<Tariff>>> {
    let snapshot = state.snapshots.get_current().await?;
    Ok(Json(snapshot.tariffs.iter().map(Tariff::from).collect()))
}

/// Create or replace an operator's tariff
#[utoipa::path(
    put, path = "/tariffs/{id}", tag = "tariffs", security(("bearer" = [])),
    responses((status = OK, body = Tariff))
)]
async fn put_tariff(
    State(state): State<AppState>,
    EditorUser(editor): EditorUser,
    Path(id): Path<Uuid>,
    Json(input): Json<TariffInput>,
) -> ApiResult<Json<Tariff>> {
    let row = input.into_row(id, state.clock.now(), Some(editor.id))?;
    upsert_rows::<tariff::Entity>(&state.database, std::slice::from_ref(&row))
        .await
        .map_err(|error| map_duplicate_error(error, "operator"))?;
    Ok(Json(Tariff::from(&row)))
}

/// Delete a tariff
#[utoipa::path(
    delete, path = "/tariffs/{id}", tag = "tariffs", security(("bearer" = [])),
    responses((status = NO_CONTENT))
)]
async fn delete_tariff(
    State(state): State<AppState>,
    _editor: EditorUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    tariff::Entity::delete_by_id(id)
        .exec(&state.database)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List operators with a station or a tariff: those without a tariff first, then the oldest prices
#[utoipa::path(
    get, path = "/operators", tag = "tariffs", responses((status = OK, body = Vec<Operator>))
)]
async fn list_operators(State(state): State<AppState>) -> ApiResult<Json<Vec<Operator>>> {
    let snapshot = state.snapshots.get_current().await?;
    let (stations, tariffs) = (&snapshot.stations, &snapshot.tariffs);
    let with_stations = stations.list_operators().map(|(key, operator)| {
        (
            &operator.name,
            operator.station_count,
            tariffs.find_tariff(key),
        )
    });
    let without_stations = tariffs
        .iter()
        .filter(|tariff| stations.find_operator(&tariff.operator_key).is_none())
        .map(|tariff| (&tariff.operator, 0, Some(tariff)));
    let mut entries: Vec<_> = with_stations.chain(without_stations).collect();
    entries.sort_by_key(|(_, station_count, tariff)| {
        (
            tariff.map(|tariff| tariff.updated_at),
            Reverse(*station_count),
        )
    });
    let operators = entries
        .into_iter()
        .map(|(name, station_count, tariff)| Operator {
            operator: name.clone(),
            station_count,
            tariff_id: tariff.map(|tariff| tariff.id),
        });
    Ok(Json(operators.collect()))
}
