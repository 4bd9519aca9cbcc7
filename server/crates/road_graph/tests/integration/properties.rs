//! Seeded checks on random networks, against plain implementations.

use geodesy::Coordinate;
use petgraph::algo::dijkstra;
use petgraph::graph::{DiGraph, NodeIndex};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use road_graph::{Direction, FixedCoordinate, RoadAttributes, RoadGraph, RoadGraphBuilder, Router};

use crate::support::*;

const NODE_COUNT: usize = 30;
const CELL_SIZE_KM: f64 = 1.5;
const COLUMN_COUNT: usize = 6;

#[derive(Clone, Debug)]
struct Road {
    from: usize,
    to: usize,
    speed_kmh: f32,
    is_oneway: bool,
}

#[derive(Clone, Debug)]
struct Network {
    nodes: Vec<Coordinate>,
    roads: Vec<Road>,
}

impl Network {
    fn build_graph(&self) -> RoadGraph {
        let mut builder = RoadGraphBuilder::default();
        for road in &self.roads {
            let direction = if road.is_oneway {
                Direction::Forward
            } else {
                Direction::Both
            };
            let attributes = RoadAttributes {
                direction,
                speed_kmh: road.speed_kmh,
                ..TWO_WAY
            };
            builder.add_road(&[self.nodes[road.from], self.nodes[road.to]], attributes);
        }
        builder.build().unwrap()
    }

    fn run_dijkstra_min(&self, from: usize, to: usize) -> f64 {
        let arcs = self.roads.iter().flat_map(|road| {
            let length_km = self.nodes[road.from].measure_distance_km(self.nodes[road.to]);
            let duration_min = length_km / f64::from(road.speed_kmh) * 60.0;
            let backward_arc = (!road.is_oneway).then_some((road.to, road.from, duration_min));
            [(road.from, road.to, duration_min)]
                .into_iter()
                .chain(backward_arc)
        });
        let graph = DiGraph::<(), f64, usize>::from_edges(arcs);
        dijkstra(&graph, from.into(), None, |arc| *arc.weight())[&NodeIndex::new(to)]
    }
}

/// One node in each cell of a grid, a one-way ring through all of them, and random further roads.
fn generate_network() -> impl Strategy<Value = Network> {
    let offsets = prop::collection::vec((0.0..1.0, 0.0..1.0), NODE_COUNT);
    let road = (0..NODE_COUNT, 0..NODE_COUNT, 10_f32..130.0, any::<bool>()).prop_map(
        |(from, to, speed_kmh, is_oneway)| Road {
            from,
            to,
            speed_kmh,
            is_oneway,
        },
    );
    (offsets, prop::collection::vec(road, 0..80)).prop_map(|(offsets, mut roads)| {
        let nodes = offsets
            .iter()
            .enumerate()
            .map(|(index, (east_km, north_km))| {
                let [x, y] = [index % COLUMN_COUNT, index / COLUMN_COUNT]
                    .map(|cell| cell as f64 * CELL_SIZE_KM);
                FixedCoordinate::from(create_point(x + east_km, y + north_km)).to_coordinate()
            });
        roads.extend((0..NODE_COUNT).map(|from| Road {
            from,
            to: (from + 1) % NODE_COUNT,
            speed_kmh: 30.0,
            is_oneway: true,
        }));
        Network {
            nodes: nodes.collect(),
            roads,
        }
    })
}

fn generate_point() -> impl Strategy<Value = Coordinate> {
    (-1.0..10.0, -1.0..8.0).prop_map(|(east_km, north_km)| create_point(east_km, north_km))
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn duration_equals_dijkstra(
        network in generate_network(),
        from in 0..NODE_COUNT,
        to in 0..NODE_COUNT,
    ) {
        let graph = network.build_graph();

        let path = find_path_between(&graph, network.nodes[from], network.nodes[to]);

        // The hierarchy's weights are whole milliseconds.
        assert_close(path.calculate_duration_min(), network.run_dijkstra_min(from, to), 0.001);
    }

    #[test]
    fn resumed_search_equals_new_search(
        network in generate_network(),
        from in generate_point(),
        destinations in prop::collection::vec(generate_point(), 5),
    ) {
        let graph = network.build_graph();
        let snap_point = |point| graph.snap_to_road(point, 15.0).unwrap();
        let mut router = Router::new(&graph);

        for to in destinations {
            let path = router.find_path(&graph, snap_point(from), snap_point(to));

            let expected_min = find_path_between(&graph, from, to).calculate_duration_min();
            assert_close(path.calculate_duration_min(), expected_min, 0.001);
        }
    }

    #[test]
    fn length_limit_rejects_only_longer_paths(
        network in generate_network(),
        from in generate_point(),
        to in generate_point(),
    ) {
        let graph = network.build_graph();
        let length_km = find_path_between(&graph, from, to).measure_length_km();
        let [from, to] = [from, to].map(|point| graph.snap_to_road(point, 15.0).unwrap());
        let mut router = Router::new(&graph);

        prop_assert!(router.find_path_within(&graph, from, to, length_km).is_some());
        prop_assert!(router.find_path_within(&graph, from, to, length_km - 0.02).is_none());
    }

    #[test]
    fn length_equals_length_of_geometry(
        network in generate_network(),
        from in generate_point(),
        to in generate_point(),
    ) {
        let graph = network.build_graph();
        let path = find_path_between(&graph, from, to);
        let mut points = Vec::new();

        path.append_geometry(&graph, &mut points);

        let geometry_km = points
            .windows(2)
            .map(|pair| pair[0].to_coordinate().measure_distance_km(pair[1].to_coordinate()))
            .sum();
        assert_close(path.measure_length_km(), geometry_km, 0.002);
    }

    #[test]
    fn gap_equals_distance_to_nearest_road(network in generate_network(), point in generate_point()) {
        let graph = network.build_graph();

        let position = graph.snap_to_road(point, 15.0).unwrap();

        let expected_km = network
            .roads
            .iter()
            .map(|road| search_distance_km(point, network.nodes[road.from], network.nodes[road.to]))
            .fold(f64::MAX, f64::min);
        assert_close(position.gap_km(), expected_km, 0.008);
    }
}

/// The distance from `point` to the nearest of 1,000 points along a straight road.
fn search_distance_km(point: Coordinate, start: Coordinate, end: Coordinate) -> f64 {
    (0..=1000)
        .map(|step| {
            let fraction = f64::from(step) / 1000.0;
            let lat = start.lat + (end.lat - start.lat) * fraction;
            let lng = start.lng + (end.lng - start.lng) * fraction;
            point.measure_distance_km(Coordinate::new(lat, lng))
        })
        .fold(f64::MAX, f64::min)
}
