use std::sync::Arc;

use entity::station::{ConnectorType, Model};
use geodesy::Coordinate;
use place_index::{PlaceIndexBuilder, PlaceInput, PlaceKind};
use serde_json::{Value, json};

use crate::support::json::collect_property;
use crate::support::stations::{build_connectors, build_station, get_station_path};
use crate::support::{ProblemAssertions, TestApp, create_routing_data_with_places};

const BEST_DC_PATH: &str = "/stations/best?lat=41&lng=29&kind=DC";
const NEARBY_PATH: &str = "/stations/nearby?lat=41&lng=29";

/// Starts the server with `stations` and ZES's tariff.
async fn start_app(stations: impl IntoIterator<Item = Model>) -> TestApp {
    let app = TestApp::start().await;
    app.insert_stations(stations).await;
    app.create_tariff(json!({ "highPowerDcTryPerKwh": 16.49, "highPowerThresholdKw": 180 }))
        .await;
    app
}

async fn get_ranked_property(app: &TestApp, name: &str) -> Vec<Value> {
    collect_property(&app.get_json(BEST_DC_PATH).await["rankedStations"], name)
}

fn build_operator_station(id: &str, lat: f64, operator: &str) -> Model {
    Model {
        operator: operator.into(),
        ..build_station(id, lat, 29.0)
    }
}

#[tokio::test]
async fn returns_three_of_five_stations_by_score() {
    let app = start_app([
        build_operator_station("A", 41.01, "zes"),
        build_operator_station("B", 41.02, "zes"),
        build_operator_station("C", 41.03, "zes"),
        build_operator_station("D", 41.05, "eşarj"),
        build_operator_station("E", 41.20, "zes"),
    ])
    .await;
    app.create_tariff(json!({ "operator": "ESARJ", "dcTryPerKwh": 6 }))
        .await;

    assert_eq!(get_ranked_property(&app, "id").await, ["D", "A", "B"]);
}

#[tokio::test]
async fn ranks_by_great_circle_distance() {
    let app = start_app([
        build_station("A", 41.10, 29.0),
        build_station("B", 41.0, 29.12),
    ])
    .await;

    let distances = get_ranked_property(&app, "distanceKm").await;

    assert_eq!(get_ranked_property(&app, "id").await, ["B", "A"]);
    let distances: Vec<_> = distances
        .iter()
        .map(|km| format!("{:.1}", km.as_f64().unwrap()))
        .collect();
    assert_eq!(distances, ["10.1", "11.1"]);
}

#[tokio::test]
async fn prices_most_powerful_connector_from_threshold_upward() {
    let app = start_app(
        [("A", 41.01, 179.0), ("B", 41.02, 180.0)].map(|(id, lat, power_kw)| Model {
            connectors: build_connectors(&[
                (ConnectorType::Ccs, 60.0),
                (ConnectorType::Ccs, power_kw),
            ]),
            ..build_station(id, lat, 29.0)
        }),
    )
    .await;

    assert_eq!(
        get_ranked_property(&app, "dcTryPerKwh").await,
        [12.99, 16.49]
    );
}

#[tokio::test]
async fn lists_one_station_per_site() {
    let stations = [
        ("A Blok", 41.01),
        ("B2 Blok", 41.01063),
        ("C", 41.03),
        ("D", 41.04),
    ];
    let app = start_app(stations.map(|(id, lat)| build_station(id, lat, 29.0))).await;

    assert_eq!(get_ranked_property(&app, "id").await, ["A Blok", "C", "D"]);
}

#[tokio::test]
async fn lists_two_operators_at_one_position_by_id() {
    let app = start_app([
        build_operator_station("B", 41.01, "zes"),
        build_operator_station("A", 41.01, "Trugo"),
    ])
    .await;
    app.create_tariff(json!({ "operator": "Trugo" })).await;

    assert_eq!(get_ranked_property(&app, "id").await, ["A", "B"]);
}

#[tokio::test]
async fn requires_connector_of_requested_kind() {
    let ac_station = Model {
        connectors: build_connectors(&[(ConnectorType::Type2, 22.0)]),
        ..build_station("AC", 41.01, 29.0)
    };
    let app = start_app([ac_station, build_station("DC", 41.02, 29.0)]).await;

    for kind in ["AC", "DC"] {
        let best = app
            .get_json(&format!("/stations/best?lat=41&lng=29&kind={kind}"))
            .await;
        assert_eq!(collect_property(&best["rankedStations"], "id"), [kind]);
        assert_eq!(best["unpricedStations"], json!([]));
    }
}

#[tokio::test]
async fn lists_station_without_price_of_requested_kind_as_unpriced() {
    let app = start_app([build_operator_station("A", 41.01, "Trugo")]).await;
    app.create_tariff(json!({ "operator": "Trugo", "dcTryPerKwh": null }))
        .await;

    let best = app.get_json(BEST_DC_PATH).await;

    assert_eq!(best["rankedStations"], json!([]));
    assert_eq!(collect_property(&best["unpricedStations"], "id"), ["A"]);
}

#[tokio::test]
async fn states_date_of_station_data() {
    let app = start_app([build_station("A", 41.01, 29.0)]).await;

    let best = app.get_json(BEST_DC_PATH).await;

    assert_eq!(best["stationDataUpdatedAt"], "2026-12-31T12:00:00Z");
}

#[tokio::test]
async fn applies_new_tariff_in_next_ranking_on_second_replica() {
    let app = start_app([build_operator_station("A", 41.01, "Trugo")]).await;
    let replica = app.start_replica().await;
    replica.get_json(BEST_DC_PATH).await;

    app.create_tariff(json!({ "operator": "Trugo", "dcTryPerKwh": 14.98 }))
        .await;

    assert_eq!(get_ranked_property(&replica, "dcTryPerKwh").await, [14.98]);
}

#[tokio::test]
async fn reuses_station_index_after_tariff_change() {
    let app = start_app([build_station("A", 41.01, 29.0)]).await;
    let earlier = app.state.snapshots.get_current().await.unwrap();

    app.create_tariff(json!({ "operator": "Trugo" })).await;

    let later = app.state.snapshots.get_current().await.unwrap();
    assert!(Arc::ptr_eq(&earlier.stations, &later.stations));
}

#[tokio::test]
async fn concurrent_requests_share_one_reload() {
    let app = start_app([build_station("A", 41.01, 29.0)]).await;

    let snapshots = &app.state.snapshots;
    let (first, second) = tokio::join!(snapshots.get_current(), snapshots.get_current());

    assert!(Arc::ptr_eq(&first.unwrap(), &second.unwrap()));
}

#[tokio::test]
async fn excludes_station_far_from_its_province() {
    let mut places = PlaceIndexBuilder::default();
    let town = PlaceInput::new("Çay", PlaceKind::Town, Coordinate::new(38.59, 31.03));
    places.add_place(town.with_province("Afyonkarahisar"));
    let routing_data = create_routing_data_with_places(places.build());
    let app = TestApp::start_with_routing_data(routing_data).await;
    let stations = [("A", 41.01, "Çay / AFYONKARAHİSAR"), ("B", 41.02, "No:5/C")];
    app.insert_stations(stations.map(|(id, lat, address)| Model {
        address: address.into(),
        ..build_station(id, lat, 29.0)
    }))
    .await;
    app.create_tariff(json!({})).await;

    assert_eq!(get_ranked_property(&app, "id").await, ["B"]);
    assert_eq!(
        collect_property(&app.get_json(NEARBY_PATH).await, "id"),
        ["B"]
    );
}

#[tokio::test]
async fn names_invalid_query_parameter() {
    let app = TestApp::start().await;
    let cases = [
        ("lat=NaN&lng=29&kind=DC", "lat", "invalid_format"),
        ("lat=41&lng=181&kind=DC", "lng", "too_large"),
        ("lat=41&lng=29&kind=fast", "kind", "invalid_format"),
        ("lat=41&lng=29", "kind", "required"),
    ];

    for (query, expected_field, expected_code) in cases {
        let response = app.server.get(&format!("/stations/best?{query}")).await;
        response.assert_field_error(expected_field, expected_code);
    }
}

#[tokio::test]
async fn lists_nearby_stations_by_distance_within_25_km() {
    let stations = [("A", 41.2), ("B", 41.1), ("C", 41.3)];
    let app = start_app(stations.map(|(id, lat)| build_station(id, lat, 29.0))).await;

    assert_eq!(
        collect_property(&app.get_json(NEARBY_PATH).await, "id"),
        ["B", "A"]
    );
}

#[tokio::test]
async fn matches_folded_query_words_at_any_distance() {
    let distant_station = Model {
        name: "Iğdır Şehir Oteli".into(),
        ..build_station("B", 39.92, 44.04)
    };
    let app = start_app([build_station("A", 41.01, 29.0), distant_station]).await;

    let stations = app.get_json(&format!("{NEARBY_PATH}&q=ZES+igdir")).await;

    assert_eq!(collect_property(&stations, "id"), ["B"]);
}

#[tokio::test]
async fn returns_detail_for_url_encoded_id() {
    let app = start_app([Model {
        name: "Perla Sitesi".into(),
        ..build_station("ŞRJ/1000", 41.0, 29.0)
    }])
    .await;

    let response = app.server.get(&get_station_path("ŞRJ/1000")).await;

    response.assert_json_contains(&json!({
        "id": "ŞRJ/1000", "operator": "ZES", "isResidential": true, "status": "unknown",
        "connectors": [{ "type": "CCS", "powerKw": 120.0, "isDc": true }],
        "acTryPerKwh": null, "dcTryPerKwh": 12.99, "tariff": { "highPowerThresholdKw": 180 },
    }));
}

#[tokio::test]
async fn returns_not_found_for_unknown_station() {
    let app = TestApp::start().await;

    app.server
        .get("/stations/unknown")
        .await
        .assert_problem(404, "not_found");
}
