//! Imports one source's stations. Each file format is a module with a `parse_stations` function.

mod epdk;
mod ocpi;
mod record;
mod store;

use std::fmt::{self, Display};
use std::path::Path;

use anyhow::{Context, Result};
use chrono::Utc;
use sea_orm::DatabaseConnection;
use text_folding::fold_text;

use self::record::StationFile;
use self::store::{Replacement, StationChanges, replace_stations};
use super::text_file::read_text_file;

const MAX_LISTED_IDS: usize = 10;

#[derive(Clone, Copy, clap::ValueEnum)]
pub enum StationFormat {
    /// EPDK's register of charging stations
    Epdk,
    /// OCPI 2.2.1 locations
    Ocpi,
}

pub struct StationImport<'a> {
    pub path: &'a Path,
    pub format: StationFormat,
    pub source: &'a str,
    pub allow_mass_deactivation: bool,
}

pub struct StationImportSummary {
    changes: StationChanges,
    file: StationFile,
}

pub async fn import_stations(
    database: &DatabaseConnection,
    import: StationImport<'_>,
) -> Result<StationImportSummary> {
    let document = serde_json::from_str(&read_text_file(import.path)?)
        .with_context(|| format!("{} is not complete, valid JSON", import.path.display()))?;
    let mut file = match import.format {
        StationFormat::Epdk => epdk::parse_stations(document),
        StationFormat::Ocpi => ocpi::parse_stations(document, import.source),
    }?;
    let replacement = Replacement {
        source: &fold_text(import.source),
        cached_at: file.generated_at.unwrap_or_else(Utc::now),
        allow_mass_deactivation: import.allow_mass_deactivation,
    };
    let changes =
        replace_stations(database, std::mem::take(&mut file.stations), replacement).await?;
    Ok(StationImportSummary { changes, file })
}

impl Display for StationImportSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{} added, {} changed, {} unchanged, {} deactivated, {} skipped",
            self.changes.added_count,
            self.changes.changed_count,
            self.changes.unchanged_count,
            self.changes.deactivated_count,
            self.file.skipped_ids.values().map(Vec::len).sum::<usize>()
        )?;
        for (reason, ids) in &self.file.skipped_ids {
            write!(formatter, "\nSkipped, {reason}: {}", format_ids(ids))?;
        }
        if !self.file.ids_with_invalid_connector.is_empty() {
            let ids = format_ids(&self.file.ids_with_invalid_connector);
            write!(
                formatter,
                "\nImported without a connector of invalid type or power: {ids}"
            )?;
        }
        Ok(())
    }
}

fn format_ids(ids: &[String]) -> String {
    if ids.len() <= MAX_LISTED_IDS {
        return ids.join(", ");
    }
    format!(
        "{} and {} more",
        ids[..MAX_LISTED_IDS].join(", "),
        ids.len() - MAX_LISTED_IDS
    )
}
