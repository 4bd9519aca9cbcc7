use std::path::PathBuf;

use crate::database::DatabaseArgs;
use crate::imports::tariffs::import_tariffs;
use crate::imports::vehicle_models::import_vehicle_models;

#[derive(clap::Args)]
pub struct Args {
    /// CSV file with the headers of its counterpart in data/
    file: PathBuf,

    #[command(flatten)]
    database: DatabaseArgs,
}

pub async fn run_vehicle_model_import(args: Args) -> anyhow::Result<()> {
    let summary = import_vehicle_models(&args.database.open_pool().await?, &args.file).await?;
    println!("Vehicle models: {summary}");
    Ok(())
}

pub async fn run_tariff_import(args: Args) -> anyhow::Result<()> {
    let summary = import_tariffs(&args.database.open_pool().await?, &args.file).await?;
    println!("Tariffs: {summary}");
    Ok(())
}
