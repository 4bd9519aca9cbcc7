use std::collections::HashMap;

use axum::extract::State;
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use entity::station;
use entity::status_report::{self, Column, ReportedStatus};
use sea_orm::{ColumnTrait, DatabaseTransaction, EntityTrait, QueryFilter, QueryOrder};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::detail::{StationDetail, load_station_detail, select_reports};
use crate::auth::AuthenticatedUser;
use crate::events::{LiveEvent, publish_event};
use crate::extract::{Json, Path};
use crate::owned_records::lock_owner;
use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;
use crate::upsert::upsert_rows;

const REPLACEMENT_WINDOW: TimeDelta = TimeDelta::minutes(10);
const LIMIT_WINDOW: TimeDelta = TimeDelta::hours(1);
const MAX_STATIONS_PER_WINDOW: usize = 10;
/// PostgreSQL stores microseconds.
const TIMESTAMP_DIGITS: u16 = 6;

#[derive(Deserialize, ToSchema)]
pub struct StatusReportInput {
    status: ReportedStatus,
}

/// Report a station's status, replacing the driver's own report of the last 10 minutes
#[utoipa::path(
    post, path = "/stations/{id}/reports", tag = "stations", security(("bearer" = [])),
    responses((status = OK, body = StationDetail))
)]
pub async fn create_status_report(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<String>,
    Json(input): Json<StatusReportInput>,
) -> ApiResult<Json<StationDetail>> {
    let station = station::Entity::find_by_id(id)
        .one(&state.database)
        .await?
        .filter(|station| station.active)
        .ok_or_else(|| Problem::not_found("station"))?;

    let transaction = lock_owner(&state, user.id).await?;
    let now = state.clock.now().trunc_subsecs(TIMESTAMP_DIGITS);
    let own_reports = list_latest_own_reports(&transaction, user.id, now).await?;
    let previous_report = own_reports.get(&station.id);
    if previous_report.is_none() {
        check_station_limit(&own_reports, now)?;
    }
    let report = status_report::Model {
        id: previous_report
            .filter(|report| now - report.created_at < REPLACEMENT_WINDOW)
            .map_or_else(Uuid::new_v4, |report| report.id),
        station_id: station.id.clone(),
        user_id: user.id,
        status: input.status,
        created_at: choose_report_time(&transaction, &station.id, now).await?,
    };
    upsert_rows::<status_report::Entity>(&transaction, std::slice::from_ref(&report)).await?;
    let event = LiveEvent::StationStatus {
        station_id: report.station_id,
        status: report.status,
        reported_at: report.created_at,
    };
    publish_event(&transaction, event).await?;
    transaction.commit().await?;

    load_station_detail(&state, station).await.map(Json)
}

/// Returns the driver's latest report on each station within `LIMIT_WINDOW`, by station id.
async fn list_latest_own_reports(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<HashMap<String, status_report::Model>> {
    let reports = status_report::Entity::find()
        .filter(Column::UserId.eq(user_id))
        .filter(Column::CreatedAt.gt(now - LIMIT_WINDOW))
        .order_by_asc(Column::CreatedAt)
        .all(transaction)
        .await?;
    Ok(reports
        .into_iter()
        .map(|report| (report.station_id.clone(), report))
        .collect())
}

fn check_station_limit(
    own_reports: &HashMap<String, status_report::Model>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if own_reports.len() < MAX_STATIONS_PER_WINDOW {
        return Ok(());
    }
    let oldest_time = own_reports
        .values()
        .map(|report| report.created_at)
        .fold(now, Ord::min);
    let retry_delay = (oldest_time + LIMIT_WINDOW - now)
        .to_std()
        .unwrap_or_default();
    let detail =
        format!("an account reports on at most {MAX_STATIONS_PER_WINDOW} stations an hour");
    Err(Problem::new(ErrorCode::ReportLimitReached, detail).with_retry_after(retry_delay))
}

/// Dates a report after the station's latest one, even if another replica's clock is ahead.
async fn choose_report_time(
    transaction: &DatabaseTransaction,
    station_id: &str,
    now: DateTime<Utc>,
) -> ApiResult<DateTime<Utc>> {
    let latest_report = select_reports(station_id).one(transaction).await?;
    Ok(latest_report.map_or(now, |report| {
        now.max(report.created_at + TimeDelta::microseconds(1))
    }))
}
