use crate::chains::{Chain, build_chains};
use crate::connectivity::extract_largest_component;
use crate::edge_index::EdgeIndex;
use crate::hierarchy::Hierarchy;
use crate::smoothing::assign_elevations;
use crate::topology::Topology;
use crate::{RoadNetwork, Terrain};

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum BuildError {
    #[error("the input has no connected roads that are open to cars")]
    NoConnectedRoads,
    #[error("the elevation grid covers none of the roads")]
    TerrainOutsideRoads,
}

/// An immutable road network in which every position can reach every other.
pub struct RoadGraph {
    pub(crate) topology: Topology,
    pub(crate) chains: Vec<Chain>,
    pub(crate) hierarchy: Hierarchy,
    pub(crate) edge_index: EdgeIndex,
    has_elevation: bool,
}

impl RoadGraph {
    pub fn build(network: RoadNetwork, terrain: Option<&dyn Terrain>) -> Result<Self, BuildError> {
        let mut topology = extract_largest_component(network.split_into_edges());
        if topology.junctions.len() < 2 {
            return Err(BuildError::NoConnectedRoads);
        }
        let chains = build_chains(&mut topology);
        if let Some(terrain) = terrain
            && !assign_elevations(&mut topology, terrain)
        {
            return Err(BuildError::TerrainOutsideRoads);
        }
        let hierarchy = Hierarchy::build(&topology, &chains);
        Ok(Self::from_parts(
            topology,
            chains,
            hierarchy,
            terrain.is_some(),
        ))
    }

    /// When false, every elevation is 0.
    pub fn has_elevation(&self) -> bool {
        self.has_elevation
    }

    pub fn count_junctions(&self) -> usize {
        self.topology.junctions.len()
    }

    pub fn count_edges(&self) -> usize {
        self.topology.edges.len()
    }

    pub(crate) fn from_parts(
        topology: Topology,
        chains: Vec<Chain>,
        hierarchy: Hierarchy,
        has_elevation: bool,
    ) -> Self {
        Self {
            edge_index: EdgeIndex::build(&topology),
            topology,
            chains,
            hierarchy,
            has_elevation,
        }
    }
}
