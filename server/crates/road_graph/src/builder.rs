use std::collections::HashMap;

use geodesy::Coordinate;

use crate::{BuildError, FixedCoordinate, RoadAttributes, RoadGraph, RoadNetwork, Terrain};

/// Builds a graph from roads given in memory. Roads join wherever they share a point.
#[derive(Default)]
pub struct RoadGraphBuilder {
    network: RoadNetwork,
    node_indexes: HashMap<FixedCoordinate, u32>,
}

impl RoadGraphBuilder {
    pub fn add_road(&mut self, points: &[Coordinate], attributes: RoadAttributes) -> &mut Self {
        let nodes: Vec<u32> = points
            .iter()
            .map(|&point| self.intern_node(point.into()))
            .collect();
        self.network.add_way(&nodes, attributes);
        self
    }

    pub fn build(self) -> Result<RoadGraph, BuildError> {
        RoadGraph::build(self.network, None)
    }

    /// `terrain` may be a closure from a coordinate to `Some(metres)`.
    pub fn build_with_terrain(self, terrain: &dyn Terrain) -> Result<RoadGraph, BuildError> {
        RoadGraph::build(self.network, Some(terrain))
    }

    fn intern_node(&mut self, point: FixedCoordinate) -> u32 {
        *self.node_indexes.entry(point).or_insert_with(|| {
            self.network.nodes.push(point);
            self.network.nodes.len() as u32 - 1
        })
    }
}
