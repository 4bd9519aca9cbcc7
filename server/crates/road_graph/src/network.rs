//! Roads as lists of nodes, and their division into edges.

use std::ops::Range;

use crate::topology::{Edge, Topology};
use crate::{Direction, FixedCoordinate, RoadAttributes};

/// Longer stretches are divided, so that elevation is linear over an edge and the ends of a
/// path's spans are a usable outline of the path.
pub const MAX_EDGE_LENGTH_KM: f64 = 2.0;

/// Keeps edge costs finite when a tagged duration is given to a road of no length.
const MIN_SPEED_KMH: f32 = 1.0;

struct Way {
    nodes: Range<usize>,
    attributes: RoadAttributes,
}

/// The input of [`crate::RoadGraph::build`].
#[derive(Default)]
pub struct RoadNetwork {
    pub(crate) nodes: Vec<FixedCoordinate>,
    ways: Vec<Way>,
    way_nodes: Vec<u32>,
}

impl RoadNetwork {
    /// `nodes` are indexes of `self.nodes`. A way with fewer than two is ignored.
    pub(crate) fn add_way(&mut self, nodes: &[u32], attributes: RoadAttributes) {
        if nodes.len() < 2 {
            return;
        }
        let first_index = self.way_nodes.len();
        self.way_nodes.extend_from_slice(nodes);
        if attributes.direction == Direction::Backward {
            self.way_nodes[first_index..].reverse();
        }
        self.ways.push(Way {
            nodes: first_index..self.way_nodes.len(),
            attributes,
        });
    }

    pub(crate) fn split_into_edges(self) -> Topology {
        let mut topology = Topology::default();
        let junctions = self.add_junctions(&mut topology);
        for way in &self.ways {
            let nodes = &self.way_nodes[way.nodes.clone()];
            let attributes = RoadAttributes {
                speed_kmh: self.calculate_speed_kmh(way),
                ..way.attributes
            };
            let start = junctions[nodes[0] as usize].expect("both ends of a way are junctions");
            let mut writer = EdgeWriter::new(&mut topology, attributes, start);
            for &node in &nodes[1..] {
                writer.extend_to(self.nodes[node as usize]);
                if let Some(junction) = junctions[node as usize] {
                    writer.finish_edge(junction);
                }
            }
        }
        topology
    }

    /// Adds a junction for each node that ends a way or is used twice; returns them by node.
    fn add_junctions(&self, topology: &mut Topology) -> Vec<Option<u32>> {
        let way_ends = self.ways.iter().flat_map(|way| {
            [way.nodes.start, way.nodes.end - 1].map(|index| &self.way_nodes[index])
        });
        let mut use_counts = vec![0_u8; self.nodes.len()];
        for &node in self.way_nodes.iter().chain(way_ends) {
            use_counts[node as usize] = use_counts[node as usize].saturating_add(1);
        }
        self.nodes
            .iter()
            .zip(use_counts)
            .map(|(&point, use_count)| (use_count > 1).then(|| topology.add_junction(point)))
            .collect()
    }

    fn calculate_speed_kmh(&self, way: &Way) -> f32 {
        let Some(duration_min) = way.attributes.duration_min else {
            return way.attributes.speed_kmh;
        };
        let get_point = |node: u32| self.nodes[node as usize];
        let length_km: f64 = self.way_nodes[way.nodes.clone()]
            .windows(2)
            .map(|pair| get_point(pair[0]).measure_distance_km(get_point(pair[1])))
            .sum();
        (length_km as f32 / duration_min * 60.0).max(MIN_SPEED_KMH)
    }
}

/// Appends the edges of one way to a topology, point by point.
struct EdgeWriter<'a> {
    topology: &'a mut Topology,
    attributes: RoadAttributes,
    start: u32,
    /// The points after `start`; the last one becomes the edge's end junction.
    points: Vec<FixedCoordinate>,
    last_point: FixedCoordinate,
    length_km: f64,
}

impl<'a> EdgeWriter<'a> {
    fn new(topology: &'a mut Topology, attributes: RoadAttributes, start: u32) -> Self {
        Self {
            last_point: topology.get_junction(start).point,
            topology,
            attributes,
            start,
            points: Vec::new(),
            length_km: 0.0,
        }
    }

    fn extend_to(&mut self, point: FixedCoordinate) {
        let segment_km = self.last_point.measure_distance_km(point);
        if segment_km > MAX_EDGE_LENGTH_KM {
            let segment_start = self.last_point;
            let piece_count = (segment_km / MAX_EDGE_LENGTH_KM) as u32 + 1;
            for piece in 1..=piece_count {
                let fraction = f64::from(piece) / f64::from(piece_count);
                self.extend_to(segment_start.interpolate_point(point, fraction));
            }
            return;
        }
        if self.length_km + segment_km > MAX_EDGE_LENGTH_KM {
            let junction = self.topology.add_junction(self.last_point);
            self.finish_edge(junction);
        }
        self.points.push(point);
        self.last_point = point;
        self.length_km += segment_km;
    }

    /// `end` is the junction at `last_point`.
    fn finish_edge(&mut self, end: u32) {
        self.points.pop();
        let shape_start = self.topology.shape_points.len() as u32;
        self.topology.shape_points.append(&mut self.points);
        self.topology.edges.push(Edge {
            start: self.start,
            end,
            shape: shape_start..self.topology.shape_points.len() as u32,
            length_km: self.length_km as f32,
            speed_kmh: self.attributes.speed_kmh,
            class: self.attributes.class,
            structure: self.attributes.structure,
            is_oneway: self.attributes.direction != Direction::Both,
        });
        self.start = end;
        self.length_km = 0.0;
    }
}
