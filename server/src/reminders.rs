//! Maintenance reminders. The app derives the due state and schedules repeats.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use entity::reminder::{ActiveModel, Column, Entity, Model, ReminderState};
use sea_orm::{QueryOrder, Set};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::extract::{Json, Path, require_text};
use crate::owned_records::{OwnedEntity, delete_record, save_vehicle_record};
use crate::problem::ApiResult;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_reminders))
        .routes(routes!(put_reminder, delete_reminder))
}

impl OwnedEntity for Entity {
    const ID_COLUMN: Column = Column::Id;
    const OWNER_COLUMN: Column = Column::UserId;
    const MAX_RECORDS_PER_OWNER: u64 = 2_000;
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReminderInput {
    vehicle_id: Uuid,
    #[schema(min_length = 1, max_length = 100)]
    title: String,
    due_date: Option<NaiveDate>,
    #[schema(minimum = 0, maximum = 2000000)]
    due_km: Option<i32>,
    #[serde(default)]
    #[schema(max_length = 1000)]
    note: String,
    /// Meaningful only on the phone that created the event.
    #[schema(max_length = 300)]
    calendar_event_id: Option<String>,
    #[serde(default)]
    state: ReminderState,
    #[schema(minimum = 1, maximum = 120)]
    repeat_months: Option<i32>,
    #[schema(minimum = 1, maximum = 500000)]
    repeat_km: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Reminder {
    id: Uuid,
    vehicle_id: Uuid,
    title: String,
    #[schema(required)]
    due_date: Option<NaiveDate>,
    #[schema(required)]
    due_km: Option<i32>,
    note: String,
    #[schema(required)]
    calendar_event_id: Option<String>,
    state: ReminderState,
    #[schema(required)]
    repeat_months: Option<i32>,
    #[schema(required)]
    repeat_km: Option<i32>,
}

impl From<Model> for Reminder {
    fn from(row: Model) -> Self {
        Self {
            id: row.id,
            vehicle_id: row.vehicle_id,
            title: row.title,
            due_date: row.due_date,
            due_km: row.due_km,
            note: row.note,
            calendar_event_id: row.calendar_event_id,
            state: row.state,
            repeat_months: row.repeat_months,
            repeat_km: row.repeat_km,
        }
    }
}

/// List the driver's reminders, by due date
#[utoipa::path(get, path = "/reminders", tag = "records", security(("bearer" = [])),
    responses((status = OK, body = Vec<Reminder>)))]
async fn list_reminders(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
) -> ApiResult<Json<Vec<Reminder>>> {
    let rows = Entity::find_by_owner(user.id)
        .order_by_asc(Column::DueDate)
        .order_by_asc(Column::DueKm)
        .order_by_asc(Column::Id)
        .all(&state.database)
        .await?;
    Ok(Json(rows.into_iter().map(Reminder::from).collect()))
}

/// Create or replace a reminder
#[utoipa::path(put, path = "/reminders/{id}", tag = "records",
    security(("bearer" = [])), responses((status = OK, body = Reminder)))]
async fn put_reminder(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(input): Json<ReminderInput>,
) -> ApiResult<Json<Reminder>> {
    let row = ActiveModel {
        id: Set(id),
        user_id: Set(user.id),
        vehicle_id: Set(input.vehicle_id),
        title: Set(require_text("title", &input.title)?),
        due_date: Set(input.due_date),
        due_km: Set(input.due_km),
        note: Set(input.note),
        calendar_event_id: Set(input.calendar_event_id),
        state: Set(input.state),
        repeat_months: Set(input.repeat_months),
        repeat_km: Set(input.repeat_km),
        ..Default::default()
    };
    let row = save_vehicle_record::<Entity>(&state, user.id, input.vehicle_id, row).await?;
    Ok(Json(row.into()))
}

/// Delete a reminder
#[utoipa::path(delete, path = "/reminders/{id}", tag = "records",
    security(("bearer" = [])), responses((status = NO_CONTENT)))]
async fn delete_reminder(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    delete_record::<Entity>(&state.database, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
