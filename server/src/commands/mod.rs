//! The command line: one module per command.

pub mod export_openapi;
pub mod import_osm;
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
    /// Print the OpenAPI document
    ExportOpenapi,
}

impl Cli {
    pub async fn run(self) -> anyhow::Result<()> {
        match self.command {
            Command::Migrate(args) => migrate::run(args).await,
            Command::Serve(args) => serve::run(*args).await,
            Command::ImportOsm(args) => import_osm::run(args),
            Command::ExportOpenapi => export_openapi::run(),
        }
    }
}
