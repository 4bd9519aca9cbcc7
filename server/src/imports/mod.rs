//! Importers of stations, vehicle models and tariffs. Each one validates the whole file, then
//! writes in one transaction.

mod cell_values;
mod csv_table;
pub mod stations;
pub mod tariffs;
mod text_file;
pub mod vehicle_models;

use std::fmt::{self, Display};

use anyhow::{Context, Result};
use sea_orm::{
    ConnectionTrait, DatabaseConnection, DatabaseTransaction, EntityName, TransactionTrait,
};

/// The outcome of a CSV import.
#[derive(Default)]
pub struct UpsertSummary {
    added_count: usize,
    updated_count: usize,
    unchanged_count: usize,
    /// Lines that differ from a stored row which takes precedence.
    superseded_lines: Vec<u64>,
    ignored_columns: Vec<String>,
}

impl UpsertSummary {
    fn new(ignored_columns: Vec<String>) -> Self {
        Self {
            ignored_columns,
            ..Self::default()
        }
    }

    /// Counts `row` and returns it if it must be written. The newer date wins; on the same date,
    /// an editor's row wins. `get_precedence` returns a row's date and whether an editor wrote it.
    fn select_row<Row: PartialEq, Date: Ord>(
        &mut self,
        line: u64,
        row: Row,
        stored: Option<&Row>,
        get_precedence: impl Fn(&Row) -> (Date, bool),
    ) -> Option<Row> {
        match stored {
            None => self.added_count += 1,
            Some(stored) if *stored == row => {
                self.unchanged_count += 1;
                return None;
            }
            Some(stored) if get_precedence(stored) > get_precedence(&row) => {
                self.superseded_lines.push(line);
                return None;
            }
            Some(_) => self.updated_count += 1,
        }
        Some(row)
    }
}

impl Display for UpsertSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{} added, {} updated, {} unchanged, {} skipped",
            self.added_count,
            self.updated_count,
            self.unchanged_count,
            self.superseded_lines.len()
        )?;
        if !self.superseded_lines.is_empty() {
            let lines = &self.superseded_lines;
            write!(
                formatter,
                "\nSkipped lines (the stored row is newer, or an editor's of the same date): {lines:?}"
            )?;
        }
        if !self.ignored_columns.is_empty() {
            write!(formatter, "\nIgnored columns: {:?}", self.ignored_columns)?;
        }
        Ok(())
    }
}

/// Begins a transaction that excludes other writers of `table`. Readers are not blocked.
async fn begin_import(
    database: &DatabaseConnection,
    table: impl EntityName,
) -> Result<DatabaseTransaction> {
    let table_name = table.table_name();
    let transaction = database.begin().await?;
    transaction
        .execute_unprepared(&format!(
            "LOCK TABLE {table_name} IN SHARE ROW EXCLUSIVE MODE"
        ))
        .await
        .with_context(|| format!("cannot lock table {table_name}; run migrate first"))?;
    Ok(transaction)
}
