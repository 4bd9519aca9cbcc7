use chrono::TimeDelta;
use entity::station::{self, ConnectorType};
use serde_json::json;

use super::{RouteApp, build_station_at};
use crate::support::stations::build_connectors;

#[tokio::test]
async fn describes_stop_by_its_ccs_sockets() {
    let sockets = [
        (ConnectorType::Ccs, 60.0),
        (ConnectorType::Ccs, 90.0),
        (ConnectorType::Chademo, 100.0),
        (ConnectorType::Type2, 22.0),
    ];
    let mut station = build_station_at("A", 250.0);
    station.connectors = build_connectors(&sockets);
    let route = RouteApp::start([station]).await;

    let stop = &route.get_plan(json!({})).await["stops"][0];

    assert_eq!(
        [&stop["powerKw"], &stop["socketCount"]],
        [&json!(90.0), &json!(2)]
    );
}

#[tokio::test]
async fn skips_chademo_only_station() {
    let mut station = build_station_at("A", 250.0);
    station.connectors = build_connectors(&[(ConnectorType::Chademo, 50.0)]);
    let route = RouteApp::start([station]).await;

    assert_eq!(route.get_plan(json!({})).await["stops"], json!([]));
}

#[tokio::test]
async fn skips_inactive_station() {
    let mut station = build_station_at("A", 250.0);
    station.active = false;
    let route = RouteApp::start([station]).await;

    assert_eq!(route.get_plan(json!({})).await["stops"], json!([]));
}

#[tokio::test]
async fn skips_misplaced_station() {
    let mut misplaced = build_station_at("B", 260.0);
    misplaced.address = "Atatürk Caddesi No: 1 Çay / AFYONKARAHİSAR".to_owned();
    let route = RouteApp::start([build_station_at("A", 250.0), misplaced]).await;

    assert_eq!(route.list_stop_ids(json!({})).await, ["A"]);
}

#[tokio::test]
async fn prefers_university_to_further_housing_estate() {
    let stations = [("Fırat Üniversitesi", 250.0), ("Perla Sitesi", 260.0)].map(|(name, at_km)| {
        station::Model {
            name: name.to_owned(),
            ..build_station_at(name, at_km)
        }
    });
    let route = RouteApp::start(stations).await;

    assert_eq!(route.list_stop_ids(json!({})).await, ["Fırat Üniversitesi"]);
}

#[tokio::test]
async fn names_faulty_station_instead_of_stopping_at_it() {
    let route = RouteApp::start([build_station_at("A", 250.0)]).await;
    route.report_faulty("A").await;

    let plan = route.get_plan(json!({})).await;

    let expected_legs = json!([{
        "fromKm": 0.0, "toKm": 400.0, "isReachable": false,
        "faultyStations": [{ "stationId": "A", "name": "Station A" }],
    }]);
    assert_eq!(plan["legs"], expected_legs);
}

#[tokio::test]
async fn stops_at_station_whose_faulty_report_has_expired() {
    let route = RouteApp::start([build_station_at("A", 250.0)]).await;
    route.report_faulty("A").await;
    assert!(route.list_stop_ids(json!({})).await.is_empty());

    route.app.clock.advance_time(TimeDelta::minutes(61));

    assert_eq!(route.list_stop_ids(json!({})).await, ["A"]);
}

#[tokio::test]
async fn shows_tariff_edit_in_next_plan() {
    let route = RouteApp::start([build_station_at("A", 238.0)]).await;
    let get_cost_try = async || {
        route.get_plan(json!({})).await["costTry"]
            .as_f64()
            .map(f64::round)
    };
    assert_eq!(get_cost_try().await, None);
    let tariff_id = route.app.create_tariff(json!({ "dcTryPerKwh": 10 })).await;
    assert_eq!(get_cost_try().await, Some(360.0));

    let tariff = json!({ "operator": "ZES", "dcTryPerKwh": 15 });
    let response = route
        .app
        .put_as_editor(&format!("/tariffs/{tariff_id}"), tariff)
        .await;

    response.assert_status_ok();
    assert_eq!(get_cost_try().await, Some(540.0));
}

#[tokio::test]
async fn shows_new_station_in_next_plan() {
    let route = RouteApp::start([build_station_at("B", 200.0)]).await;
    assert_eq!(route.list_stop_ids(json!({})).await, ["B"]);

    route
        .app
        .insert_stations([build_station_at("A", 250.0)])
        .await;

    assert_eq!(route.list_stop_ids(json!({})).await, ["A"]);
}

/// Trugo's 180 kW station `A`, and further on Eşarj's 120 kW station `ŞRJ/1`.
async fn start_with_two_operators() -> RouteApp {
    let mut nearer = build_station_at("A", 200.0);
    nearer.operator = "Trugo".to_owned();
    nearer.connectors = build_connectors(&[(ConnectorType::Ccs, 180.0)]);
    let mut further = build_station_at("ŞRJ/1", 250.0);
    further.operator = "Eşarj".to_owned();
    RouteApp::start([nearer, further]).await
}

#[tokio::test]
async fn skips_excluded_station() {
    let route = start_with_two_operators().await;

    let stop_ids = route
        .list_stop_ids(json!({ "excludeStationId": "ŞRJ/1" }))
        .await;

    assert_eq!(stop_ids, ["A"]);
}

#[tokio::test]
async fn skips_excluded_operator() {
    let route = start_with_two_operators().await;

    let stop_ids = route
        .list_stop_ids(json!({ "excludeOperator": "ESARJ" }))
        .await;

    assert_eq!(stop_ids, ["A"]);
}

#[tokio::test]
async fn skips_station_below_minimum_power() {
    let route = start_with_two_operators().await;

    let stop_ids = route.list_stop_ids(json!({ "minPowerKw": 150 })).await;

    assert_eq!(stop_ids, ["A"]);
}
