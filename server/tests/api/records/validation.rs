use serde_json::json;

use crate::support::{Driver, ProblemAssertions, TestApp};

#[tokio::test]
async fn names_invalid_field_and_cause() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    for (path, field, value, expected_code) in [
        ("/charge-sessions", "kwh", json!(0), "too_small"),
        ("/charge-sessions", "kwh", json!(200.001), "too_large"),
        (
            "/charge-sessions",
            "kwh",
            json!(1e-300),
            "too_many_decimals",
        ),
        ("/charge-sessions", "kwh", json!("42,5"), "invalid_format"),
        ("/charge-sessions", "kwh", json!(null), "required"),
        ("/charge-sessions", "amountTry", json!(-0.01), "too_small"),
        (
            "/charge-sessions",
            "amountTry",
            json!(10.005),
            "too_many_decimals",
        ),
        (
            "/charge-sessions",
            "date",
            json!("2027-01-16"),
            "future_date",
        ),
        (
            "/charge-sessions",
            "date",
            json!("2026-02-30"),
            "invalid_format",
        ),
        ("/charge-sessions", "kind", json!("ac"), "invalid_format"),
        (
            "/charge-sessions",
            "odometerKm",
            json!(1.5),
            "invalid_format",
        ),
        (
            "/charge-sessions",
            "stationName",
            json!("a\0b"),
            "invalid_format",
        ),
        (
            "/battery-health-entries",
            "sohPct",
            json!(49.9),
            "too_small",
        ),
        (
            "/battery-health-entries",
            "sohPct",
            json!(100.1),
            "too_large",
        ),
        (
            "/battery-health-entries",
            "date",
            json!("2027-01-16"),
            "future_date",
        ),
        ("/reminders", "title", json!("   "), "required"),
        ("/reminders", "note", json!("x".repeat(1001)), "too_long"),
        (
            "/vehicles",
            "modelId",
            json!(uuid::Uuid::nil()),
            "not_found",
        ),
    ] {
        let response = driver.put_record(path, json!({ field: value })).await;

        response.assert_field_error(field, expected_code);
    }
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
