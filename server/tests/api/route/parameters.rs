use serde_json::json;
use uuid::Uuid;

use super::{RouteApp, build_station_at, format_position};
use crate::support::ProblemAssertions;
use crate::support::json::collect_property;

#[tokio::test]
async fn plans_600_km_with_stops_that_keep_the_reserve() {
    let stations =
        (1..12).map(|index| build_station_at(&index.to_string(), 50.0 * f64::from(index)));
    let route = RouteApp::start(stations).await;

    let plan = route
        .get_plan(json!({ "to": format_position(600.0) }))
        .await;

    assert_eq!(plan["distanceKm"], 600.0);
    assert_eq!(collect_property(&plan["stops"], "atKm"), [250.0, 450.0]);
    assert_eq!(collect_property(&plan["stops"], "arrivePct"), [16.4, 21.1]);
}

#[tokio::test]
async fn states_default_assumption() {
    let route = RouteApp::start([]).await;

    let expected = json!({
        "usableRangeKm": 340.0, "wltpCombinedKm": 400, "rangeFactor": 0.85,
        "speedKmh": null, "temperatureC": null, "hasElevation": false,
    });
    assert_eq!(route.get_plan(json!({})).await["assumption"], expected);
}

#[tokio::test]
async fn applies_driver_settings() {
    let route = RouteApp::start([build_station_at("A", 200.0), build_station_at("B", 250.0)]).await;
    let settings = json!({ "rangeFactor": 1, "arrivalReservePct": 30, "chargeToPct": 95 });

    let plan = route.get_plan(settings).await;

    assert_eq!(collect_property(&plan["stops"], "stationId"), ["A"]);
    assert_eq!(plan["stops"][0]["chargeToPct"], 95);
}

#[tokio::test]
async fn month_defaults_to_current_one_in_turkey() {
    let route = RouteApp::start([]).await;
    let april_plan = route.get_plan(json!({ "month": 4 })).await;

    route.app.clock.set_time("2027-03-31T21:30:00Z");

    assert_eq!(route.get_plan(json!({})).await, april_plan);
    assert_ne!(route.get_plan(json!({ "month": 3 })).await, april_plan);
}

#[tokio::test]
async fn returns_route_not_found_far_from_roads() {
    let route = RouteApp::start([]).await;

    let response = route.request_plan(json!({ "to": "43,34" })).await;

    response.assert_problem(404, "route_not_found");
}

#[tokio::test]
async fn rejects_invalid_parameters() {
    let route = RouteApp::start([]).await;

    for (field, value, expected_code) in [
        ("from", json!("41.0"), "invalid_format"),
        ("from", json!("NaN,29"), "invalid_format"),
        ("to", json!("91,29"), "invalid_format"),
        ("modelId", json!(Uuid::nil()), "not_found"),
        ("startPct", json!(101), "too_large"),
        ("startPct", json!("NaN"), "invalid_format"),
        ("rangeFactor", json!(0), "too_small"),
        ("chargeToPct", json!(10), "too_small"),
        ("mode", json!("scenic"), "invalid_format"),
        ("speedKmh", json!(0), "too_small"),
        ("temperatureC", json!(-31), "too_small"),
        ("month", json!(13), "too_large"),
    ] {
        let response = route.request_plan(json!({ field: value })).await;
        response.assert_field_error(field, expected_code);
    }
}

async fn estimate_range_km(conditions: &str) -> f64 {
    let route = RouteApp::start([]).await;
    let path = format!("/route/range?modelId={}&{conditions}", route.model_id);
    let body = route.app.get_json(&path).await;
    body["rangeKm"].as_f64().unwrap().round()
}

#[tokio::test]
async fn range_without_conditions_follows_flat_factor() {
    assert_eq!(estimate_range_km("").await, 340.0);
}

#[tokio::test]
async fn high_speed_lowers_range() {
    assert_eq!(estimate_range_km("speedKmh=130").await, 246.0);
}

#[tokio::test]
async fn low_speed_does_not_raise_range_above_flat_factor() {
    assert_eq!(estimate_range_km("speedKmh=70").await, 340.0);
}
