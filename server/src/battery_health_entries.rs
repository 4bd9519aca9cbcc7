//! Readings of battery state of health (SoH) against the odometer.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use entity::battery_health_entry::{ActiveModel, Column, Entity, Model};
use rust_decimal::Decimal;
use sea_orm::{QueryOrder, Set};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::extract::{Json, Path};
use crate::owned_records::{OwnedEntity, delete_record, reject_future_date, save_vehicle_record};
use crate::problem::ApiResult;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_battery_health_entries))
        .routes(routes!(
            put_battery_health_entry,
            delete_battery_health_entry
        ))
}

impl OwnedEntity for Entity {
    const ID_COLUMN: Column = Column::Id;
    const OWNER_COLUMN: Column = Column::UserId;
    const MAX_RECORDS_PER_OWNER: u64 = 2_000;
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BatteryHealthEntryInput {
    vehicle_id: Uuid,
    /// Not after the current date in Türkiye.
    date: NaiveDate,
    #[schema(minimum = 0, maximum = 2000000)]
    odometer_km: i32,
    #[schema(minimum = 50, maximum = 100)]
    soh_pct: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BatteryHealthEntry {
    id: Uuid,
    vehicle_id: Uuid,
    date: NaiveDate,
    odometer_km: i32,
    soh_pct: Decimal,
}

impl From<Model> for BatteryHealthEntry {
    fn from(row: Model) -> Self {
        Self {
            id: row.id,
            vehicle_id: row.vehicle_id,
            date: row.date,
            odometer_km: row.odometer_km,
            soh_pct: row.soh_pct,
        }
    }
}

/// List the driver's battery health entries, by odometer reading
#[utoipa::path(get, path = "/battery-health-entries", tag = "records", security(("bearer" = [])),
    responses((status = OK, body = Vec<BatteryHealthEntry>)))]
async fn list_battery_health_entries(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
) -> ApiResult<Json<Vec<BatteryHealthEntry>>> {
    let rows = Entity::find_by_owner(user.id)
        .order_by_asc(Column::OdometerKm)
        .order_by_asc(Column::Date)
        .all(&state.database)
        .await?;
    Ok(Json(
        rows.into_iter().map(BatteryHealthEntry::from).collect(),
    ))
}

/// Create or replace a battery health entry
#[utoipa::path(put, path = "/battery-health-entries/{id}", tag = "records",
    security(("bearer" = [])), responses((status = OK, body = BatteryHealthEntry)))]
async fn put_battery_health_entry(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<BatteryHealthEntryInput>,
) -> ApiResult<Json<BatteryHealthEntry>> {
    reject_future_date(&state, input.date)?;
    let row = ActiveModel {
        id: Set(id),
        user_id: Set(user.id),
        vehicle_id: Set(input.vehicle_id),
        date: Set(input.date),
        odometer_km: Set(input.odometer_km),
        soh_pct: Set(input.soh_pct),
    };
    let row = save_vehicle_record::<Entity>(&state, user.id, input.vehicle_id, row).await?;
    Ok(Json(row.into()))
}

/// Delete a battery health entry
#[utoipa::path(delete, path = "/battery-health-entries/{id}", tag = "records",
    security(("bearer" = [])), responses((status = NO_CONTENT)))]
async fn delete_battery_health_entry(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    delete_record::<Entity>(&state.database, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
