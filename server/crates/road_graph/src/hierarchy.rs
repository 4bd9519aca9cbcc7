//! The contraction hierarchy. No other module depends on `fast_paths`.

use fast_paths::{FastGraph, InputGraph, PathCalculator, ShortestPath};
use serde::{Deserialize, Serialize};

use crate::topology::Edge;

/// A junction at which a search starts or ends, and the cost of the way to or from it.
#[derive(Clone, Copy)]
pub(crate) struct Terminal {
    pub junction: u32,
    pub cost_ms: usize,
}

#[derive(Serialize, Deserialize)]
pub(crate) struct Hierarchy(FastGraph);

impl Hierarchy {
    pub fn build(edges: &[Edge]) -> Self {
        let mut input = InputGraph::new();
        for edge in edges.iter().filter(|edge| edge.start != edge.end) {
            let (start, end) = (edge.start as usize, edge.end as usize);
            // `fast_paths` discards edges of weight 0.
            let weight = edge.calculate_duration_ms(edge.length_km).max(1);
            input.add_edge(start, end, weight);
            if !edge.is_oneway {
                input.add_edge(end, start, weight);
            }
        }
        input.freeze();
        Self(fast_paths::prepare(&input))
    }
}

/// Scratch memory for queries on one hierarchy.
pub(crate) struct HierarchySearch(PathCalculator);

impl HierarchySearch {
    pub fn new(hierarchy: &Hierarchy) -> Self {
        Self(fast_paths::create_calculator(&hierarchy.0))
    }

    pub fn find_junction_path(
        &mut self,
        hierarchy: &Hierarchy,
        sources: impl Iterator<Item = Terminal>,
        targets: impl Iterator<Item = Terminal>,
    ) -> Option<JunctionPath> {
        let to_pair = |terminal: Terminal| (terminal.junction as usize, terminal.cost_ms);
        self.0
            .calc_path_multiple_sources_and_targets(
                &hierarchy.0,
                sources.map(to_pair).collect(),
                targets.map(to_pair).collect(),
            )
            .map(JunctionPath)
    }
}

pub(crate) struct JunctionPath(ShortestPath);

impl JunctionPath {
    /// Includes the costs of both terminals.
    pub fn cost_ms(&self) -> usize {
        self.0.get_weight()
    }

    /// Never empty.
    pub fn junctions(&self) -> &[usize] {
        self.0.get_nodes()
    }
}
