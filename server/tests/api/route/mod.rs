mod parameters;
mod stations;

use axum_test::TestResponse;
use elektrota_server::routing_data::RoutingData;
use entity::station;
use geodesy::{Coordinate, KM_PER_DEGREE};
use place_index::{PlaceIndexBuilder, PlaceInput, PlaceKind};
use road_graph::{RoadAttributes, RoadClass, RoadGraphBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::json::{collect_property, merge_json};
use crate::support::stations::build_station;

const LNG: f64 = 30.0;

fn get_lat(at_km: f64) -> f64 {
    36.0 + at_km / KM_PER_DEGREE
}

fn format_position(at_km: f64) -> String {
    format!("{},{LNG}", get_lat(at_km))
}

fn build_station_at(id: &str, at_km: f64) -> station::Model {
    build_station(id, get_lat(at_km), LNG)
}

/// A motorway of 600 km without terrain, and a 400 km car.
struct RouteApp {
    app: TestApp,
    model_id: Uuid,
}

impl RouteApp {
    async fn start(stations: impl IntoIterator<Item = station::Model>) -> Self {
        let mut roads = RoadGraphBuilder::default();
        let ends = [0.0, 600.0].map(|at_km| Coordinate::new(get_lat(at_km), LNG));
        roads.add_road(&ends, RoadAttributes::new(RoadClass::Motorway));
        let mut places = PlaceIndexBuilder::default();
        let town = PlaceInput::new("Çay", PlaceKind::Town, Coordinate::new(38.59, 31.03));
        places.add_place(town.with_province("Afyonkarahisar"));
        let app = TestApp::start_with_routing_data(RoutingData {
            road_graph: roads.build().unwrap(),
            place_index: places.build(),
        })
        .await;
        app.insert_stations(stations).await;
        let model_id = app.create_vehicle_model(json!({})).await;
        Self { app, model_id }
    }

    /// Requests 400 km from 90 %, with the parameters of `overrides`.
    async fn request_plan(&self, overrides: Value) -> TestResponse {
        let defaults = json!({
            "from": format_position(0.0), "to": format_position(400.0),
            "modelId": self.model_id, "startPct": 90,
        });
        let parameters = merge_json(defaults, overrides);
        self.app
            .server
            .get("/route")
            .add_query_params(parameters)
            .await
    }

    async fn get_plan(&self, overrides: Value) -> Value {
        let response = self.request_plan(overrides).await;
        response.assert_status_ok();
        response.json()
    }

    async fn list_stop_ids(&self, overrides: Value) -> Vec<Value> {
        collect_property(&self.get_plan(overrides).await["stops"], "stationId")
    }

    async fn report_faulty(&self, station_id: &str) {
        let driver = self.app.create_driver().await;
        let response = self.app.report_status(&driver, station_id, "faulty").await;
        response.assert_status_success();
    }
}
