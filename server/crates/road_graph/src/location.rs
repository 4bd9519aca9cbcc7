//! Points along edges and chains.

use crate::FixedCoordinate;
use crate::chains::Chain;
use crate::topology::{Edge, Topology};

/// A point of an edge, measured from the edge's start.
#[derive(Clone, Copy, Debug, PartialEq)]
pub(crate) struct EdgePoint {
    pub point: FixedCoordinate,
    pub offset_km: f32,
    /// The index in `Topology::shape_points` of the first shape point towards the edge's end.
    pub next_shape_index: u32,
    pub elevation_m: f32,
}

impl EdgePoint {
    /// The points at the start and at the end of `edge`.
    #[inline]
    pub fn get_edge_ends(topology: &Topology, edge: &Edge) -> [Self; 2] {
        let ends = [
            (edge.start, 0.0, edge.shape.start),
            (edge.end, edge.length_km, edge.shape.end),
        ];
        ends.map(|(junction, offset_km, next_shape_index)| {
            let junction = topology.get_junction(junction);
            Self {
                point: junction.point,
                offset_km,
                next_shape_index,
                elevation_m: junction.elevation_m,
            }
        })
    }
}

/// A point of a chain.
#[derive(Clone, Copy, Debug, PartialEq)]
pub(crate) struct ChainPoint {
    pub edge_index: u32,
    pub edge_point: EdgePoint,
    /// The cost of driving here from the chain's start.
    pub offset_ms: u32,
}

impl ChainPoint {
    pub fn new(topology: &Topology, chain: &Chain, edge_index: u32, edge_point: EdgePoint) -> Self {
        let preceding_edges = &topology.edges[chain.edges.start as usize..edge_index as usize];
        let preceding_ms: u32 = preceding_edges
            .iter()
            .map(Edge::calculate_full_cost_ms)
            .sum();
        let edge = &topology.edges[edge_index as usize];
        Self {
            edge_index,
            edge_point,
            offset_ms: preceding_ms + edge.calculate_cost_ms(edge_point.offset_km),
        }
    }

    /// The points at the start and at the end of `chain`.
    #[inline]
    pub fn get_chain_ends(topology: &Topology, chain: &Chain) -> [Self; 2] {
        let (first_index, last_index) = (chain.edges.start, chain.edges.end - 1);
        let [start, _] = EdgePoint::get_edge_ends(topology, &topology.edges[first_index as usize]);
        let [_, end] = EdgePoint::get_edge_ends(topology, &topology.edges[last_index as usize]);
        [
            Self {
                edge_index: first_index,
                edge_point: start,
                offset_ms: 0,
            },
            Self {
                edge_index: last_index,
                edge_point: end,
                offset_ms: chain.cost_ms,
            },
        ]
    }
}
