use geodesy::{Coordinate, KM_PER_DEGREE};
use road_graph::{Direction, Path, RoadAttributes, RoadClass, RoadGraph, RoadGraphBuilder, Router};

pub const TWO_WAY: RoadAttributes = RoadAttributes::new(RoadClass::Primary);
pub const ONE_WAY: RoadAttributes =
    RoadAttributes::with_direction(RoadClass::Primary, Direction::Forward);

/// A position `east_km` and `north_km` from 0° N 0° E, where both axes have the same scale.
pub fn create_point(east_km: f64, north_km: f64) -> Coordinate {
    Coordinate::new(north_km / KM_PER_DEGREE, east_km / KM_PER_DEGREE)
}

/// Each road is a list of `(east_km, north_km)` with its attributes.
pub fn create_builder(roads: &[(&[(f64, f64)], RoadAttributes)]) -> RoadGraphBuilder {
    let mut builder = RoadGraphBuilder::default();
    for (points, attributes) in roads {
        let points: Vec<_> = points.iter().map(|&(x, y)| create_point(x, y)).collect();
        builder.add_road(&points, *attributes);
    }
    builder
}

pub fn build_graph(roads: &[(&[(f64, f64)], RoadAttributes)]) -> RoadGraph {
    create_builder(roads).build().unwrap()
}

pub fn find_path_between(graph: &RoadGraph, from: Coordinate, to: Coordinate) -> Path {
    let [from, to] = [from, to].map(|point| graph.snap_to_road(point, 15.0).unwrap());
    Router::new(graph).find_path(graph, from, to)
}

pub fn find_path(graph: &RoadGraph, from: (f64, f64), to: (f64, f64)) -> Path {
    find_path_between(
        graph,
        create_point(from.0, from.1),
        create_point(to.0, to.1),
    )
}

pub fn serialize_graph(graph: &RoadGraph) -> Vec<u8> {
    let mut bytes = Vec::new();
    graph.write_to(&mut bytes).unwrap();
    bytes
}

#[track_caller]
pub fn assert_close(actual: f64, expected: f64, tolerance: f64) {
    assert!(
        (actual - expected).abs() <= tolerance,
        "actual is {actual}, expected {expected} ± {tolerance}"
    );
}
