use std::net::SocketAddr;
use std::path::Path;
use std::sync::Arc;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::clock::SystemClock;
use crate::config::Config;
use crate::router::create_app;
use crate::routing_data::RoutingData;
use crate::state::AppContext;

#[derive(clap::Args)]
pub struct Args {
    #[command(flatten)]
    config: Config,
}

pub async fn run(Args { config }: Args) -> anyhow::Result<()> {
    let bind_address = config.bind_address;
    let routing_data = load_routing_data(&config.routing_data_path)?;
    let state = AppContext::create(config, Arc::new(SystemClock), routing_data).await?;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = create_app(state).into_make_service_with_connect_info::<SocketAddr>();
    Ok(axum::serve(listener, service).await?)
}

/// A missing file disables only the endpoints that need it; an unusable one stops the start-up.
fn load_routing_data(path: &Path) -> anyhow::Result<Option<Arc<RoutingData>>> {
    match RoutingData::load(path) {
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
