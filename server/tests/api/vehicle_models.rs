use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::catalogue::build_vehicle_model;
use crate::support::json::collect_property;
use crate::support::{ProblemAssertions, TestApp};

async fn put_new_model(app: &TestApp, overrides: Value) -> axum_test::TestResponse {
    let path = format!("/vehicle-models/{}", Uuid::new_v4());
    app.put_as_editor(&path, build_vehicle_model(overrides))
        .await
}

#[tokio::test]
async fn lists_new_model_to_guests_with_nulls_for_missing_figures() {
    let app = TestApp::start().await;

    let id = app
        .create_vehicle_model(json!({ "batteryKwh": 52.4, "bodyType": "suv" }))
        .await;

    let expected_model = json!({
        "id": id, "make": "Togg", "model": "T10X", "wltpCombinedKm": 400, "wltpCityKm": null,
        "batteryKwh": 52.4, "accel0to100S": null, "dcChargeMin": 30, "dcChargeFromPct": 10,
        "dcMaxKw": 150, "priceTry": 1_500_000, "priceDate": "2027-01-10", "bodyType": "suv",
        "source": "", "active": true,
    });
    assert_eq!(
        app.get_json("/vehicle-models").await,
        json!([expected_model])
    );
}

#[tokio::test]
async fn sorts_models_by_folded_name() {
    let app = TestApp::start().await;
    for make in ["Togg", "Škoda", "smart"] {
        app.create_vehicle_model(json!({ "make": make })).await;
    }

    let models = app.get_json("/vehicle-models").await;

    assert_eq!(
        collect_property(&models, "make"),
        ["Škoda", "smart", "Togg"]
    );
}

#[tokio::test]
async fn shows_price_change_in_next_read_on_second_replica() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    let id = app.create_vehicle_model(json!({})).await;
    replica.get_json("/vehicle-models").await;

    let changed_model = build_vehicle_model(json!({ "priceTry": 1_600_000 }));
    app.put_as_editor(&format!("/vehicle-models/{id}"), changed_model)
        .await;

    let models = replica.get_json("/vehicle-models").await;
    assert_eq!(collect_property(&models, "priceTry"), [1_600_000]);
}

#[tokio::test]
async fn omits_model_after_repeated_deletion() {
    let app = TestApp::start().await;
    let id = app.create_vehicle_model(json!({})).await;

    app.delete_as_editor(&format!("/vehicle-models/{id}")).await;
    app.delete_as_editor(&format!("/vehicle-models/{id}")).await;

    assert_eq!(app.get_json("/vehicle-models").await, json!([]));
}

#[tokio::test]
async fn omits_model_saved_as_inactive() {
    let app = TestApp::start().await;

    app.create_vehicle_model(json!({ "active": false })).await;

    assert_eq!(app.get_json("/vehicle-models").await, json!([]));
}

#[tokio::test]
async fn rejects_duplicate_folded_name() {
    let app = TestApp::start().await;
    app.create_vehicle_model(json!({})).await;

    let response = put_new_model(&app, json!({ "make": "TOGG", "model": " t10x" })).await;

    response.assert_field_error("model", "duplicate");
}

#[tokio::test]
async fn accepts_name_of_deleted_model() {
    let app = TestApp::start().await;
    let id = app.create_vehicle_model(json!({})).await;
    app.delete_as_editor(&format!("/vehicle-models/{id}")).await;

    put_new_model(&app, json!({})).await.assert_status_ok();
}

#[tokio::test]
async fn names_invalid_field() {
    let app = TestApp::start().await;
    let cases = [
        ("make", json!("  "), "required"),
        ("wltpCombinedKm", json!(0), "too_small"),
        ("batteryKwh", json!(52_400), "too_large"),
        ("priceDate", json!("10.01.2027"), "invalid_format"),
        ("bodyType", json!("truck"), "invalid_format"),
    ];

    for (field, value, expected_code) in cases {
        put_new_model(&app, json!({ field: value }))
            .await
            .assert_field_error(field, expected_code);
    }
}
