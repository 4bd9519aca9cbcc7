//! Road elevation from terrain heights.
//!
//! Roads follow valley floors, cuttings and embankments, so terrain samples overstate climbs. The
//! elevations minimise the squared difference from the terrain plus the squared gradient times
//! `SMOOTHING_LENGTH_KM`², both integrated along the roads. Bridges, tunnels and ferries have no
//! terrain term, so they run straight between their ends.

use geodesy::Coordinate;
use petgraph::graph::UnGraph;
use petgraph::visit::EdgeRef;

use crate::topology::Topology;
use crate::{RoadClass, Structure};

const SMOOTHING_LENGTH_KM: f32 = 1.5;

/// Bounds the coupling between junctions at almost the same point.
const MIN_EDGE_LENGTH_KM: f32 = 0.02;

/// The system is solved by successive over-relaxation, which converges for factors below 2.
const RELAXATION_FACTOR: f32 = 1.8;
const ITERATION_COUNT: usize = 80;

/// A source of ground heights.
pub trait Terrain {
    /// Metres above sea level, or `None` where the height is unknown.
    fn sample_elevation_m(&self, coordinate: Coordinate) -> Option<f32>;
}

impl<F: Fn(Coordinate) -> Option<f32>> Terrain for F {
    fn sample_elevation_m(&self, coordinate: Coordinate) -> Option<f32> {
        self(coordinate)
    }
}

/// Sets the elevation of every junction. Returns false if `terrain` covers none of them.
pub(crate) fn assign_elevations(topology: &mut Topology, terrain: &dyn Terrain) -> bool {
    let samples: Vec<Option<f32>> = topology
        .junctions
        .iter()
        .map(|junction| terrain.sample_elevation_m(junction.point.to_coordinate()))
        .collect();
    let ground_lengths_km = measure_ground_lengths_km(topology);
    let couplings = UnGraph::<(), f32>::from_edges(topology.edges.iter().map(|edge| {
        let coupling = SMOOTHING_LENGTH_KM.powi(2) / edge.length_km.max(MIN_EDGE_LENGTH_KM);
        (edge.start, edge.end, coupling)
    }));

    let mut elevations_m: Vec<f32> = samples.iter().map(|sample| sample.unwrap_or(0.0)).collect();
    for _ in 0..ITERATION_COUNT {
        for junction in couplings.node_indices() {
            let index = junction.index();
            let (mut weighted_sum, mut total_weight) = match samples[index] {
                Some(sample) => (sample * ground_lengths_km[index], ground_lengths_km[index]),
                None => (0.0, 0.0),
            };
            for edge in couplings.edges(junction) {
                weighted_sum += edge.weight() * elevations_m[edge.target().index()];
                total_weight += edge.weight();
            }
            let residual_m = weighted_sum / total_weight - elevations_m[index];
            elevations_m[index] += RELAXATION_FACTOR * residual_m;
        }
    }

    for (junction, elevation_m) in topology.junctions.iter_mut().zip(elevations_m) {
        junction.elevation_m = elevation_m;
    }
    samples.iter().any(Option::is_some)
}

/// The length of ground-level road that each junction's terrain sample represents.
fn measure_ground_lengths_km(topology: &Topology) -> Vec<f32> {
    let mut lengths_km = vec![0.0; topology.junctions.len()];
    for edge in &topology.edges {
        if edge.structure == Structure::Ground && edge.class != RoadClass::Ferry {
            lengths_km[edge.start as usize] += edge.length_km / 2.0;
            lengths_km[edge.end as usize] += edge.length_km / 2.0;
        }
    }
    lengths_km
}
