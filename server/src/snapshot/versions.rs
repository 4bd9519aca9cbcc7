use std::collections::BTreeMap;
use std::time::Instant;

use entity::data_version;
use sea_orm::{DatabaseConnection, DbErr, EntityTrait};
use tokio::sync::Mutex;

/// Versions by table name.
pub(super) type DataVersions = BTreeMap<String, i64>;

struct Reading {
    result: Result<DataVersions, DbErr>,
    /// The result answers every call made before this time.
    valid_until: Instant,
}

/// Reads `data_versions`. The calls that arrive during one query share the next.
#[derive(Default)]
pub(super) struct VersionReader {
    latest_reading: Mutex<Option<Reading>>,
}

impl VersionReader {
    /// The result includes every write committed before the call.
    pub async fn read_versions(
        &self,
        database: &DatabaseConnection,
    ) -> Result<DataVersions, DbErr> {
        let call_time = Instant::now();
        let mut latest_reading = self.latest_reading.lock().await;
        if let Some(reading) = &*latest_reading
            && call_time < reading.valid_until
        {
            return reading.result.clone();
        }
        let start_time = Instant::now();
        let result = query_versions(database).await;
        *latest_reading = Some(Reading {
            // A failure also answers the calls that waited for it, so none waits for two timeouts.
            valid_until: if result.is_ok() {
                start_time
            } else {
                Instant::now()
            },
            result: result.clone(),
        });
        result
    }
}

async fn query_versions(database: &DatabaseConnection) -> Result<DataVersions, DbErr> {
    let rows = data_version::Entity::find().all(database).await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.table_name, row.version))
        .collect())
}
