//! Live updates: published with `NOTIFY`, received by every replica, pushed over WebSocket.

mod hub;
mod socket;

use chrono::{DateTime, Utc};
use entity::status_report::ReportedStatus;
pub use hub::{EventHub, publish_event, publish_personal_event};
use serde::{Deserialize, Serialize};
pub use socket::{ClientMessage, create_router};
use utoipa::ToSchema;
use uuid::Uuid;

/// A message from the server on `/events`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum LiveEvent {
    /// A driver reported a station's status.
    #[serde(rename_all = "camelCase")]
    StationStatus {
        station_id: String,
        status: ReportedStatus,
        reported_at: DateTime<Utc>,
    },
    /// One of the authenticated driver's reminders is due.
    #[serde(rename_all = "camelCase")]
    ReminderDue { reminder_id: Uuid, title: String },
    /// Events may have been missed; the client reloads what it displays.
    Resync,
    /// Sent every 30 seconds.
    Heartbeat,
}
