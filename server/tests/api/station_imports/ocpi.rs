use serde_json::{Value, json};

use super::{list_station_ids, start_with_three_stations};
use crate::support::TestApp;
use crate::support::cli::assert_contains;
use crate::support::json::merge_json;
use crate::support::stations::get_station_path;

const OCPI_COMMAND: [&str; 3] = ["import-stations", "--format=ocpi", "--source=Voltaj"];

fn build_ocpi_location(overrides: Value) -> Value {
    let defaults = json!({
        "country_code": "TR", "party_id": "VLT", "id": "1", "publish": true,
        "address": "Moda Cd. 1", "city": "Kadıköy", "state": "İstanbul",
        "coordinates": { "latitude": "41.000000", "longitude": "29.000000" },
        "evses": [build_evse("AVAILABLE", json!({}))],
    });
    merge_json(defaults, overrides)
}

fn build_evse(status: &str, connector_overrides: Value) -> Value {
    let connector = json!({
        "standard": "IEC_62196_T2", "power_type": "AC_3_PHASE", "max_voltage": 230, "max_amperage": 32,
    });
    json!({ "status": status, "connectors": [merge_json(connector, connector_overrides)] })
}

#[tokio::test]
async fn imports_ocpi_object_array_and_envelope_beside_other_source() {
    let app = start_with_three_stations().await;
    let location = build_ocpi_location(json!({}));
    let envelope = json!({ "status_code": 1000, "data": [location] });

    for document in [json!(location), json!([location]), envelope] {
        app.run_import(&OCPI_COMMAND, document.to_string())
            .await
            .unwrap();
        assert_eq!(list_station_ids(&app).await, ["A", "B", "C", "TR/VLT/1"]);
    }
}

#[tokio::test]
async fn imports_ocpi_fields() {
    let app = TestApp::start().await;
    let ccs = json!({ "standard": "IEC_62196_T2_COMBO", "power_type": "DC", "max_electric_power": 180_000 });
    let location = build_ocpi_location(json!({ "evses": [
        build_evse("AVAILABLE", json!({})),
        build_evse("CHARGING", json!({ "max_voltage": 400 })),
        build_evse("AVAILABLE", ccs),
        build_evse("REMOVED", json!({})),
    ] }));

    app.run_import(&OCPI_COMMAND, location.to_string())
        .await
        .unwrap();

    app.server
        .get(&get_station_path("TR/VLT/1"))
        .await
        .assert_json_contains(&json!({
            "name": "Moda Cd. 1", "operator": "Voltaj", "address": "Moda Cd. 1 Kadıköy / İstanbul",
            "connectors": [
                { "type": "Type2", "powerKw": 22.1, "isDc": false },
                { "type": "Type2", "powerKw": 22.2, "isDc": false },
                { "type": "CCS", "powerKw": 180.0, "isDc": true },
            ],
        }));
}

#[tokio::test]
async fn names_ocpi_location_with_blank_name_after_its_street() {
    let app = TestApp::start().await;
    let location = build_ocpi_location(json!({ "name": " " }));

    app.run_import(&OCPI_COMMAND, location.to_string())
        .await
        .unwrap();

    let station = app.get_json(&get_station_path("TR/VLT/1")).await;
    assert_eq!(station["name"], "Moda Cd. 1");
}

#[tokio::test]
async fn skips_unpublished_ocpi_location() {
    let app = TestApp::start().await;
    let location = build_ocpi_location(json!({ "publish": false }));

    let summary = app
        .run_import(&OCPI_COMMAND, location.to_string())
        .await
        .unwrap();

    assert_contains(&summary, "Skipped, private site: TR/VLT/1");
}

#[tokio::test]
async fn rejects_ocpi_error_response() {
    let app = TestApp::start().await;

    let result = app
        .run_import(&OCPI_COMMAND, r#"{"status_code": 2001, "data": []}"#)
        .await;

    assert_contains(&result.unwrap_err(), "status_code 2001");
}

#[tokio::test]
async fn requires_source_for_ocpi() {
    let app = TestApp::start().await;

    let result = app
        .run_import(&["import-stations", "--format=ocpi"], "[]")
        .await;

    assert_contains(&result.unwrap_err(), "--source");
}
