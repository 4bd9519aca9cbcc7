use geodesy::Coordinate;
use road_graph::{Path, RoadGraph, Router};

use crate::fixtures::{
    calculate_median, get_national_routing_data, import_city_extract, read_reference_trips,
};

const MAX_GAP_KM: f64 = 15.0;

fn find_path(graph: &RoadGraph, router: &mut Router, from: Coordinate, to: Coordinate) -> Path {
    let [from, to] = [from, to].map(|point| graph.snap_to_road(point, MAX_GAP_KM).unwrap());
    router.find_path(graph, from, to)
}

/// The fastest path of each reference trip, with its official distance.
fn find_reference_paths(graph: &RoadGraph) -> Vec<(Path, f64)> {
    let mut router = Router::new(graph);
    read_reference_trips()
        .iter()
        .map(|trip| {
            let path = find_path(graph, &mut router, trip.from.get_seat(), trip.to.get_seat());
            (path, trip.distance_km)
        })
        .collect()
}

#[test]
fn distances_agree_with_official_table() {
    let data = get_national_routing_data();

    let errors_pct: Vec<f64> = find_reference_paths(&data.road_graph)
        .iter()
        .map(|(path, expected_km)| (path.measure_length_km() / expected_km - 1.0).abs() * 100.0)
        .collect();

    assert_eq!(errors_pct.len(), 500);
    let close_count = errors_pct.iter().filter(|&&error| error <= 10.0).count();
    let close_pct = close_count as f64 / errors_pct.len() as f64 * 100.0;
    let median_error_pct = calculate_median(errors_pct);
    println!("median error {median_error_pct:.2} %; {close_pct:.1} % of pairs within 10 %");
    assert!(median_error_pct <= 2.5);
    assert!(close_pct >= 88.0);
}

#[test]
fn path_length_equals_length_of_geometry() {
    let data = get_national_routing_data();

    for (path, _) in find_reference_paths(&data.road_graph) {
        let mut points = Vec::new();
        path.append_geometry(&data.road_graph, &mut points);
        let geometry_km: f64 = points
            .windows(2)
            .map(|pair| {
                pair[0]
                    .to_coordinate()
                    .measure_distance_km(pair[1].to_coordinate())
            })
            .sum();
        assert!((geometry_km - path.measure_length_km()).abs() < 0.005);
    }
}

#[test]
fn smoothed_gradients_are_those_of_main_roads() {
    let data = get_national_routing_data();

    let (mut total_km, mut steep_km) = (0.0, 0.0);
    for (path, _) in find_reference_paths(&data.road_graph) {
        for span in path.spans() {
            let rise_km = (span.end_elevation_m() - span.start_elevation_m()) / 1000.0;
            total_km += span.length_km();
            if rise_km.abs() > 0.08 * span.length_km() {
                steep_km += span.length_km();
            }
        }
    }

    println!("{steep_km:.0} of {total_km:.0} km are steeper than 8 %");
    assert!(steep_km / total_km < 0.005);
}

#[test]
fn antalya_to_konya_crosses_the_taurus_mountains() {
    let data = get_national_routing_data();
    let graph = &data.road_graph;
    let (antalya, konya) = (
        Coordinate::new(36.897, 30.713),
        Coordinate::new(37.871, 32.485),
    );

    let path = find_path(graph, &mut Router::new(graph), antalya, konya);

    let elevations_m = path.spans().iter().map(|span| span.end_elevation_m());
    let summit_m = elevations_m.clone().fold(0.0, f64::max);
    assert!(path.spans()[0].start_elevation_m() < 100.0);
    assert!(
        (1400.0..2000.0).contains(&summit_m),
        "summit at {summit_m} m"
    );
    assert!((950.0..1100.0).contains(&elevations_m.last().unwrap()));
}

/// A city route is longer than the straight line, but by no more than streets explain.
fn assert_extract_routes(name: &str, first: Coordinate, second: Coordinate) {
    let graph = import_city_extract(name).road_graph;
    let mut router = Router::new(&graph);
    for (from, to) in [(first, second), (second, first)] {
        assert!(graph.snap_to_road(from, 0.2).is_some());
        let path = find_path(&graph, &mut router, from, to);
        let detour_ratio = path.measure_length_km() / from.measure_distance_km(to);
        let speed_kmh = path.measure_length_km() / path.calculate_duration_min() * 60.0;
        assert!(
            (1.0..2.5).contains(&detour_ratio),
            "detour_ratio is {detour_ratio}"
        );
        assert!(
            (15.0..80.0).contains(&speed_kmh),
            "speed_kmh is {speed_kmh}"
        );
    }
}

#[test]
fn routes_in_kadikoy_extract() {
    let (south_west, north_east) = (
        Coordinate::new(40.984, 29.028),
        Coordinate::new(40.995, 29.04),
    );
    assert_extract_routes("istanbul_kadikoy", south_west, north_east);
}

#[test]
fn routes_in_kizilay_extract() {
    let (south_west, north_east) = (
        Coordinate::new(39.922, 32.855),
        Coordinate::new(39.938, 32.867),
    );
    assert_extract_routes("ankara_kizilay", south_west, north_east);
}

#[test]
fn routes_in_leipzig_extract() {
    let (west, east) = (Coordinate::new(51.335, 12.35), Coordinate::new(51.34, 12.4));
    assert_extract_routes("leipzig", west, east);
}

#[test]
fn routes_in_monaco_extract() {
    let (fontvieille, larvotto) = (
        Coordinate::new(43.728, 7.415),
        Coordinate::new(43.747, 7.434),
    );
    assert_extract_routes("monaco", fontvieille, larvotto);
}
