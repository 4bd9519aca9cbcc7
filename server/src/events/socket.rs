//! The `/events` WebSocket.

use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use axum::http::HeaderMap;
use axum::response::Response;
use serde::Deserialize;
use serde_json::json;
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::LiveEvent;
use super::hub::{Envelope, Subscription};
use crate::auth::{authenticate_token, get_bearer_token};
use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_MESSAGE_BYTES: usize = 2048;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_event_socket))
}

/// A message from the client on `/events`.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ClientMessage {
    /// Subscribes to the personal events of the token's user. The server answers with a heartbeat.
    Authenticate { token: String },
}

struct Credentials {
    user_id: Uuid,
    token: String,
}

/// Open a WebSocket that carries `LiveEvent` and `ClientMessage` as JSON text
///
/// Personal events need a token, in the `Authorization` header or in an `authenticate` message.
#[utoipa::path(get, path = "/events", tag = "events", security((), ("bearer" = [])),
    responses((status = SWITCHING_PROTOCOLS)))]
async fn open_event_socket(
    State(state): State<AppState>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade =
        upgrade.map_err(|error| Problem::new(ErrorCode::MalformedRequest, error.body_text()))?;
    let subscription = state
        .events
        .create_subscription()
        .ok_or_else(Problem::overloaded)?;
    let credentials =
        get_bearer_token(&headers).and_then(|token| verify_credentials(&state, token));
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(state, socket, subscription, credentials)))
}

async fn serve_socket(
    state: AppState,
    mut socket: WebSocket,
    mut subscription: Subscription,
    mut credentials: Option<Credentials>,
) {
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    loop {
        let event = tokio::select! {
            _ = subscription.shutdown.changed() => break,
            _ = heartbeat.tick() => LiveEvent::Heartbeat,
            message = socket.recv() => match message {
                Some(Ok(Message::Text(text))) => {
                    if let Ok(ClientMessage::Authenticate { token }) = serde_json::from_str(&text) {
                        credentials = verify_credentials(&state, &token);
                    }
                    LiveEvent::Heartbeat
                }
                Some(Ok(_)) => continue,
                Some(Err(_)) | None => return,
            },
            received = subscription.envelopes.recv() => match received {
                Ok(envelope) if is_recipient(&state, &envelope, credentials.as_ref()).await => {
                    envelope.event.clone()
                }
                Ok(_) => continue,
                Err(RecvError::Lagged(_)) => LiveEvent::Resync,
                Err(RecvError::Closed) => break,
            },
        };
        if !send_message(&mut socket, Message::text(json!(event).to_string())).await {
            return;
        }
    }
    send_message(&mut socket, Message::Close(None)).await;
}

/// Returns false if the client has disconnected or stopped reading.
async fn send_message(socket: &mut WebSocket, message: Message) -> bool {
    matches!(
        timeout(SEND_TIMEOUT, socket.send(message)).await,
        Ok(Ok(()))
    )
}

fn verify_credentials(state: &AppState, token: &str) -> Option<Credentials> {
    let claims = state.token_keys.verify_token(token, state.clock.now())?;
    Some(Credentials {
        user_id: claims.sub,
        token: token.to_owned(),
    })
}

async fn is_recipient(
    state: &AppState,
    envelope: &Envelope,
    credentials: Option<&Credentials>,
) -> bool {
    match (envelope.recipient_id, credentials) {
        (None, _) => true,
        // The token is checked at delivery, because it can be revoked while the socket is open.
        (Some(recipient_id), Some(Credentials { user_id, token })) if recipient_id == *user_id => {
            authenticate_token(state, token).await.is_ok()
        }
        _ => false,
    }
}
