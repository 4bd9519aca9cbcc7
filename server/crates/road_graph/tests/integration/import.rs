//! Imports of the files that `fixtures/roads.opl` describes.

use std::path::Path;

use geodesy::Coordinate;
use pbf_reader::PbfFile;
use road_graph::{RoadGraph, RoadNetwork, Router, Span};

use crate::support::*;

const SOUTH_WEST_CORNER: Coordinate = Coordinate::new(40.0, 29.0);

fn import_fixture(name: &str) -> RoadGraph {
    let path = Path::new("tests/integration/fixtures").join(name);
    let file = PbfFile::open(&path, &|_, _| {}).unwrap();
    RoadGraph::build(RoadNetwork::read_pbf(&file).unwrap(), None).unwrap()
}

#[test]
fn ferry_takes_its_tagged_duration() {
    let graph = import_fixture("roads.osm.pbf");

    let path = find_path_between(&graph, SOUTH_WEST_CORNER, Coordinate::new(40.2, 29.0));

    let ferry_spans = path.spans().iter().filter(|span| span.is_ferry());
    assert_close(ferry_spans.clone().map(Span::length_km).sum(), 20.0, 0.01);
    assert_close(
        ferry_spans.map(Span::calculate_duration_min).sum(),
        60.0,
        0.01,
    );
}

#[test]
fn length_limit_excludes_ferry() {
    let graph = import_fixture("roads.osm.pbf");
    let [from, to] = [SOUTH_WEST_CORNER, Coordinate::new(40.2, 29.0)]
        .map(|point| graph.snap_to_road(point, 15.0).unwrap());

    let path = Router::new(&graph).find_path_within(&graph, from, to, 10.0);

    assert!(path.is_some_and(|path| path.measure_length_km() > 20.0));
}

#[test]
fn detours_around_bollard_through_toll_booth() {
    let graph = import_fixture("roads.osm.pbf");

    let path = find_path_between(&graph, SOUTH_WEST_CORNER, Coordinate::new(40.0, 29.01));

    assert_close(path.measure_length_km(), 3.08, 0.01);
}

#[test]
fn keeps_the_part_of_a_way_that_is_inside_the_extract() {
    let graph = import_fixture("roads.osm.pbf");

    let position = graph.snap_to_road(Coordinate::new(40.0, 29.03), 2.0);

    assert_eq!(
        position.unwrap().snapped_point(),
        Coordinate::new(40.0, 29.02).into()
    );
}

#[test]
fn reads_both_node_encodings_alike() {
    let [dense, sparse] = ["roads.osm.pbf", "roads-sparse.osm.pbf"].map(import_fixture);

    assert_eq!(serialize_graph(&dense), serialize_graph(&sparse));
}
