//! Upserts the catalogue from CSV, keyed by folded make and model.

use std::collections::HashMap;
use std::path::Path;

use anyhow::Result;
use entity::vehicle_model::{Column, Entity, Model};
use sea_orm::{DatabaseConnection, EntityTrait, QueryOrder};
use uuid::Uuid;

use super::csv_table::{CellType, TableFormat};
use super::{UpsertSummary, begin_import};
use crate::upsert::upsert_rows;
use crate::vehicle_models::VehicleModelInput;

const FORMAT: TableFormat<VehicleModelInput, Model> = TableFormat {
    columns: &[
        ("make", CellType::Text),
        ("model", CellType::Text),
        ("wltpCombinedKm", CellType::Integer),
        ("wltpCityKm", CellType::Integer),
        ("batteryKwh", CellType::Decimal),
        ("accel0to100S", CellType::Decimal),
        ("dcChargeMin", CellType::Integer),
        ("dcChargeFromPct", CellType::Percent),
        ("dcMaxKw", CellType::Integer),
        ("priceTry", CellType::Integer),
        ("priceDate", CellType::Date),
        ("bodyType", CellType::Keyword),
        ("source", CellType::Text),
    ],
    optional_columns: &["dcChargeFromPct", "bodyType", "source"],
    build_row: |input| input.into_row(Uuid::new_v4(), None),
    key_column: "model",
    get_key: |row| &row.name_key,
};

pub async fn import_vehicle_models(
    database: &DatabaseConnection,
    path: &Path,
) -> Result<UpsertSummary> {
    let table = FORMAT.read_table(path)?;
    let transaction = begin_import(database, Entity).await?;
    // An active row comes last, and so replaces a deleted row of the same name in the map.
    let stored_rows = Entity::find()
        .order_by_asc(Column::Active)
        .all(&transaction)
        .await?;
    let stored_by_key: HashMap<&str, &Model> = stored_rows
        .iter()
        .map(|row| (row.name_key.as_str(), row))
        .collect();

    let mut summary = UpsertSummary::new(table.ignored_columns);
    let mut changed_rows = Vec::new();
    for (line, mut row) in table.rows {
        let stored = stored_by_key.get(row.name_key.as_str()).copied();
        if let Some(stored) = stored {
            row.id = stored.id;
            row.active = stored.active;
            row.body_type = row.body_type.or(stored.body_type);
        }
        let get_precedence = |row: &Model| (row.price_date, row.updated_by.is_some());
        changed_rows.extend(summary.select_row(line, row, stored, get_precedence));
    }
    upsert_rows::<Entity>(&transaction, &changed_rows).await?;
    transaction.commit().await?;
    Ok(summary)
}
