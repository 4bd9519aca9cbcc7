use axum_test::multipart::{MultipartForm, Part};
use axum_test::{TestRequest, TestResponse};
use serde_json::{Value, json};
use uuid::Uuid;

use super::json::merge_json;
use super::{TestApp, TestUser};

pub const PHOTO: &[u8] = include_bytes!("../fixtures/photo-32x24.jpg");

/// The collections whose records are attached to a vehicle.
pub const RECORD_PATHS: [&str; 3] = ["/charge-sessions", "/battery-health-entries", "/reminders"];

/// A signed-in driver with one vehicle. Requests carry the driver's token.
pub struct Driver<'a> {
    pub app: &'a TestApp,
    pub user: TestUser,
    pub model_id: Uuid,
    pub vehicle_id: Uuid,
}

impl<'a> Driver<'a> {
    pub async fn create(app: &'a TestApp) -> Self {
        Self::create_for(app, app.create_driver().await).await
    }

    pub async fn create_for(app: &'a TestApp, user: TestUser) -> Self {
        let model_id = app.create_vehicle_model(json!({ "model": user.id })).await;
        let driver = Self {
            app,
            user,
            model_id,
            vehicle_id: Uuid::new_v4(),
        };
        let vehicle = driver.build_input("/vehicles", json!({}));
        driver
            .put(&driver.get_vehicle_path(), &vehicle)
            .await
            .assert_status_ok();
        driver
    }

    pub fn get_vehicle_path(&self) -> String {
        format!("/vehicles/{}", self.vehicle_id)
    }

    pub fn get_photo_path(&self) -> String {
        format!("/vehicles/{}/photo", self.vehicle_id)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.app
            .server
            .get(path)
            .authorization_bearer(&self.user.token)
    }

    pub fn put(&self, path: &str, body: &Value) -> TestRequest {
        self.app
            .server
            .put(path)
            .authorization_bearer(&self.user.token)
            .json(body)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.app
            .server
            .delete(path)
            .authorization_bearer(&self.user.token)
    }

    pub fn upload_photo(&self, path: &str, content: &[u8]) -> TestRequest {
        let part = Part::bytes(content.to_vec())
            .file_name("car.jpg")
            .mime_type("image/jpeg");
        self.app
            .server
            .post(path)
            .authorization_bearer(&self.user.token)
            .multipart(MultipartForm::new().add_part("photo", part))
    }

    /// Saves `PHOTO` as the vehicle's photo, and returns its URL.
    pub async fn add_photo(&self) -> Value {
        let response = self.upload_photo(&self.get_photo_path(), PHOTO).await;
        response.assert_status_ok();
        response.json::<Value>()["photoUrl"].clone()
    }

    /// Saves a photo, and one record in each of `RECORD_PATHS`.
    pub async fn add_photo_and_records(&self) {
        self.add_photo().await;
        for path in RECORD_PATHS {
            self.create_record(path, json!({})).await;
        }
    }

    pub async fn list_records(&self, collection_path: &str) -> Vec<Value> {
        self.get(collection_path).await.json()
    }

    /// Sends a valid record with `overrides` under a new id.
    pub async fn put_record(&self, collection_path: &str, overrides: Value) -> TestResponse {
        let input = self.build_input(collection_path, overrides);
        self.put(&format!("{collection_path}/{}", Uuid::new_v4()), &input)
            .await
    }

    /// Saves a record, and returns its path.
    pub async fn create_record(&self, collection_path: &str, overrides: Value) -> String {
        let response = self.put_record(collection_path, overrides).await;
        response.assert_status_ok();
        format!(
            "{collection_path}/{}",
            response.json::<Value>()["id"].as_str().unwrap()
        )
    }

    /// A valid request body for `collection_path`, with the properties of `overrides` replaced.
    pub fn build_input(&self, collection_path: &str, overrides: Value) -> Value {
        let input = match collection_path {
            "/vehicles" => {
                json!({ "modelId": self.model_id, "nickname": "Şimşek", "isPrimary": false })
            }
            "/charge-sessions" => json!({
                "vehicleId": self.vehicle_id, "date": "2027-01-10", "kwh": 42.5,
                "amountTry": 572.69, "kind": "DC", "stationId": "ŞRJ/1000",
                "stationName": "Bolu Dağı", "odometerKm": 12500,
            }),
            "/battery-health-entries" => json!({
                "vehicleId": self.vehicle_id, "date": "2027-01-10", "odometerKm": 12500,
                "sohPct": 97.5,
            }),
            "/reminders" => json!({
                "vehicleId": self.vehicle_id, "title": "Lastik rotasyonu", "dueDate": "2027-03-15",
                "dueKm": 20000, "note": "'; DROP TABLE reminders; --", "calendarEventId": "42",
                "state": "open", "repeatMonths": 6, "repeatKm": 10000,
            }),
            "/settings" => json!({
                "petrolPriceTryPerL": 45.5, "petrolLPer100Km": 6.5, "rangeFactor": 0.75,
                "arrivalReservePct": 15, "chargeToPct": 90, "language": "en",
            }),
            _ => panic!("no input is defined for {collection_path}"),
        };
        merge_json(input, overrides)
    }
}
