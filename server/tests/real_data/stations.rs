use std::collections::{HashMap, HashSet};

use entity::{station, tariff};
use geodesy::Coordinate;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{Rng, SeedableRng};
use rust_decimal::prelude::ToPrimitive;
use sea_orm::EntityTrait;
use serde_json::Value;
use text_folding::fold_text;

use crate::fixtures::{get_data_path, get_national_routing_data};
use crate::support::TestApp;
use crate::support::cli::assert_contains;
use crate::support::json::collect_property;

const POINT_COUNT: usize = 500;

struct PricedStation {
    id: String,
    operator_key: String,
    coordinate: Coordinate,
    price: f64,
}

async fn import_data_file(app: &TestApp, arguments: &[&str], relative_path: &str) -> String {
    let path = get_data_path(relative_path);
    app.run_command(&[arguments, &[path.to_str().unwrap()]].concat())
        .await
        .unwrap()
}

/// Starts the server with the national roads, stations and tariffs.
pub async fn start_national_app() -> TestApp {
    let app = TestApp::start_with_routing_data(get_national_routing_data()).await;
    import_data_file(
        &app,
        &["import-stations", "--format=epdk"],
        "epdk-stations.json",
    )
    .await;
    import_data_file(&app, &["import-tariffs"], "tariffs.csv").await;
    app
}

/// Splits the stored stations into those that the server offers and the misplaced ones.
async fn partition_stations(app: &TestApp) -> (Vec<station::Model>, Vec<station::Model>) {
    let snapshot = app.state.snapshots.get_current().await.unwrap();
    let offered_ids: HashSet<&String> = snapshot
        .stations
        .iter()
        .map(|station| &station.id)
        .collect();
    let rows = station::Entity::find()
        .all(&app.state.database)
        .await
        .unwrap();
    rows.into_iter()
        .partition(|row| offered_ids.contains(&row.id))
}

fn price_stations(
    rows: &[station::Model],
    tariffs: &[tariff::Model],
    is_dc: bool,
) -> Vec<PricedStation> {
    let tariffs: HashMap<_, _> = tariffs
        .iter()
        .map(|tariff| (fold_text(&tariff.operator), tariff))
        .collect();
    let stations = rows.iter().filter_map(|row| {
        let operator_key = fold_text(&row.operator);
        let tariff = tariffs.get(&operator_key)?;
        let connectors = row
            .connectors
            .0
            .iter()
            .filter(|connector| connector.is_dc == is_dc);
        let power_kw = connectors
            .map(|connector| connector.power_kw)
            .reduce(f64::max)?;
        let is_high_power = tariff
            .high_power_threshold_kw
            .is_some_and(|kw| power_kw >= kw.into());
        let price = match (is_dc, is_high_power) {
            (false, _) => tariff.ac_try_per_kwh,
            (true, false) => tariff.dc_try_per_kwh,
            (true, true) => tariff.high_power_dc_try_per_kwh,
        };
        Some(PricedStation {
            id: row.id.clone(),
            operator_key,
            coordinate: Coordinate::new(row.lat, row.lng),
            price: price?.to_f64()?,
        })
    });
    stations.collect()
}

fn rank_by_brute_force(stations: &[PricedStation], origin: Coordinate) -> Vec<&str> {
    let candidates: Vec<(f64, &PricedStation)> = stations
        .iter()
        .map(|station| (origin.measure_distance_km(station.coordinate), station))
        .filter(|(distance_km, _)| *distance_km <= 25.0)
        .collect();
    let max_distance_km = candidates.iter().map(|(km, _)| *km).fold(0.0, f64::max);
    let prices = candidates.iter().map(|(_, station)| station.price);
    let max_price = prices.fold(0.0, f64::max);
    let mut scored: Vec<_> = candidates
        .into_iter()
        .map(|(distance_km, station)| {
            let score = 0.5 * distance_km / max_distance_km + 0.5 * station.price / max_price;
            ((score, distance_km, &station.id), station)
        })
        .collect();
    scored.sort_by(|first, second| first.0.partial_cmp(&second.0).unwrap());
    let mut listed: Vec<&PricedStation> = Vec::new();
    for (_, station) in scored {
        let is_same_site = |other: &&PricedStation| {
            other.operator_key == station.operator_key
                && other.coordinate.measure_distance_km(station.coordinate) <= 0.1
        };
        if listed.len() < 3 && !listed.iter().any(is_same_site) {
            listed.push(station);
        }
    }
    listed.iter().map(|station| station.id.as_str()).collect()
}

#[tokio::test]
async fn top_three_equal_brute_force_at_500_points() {
    let app = start_national_app().await;
    let (rows, _) = partition_stations(&app).await;
    let tariffs = tariff::Entity::find()
        .all(&app.state.database)
        .await
        .unwrap();
    let mut random = StdRng::seed_from_u64(1);

    for kind in ["AC", "DC"] {
        let stations = price_stations(&rows, &tariffs, kind == "DC");
        for _ in 0..POINT_COUNT {
            // Points lie within 15 km of a candidate, so that no ranking is empty.
            let centre = stations.choose(&mut random).unwrap().coordinate;
            let lat = centre.lat + random.random_range(-0.1..0.1);
            let lng = centre.lng + random.random_range(-0.1..0.1);
            let path = format!("/stations/best?lat={lat}&lng={lng}&kind={kind}");

            let ranked_ids = collect_property(&app.get_json(&path).await["rankedStations"], "id");

            assert_eq!(
                ranked_ids,
                rank_by_brute_force(&stations, Coordinate::new(lat, lng)),
                "{path}"
            );
        }
    }
}

#[tokio::test]
async fn excludes_42_misplaced_stations() {
    let app = start_national_app().await;

    let (_, misplaced) = partition_stations(&app).await;

    let has_dc = |row: &&station::Model| row.connectors.0.iter().any(|connector| connector.is_dc);
    assert_eq!(
        (misplaced.len(), misplaced.iter().filter(has_dc).count()),
        (42, 28)
    );
    assert!(misplaced.iter().any(|row| row.id == "ŞRJ/22140"));
}

#[tokio::test]
async fn title_case_changes_only_capitals() {
    let app = start_national_app().await;
    let text = std::fs::read_to_string(get_data_path("epdk-stations.json")).unwrap();
    let register: Value = serde_json::from_str(&text).unwrap();
    let fold_property = |item: &Value, name: &str| fold_text(item[name].as_str().unwrap());

    let rows = station::Entity::find().all(&app.state.database).await;

    let items_by_id: HashMap<_, _> = register["data"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| (item["sarjIstasyonuNo"].as_str().unwrap(), item))
        .collect();
    for row in rows.unwrap() {
        let item = items_by_id[row.id.as_str()];
        assert_eq!(
            fold_text(&row.name),
            fold_property(item, "sarjIstasyonuAdi")
        );
        assert_eq!(fold_text(&row.address), fold_property(item, "adres"));
    }
}

#[tokio::test]
async fn imports_epdk_api_sample() {
    let app = TestApp::start().await;
    let arguments = ["import-stations", "--format=epdk"];

    let summary = import_data_file(&app, &arguments, "formats/epdk-api-sample.json").await;

    assert_contains(
        &summary,
        "40 added, 0 changed, 0 unchanged, 0 deactivated, 2 skipped",
    );
}

async fn import_ocpi_sample(app: &TestApp, name: &str) -> String {
    let arguments = ["import-stations", "--format=ocpi", "--source", name];
    import_data_file(app, &arguments, &format!("formats/ocpi-2.2.1/{name}.json")).await
}

#[tokio::test]
async fn imports_published_ocpi_samples() {
    let app = TestApp::start().await;

    for name in [
        "location_example",
        "location_example_parking_garage_opening_hours",
        "location_example_uc2_destination_charger",
    ] {
        assert_contains(&import_ocpi_sample(&app, name).await, "1 added");
    }
}

#[tokio::test]
async fn skips_unpublished_ocpi_samples() {
    let app = TestApp::start().await;

    for name in [
        "location_example_uc3_destination_charger_not_published",
        "location_example_uc4_limited_visibility",
        "location_example_uc5_home_charge_point",
    ] {
        assert_contains(
            &import_ocpi_sample(&app, name).await,
            "Skipped, private site",
        );
    }
}

#[tokio::test]
async fn imports_every_real_vehicle_model() {
    let app = TestApp::start().await;

    let summary = import_data_file(&app, &["import-vehicle-models"], "vehicle-models.csv").await;

    assert_contains(&summary, "74 added");
}
