use chrono::TimeDelta;
use entity::station;
use serde_json::json;
use uuid::Uuid;

use crate::support::stations::build_station;
use crate::support::{ProblemAssertions, TestApp};

#[tokio::test]
async fn lists_tariff_with_edit_time_and_without_editor() {
    let app = TestApp::start().await;

    let id = app.create_tariff(json!({ "acTryPerKwh": null })).await;

    let expected_tariff = json!({
        "id": id, "operator": "ZES", "acTryPerKwh": null, "dcTryPerKwh": 12.99,
        "highPowerDcTryPerKwh": null, "highPowerThresholdKw": null,
        "updatedAt": "2027-01-15T09:00:00Z",
    });
    assert_eq!(app.get_json("/tariffs").await, json!([expected_tariff]));
}

#[tokio::test]
async fn rejects_second_tariff_of_one_operator() {
    let app = TestApp::start().await;
    app.create_tariff(json!({ "operator": "Eşarj" })).await;

    let body = json!({ "operator": "ESARJ", "dcTryPerKwh": 9 });
    let response = app
        .put_as_editor(&format!("/tariffs/{}", Uuid::new_v4()), body)
        .await;

    response.assert_field_error("operator", "duplicate");
}

#[tokio::test]
async fn names_field_that_other_fields_require() {
    let app = TestApp::start().await;
    let cases = [
        ("dcTryPerKwh", json!({ "operator": "ZES" })),
        (
            "highPowerThresholdKw",
            json!({ "operator": "ZES", "highPowerDcTryPerKwh": 16 }),
        ),
        (
            "highPowerDcTryPerKwh",
            json!({ "operator": "ZES", "highPowerThresholdKw": 180 }),
        ),
    ];

    for (expected_field, body) in cases {
        let response = app
            .put_as_editor(&format!("/tariffs/{}", Uuid::new_v4()), body)
            .await;
        response.assert_field_error(expected_field, "required");
    }
}

#[tokio::test]
async fn omits_deleted_tariff() {
    let app = TestApp::start().await;
    let id = app.create_tariff(json!({})).await;

    app.delete_as_editor(&format!("/tariffs/{id}")).await;

    assert_eq!(app.get_json("/tariffs").await, json!([]));
}

#[tokio::test]
async fn lists_operators_without_tariff_first_then_oldest_prices() {
    let app = TestApp::start().await;
    let operators = [("1", "zes"), ("2", "eşarj"), ("3", "eşarj"), ("4", "ESARJ")];
    app.insert_stations(operators.map(|(id, operator)| station::Model {
        operator: operator.into(),
        ..build_station(id, 41.0, 29.0)
    }))
    .await;
    let older_id = app.create_tariff(json!({ "operator": "Trugo" })).await;
    app.clock.advance_time(TimeDelta::days(1));
    let newer_id = app.create_tariff(json!({})).await;

    let expected_operators = json!([
        { "operator": "Eşarj", "stationCount": 3, "tariffId": null },
        { "operator": "Trugo", "stationCount": 0, "tariffId": older_id },
        { "operator": "ZES", "stationCount": 1, "tariffId": newer_id },
    ]);
    assert_eq!(app.get_json("/operators").await, expected_operators);
}
