//! The charging log.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use entity::charge_session::{ActiveModel, Column, Entity, Model, SessionKind};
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
        .routes(routes!(list_charge_sessions))
        .routes(routes!(put_charge_session, delete_charge_session))
}

impl OwnedEntity for Entity {
    const ID_COLUMN: Column = Column::Id;
    const OWNER_COLUMN: Column = Column::UserId;
    const MAX_RECORDS_PER_OWNER: u64 = 20_000;
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChargeSessionInput {
    vehicle_id: Uuid,
    /// Not after the current date in Türkiye.
    date: NaiveDate,
    #[schema(exclusive_minimum = 0, maximum = 200, multiple_of = 0.001)]
    kwh: Decimal,
    #[schema(minimum = 0, maximum = 100000, multiple_of = 0.01)]
    amount_try: Decimal,
    kind: SessionKind,
    #[schema(max_length = 200)]
    station_id: Option<String>,
    /// Kept as given, so the session outlives the station.
    #[serde(default)]
    #[schema(max_length = 300)]
    station_name: String,
    #[schema(minimum = 0, maximum = 2000000)]
    odometer_km: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChargeSession {
    id: Uuid,
    vehicle_id: Uuid,
    date: NaiveDate,
    kwh: Decimal,
    amount_try: Decimal,
    kind: SessionKind,
    #[schema(required)]
    station_id: Option<String>,
    station_name: String,
    #[schema(required)]
    odometer_km: Option<i32>,
}

impl From<Model> for ChargeSession {
    fn from(row: Model) -> Self {
        Self {
            id: row.id,
            vehicle_id: row.vehicle_id,
            date: row.date,
            kwh: row.kwh,
            amount_try: row.amount_try,
            kind: row.kind,
            station_id: row.station_id,
            station_name: row.station_name,
            odometer_km: row.odometer_km,
        }
    }
}

/// List the driver's charge sessions, newest first
#[utoipa::path(get, path = "/charge-sessions", tag = "records", security(("bearer" = [])),
    responses((status = OK, body = Vec<ChargeSession>)))]
async fn list_charge_sessions(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
) -> ApiResult<Json<Vec<ChargeSession>>> {
    let rows = Entity::find_by_owner(user.id)
        .order_by_desc(Column::Date)
        .order_by_desc(Column::CreatedAt)
        .all(&state.database)
        .await?;
    Ok(Json(rows.into_iter().map(ChargeSession::from).collect()))
}

/// Create or replace a charge session
#[utoipa::path(put, path = "/charge-sessions/{id}", tag = "records",
    security(("bearer" = [])), responses((status = OK, body = ChargeSession)))]
async fn put_charge_session(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ChargeSessionInput>,
) -> ApiResult<Json<ChargeSession>> {
    reject_future_date(&state, input.date)?;
    let row = ActiveModel {
        id: Set(id),
        user_id: Set(user.id),
        vehicle_id: Set(input.vehicle_id),
        date: Set(input.date),
        kwh: Set(input.kwh),
        amount_try: Set(input.amount_try),
        kind: Set(input.kind),
        station_id: Set(input.station_id),
        station_name: Set(input.station_name.trim().to_owned()),
        odometer_km: Set(input.odometer_km),
        ..Default::default()
    };
    let row = save_vehicle_record::<Entity>(&state, user.id, input.vehicle_id, row).await?;
    Ok(Json(row.into()))
}

/// Delete a charge session
#[utoipa::path(delete, path = "/charge-sessions/{id}", tag = "records",
    security(("bearer" = [])), responses((status = NO_CONTENT)))]
async fn delete_charge_session(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    delete_record::<Entity>(&state.database, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
