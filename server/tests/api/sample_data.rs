//! The development sample, loaded by the production importers.

use std::path::Path;

use elektrota_server::imports::stations::{StationFormat, StationImport, import_stations};
use elektrota_server::imports::tariffs::import_tariffs;
use elektrota_server::imports::vehicle_models::import_vehicle_models;
use elektrota_server::routing_data::RoutingData;
use indicatif::ProgressBar;
use place_index::{Place, PlaceKind};
use sea_orm::EntityTrait;
use serde_json::Value;

use crate::support::TestApp;

const SAMPLE_DIRECTORY: &str = "../dev/sample-data";
const PROVINCE_COUNT: usize = 81;

async fn start_sample_app() -> TestApp {
    let directory = Path::new(SAMPLE_DIRECTORY);
    let routing_data = RoutingData::import_pbf(
        &directory.join("turkey.osm.pbf"),
        None,
        &ProgressBar::hidden(),
    );
    let app = TestApp::start_with_routing_data(routing_data.unwrap()).await;
    let database = &app.state.database;
    let station_import = StationImport {
        path: &directory.join("epdk-stations.json"),
        format: StationFormat::Epdk,
        source: "epdk",
        allow_mass_deactivation: false,
    };
    import_stations(database, station_import).await.unwrap();
    import_tariffs(database, Path::new("data/tariffs.csv"))
        .await
        .unwrap();
    import_vehicle_models(database, Path::new("data/vehicle-models.csv"))
        .await
        .unwrap();
    app
}

fn list_province_seats(app: &TestApp) -> Vec<Place<'_>> {
    let places = app
        .state
        .require_routing_data()
        .unwrap()
        .place_index
        .list_places();
    let seats: Vec<_> = places
        .filter(|place| place.kind == PlaceKind::City)
        .collect();
    assert_eq!(seats.len(), PROVINCE_COUNT);
    seats
}

async fn find_shortest_range_model_id(app: &TestApp) -> String {
    let models: Vec<Value> = app.server.get("/vehicle-models").await.json();
    let model = models
        .iter()
        .min_by_key(|model| model["wltpCombinedKm"].as_u64());
    model.unwrap()["id"].as_str().unwrap().to_owned()
}

#[tokio::test]
async fn connects_all_seats_for_shortest_range_model() {
    let app = start_sample_app().await;
    let model_id = find_shortest_range_model_id(&app).await;

    for pair in list_province_seats(&app).windows(2) {
        let (from, to) = (pair[0].coordinate, pair[1].coordinate);
        let url = format!(
            "/route?from={},{}&to={},{}&modelId={model_id}&startPct=90",
            from.lat, from.lng, to.lat, to.lng
        );
        let plan: Value = app.server.get(&url).expect_success().await.json();

        let legs = plan["legs"].as_array().unwrap();
        assert!(
            legs.iter().all(|leg| leg["isReachable"] == true),
            "{pair:?}"
        );
    }
}

#[tokio::test]
async fn ranks_three_ac_and_dc_stations_at_each_seat() {
    let app = start_sample_app().await;

    for seat in list_province_seats(&app) {
        for kind in ["AC", "DC"] {
            let position = seat.coordinate;
            let url = format!(
                "/stations/best?lat={}&lng={}&kind={kind}",
                position.lat, position.lng
            );
            let best: Value = app.server.get(&url).expect_success().await.json();

            let ranked_stations = best["rankedStations"].as_array().unwrap();
            assert_eq!(ranked_stations.len(), 3, "{} {kind}", seat.name);
        }
    }
}

#[tokio::test]
async fn has_no_misplaced_station() {
    let app = start_sample_app().await;
    let imported_stations = entity::station::Entity::find().all(&app.state.database);
    let imported_count = imported_stations.await.unwrap().len();

    let snapshot = app.state.snapshots.get_current().await.unwrap();

    assert_eq!(snapshot.stations.iter().len(), imported_count);
}
