use std::net::SocketAddr;
use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, ensure};
use axum::serve::ListenerExt;
use sea_orm::DatabaseConnection;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::sync::oneshot;
use tokio::time::timeout;

use crate::clock::SystemClock;
use crate::config::Config;
use crate::database::count_pending_migrations;
use crate::jobs::start_scheduler;
use crate::router::create_app;
use crate::routing_data::RoutingData;
use crate::state::AppContext;

/// Bounds the wait for requests in progress, which a half-sent request would make endless.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(clap::Args)]
pub struct Args {
    #[command(flatten)]
    config: Config,
}

pub async fn run_server(Args { config }: Args) -> anyhow::Result<()> {
    let bind_address = config.bind_address;
    let routing_data = load_routing_data(&config.routing_data_path)?;
    require_current_schema(&config.database.open_pool().await?).await?;
    let state = AppContext::create(config, Arc::new(SystemClock), routing_data).await?;
    // Loaded before listening, so that the first requests do not wait for it.
    state.snapshots.get_current().await?;
    let mut interrupt_signal = signal(SignalKind::interrupt())?;
    let mut terminate_signal = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = create_app(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    let (stop_sender, stop_receiver) = oneshot::channel::<()>();
    let server = axum::serve(listener, service)
        .with_graceful_shutdown(async { stop_receiver.await.unwrap_or_default() });
    let server_task = tokio::spawn(server.into_future());
    let mut scheduler = start_scheduler(&state).await?;

    tokio::select! {
        _ = interrupt_signal.recv() => {}
        _ = terminate_signal.recv() => {}
    }
    tracing::info!("shutting down");
    drop(stop_sender);
    scheduler.shutdown().await?;
    let drain = async { tokio::join!(server_task, state.events.close_sockets()) };
    if timeout(SHUTDOWN_TIMEOUT, drain).await.is_err() {
        tracing::warn!("closing the connections still open after {SHUTDOWN_TIMEOUT:?}");
    }
    Ok(())
}

async fn require_current_schema(database: &DatabaseConnection) -> anyhow::Result<()> {
    let pending_count = count_pending_migrations(database).await?;
    ensure!(
        pending_count == 0,
        "the database has {pending_count} pending migrations; run `elektrota-server migrate`"
    );
    Ok(())
}

/// A missing file disables only the endpoints that need it; an unusable one stops the start-up.
fn load_routing_data(path: &Path) -> anyhow::Result<Option<Arc<RoutingData>>> {
    match RoutingData::load_file(path) {
        Ok(routing_data) => Ok(Some(Arc::new(routing_data))),
        Err(error) if error.is_missing_file() => {
            tracing::warn!(
                "{error}; /health, /places and /route answer 503 until import-osm and a restart"
            );
            Ok(None)
        }
        Err(error) => Err(error.into()),
    }
}
