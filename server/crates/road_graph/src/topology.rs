//! Junctions and the edges between them, in flat arrays.

use std::ops::Range;

use serde::{Deserialize, Serialize};

use crate::{FixedCoordinate, RoadClass, Structure};

const MILLISECONDS_PER_HOUR: f32 = 3_600_000.0;

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub(crate) struct Junction {
    pub point: FixedCoordinate,
    pub elevation_m: f32,
}

/// A stretch of road between two junctions. A one-way edge runs from `start` to `end`.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub(crate) struct Edge {
    pub start: u32,
    pub end: u32,
    /// The points between the two junctions, as indexes of `Topology::shape_points`.
    pub shape: Range<u32>,
    pub length_km: f32,
    pub speed_kmh: f32,
    pub class: RoadClass,
    pub structure: Structure,
    pub is_oneway: bool,
}

impl Edge {
    /// The routing cost of driving `length_km` of this edge.
    pub fn calculate_cost_ms(&self, length_km: f32) -> u32 {
        (length_km / self.speed_kmh * MILLISECONDS_PER_HOUR).round() as u32
    }

    pub fn calculate_full_cost_ms(&self) -> u32 {
        self.calculate_cost_ms(self.length_km)
    }
}

#[derive(Default, Serialize, Deserialize)]
pub(crate) struct Topology {
    pub junctions: Vec<Junction>,
    pub edges: Vec<Edge>,
    pub shape_points: Vec<FixedCoordinate>,
}

impl Topology {
    pub fn add_junction(&mut self, point: FixedCoordinate) -> u32 {
        self.junctions.push(Junction {
            point,
            elevation_m: 0.0,
        });
        self.junctions.len() as u32 - 1
    }

    pub fn get_junction(&self, junction: u32) -> Junction {
        self.junctions[junction as usize]
    }

    pub fn get_edges(&self, indexes: &Range<u32>) -> &[Edge] {
        &self.edges[indexes.start as usize..indexes.end as usize]
    }

    pub fn get_shape_points(&self, shape: &Range<u32>) -> &[FixedCoordinate] {
        &self.shape_points[shape.start as usize..shape.end as usize]
    }

    /// The straight segments of `edge`, from its start to its end.
    pub fn iter_segments(
        &self,
        edge: &Edge,
    ) -> impl Iterator<Item = (FixedCoordinate, FixedCoordinate)> {
        let shape_points = self.get_shape_points(&edge.shape).iter().copied();
        let start = [self.get_junction(edge.start).point];
        let end = [self.get_junction(edge.end).point];
        start
            .into_iter()
            .chain(shape_points.clone())
            .zip(shape_points.chain(end))
    }
}
