use crate::database::{DatabaseArgs, run_migrations};

#[derive(clap::Args)]
pub struct Args {
    #[command(flatten)]
    database: DatabaseArgs,
}

pub async fn migrate_database(args: Args) -> anyhow::Result<()> {
    run_migrations(&args.database.open_pool().await?).await?;
    println!("The database schema is up to date.");
    Ok(())
}
