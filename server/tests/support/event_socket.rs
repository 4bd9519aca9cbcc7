use axum_test::TestWebSocket;
use serde_json::{Value, json};
use tokio::time::timeout;

use super::TestApp;
use super::polling::WAIT_TIMEOUT;

/// A client of `/events`.
pub struct EventSocket(pub TestWebSocket);

impl EventSocket {
    pub async fn connect(app: &TestApp) -> Self {
        Self(
            app.server
                .get_websocket("/events")
                .await
                .into_websocket()
                .await,
        )
    }

    pub async fn connect_with_token(app: &TestApp, token: &str) -> Self {
        let Self(mut socket) = Self::connect(app).await;
        socket
            .send_json(&json!({ "type": "authenticate", "token": token }))
            .await;
        socket
            .assert_receive_json(&json!({ "type": "heartbeat" }))
            .await;
        Self(socket)
    }

    /// Returns the next event other than a heartbeat.
    pub async fn receive_event(&mut self) -> Value {
        let receive = async {
            loop {
                let event: Value = self.0.receive_json().await;
                if event["type"] != "heartbeat" {
                    return event;
                }
            }
        };
        timeout(WAIT_TIMEOUT, receive)
            .await
            .expect("no event arrived within WAIT_TIMEOUT")
    }
}
