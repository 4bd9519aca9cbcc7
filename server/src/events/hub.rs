use sea_orm::{ConnectionTrait, DbBackend, DbErr, Statement};
use serde_json::json;

use super::LiveEvent;

#[derive(Default)]
pub struct EventHub {}

impl EventHub {
    /// Sends `event` to every client of every replica. In a transaction, it is sent on commit.
    pub async fn publish(
        &self,
        connection: &impl ConnectionTrait,
        event: &LiveEvent,
    ) -> Result<(), DbErr> {
        let payload = json!({ "event": event }).to_string();
        let sql = "SELECT pg_notify('live_events', $1)";
        let statement = Statement::from_sql_and_values(DbBackend::Postgres, sql, [payload.into()]);
        connection.execute_raw(statement).await.map(drop)
    }
}
