//! Replaces one source's stations in one transaction.

use std::collections::HashMap;

use anyhow::{Result, ensure};
use chrono::{DateTime, Utc};
use entity::station::{self, Column, Connectors};
use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, DatabaseConnection, EntityTrait, QueryFilter};

use super::record::StationRecord;
use crate::imports::begin_import;
use crate::upsert::{BATCH_SIZE, upsert_rows};

pub struct Replacement<'a> {
    pub source: &'a str,
    pub cached_at: DateTime<Utc>,
    pub allow_mass_deactivation: bool,
}

#[derive(Default)]
pub struct StationChanges {
    pub added_count: usize,
    pub changed_count: usize,
    pub unchanged_count: usize,
    pub deactivated_count: usize,
}

pub async fn replace_stations(
    database: &DatabaseConnection,
    records: Vec<StationRecord>,
    replacement: Replacement<'_>,
) -> Result<StationChanges> {
    let transaction = begin_import(database, station::Entity).await?;
    let stored_rows = station::Entity::find().all(&transaction).await?;
    let is_current = |row: &station::Model| row.active && row.source == replacement.source;
    let current_count = stored_rows.iter().filter(|row| is_current(row)).count();
    let mut unlisted_rows: HashMap<String, station::Model> = stored_rows
        .into_iter()
        .map(|row| (row.id.clone(), row))
        .collect();

    let mut changes = StationChanges::default();
    let rows: Vec<_> = records
        .into_iter()
        .map(|record| build_row(record, &replacement))
        .collect();
    for row in &rows {
        // A new `cached_at` alone is not a change.
        let stored = unlisted_rows.remove(&row.id).map(|stored| station::Model {
            cached_at: row.cached_at,
            ..stored
        });
        match stored {
            None => changes.added_count += 1,
            Some(stored) if stored == *row => changes.unchanged_count += 1,
            Some(_) => changes.changed_count += 1,
        }
    }
    let deactivated_ids: Vec<String> = unlisted_rows
        .into_values()
        .filter(is_current)
        .map(|row| row.id)
        .collect();
    changes.deactivated_count = deactivated_ids.len();
    ensure!(
        replacement.allow_mass_deactivation || changes.deactivated_count * 2 <= current_count,
        "the file would deactivate {} of the {current_count} active stations of source {:?}; \
         nothing was written. If the file is complete, pass --allow-mass-deactivation",
        changes.deactivated_count,
        replacement.source
    );

    upsert_rows::<station::Entity>(&transaction, &rows).await?;
    for batch in deactivated_ids.chunks(BATCH_SIZE) {
        station::Entity::update_many()
            .col_expr(Column::Active, Expr::value(false))
            .filter(Column::Id.is_in(batch))
            .exec(&transaction)
            .await?;
    }
    transaction.commit().await?;
    Ok(changes)
}

fn build_row(record: StationRecord, replacement: &Replacement) -> station::Model {
    station::Model {
        id: record.id,
        source: replacement.source.to_owned(),
        name: record.name,
        operator: record.operator,
        address: record.address,
        lat: record.coordinate.lat,
        lng: record.coordinate.lng,
        connectors: Connectors(record.connectors),
        cached_at: replacement.cached_at,
        active: true,
    }
}
