use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use entity::status_report::{Column, Entity, Model, ReportedStatus};
use sea_orm::{
    ColumnTrait, DatabaseConnection, DbErr, EntityTrait, QueryFilter, QueryOrder, QuerySelect,
};
use serde::Serialize;
use utoipa::ToSchema;

const REPORT_LIFETIME: TimeDelta = TimeDelta::minutes(60);

/// The latest report younger than 60 minutes, or `unknown`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum StationStatus {
    Free,
    Busy,
    Faulty,
    Unknown,
}

/// Each station's latest report. It expires by the time of reading, without a reload.
#[derive(Default)]
pub struct ReportIndex {
    reports_by_station_id: HashMap<String, Model>,
}

impl ReportIndex {
    pub(super) async fn load(
        database: &DatabaseConnection,
        now: DateTime<Utc>,
    ) -> Result<Self, DbErr> {
        let rows = Entity::find()
            .distinct_on([Column::StationId])
            .filter(Column::CreatedAt.gt(now - REPORT_LIFETIME))
            .order_by_asc(Column::StationId)
            .order_by_desc(Column::CreatedAt)
            .order_by_desc(Column::Id)
            .all(database)
            .await?;
        let entries = rows.into_iter().map(|row| (row.station_id.clone(), row));
        Ok(Self {
            reports_by_station_id: entries.collect(),
        })
    }

    pub fn find_current_report(&self, station_id: &str, now: DateTime<Utc>) -> Option<&Model> {
        let report = self.reports_by_station_id.get(station_id)?;
        (now - report.created_at < REPORT_LIFETIME).then_some(report)
    }

    pub fn get_status(&self, station_id: &str, now: DateTime<Utc>) -> StationStatus {
        match self
            .find_current_report(station_id, now)
            .map(|report| report.status)
        {
            Some(ReportedStatus::Free) => StationStatus::Free,
            Some(ReportedStatus::Busy) => StationStatus::Busy,
            Some(ReportedStatus::Faulty) => StationStatus::Faulty,
            None => StationStatus::Unknown,
        }
    }
}
