use axum_test::TestResponse;
use elektrota_server::upsert::upsert_rows;
use entity::station::{self, Connector, ConnectorType, Connectors};
use serde_json::json;

use super::{TestApp, TestUser};

/// An active ZES station with one 120 kW CCS socket.
pub fn build_station(id: &str, lat: f64, lng: f64) -> station::Model {
    station::Model {
        id: id.to_owned(),
        source: "test".to_owned(),
        name: format!("Station {id}"),
        operator: "zes".to_owned(),
        address: String::new(),
        lat,
        lng,
        connectors: build_connectors(&[(ConnectorType::Ccs, 120.0)]),
        cached_at: "2026-12-31T12:00:00Z".parse().unwrap(),
        active: true,
    }
}

/// One socket for each type and power in kW.
pub fn build_connectors(sockets: &[(ConnectorType, f64)]) -> Connectors {
    let connectors = sockets.iter().map(|&(connector_type, power_kw)| Connector {
        connector_type,
        power_kw,
        is_dc: connector_type != ConnectorType::Type2,
    });
    Connectors(connectors.collect())
}

pub fn get_station_path(station_id: &str) -> String {
    let encoded_id: String = form_urlencoded::byte_serialize(station_id.as_bytes()).collect();
    format!("/stations/{encoded_id}")
}

impl TestApp {
    pub async fn insert_stations(&self, stations: impl IntoIterator<Item = station::Model>) {
        let rows: Vec<_> = stations.into_iter().collect();
        upsert_rows::<station::Entity>(&self.state.database, &rows)
            .await
            .unwrap();
    }

    pub async fn report_status(
        &self,
        user: &TestUser,
        station_id: &str,
        status: &str,
    ) -> TestResponse {
        self.server
            .post(&format!("{}/reports", get_station_path(station_id)))
            .authorization_bearer(&user.token)
            .json(&json!({ "status": status }))
            .await
    }
}
