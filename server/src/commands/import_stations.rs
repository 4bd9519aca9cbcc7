use std::path::PathBuf;

use anyhow::ensure;

use crate::database::DatabaseArgs;
use crate::imports::stations::{StationFormat, StationImport, import_stations};

const DEFAULT_SOURCE: &str = "epdk";

#[derive(clap::Args)]
pub struct Args {
    /// JSON file with every station of the source
    file: PathBuf,

    /// Format of the file
    #[arg(long)]
    format: StationFormat,

    /// Name of the source whose stations the file replaces; required for OCPI [default: epdk]
    #[arg(long, value_name = "NAME", required_if_eq("format", "ocpi"))]
    source: Option<String>,

    /// Import even if over half of the source's stations would be deactivated
    #[arg(long)]
    allow_mass_deactivation: bool,

    #[command(flatten)]
    database: DatabaseArgs,
}

pub async fn run_station_import(args: Args) -> anyhow::Result<()> {
    let source = args.source.as_deref().unwrap_or(DEFAULT_SOURCE);
    ensure!(!source.trim().is_empty(), "--source must not be blank");
    let import = StationImport {
        path: &args.file,
        format: args.format,
        source,
        allow_mass_deactivation: args.allow_mass_deactivation,
    };
    let summary = import_stations(&args.database.open_pool().await?, import).await?;
    println!("Stations of {source}: {summary}");
    Ok(())
}
