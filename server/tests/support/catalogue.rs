use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::TestApp;
use super::json::merge_json;

/// A `VehicleModelInput` of a 400 km car.
pub fn build_vehicle_model(overrides: Value) -> Value {
    let defaults = json!({
        "make": "Togg", "model": "T10X", "wltpCombinedKm": 400, "batteryKwh": 60,
        "dcChargeMin": 30, "dcMaxKw": 150, "priceTry": 1_500_000, "priceDate": "2027-01-10",
    });
    merge_json(defaults, overrides)
}

impl TestApp {
    /// Reads `path` as a guest.
    pub async fn get_json(&self, path: &str) -> Value {
        let response = self.server.get(path).await;
        response.assert_status_ok();
        response.json()
    }

    pub async fn put_as_editor(&self, path: &str, body: Value) -> TestResponse {
        let editor = self.create_editor().await;
        self.server
            .put(path)
            .authorization_bearer(editor.token)
            .json(&body)
            .await
    }

    pub async fn delete_as_editor(&self, path: &str) {
        let editor = self.create_editor().await;
        let response = self
            .server
            .delete(path)
            .authorization_bearer(editor.token)
            .await;
        response.assert_status_no_content();
    }

    pub async fn create_vehicle_model(&self, overrides: Value) -> Uuid {
        self.create_shared_record("vehicle-models", build_vehicle_model(overrides))
            .await
    }

    /// Creates ZES's tariff, or a variant of it.
    pub async fn create_tariff(&self, overrides: Value) -> Uuid {
        let defaults = json!({ "operator": "ZES", "acTryPerKwh": 10.99, "dcTryPerKwh": 12.99 });
        self.create_shared_record("tariffs", merge_json(defaults, overrides))
            .await
    }

    async fn create_shared_record(&self, resource: &str, body: Value) -> Uuid {
        let id = Uuid::new_v4();
        self.put_as_editor(&format!("/{resource}/{id}"), body)
            .await
            .assert_status_ok();
        id
    }
}
