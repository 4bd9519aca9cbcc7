//! The contraction hierarchy. No other module depends on `fast_paths`.

use fast_paths::{FastGraph, InputGraph, Params, PathCalculator, ShortestPath};
use serde::{Deserialize, Serialize};

use crate::chains::Chain;

/// The library's default.
const HIERARCHY_DEPTH_FACTOR: f32 = 0.1;

// Limits on the vertices that one witness search settles. They affect speed, never a path's cost.
// The library's defaults (500, 100, 500) take longer to prepare and give no faster queries.
const INITIAL_SEARCH_LIMIT: usize = 20;
const UPDATE_SEARCH_LIMIT: usize = 10;
const CONTRACTION_SEARCH_LIMIT: usize = 200;

/// A vertex at which a search starts or ends, and the cost of the way to or from it.
#[derive(Clone, Copy)]
pub(crate) struct Terminal {
    pub vertex: u32,
    pub cost_ms: u32,
}

#[derive(Serialize, Deserialize)]
pub(crate) struct Hierarchy(FastGraph);

impl Hierarchy {
    pub fn build(chains: &[Chain]) -> Self {
        let mut input = InputGraph::new();
        for chain in chains
            .iter()
            .filter(|chain| chain.start_vertex != chain.end_vertex)
        {
            let (start, end) = (chain.start_vertex as usize, chain.end_vertex as usize);
            // `fast_paths` discards edges of weight 0.
            let weight = chain.cost_ms.max(1) as usize;
            input.add_edge(start, end, weight);
            if !chain.is_oneway {
                input.add_edge(end, start, weight);
            }
        }
        input.freeze();
        let parameters = Params::new(
            HIERARCHY_DEPTH_FACTOR,
            INITIAL_SEARCH_LIMIT,
            UPDATE_SEARCH_LIMIT,
            CONTRACTION_SEARCH_LIMIT,
        );
        Self(fast_paths::prepare_with_params(&input, &parameters))
    }

    pub fn vertex_count(&self) -> usize {
        self.0.get_num_nodes()
    }
}

/// Scratch memory for queries on one hierarchy.
pub(crate) struct HierarchySearch(PathCalculator);

impl HierarchySearch {
    pub fn new(hierarchy: &Hierarchy) -> Self {
        Self(fast_paths::create_calculator(&hierarchy.0))
    }

    pub fn find_vertex_path(
        &mut self,
        hierarchy: &Hierarchy,
        sources: impl Iterator<Item = Terminal>,
        targets: impl Iterator<Item = Terminal>,
    ) -> Option<VertexPath> {
        let to_pair = |terminal: Terminal| (terminal.vertex as usize, terminal.cost_ms as usize);
        self.0
            .calc_path_multiple_sources_and_targets(
                &hierarchy.0,
                sources.map(to_pair).collect(),
                targets.map(to_pair).collect(),
            )
            .map(VertexPath)
    }
}

pub(crate) struct VertexPath(ShortestPath);

impl VertexPath {
    /// Includes the costs of both terminals.
    pub fn cost_ms(&self) -> usize {
        self.0.get_weight()
    }

    /// Never empty.
    pub fn vertices(&self) -> &[usize] {
        self.0.get_nodes()
    }
}
