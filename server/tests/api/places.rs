use geodesy::Coordinate;
use place_index::{PlaceIndexBuilder, PlaceInput, PlaceKind};
use serde_json::{Value, json};

use crate::support::{ProblemAssertions, TestApp, create_routing_data_with_places};

/// Bodrum, and ten shops named Migros on latitude 39 at longitudes 30 to 39.
async fn start_app() -> TestApp {
    let mut builder = PlaceIndexBuilder::default();
    let bodrum = PlaceInput::new("Bodrum", PlaceKind::Town, Coordinate::new(37.0383, 27.4292));
    builder.add_place(bodrum.with_province("Muğla"));
    for lng in 30..40 {
        let coordinate = Coordinate::new(39.0, lng.into());
        builder.add_place(PlaceInput::new(
            "Migros",
            PlaceKind::PointOfInterest,
            coordinate,
        ));
    }
    TestApp::start_with_routing_data(create_routing_data_with_places(builder.build())).await
}

#[tokio::test]
async fn suggests_place_to_guest() {
    let app = start_app().await;

    let response = app.server.get("/places?q=BODR").await;

    response.assert_json(&json!([
        {"name": "Bodrum", "description": "Muğla", "lat": 37.0383, "lng": 27.4292, "kind": "town"}
    ]));
}

#[tokio::test]
async fn limits_suggestions_to_eight() {
    let app = start_app().await;

    let places: Vec<Value> = app.server.get("/places?q=migros").await.json();

    assert_eq!(places.len(), 8);
}

#[tokio::test]
async fn orders_equal_places_by_distance_from_bias() {
    let app = start_app().await;

    let places: Value = app
        .server
        .get("/places?q=migros&lat=39&lng=38.9")
        .await
        .json();

    assert_eq!([&places[0]["lng"], &places[1]["lng"]], [39.0, 38.0]);
}

#[tokio::test]
async fn accepts_numeric_query() {
    let app = start_app().await;

    app.server
        .get("/places?q=1453")
        .await
        .assert_json(&json!([]));
}

#[tokio::test]
async fn returns_empty_list_for_blank_query() {
    let app = start_app().await;

    app.server
        .get("/places?q=%20")
        .await
        .assert_json(&json!([]));
}

#[tokio::test]
async fn rejects_missing_query() {
    let app = start_app().await;

    app.server
        .get("/places")
        .await
        .assert_field_error("q", "required");
}

#[tokio::test]
async fn rejects_query_over_length_limit() {
    let app = start_app().await;

    let response = app
        .server
        .get(&format!("/places?q={}", "a".repeat(201)))
        .await;

    response.assert_field_error("q", "too_long");
}

#[tokio::test]
async fn rejects_latitude_without_longitude() {
    let app = start_app().await;

    let response = app.server.get("/places?q=bodrum&lat=41").await;

    response.assert_field_error("lng", "required");
}

#[tokio::test]
async fn is_unavailable_without_routing_data() {
    let app = TestApp::start_custom(None, |_| {}).await;

    let response = app.server.get("/places?q=bodrum").await;

    response.assert_problem(503, "service_unavailable");
}
