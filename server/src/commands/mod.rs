//! The command line: one module per command.

pub mod editor;
pub mod export_openapi;
pub mod import_csv;
pub mod import_osm;
pub mod import_stations;
pub mod migrate;
pub mod serve;

use clap::{Parser, Subcommand};

#[derive(Parser)]
#[command(version, about = "The Elektrota API server and its data tools")]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending database migrations
    Migrate(migrate::Args),
    /// Serve HTTP and WebSocket, and run scheduled jobs
    Serve(Box<serve::Args>),
    /// Build the routing data file from an OpenStreetMap extract
    ImportOsm(import_osm::Args),
    /// Replace one source's stations from a JSON file
    ImportStations(import_stations::Args),
    /// Add and update vehicle models from a CSV file
    ImportVehicleModels(import_csv::Args),
    /// Add and update operator tariffs from a CSV file
    ImportTariffs(import_csv::Args),
    /// Let an existing account edit models, tariffs and banners
    GrantEditor(editor::Args),
    /// Take editing rights from an account
    RevokeEditor(editor::Args),
    /// Print the OpenAPI document
    ExportOpenapi,
}

impl Cli {
    pub async fn run_command(self) -> anyhow::Result<()> {
        match self.command {
            Command::Migrate(args) => migrate::migrate_database(args).await,
            Command::Serve(args) => serve::run_server(*args).await,
            Command::ImportOsm(args) => import_osm::run_osm_import(args),
            Command::ImportStations(args) => import_stations::run_station_import(args).await,
            Command::ImportVehicleModels(args) => import_csv::run_vehicle_model_import(args).await,
            Command::ImportTariffs(args) => import_csv::run_tariff_import(args).await,
            Command::GrantEditor(args) => editor::set_editor_rights(args, true).await,
            Command::RevokeEditor(args) => editor::set_editor_rights(args, false).await,
            Command::ExportOpenapi => export_openapi::print_document(),
        }
    }
}
