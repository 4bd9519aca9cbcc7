//! Builds the hierarchy. No other module depends on `fast_paths`.

use std::ops::Range;

use fast_paths::{FastGraph32, InputGraph, Params};

use super::{ArcContent, ArcParts, Hierarchy, Side, UpwardArc};
use crate::RoadClass;
use crate::chains::Chain;
use crate::topology::Topology;

/// What `fast_paths` stores as the replaced edges of an edge that is not a shortcut.
const NO_REPLACED_EDGE: u32 = u32::MAX;

const SIDES: [Side; 2] = [Side::Forward, Side::Backward];

/// The library's default.
const HIERARCHY_DEPTH_FACTOR: f32 = 0.1;

// Limits on the vertices that one witness search settles. They affect speed, never a path's cost.
// The library's defaults (500, 100, 500) take longer to prepare and give no faster queries.
const INITIAL_SEARCH_LIMIT: usize = 20;
const UPDATE_SEARCH_LIMIT: usize = 10;
const CONTRACTION_SEARCH_LIMIT: usize = 200;

impl Hierarchy {
    /// `chains` are in order of start vertex.
    pub fn build(topology: &Topology, chains: &[Chain]) -> Self {
        let graph = contract_graph(chains);
        let mut builder = ContentBuilder {
            topology,
            chains,
            graph: &graph,
            contents: Vec::with_capacity(graph.edges_fwd.len() + graph.edges_bwd.len()),
            indexes_by_side: [&graph.edges_fwd, &graph.edges_bwd]
                .map(|edges| vec![None; edges.len()]),
        };
        // From the top down, so that the parts of the longest shortcuts are stored together.
        for rank in (0..graph.ranks.len()).rev() {
            for side in SIDES {
                for edge_id in list_edge_ids(&graph, rank, side) {
                    builder.intern_content(side, edge_id);
                }
            }
        }

        let (mut arc_offsets, mut arcs) = (vec![0], Vec::with_capacity(builder.contents.len()));
        for rank in 0..graph.ranks.len() {
            for side in SIDES {
                for edge_id in list_edge_ids(&graph, rank, side) {
                    let edge =
                        [&graph.edges_fwd, &graph.edges_bwd][side as usize][edge_id as usize];
                    arcs.push(UpwardArc {
                        head_rank: graph.ranks[edge.adj_node as usize],
                        cost_ms: edge.weight,
                        content_index: builder.intern_content(side, edge_id),
                    });
                }
                arc_offsets.push(arcs.len() as u32);
            }
        }
        Self {
            contents: builder.contents,
            ranks: graph.ranks,
            arc_offsets,
            arcs,
        }
    }
}

fn list_edge_ids(graph: &FastGraph32, rank: usize, side: Side) -> Range<u32> {
    let first_edge_ids = [&graph.first_edge_ids_fwd, &graph.first_edge_ids_bwd][side as usize];
    first_edge_ids[rank]..first_edge_ids[rank + 1]
}

struct ContentBuilder<'a> {
    topology: &'a Topology,
    chains: &'a [Chain],
    graph: &'a FastGraph32,
    contents: Vec<ArcContent>,
    /// The index in `contents` of each edge of `graph`.
    indexes_by_side: [Vec<Option<u32>>; 2],
}

impl ContentBuilder<'_> {
    /// Returns the index of an edge's content, after adding it and its parts if they are new.
    fn intern_content(&mut self, side: Side, edge_id: u32) -> u32 {
        if let Some(index) = self.indexes_by_side[side as usize][edge_id as usize] {
            return index;
        }
        let edge = [&self.graph.edges_fwd, &self.graph.edges_bwd][side as usize][edge_id as usize];
        let content = if edge.replaced_in_edge == NO_REPLACED_EDGE {
            let (from, to) = match side {
                Side::Forward => (edge.base_node, edge.adj_node),
                Side::Backward => (edge.adj_node, edge.base_node),
            };
            describe_fastest_chain(self.topology, self.chains, from, to)
        } else {
            let parts = [
                self.intern_content(Side::Backward, edge.replaced_in_edge),
                self.intern_content(Side::Forward, edge.replaced_out_edge),
            ];
            ArcContent {
                road_km: parts
                    .iter()
                    .map(|&part| self.contents[part as usize].road_km)
                    .sum(),
                parts: ArcParts::Shortcut(parts),
            }
        };
        let index = self.contents.len() as u32;
        self.contents.push(content);
        self.indexes_by_side[side as usize][edge_id as usize] = Some(index);
        index
    }
}

fn contract_graph(chains: &[Chain]) -> FastGraph32 {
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
    let graph = fast_paths::prepare_with_params(&input, &parameters);
    drop(input);
    FastGraph32::new(&graph)
}

/// `fast_paths` keeps only the cheapest of parallel chains, and only its two vertices.
fn describe_fastest_chain(topology: &Topology, chains: &[Chain], from: u32, to: u32) -> ArcContent {
    let list_chains = |start: u32, end: u32| {
        let first_index = chains.partition_point(|chain| chain.start_vertex < start);
        chains[first_index..]
            .iter()
            .take_while(move |chain| chain.start_vertex == start)
            .filter(move |chain| chain.end_vertex == end)
    };
    let chain = list_chains(from, to)
        .chain(list_chains(to, from).filter(|chain| !chain.is_oneway))
        .min_by_key(|chain| chain.cost_ms)
        .expect("an edge of the input joins the ends of a chain");
    let road_edges = topology
        .get_edges(&chain.edges)
        .iter()
        .filter(|edge| edge.class != RoadClass::Ferry);
    ArcContent {
        road_km: road_edges.map(|edge| edge.length_km).sum(),
        parts: ArcParts::Chain {
            edges: chain.edges.clone(),
            is_reversed: chain.start_vertex != from,
        },
    }
}
