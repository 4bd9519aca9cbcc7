use crate::connectivity::extract_largest_component;
use crate::edge_index::EdgeIndex;
use crate::hierarchy::Hierarchy;
use crate::smoothing::assign_elevations;
use crate::topology::{Edge, Topology};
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
    pub(crate) hierarchy: Hierarchy,
    pub(crate) edge_index: EdgeIndex,
    /// The edges that start at junction `j` are `first_edges[j]..first_edges[j + 1]`.
    first_edges: Vec<u32>,
    has_elevation: bool,
}

impl RoadGraph {
    pub fn build(network: RoadNetwork, terrain: Option<&dyn Terrain>) -> Result<Self, BuildError> {
        let mut topology = extract_largest_component(network.split_into_edges());
        if topology.junctions.len() < 2 {
            return Err(BuildError::NoConnectedRoads);
        }
        if let Some(terrain) = terrain
            && !assign_elevations(&mut topology, terrain)
        {
            return Err(BuildError::TerrainOutsideRoads);
        }
        let hierarchy = Hierarchy::build(&topology.edges);
        Ok(Self::assemble(topology, hierarchy, terrain.is_some()))
    }

    pub fn to_bytes(&self) -> std::io::Result<Vec<u8>> {
        postcard::to_vec(&(&self.topology, &self.hierarchy, self.has_elevation))
            .map_err(std::io::Error::other)
    }

    /// The caller verifies the integrity of `bytes`: indexes in them are not range-checked.
    pub fn from_bytes(bytes: &[u8]) -> std::io::Result<Self> {
        let (topology, hierarchy, has_elevation) =
            postcard::from_bytes_exact(bytes).map_err(std::io::Error::other)?;
        Ok(Self::assemble(topology, hierarchy, has_elevation))
    }

    /// When false, every elevation is 0.
    pub fn has_elevation(&self) -> bool {
        self.has_elevation
    }

    pub fn junction_count(&self) -> usize {
        self.topology.junctions.len()
    }

    pub fn edge_count(&self) -> usize {
        self.topology.edges.len()
    }

    pub(crate) fn get_edges_starting_at(&self, junction: usize) -> &[Edge] {
        let range = self.first_edges[junction] as usize..self.first_edges[junction + 1] as usize;
        &self.topology.edges[range]
    }

    fn assemble(topology: Topology, hierarchy: Hierarchy, has_elevation: bool) -> Self {
        let mut first_edges = vec![0; topology.junctions.len() + 1];
        for edge in &topology.edges {
            first_edges[edge.start as usize + 1] += 1;
        }
        for junction in 0..topology.junctions.len() {
            first_edges[junction + 1] += first_edges[junction];
        }
        Self {
            edge_index: EdgeIndex::build(&topology),
            topology,
            hierarchy,
            first_edges,
            has_elevation,
        }
    }
}
