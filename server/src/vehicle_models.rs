//! The catalogue.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use entity::vehicle_model::{self, BodyType, Column};
use rust_decimal::Decimal;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use serde::{Deserialize, Serialize};
use text_folding::fold_text;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::EditorUser;
use crate::extract::{Json, Path, require_text};
use crate::problem::ApiResult;
use crate::state::AppState;
use crate::upsert::{map_duplicate_error, upsert_rows};

const DEFAULT_DC_CHARGE_FROM_PCT: i32 = 10;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_vehicle_models))
        .routes(routes!(put_vehicle_model, delete_vehicle_model))
}

/// A model on sale in Türkiye. A figure without a source is null.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleModel {
    id: Uuid,
    make: String,
    model: String,
    wltp_combined_km: i32,
    #[schema(required)]
    wltp_city_km: Option<i32>,
    battery_kwh: Decimal,
    #[serde(rename = "accel0to100S")]
    #[schema(required)]
    accel_0_to_100_s: Option<Decimal>,
    /// Minutes from `dcChargeFromPct` to 80 %.
    #[schema(required)]
    dc_charge_min: Option<i32>,
    dc_charge_from_pct: i32,
    #[schema(required)]
    dc_max_kw: Option<i32>,
    price_try: i32,
    price_date: NaiveDate,
    #[schema(required)]
    body_type: Option<BodyType>,
    source: String,
    /// False for a deleted model, which only its owners still see.
    active: bool,
}

impl From<vehicle_model::Model> for VehicleModel {
    fn from(row: vehicle_model::Model) -> Self {
        Self {
            id: row.id,
            make: row.make,
            model: row.model,
            wltp_combined_km: row.wltp_combined_km,
            wltp_city_km: row.wltp_city_km,
            battery_kwh: row.battery_kwh,
            accel_0_to_100_s: row.accel_0_to_100_s,
            dc_charge_min: row.dc_charge_min,
            dc_charge_from_pct: row.dc_charge_from_pct,
            dc_max_kw: row.dc_max_kw,
            price_try: row.price_try,
            price_date: row.price_date,
            body_type: row.body_type,
            source: row.source,
            active: row.active,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VehicleModelInput {
    #[schema(min_length = 1, max_length = 60)]
    make: String,
    #[schema(min_length = 1, max_length = 100)]
    model: String,
    #[schema(minimum = 30, maximum = 1500)]
    wltp_combined_km: i32,
    #[schema(minimum = 30, maximum = 2000)]
    wltp_city_km: Option<i32>,
    #[schema(minimum = 5, maximum = 300, multiple_of = 0.01)]
    battery_kwh: Decimal,
    #[serde(rename = "accel0to100S")]
    #[schema(minimum = 1, maximum = 40, multiple_of = 0.01)]
    accel_0_to_100_s: Option<Decimal>,
    #[schema(minimum = 3, maximum = 240)]
    dc_charge_min: Option<i32>,
    /// Start of the published charging window; 10 when omitted.
    #[schema(minimum = 0, maximum = 50)]
    dc_charge_from_pct: Option<i32>,
    #[schema(minimum = 10, maximum = 1500)]
    dc_max_kw: Option<i32>,
    #[schema(minimum = 1, maximum = 1_000_000_000)]
    price_try: i32,
    price_date: NaiveDate,
    body_type: Option<BodyType>,
    #[schema(max_length = 500)]
    source: Option<String>,
    /// False keeps the model out of the catalogue; true when omitted.
    #[schema(nullable = false)]
    active: Option<bool>,
}

impl VehicleModelInput {
    pub fn into_row(self, id: Uuid, updated_by: Option<Uuid>) -> ApiResult<vehicle_model::Model> {
        let make = require_text("make", &self.make)?;
        let model = require_text("model", &self.model)?;
        Ok(vehicle_model::Model {
            id,
            name_key: fold_text(&format!("{make} {model}")),
            make,
            model,
            wltp_combined_km: self.wltp_combined_km,
            wltp_city_km: self.wltp_city_km,
            battery_kwh: self.battery_kwh,
            accel_0_to_100_s: self.accel_0_to_100_s,
            dc_charge_min: self.dc_charge_min,
            dc_charge_from_pct: self
                .dc_charge_from_pct
                .unwrap_or(DEFAULT_DC_CHARGE_FROM_PCT),
            dc_max_kw: self.dc_max_kw,
            price_try: self.price_try,
            price_date: self.price_date,
            body_type: self.body_type,
            source: self.source.unwrap_or_default().trim().to_owned(),
            updated_by,
            active: self.active.unwrap_or(true),
        })
    }
}

/// List the active models, by make and model
#[utoipa::path(
    get, path = "/vehicle-models", tag = "catalogue",
    responses((status = OK, body = Vec<VehicleModel>))
)]
async fn list_vehicle_models(State(state): State<AppState>) -> ApiResult<Json<Vec<VehicleModel>>> {
    let snapshot = state.snapshots.get_current().await?;
    let rows = snapshot.vehicle_models.list_active();
    Ok(Json(rows.cloned().map(VehicleModel::from).collect()))
}

/// Create, replace or restore a model
#[utoipa::path(
    put, path = "/vehicle-models/{id}", tag = "catalogue", security(("bearer" = [])),
    responses((status = OK, body = VehicleModel))
)]
async fn put_vehicle_model(
    State(state): State<AppState>,
    EditorUser(editor): EditorUser,
    Path(id): Path<Uuid>,
    Json(input): Json<VehicleModelInput>,
) -> ApiResult<Json<VehicleModel>> {
    let row = input.into_row(id, Some(editor.id))?;
    upsert_rows::<vehicle_model::Entity>(&state.database, std::slice::from_ref(&row))
        .await
        .map_err(|error| map_duplicate_error(error, "model"))?;
    Ok(Json(row.into()))
}

/// Remove a model from the catalogue; drivers who own it keep it
#[utoipa::path(
    delete, path = "/vehicle-models/{id}", tag = "catalogue", security(("bearer" = [])),
    responses((status = NO_CONTENT))
)]
async fn delete_vehicle_model(
    State(state): State<AppState>,
    _editor: EditorUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    vehicle_model::Entity::update_many()
        .col_expr(Column::Active, Expr::value(false))
        .filter(Column::Id.eq(id))
        .exec(&state.database)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}
