use std::io::{IsTerminal, stderr};
use std::process::ExitCode;

use clap::Parser;
use elektrota_server::commands::Cli;
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,elektrota_server=info,fast_paths=error";
/// At lower levels these crates log query values and socket messages, whatever `RUST_LOG` intends.
const PRIVATE_DATA_DIRECTIVES: [&str; 3] = ["sea_orm=warn", "sqlx=warn", "tungstenite=warn"];

#[tokio::main]
async fn main() -> ExitCode {
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(DEFAULT_LOG_FILTER));
    let filter = PRIVATE_DATA_DIRECTIVES
        .iter()
        .filter_map(|directive| directive.parse().ok())
        .fold(filter, EnvFilter::add_directive);
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(stderr)
        .with_ansi(stderr().is_terminal())
        .init();

    match Cli::parse().run_command().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}
