use serde_json::json;

use crate::support::{Driver, ProblemAssertions, TestApp};

#[tokio::test]
async fn returns_saved_settings() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let settings = driver.build_input("/settings", json!({}));

    driver
        .put("/settings", &settings)
        .await
        .assert_json(&settings);

    driver.get("/settings").await.assert_json(&settings);
}

#[tokio::test]
async fn keeps_stored_value_of_omitted_property() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let settings = driver.build_input("/settings", json!({}));
    driver.put("/settings", &settings).await;
    let changes = json!({ "petrolPriceTryPerL": null, "rangeFactor": 0.6 });

    let response = driver.put("/settings", &changes).await;

    response.assert_json(&driver.build_input("/settings", changes));
}

#[tokio::test]
async fn merges_concurrent_changes_of_different_properties() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    tokio::join!(
        driver.put("/settings", &json!({ "language": "en" })),
        driver.put("/settings", &json!({ "chargeToPct": 90 })),
    );

    let response = driver.get("/settings").await;
    response.assert_json_contains(&json!({ "language": "en", "chargeToPct": 90 }));
}

#[tokio::test]
async fn keeps_defaults_when_another_driver_saves() {
    let app = TestApp::start().await;
    let (driver, other_driver) = (Driver::create(&app).await, Driver::create(&app).await);

    other_driver
        .put(
            "/settings",
            &other_driver.build_input("/settings", json!({})),
        )
        .await;

    driver.get("/settings").await.assert_json(&json!({
        "petrolPriceTryPerL": null, "petrolLPer100Km": 7.0, "rangeFactor": 0.85,
        "arrivalReservePct": 10, "chargeToPct": 80, "language": "tr",
    }));
}

#[tokio::test]
async fn rejects_range_factor_below_half() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    let settings = driver.build_input("/settings", json!({ "rangeFactor": 0.49 }));

    driver
        .put("/settings", &settings)
        .await
        .assert_field_error("rangeFactor", "too_small");
}

#[tokio::test]
async fn rejects_charge_target_at_reserve() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;

    let settings = driver.build_input(
        "/settings",
        json!({ "arrivalReservePct": 50, "chargeToPct": 50 }),
    );

    driver
        .put("/settings", &settings)
        .await
        .assert_field_error("chargeToPct", "too_small");
}
