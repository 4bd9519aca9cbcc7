use axum::extract::State;
use chrono::{DateTime, Utc};
use entity::station::{self, Connector};
use entity::status_report::{self, Column, ReportedStatus};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder, QuerySelect, Select};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::view::StationView;
use crate::extract::{Json, Path};
use crate::operator_names::format_operator_name;
use crate::problem::{ApiResult, Problem};
use crate::snapshot::Station;
use crate::state::AppState;
use crate::tariffs::Tariff;

const LISTED_REPORT_COUNT: u64 = 5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationDetail {
    #[serde(flatten)]
    station: StationView,
    /// One item per socket.
    connectors: Vec<Connector>,
    #[schema(required)]
    tariff: Option<Tariff>,
    /// The last five, latest first.
    reports: Vec<StatusReport>,
    /// The date of the source data.
    cached_at: DateTime<Utc>,
    /// False once the station's source no longer lists it.
    active: bool,
}

/// A driver's observation. It never identifies the driver.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StatusReport {
    id: Uuid,
    status: ReportedStatus,
    created_at: DateTime<Utc>,
}

/// Get a station, also a deactivated one
#[utoipa::path(
    get, path = "/stations/{id}", tag = "stations", responses((status = OK, body = StationDetail))
)]
pub async fn get_station(
    State(state): State<AppState>,
    Path(id): Path<String>,
) -> ApiResult<Json<StationDetail>> {
    let row = station::Entity::find_by_id(id).one(&state.database).await?;
    let row = row.ok_or_else(|| Problem::not_found("station"))?;
    load_station_detail(&state, row).await.map(Json)
}

/// Selects a station's reports, latest first.
pub fn select_reports(station_id: &str) -> Select<status_report::Entity> {
    status_report::Entity::find()
        .filter(Column::StationId.eq(station_id))
        .order_by_desc(Column::CreatedAt)
        .order_by_desc(Column::Id)
}

pub async fn load_station_detail(
    state: &AppState,
    row: station::Model,
) -> ApiResult<StationDetail> {
    let reports = select_reports(&row.id)
        .limit(LISTED_REPORT_COUNT)
        .all(&state.database)
        .await?;
    let snapshot = state.snapshots.get_current().await?;
    let active = row.active;
    let mut station = Station::from(row);
    station.operator = match snapshot.stations.find_operator(&station.operator_key) {
        Some(operator) => operator.name.clone(),
        None => format_operator_name(&station.operator),
    };
    let reports = reports.into_iter().map(|report| StatusReport {
        id: report.id,
        status: report.status,
        created_at: report.created_at,
    });
    Ok(StationDetail {
        station: StationView::new(&station, &snapshot, state.clock.now()),
        tariff: snapshot
            .tariffs
            .find_tariff(&station.operator_key)
            .map(Tariff::from),
        connectors: station.connectors,
        reports: reports.collect(),
        cached_at: station.cached_at,
        active,
    })
}
