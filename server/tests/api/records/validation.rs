use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Driver, ProblemAssertions, TestApp};

/// Each case is a field, an invalid value for it and the expected error code.
async fn assert_field_errors(collection_path: &str, cases: &[(&str, Value, &str)]) {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    for (field, value, expected_code) in cases {
        let response = driver
            .put_record(collection_path, json!({ *field: value }))
            .await;
        response.assert_field_error(field, expected_code);
    }
}

#[tokio::test]
async fn names_invalid_charge_session_field() {
    let cases = [
        ("kwh", json!(0), "too_small"),
        ("kwh", json!(200.001), "too_large"),
        ("kwh", json!(1e-300), "too_many_decimals"),
        ("kwh", json!("42,5"), "invalid_format"),
        ("kwh", json!(null), "required"),
        ("amountTry", json!(-0.01), "too_small"),
        ("amountTry", json!(10.005), "too_many_decimals"),
        ("date", json!("2027-01-16"), "future_date"),
        ("date", json!("2026-02-30"), "invalid_format"),
        ("kind", json!("ac"), "invalid_format"),
        ("odometerKm", json!(1.5), "invalid_format"),
        ("stationName", json!("a\0b"), "invalid_format"),
    ];

    assert_field_errors("/charge-sessions", &cases).await;
}

#[tokio::test]
async fn names_invalid_battery_health_field() {
    let cases = [
        ("sohPct", json!(49.9), "too_small"),
        ("sohPct", json!(100.1), "too_large"),
        ("date", json!("2027-01-16"), "future_date"),
    ];

    assert_field_errors("/battery-health-entries", &cases).await;
}

#[tokio::test]
async fn names_invalid_reminder_field() {
    let cases = [
        ("title", json!("   "), "required"),
        ("note", json!("x".repeat(1001)), "too_long"),
    ];

    assert_field_errors("/reminders", &cases).await;
}

#[tokio::test]
async fn names_invalid_vehicle_field() {
    let cases = [("modelId", json!(Uuid::nil()), "not_found")];

    assert_field_errors("/vehicles", &cases).await;
}

#[tokio::test]
async fn accepts_values_at_limits() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    for (path, values) in [
        (
            "/charge-sessions",
            json!({ "kwh": 200.0, "amountTry": 0.0, "odometerKm": 0 }),
        ),
        (
            "/charge-sessions",
            json!({ "kwh": 0.001, "amountTry": 100_000.0 }),
        ),
        ("/battery-health-entries", json!({ "sohPct": 50.0 })),
        ("/battery-health-entries", json!({ "sohPct": 100.0 })),
        ("/reminders", json!({ "dueDate": null, "dueKm": null })),
    ] {
        driver
            .put_record(path, values.clone())
            .await
            .assert_json_contains(&values);
    }
}

#[tokio::test]
async fn uses_date_in_turkey_as_today() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    app.clock.set_time("2027-01-31T21:30:00Z");

    let response = driver
        .put_record("/charge-sessions", json!({ "date": "2027-02-01" }))
        .await;

    response.assert_status_ok();
}

#[tokio::test]
async fn reports_every_invalid_field() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    let response = driver
        .put_record("/charge-sessions", json!({ "kwh": 0, "amountTry": -1 }))
        .await;

    response
        .assert_json_contains(&json!({ "errors": [{ "field": "amountTry" }, { "field": "kwh" }] }));
}
