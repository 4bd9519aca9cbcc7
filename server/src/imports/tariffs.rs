//! Upserts tariffs from CSV, keyed by folded operator.

use std::collections::HashMap;
use std::path::Path;

use anyhow::Result;
use chrono::{NaiveDate, NaiveTime};
use entity::tariff::{Entity, Model};
use sea_orm::{DatabaseConnection, EntityTrait};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::csv_table::{CellType, TableFormat};
use super::{UpsertSummary, begin_import};
use crate::clock::convert_to_turkey_date;
use crate::operator_names::format_operator_name;
use crate::problem::ApiResult;
use crate::tariffs::TariffInput;
use crate::upsert::upsert_rows;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DatedTariff {
    #[serde(flatten)]
    tariff: TariffInput,
    updated_at: NaiveDate,
}

const FORMAT: TableFormat<DatedTariff, Model> = TableFormat {
    columns: &[
        ("operator", CellType::Text),
        ("acTryPerKwh", CellType::Decimal),
        ("dcTryPerKwh", CellType::Decimal),
        ("highPowerDcTryPerKwh", CellType::Decimal),
        ("highPowerThresholdKw", CellType::Integer),
        ("updatedAt", CellType::Date),
        // Documents the row in the file; it is not stored.
        ("source", CellType::Text),
    ],
    optional_columns: &["highPowerDcTryPerKwh", "highPowerThresholdKw", "source"],
    build_row,
    key_column: "operator",
    get_key: |row| &row.operator_key,
};

fn build_row(input: DatedTariff) -> ApiResult<Model> {
    // Midnight UTC falls on the same date in Türkiye.
    let updated_at = input.updated_at.and_time(NaiveTime::MIN).and_utc();
    let mut row = input.tariff.into_row(Uuid::new_v4(), updated_at, None)?;
    row.operator = format_operator_name(&row.operator);
    Ok(row)
}

pub async fn import_tariffs(database: &DatabaseConnection, path: &Path) -> Result<UpsertSummary> {
    let table = FORMAT.read_table(path)?;
    let transaction = begin_import(database, Entity).await?;
    let stored_rows = Entity::find().all(&transaction).await?;
    let stored_by_key: HashMap<&str, &Model> = stored_rows
        .iter()
        .map(|row| (row.operator_key.as_str(), row))
        .collect();

    let mut summary = UpsertSummary::new(table.ignored_columns);
    let mut changed_rows = Vec::new();
    for (line, mut row) in table.rows {
        let stored = stored_by_key.get(row.operator_key.as_str()).copied();
        if let Some(stored) = stored {
            row.id = stored.id;
        }
        let get_precedence = |row: &Model| {
            (
                convert_to_turkey_date(row.updated_at),
                row.updated_by.is_some(),
            )
        };
        changed_rows.extend(summary.select_row(line, row, stored, get_precedence));
    }
    upsert_rows::<Entity>(&transaction, &changed_rows).await?;
    transaction.commit().await?;
    Ok(summary)
}
