//! A road that runs north from 36° N, chargers beside it, and a car that covers 3.4 km per percent.

use geodesy::{Coordinate, KM_PER_DEGREE};
use road_graph::{RoadAttributes, RoadClass, RoadGraph, RoadGraphBuilder};
use stop_planner::{
    Availability, Charger, ChargerDirectory, ChargerIndex, Climate, Mode, Plan, PlanError,
    PlanRequest, Planner, Vehicle,
};

pub const KM_PER_PCT: f64 = 3.4;
pub const MOTORWAY: RoadAttributes = RoadAttributes::new(RoadClass::Motorway);
pub const ALL_MODES: [Mode; 3] = [Mode::Standard, Mode::Fastest, Mode::Cheapest];

const START_LAT: f64 = 36.0;

pub fn create_point(north_km: f64, east_km: f64) -> Coordinate {
    let lat = START_LAT + north_km / KM_PER_DEGREE;
    Coordinate::new(
        lat,
        30.0 + east_km / (KM_PER_DEGREE * lat.to_radians().cos()),
    )
}

pub fn get_north_km(coordinate: Coordinate) -> f64 {
    (coordinate.lat - START_LAT) * KM_PER_DEGREE
}

/// A point every 5 km, so that other roads can join at multiples of 5.
pub fn trace_line(from_km: u32, to_km: u32, east_km: f64) -> Vec<Coordinate> {
    (from_km..=to_km)
        .step_by(5)
        .map(|km| create_point(km.into(), east_km))
        .collect()
}

pub fn create_motorway_builder(length_km: u32) -> RoadGraphBuilder {
    let mut builder = RoadGraphBuilder::default();
    builder.add_road(&trace_line(0, length_km, 0.0), MOTORWAY);
    builder
}

#[derive(Clone, Debug)]
pub struct Station {
    pub charger: Charger,
    pub availability: Availability,
    pub price_try_per_kwh: Option<f64>,
}

pub struct Scenario {
    graph: RoadGraph,
    pub stations: Vec<Station>,
    pub request: PlanRequest,
}

impl Scenario {
    pub fn on_motorway(length_km: u32) -> Self {
        Self::on_graph(
            create_motorway_builder(length_km).build().unwrap(),
            length_km,
        )
    }

    pub fn on_graph(graph: RoadGraph, destination_km: u32) -> Self {
        let request = PlanRequest {
            origin: create_point(0.0, 0.0),
            destination: create_point(destination_km.into(), 0.0),
            vehicle: Vehicle {
                wltp_range_km: 400.0,
                battery_kwh: 60.0,
                dc_charge_min: Some(30.0),
                dc_charge_from_pct: 10,
                dc_max_kw: Some(130.0),
            },
            mode: Mode::Standard,
            start_pct: 90.0,
            range_factor: 0.85,
            reserve_pct: 10.0,
            target_pct: 80,
            destination_pct: None,
            conditions: None,
            climate: Climate::for_month(7).unwrap(),
            min_power_kw: 0.0,
        };
        Self {
            graph,
            stations: Vec::new(),
            request,
        }
    }

    /// Adds a usable 180 kW station at 10 TRY/kWh. Ids count up from 0.
    pub fn add_station(&mut self, north_km: f64) -> &mut Station {
        self.add_station_at(create_point(north_km, 0.0))
    }

    pub fn add_station_at(&mut self, coordinate: Coordinate) -> &mut Station {
        let id = self.stations.len();
        self.stations.push(Station {
            charger: Charger {
                id,
                coordinate,
                power_kw: 180.0,
                operator_key: "zes".to_owned(),
                is_residential: false,
            },
            availability: Availability::Usable,
            price_try_per_kwh: Some(10.0),
        });
        &mut self.stations[id]
    }

    pub fn with_stations(mut self, positions_km: &[f64]) -> Self {
        for &north_km in positions_km {
            self.add_station(north_km);
        }
        self
    }

    pub fn try_plan_trip(&self, mode: Mode) -> Result<Plan, PlanError> {
        let chargers = self.stations.iter().map(|station| station.charger.clone());
        let index = ChargerIndex::build(&self.graph, chargers);
        let request = PlanRequest {
            mode,
            ..self.request
        };
        Planner::new(&self.graph).plan_trip(&self.graph, &index, self, &request)
    }

    pub fn plan_trip(&self, mode: Mode) -> Plan {
        self.try_plan_trip(mode).unwrap()
    }

    /// The position of each stop, in whole kilometres north.
    pub fn plan_stops_km(&self, mode: Mode) -> Vec<u32> {
        let stops = self.plan_trip(mode).stops.into_iter();
        stops
            .map(|stop| self.get_station_km(stop.charger_id))
            .collect()
    }

    pub fn get_station_km(&self, charger_id: usize) -> u32 {
        get_north_km(self.stations[charger_id].charger.coordinate).round() as u32
    }
}

impl ChargerDirectory for Scenario {
    fn get_availability(&self, charger_id: usize) -> Availability {
        self.stations[charger_id].availability
    }

    fn get_price_try_per_kwh(&self, charger_id: usize) -> Option<f64> {
        self.stations[charger_id].price_try_per_kwh
    }

    fn get_highest_price_try_per_kwh(&self) -> f64 {
        let prices = self
            .stations
            .iter()
            .filter_map(|station| station.price_try_per_kwh);
        prices.fold(0.0, f64::max)
    }
}

pub fn list_reachability(plan: &Plan) -> Vec<bool> {
    plan.legs.iter().map(|leg| leg.is_reachable).collect()
}

pub fn list_charge_targets(plan: &Plan) -> Vec<u8> {
    plan.stops.iter().map(|stop| stop.charge_to_pct).collect()
}

#[track_caller]
pub fn assert_close(actual: f64, expected: f64) {
    assert!(
        (actual - expected).abs() < 0.05,
        "{actual} differs from {expected}"
    );
}
