use geodesy::Coordinate;
use road_graph::{RoadAttributes, RoadClass, RoadGraph, RoadGraphBuilder, Structure};

use crate::support::*;

const MAIN_ROAD: (&[(f64, f64)], RoadAttributes) = (&[(0.0, 0.0), (20.0, 0.0)], TWO_WAY);

fn measure_gap_km(graph: &RoadGraph, east_km: f64, north_km: f64) -> Option<f64> {
    let position = graph.snap_to_road(create_point(east_km, north_km), 15.0)?;
    Some(position.gap_km())
}

#[test]
fn finds_road_just_within_max_gap() {
    let graph = build_graph(&[MAIN_ROAD]);

    assert_close(measure_gap_km(&graph, 7.0, 14.9).unwrap(), 14.9, 0.002);
}

#[test]
fn finds_no_road_beyond_max_gap() {
    assert_eq!(measure_gap_km(&build_graph(&[MAIN_ROAD]), 7.0, 15.1), None);
}

#[test]
fn finds_no_road_for_invalid_coordinate() {
    assert_eq!(
        measure_gap_km(&build_graph(&[MAIN_ROAD]), f64::NAN, 0.0),
        None
    );
}

#[test]
fn skips_isolated_car_park() {
    let car_park = RoadAttributes::new(RoadClass::Service);
    let graph = build_graph(&[MAIN_ROAD, (&[(5.0, 0.08), (5.1, 0.08)], car_park)]);

    assert_close(measure_gap_km(&graph, 5.05, 0.08).unwrap(), 0.08, 0.002);
}

#[test]
fn skips_oneway_dead_end() {
    let graph = build_graph(&[MAIN_ROAD, (&[(0.0, 0.0), (0.0, 1.0)], ONE_WAY)]);

    assert_close(measure_gap_km(&graph, 0.0, 1.0).unwrap(), 1.0, 0.002);
}

#[test]
fn skips_ferries_and_tunnels() {
    let tunnel = RoadAttributes {
        structure: Structure::Tunnel,
        ..TWO_WAY
    };
    for attributes in [RoadAttributes::new(RoadClass::Ferry), tunnel] {
        let graph = build_graph(&[MAIN_ROAD, (&[(0.0, 0.0), (0.0, 5.0)], attributes)]);

        assert_close(measure_gap_km(&graph, 0.0, 3.0).unwrap(), 3.0, 0.002);
    }
}

#[test]
fn compares_distances_in_kilometres_rather_than_degrees() {
    let (north, east) = (Coordinate::new(41.1, 29.0), Coordinate::new(41.0, 29.12));
    let mut builder = RoadGraphBuilder::default();
    builder.add_road(&[north, Coordinate::new(41.1, 29.12), east], TWO_WAY);

    let position = builder
        .build()
        .unwrap()
        .snap_to_road(Coordinate::new(41.0, 29.0), 15.0);

    assert_eq!(position.unwrap().snapped_point(), east.into());
}
