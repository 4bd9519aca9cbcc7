//! The driver's cars. A driver who has any has exactly one primary vehicle.

mod jpeg;
mod photo;

use std::collections::HashMap;

use axum::extract::State;
use axum::http::StatusCode;
use entity::vehicle::{ActiveModel, Column, Entity, Model};
use entity::vehicle_model;
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter, QueryOrder, Set};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::extract::{Json, Path};
use crate::owned_records::{OwnedEntity, delete_record, lock_owner, upsert_record};
use crate::problem::{ApiResult, FieldErrorCode, Problem};
use crate::state::AppState;
use crate::vehicle_models::VehicleModel;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_vehicles))
        .routes(routes!(put_vehicle, delete_vehicle))
        .merge(photo::create_router())
}

impl OwnedEntity for Entity {
    const ID_COLUMN: Column = Column::Id;
    const OWNER_COLUMN: Column = Column::UserId;
    const MAX_RECORDS_PER_OWNER: u64 = 20;
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VehicleInput {
    model_id: Uuid,
    #[serde(default)]
    #[schema(max_length = 60)]
    nickname: String,
    /// True makes this the primary vehicle; when omitted, the stored value is kept. If no vehicle
    /// is primary, the oldest becomes so.
    #[schema(nullable = false)]
    is_primary: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Vehicle {
    id: Uuid,
    model_id: Uuid,
    nickname: String,
    is_primary: bool,
    /// Relative URL that changes with each upload and needs the bearer token.
    #[schema(required)]
    photo_url: Option<String>,
    /// Present also when the model has left the catalogue.
    model: VehicleModel,
}

impl Vehicle {
    fn new(row: Model, model: vehicle_model::Model) -> Self {
        Self {
            id: row.id,
            model_id: row.model_id,
            nickname: row.nickname,
            is_primary: row.is_primary,
            photo_url: row
                .photo_version
                .map(|version| photo::format_url(row.id, version)),
            model: model.into(),
        }
    }
}

/// List the driver's vehicles, oldest first
#[utoipa::path(get, path = "/vehicles", tag = "records", security(("bearer" = [])),
    responses((status = OK, body = Vec<Vehicle>)))]
async fn list_vehicles(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
) -> ApiResult<Json<Vec<Vehicle>>> {
    let rows = Entity::find_by_owner(user.id)
        .order_by_asc(Column::CreatedAt)
        .all(&state.database)
        .await?;
    let models_by_id: HashMap<_, _> = vehicle_model::Entity::find()
        .filter(vehicle_model::Column::Id.is_in(rows.iter().map(|row| row.model_id)))
        .all(&state.database)
        .await?
        .into_iter()
        .map(|model| (model.id, model))
        .collect();
    let vehicles = rows.into_iter().map(|row| {
        // The foreign key guarantees the model, and models are never deleted.
        let model = models_by_id[&row.model_id].clone();
        Vehicle::new(row, model)
    });
    Ok(Json(vehicles.collect()))
}

/// Create or replace a vehicle
#[utoipa::path(put, path = "/vehicles/{id}", tag = "records", security(("bearer" = [])),
    responses((status = OK, body = Vehicle)))]
async fn put_vehicle(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<VehicleInput>,
) -> ApiResult<Json<Vehicle>> {
    let model = vehicle_model::Entity::find_by_id(input.model_id)
        .one(&state.database)
        .await?
        .ok_or_else(|| {
            let message = "modelId is not a vehicle model";
            Problem::invalid_field("modelId", FieldErrorCode::NotFound, message)
        })?;

    let transaction = lock_owner(&state, user.id).await?;
    let is_primary = match input.is_primary {
        Some(is_primary) => is_primary,
        None => {
            let stored = Entity::find_owned(user.id, id).one(&transaction).await?;
            stored.is_some_and(|vehicle| vehicle.is_primary)
        }
    };
    let row = ActiveModel {
        id: Set(id),
        user_id: Set(user.id),
        model_id: Set(model.id),
        nickname: Set(input.nickname.trim().to_owned()),
        is_primary: Set(is_primary),
        ..Default::default()
    };
    if is_primary {
        Entity::update_many()
            .col_expr(Column::IsPrimary, Expr::value(false))
            .filter(Column::UserId.eq(user.id))
            .exec(&transaction)
            .await?;
    }
    let mut row = upsert_record::<Entity>(&transaction, user.id, row).await?;
    row.is_primary = ensure_primary_vehicle(&transaction, user.id).await? == Some(id);
    transaction.commit().await?;
    Ok(Json(Vehicle::new(row, model)))
}

/// Delete a vehicle with its photo, sessions, battery health entries and reminders
#[utoipa::path(delete, path = "/vehicles/{id}", tag = "records", security(("bearer" = [])),
    responses((status = NO_CONTENT)))]
async fn delete_vehicle(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let transaction = lock_owner(&state, user.id).await?;
    delete_record::<Entity>(&transaction, user.id, id).await?;
    ensure_primary_vehicle(&transaction, user.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the id of the primary vehicle, after promoting the oldest if none was primary.
async fn ensure_primary_vehicle(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    let vehicle = Entity::find_by_owner(user_id)
        .order_by_desc(Column::IsPrimary)
        .order_by_asc(Column::CreatedAt)
        .one(transaction)
        .await?;
    if let Some(vehicle) = vehicle.as_ref().filter(|vehicle| !vehicle.is_primary) {
        Entity::update_many()
            .col_expr(Column::IsPrimary, Expr::value(true))
            .filter(Column::Id.eq(vehicle.id))
            .exec(transaction)
            .await?;
    }
    Ok(vehicle.map(|vehicle| vehicle.id))
}
