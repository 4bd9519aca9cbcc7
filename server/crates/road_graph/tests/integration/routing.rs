use road_graph::{BuildError, Direction, FixedCoordinate, RoadAttributes, RoadClass, RoadGraph};

use crate::support::*;

/// A 1 km square, driven anticlockwise from the south-west corner.
const SQUARE: &[(f64, f64)] = &[(0.0, 0.0), (1.0, 0.0), (1.0, 1.0), (0.0, 1.0), (0.0, 0.0)];

#[test]
fn starts_and_ends_in_mid_edge() {
    let graph = build_graph(&[(&[(0.0, 0.0), (100.0, 0.0)], TWO_WAY)]);

    let path = find_path(&graph, (10.3, 0.0), (80.9, 0.0));

    assert_close(path.measure_length_km(), 70.6, 0.002);
    assert_close(path.calculate_duration_min(), 70.6 / 70.0 * 60.0, 0.01);
}

#[test]
fn drives_directly_between_two_points_of_one_edge() {
    let graph = build_graph(&[(&[(0.0, 0.0), (1.0, 0.0)], TWO_WAY)]);

    assert_close(
        find_path(&graph, (0.7, 0.0), (0.2, 0.0)).measure_length_km(),
        0.5,
        0.002,
    );
}

#[test]
fn drives_around_to_an_earlier_point_of_a_oneway_edge() {
    let graph = build_graph(&[(SQUARE, ONE_WAY)]);

    assert_close(
        find_path(&graph, (0.7, 0.0), (0.2, 0.0)).measure_length_km(),
        3.5,
        0.005,
    );
}

#[test]
fn drives_backward_road_against_the_order_of_its_points() {
    let backward = RoadAttributes::with_direction(RoadClass::Primary, Direction::Backward);
    let graph = build_graph(&[(SQUARE, backward)]);

    assert_close(
        find_path(&graph, (0.7, 0.0), (0.2, 0.0)).measure_length_km(),
        0.5,
        0.002,
    );
}

#[test]
fn path_to_the_same_position_has_no_length() {
    let graph = build_graph(&[(SQUARE, ONE_WAY)]);

    assert_eq!(
        find_path(&graph, (0.5, 0.0), (0.5, 0.0)).measure_length_km(),
        0.0
    );
}

#[test]
fn reaches_opposite_carriageway_through_the_next_junction() {
    let carriageways = [
        (0.0, 0.0),
        (285.0, 0.0),
        (285.0, 0.03),
        (0.0, 0.03),
        (0.0, 0.0),
    ];
    let graph = build_graph(&[(&carriageways, ONE_WAY)]);

    let path = find_path(&graph, (0.0, -0.01), (265.0, 0.06));

    assert_close(path.measure_length_km(), 305.0, 0.1);
}

#[test]
fn prefers_the_faster_of_two_parallel_edges() {
    let graph = build_graph(&[
        (&[(-1.0, 0.0), (0.0, 0.0)], TWO_WAY),
        (
            &[(0.0, 0.0), (1.0, 0.0)],
            RoadAttributes::new(RoadClass::Service),
        ),
        (&[(1.0, 0.0), (0.5, 0.5), (0.0, 0.0)], TWO_WAY),
        (&[(1.0, 0.0), (2.0, 0.0)], TWO_WAY),
    ]);

    let path = find_path(&graph, (-1.0, 0.0), (2.0, 0.0));

    assert!(
        path.spans()
            .iter()
            .all(|span| span.road_class() == RoadClass::Primary)
    );
}

#[test]
fn leaves_a_loop_by_its_nearer_end() {
    let cul_de_sac = [(1.0, 0.0), (1.4, 0.0), (1.4, 0.4), (1.0, 0.4), (1.0, 0.0)];
    let graph = build_graph(&[(&[(0.0, 0.0), (1.0, 0.0)], TWO_WAY), (&cul_de_sac, TWO_WAY)]);

    assert_close(
        find_path(&graph, (1.0, 0.3), (0.0, 0.0)).measure_length_km(),
        1.3,
        0.005,
    );
}

#[test]
fn geometry_follows_the_direction_of_travel() {
    let zigzag = [(0.0, 0.0), (0.2, 0.2), (0.4, 0.0), (0.6, 0.2), (0.8, 0.0)];
    let graph = build_graph(&[(&zigzag, TWO_WAY)]);
    let mut points = Vec::new();

    find_path(&graph, zigzag[4], zigzag[0]).append_geometry(&graph, &mut points);

    let expected: Vec<FixedCoordinate> = zigzag
        .iter()
        .rev()
        .map(|&(x, y)| create_point(x, y).into())
        .collect();
    assert_eq!(points, expected);
}

#[test]
fn deserialized_graph_finds_the_same_path() {
    let graph = build_graph(&[(SQUARE, ONE_WAY)]);

    let copy = RoadGraph::from_bytes(serialize_graph(&graph)).unwrap();

    let (from, to) = ((0.7, 0.0), (0.2, 1.0));
    assert_eq!(find_path(&copy, from, to), find_path(&graph, from, to));
}

#[test]
fn rejects_network_without_a_way_back() {
    let result = create_builder(&[(&[(0.0, 0.0), (5.0, 0.0)], ONE_WAY)]).build();

    assert_eq!(result.err(), Some(BuildError::NoConnectedRoads));
}
