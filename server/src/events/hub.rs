//! Carries events between replicas with `LISTEN` and `NOTIFY`, and fans them out to sockets.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sea_orm::sqlx::Executor;
use sea_orm::sqlx::postgres::PgListener;
use sea_orm::{ConnectionTrait, DbBackend, DbErr, Statement};
use serde::{Deserialize, Serialize};
use serde_json::json;
use tokio::sync::{OwnedSemaphorePermit, Semaphore, broadcast, watch};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::LiveEvent;
use crate::config::Config;

const CHANNEL: &str = "live_events";
/// A socket that falls further behind than this gets `Resync` instead of the events.
const BUFFER_CAPACITY: usize = 1024;
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const DATABASE_TIMEOUT: Duration = Duration::from_secs(3);
const IDLE_PING_INTERVAL: Duration = Duration::from_secs(30);

#[derive(Serialize, Deserialize)]
pub(super) struct Envelope {
    /// The only user who may receive `event`; `None` for a public event.
    pub recipient_id: Option<Uuid>,
    pub event: LiveEvent,
}

pub(super) struct Subscription {
    pub envelopes: broadcast::Receiver<Arc<Envelope>>,
    pub shutdown: watch::Receiver<()>,
    _permit: OwnedSemaphorePermit,
}

pub struct EventHub {
    sender: broadcast::Sender<Arc<Envelope>>,
    shutdown: watch::Sender<()>,
    subscription_permits: Arc<Semaphore>,
}

impl EventHub {
    /// Starts listening on a connection of its own, which it restores whenever it is lost.
    pub async fn start(config: &Config) -> anyhow::Result<Self> {
        let database_url = config.database.database_url.clone();
        let listener = connect_listener(&database_url)
            .await
            .context("cannot LISTEN for events")?;
        let sender = broadcast::Sender::new(BUFFER_CAPACITY);
        tokio::spawn(run_listener(listener, database_url, sender.clone()));
        Ok(Self {
            sender,
            shutdown: watch::Sender::new(()),
            subscription_permits: Arc::new(Semaphore::new(config.max_websocket_connections)),
        })
    }

    /// Closes every socket, so that clients reconnect to another replica.
    pub async fn close_sockets(&self) {
        self.shutdown.send_replace(());
        self.shutdown.closed().await;
    }

    /// Returns `None` at `MAX_WEBSOCKET_CONNECTIONS`.
    pub(super) fn create_subscription(&self) -> Option<Subscription> {
        Some(Subscription {
            _permit: self.subscription_permits.clone().try_acquire_owned().ok()?,
            envelopes: self.sender.subscribe(),
            shutdown: self.shutdown.subscribe(),
        })
    }
}

/// Sends `event` to every client of every replica. In a transaction, it is sent on commit.
pub async fn publish_event(
    connection: &impl ConnectionTrait,
    event: LiveEvent,
) -> Result<(), DbErr> {
    let envelope = Envelope {
        recipient_id: None,
        event,
    };
    notify_replicas(connection, envelope).await
}

/// Like `publish_event`, but only to the clients authenticated as `user_id`.
pub async fn publish_personal_event(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
    event: LiveEvent,
) -> Result<(), DbErr> {
    let envelope = Envelope {
        recipient_id: Some(user_id),
        event,
    };
    notify_replicas(connection, envelope).await
}

async fn notify_replicas(
    connection: &impl ConnectionTrait,
    envelope: Envelope,
) -> Result<(), DbErr> {
    let values = [CHANNEL.into(), json!(envelope).to_string().into()];
    let statement =
        Statement::from_sql_and_values(DbBackend::Postgres, "SELECT pg_notify($1, $2)", values);
    connection.execute_raw(statement).await.map(drop)
}

async fn connect_listener(database_url: &str) -> anyhow::Result<PgListener> {
    timeout(DATABASE_TIMEOUT, async {
        let mut listener = PgListener::connect(database_url).await?;
        listener.eager_reconnect(false);
        listener.listen(CHANNEL).await?;
        Ok(listener)
    })
    .await?
}

async fn run_listener(
    mut listener: PgListener,
    database_url: String,
    sender: broadcast::Sender<Arc<Envelope>>,
) {
    loop {
        let Err(error) = forward_notifications(listener, &sender).await;
        tracing::warn!(%error, "event listener lost its connection");
        listener = loop {
            sleep(RECONNECT_DELAY).await;
            if let Ok(listener) = connect_listener(&database_url).await {
                break listener;
            }
        };
        tracing::info!("event listener reconnected");
        let envelope = Envelope {
            recipient_id: None,
            event: LiveEvent::Resync,
        };
        // `send` fails only when no socket is open.
        sender.send(Arc::new(envelope)).ok();
    }
}

/// Returns only when the connection is lost.
async fn forward_notifications(
    mut listener: PgListener,
    sender: &broadcast::Sender<Arc<Envelope>>,
) -> anyhow::Result<std::convert::Infallible> {
    loop {
        // Unlike `recv`, `try_recv` reports a lost connection, as `None`.
        let Ok(received) = timeout(IDLE_PING_INTERVAL, listener.try_recv()).await else {
            // A connection that a network fault dropped is silent until it is written to.
            timeout(DATABASE_TIMEOUT, listener.execute("SELECT 1")).await??;
            continue;
        };
        let notification = received?.context("connection closed")?;
        match serde_json::from_str(notification.payload()) {
            Ok(envelope) => {
                sender.send(Arc::new(envelope)).ok();
            }
            Err(error) => tracing::warn!(%error, "cannot parse an event notification"),
        }
    }
}
