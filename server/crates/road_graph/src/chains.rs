//! Joins edges into chains, so that path searches visit only the junctions at which roads branch.
//!
//! About half of all junctions merely continue a road: its tags change there, or an edge has
//! reached its maximum length.

use std::ops::Range;

use serde::{Deserialize, Serialize};

use crate::topology::{Edge, Topology};

/// A run of edges without a branch, between two vertices of the search graph.
#[derive(Serialize, Deserialize)]
pub(crate) struct Chain {
    pub start_vertex: u32,
    pub end_vertex: u32,
    /// Indexes of `Topology::edges`. Each edge starts where the previous one ends.
    pub edges: Range<u32>,
    pub cost_ms: u32,
    pub is_oneway: bool,
}

#[derive(Clone, Copy)]
enum JunctionRole {
    Vertex(u32),
    /// The junction lies inside a chain, between these two edges.
    Interior([u32; 2]),
}

/// Returns the chains in order of start vertex, and reorders the edges of `topology` to match.
pub(crate) fn build_chains(topology: &mut Topology) -> Vec<Chain> {
    let roles = assign_roles(topology);
    let mut ordered = Topology::default();
    let mut is_used = vec![false; topology.edges.len()];
    let mut chains = Vec::new();
    for (start_vertex, mut junction, mut edge_index) in list_chain_starts(topology, &roles) {
        if is_used[edge_index as usize] {
            continue;
        }
        let first_edge = ordered.edges.len();
        let end_vertex = loop {
            is_used[edge_index as usize] = true;
            junction = copy_edge(topology, edge_index, junction, &mut ordered);
            edge_index = match roles[junction as usize] {
                JunctionRole::Vertex(vertex) => break vertex,
                JunctionRole::Interior([first, second]) if first == edge_index => second,
                JunctionRole::Interior([first, _]) => first,
            };
        };
        let edges = &ordered.edges[first_edge..];
        chains.push(Chain {
            start_vertex,
            end_vertex,
            edges: first_edge as u32..ordered.edges.len() as u32,
            cost_ms: edges.iter().map(Edge::calculate_full_cost_ms).sum(),
            is_oneway: edges[0].is_oneway,
        });
    }
    topology.edges = ordered.edges;
    topology.shape_points = ordered.shape_points;
    chains
}

fn assign_roles(topology: &Topology) -> Vec<JunctionRole> {
    let mut degrees = vec![0_u32; topology.junctions.len()];
    let mut last_two_edges = vec![[0; 2]; topology.junctions.len()];
    for (edge_index, edge) in (0..).zip(&topology.edges) {
        for junction in [edge.start as usize, edge.end as usize] {
            degrees[junction] += 1;
            last_two_edges[junction] = [last_two_edges[junction][1], edge_index];
        }
    }

    let mut vertex_count = 0;
    let assign_role = |(degree, edges): (u32, [u32; 2])| {
        let [first, second] = edges.map(|index| topology.edges[index as usize].is_oneway);
        // The hierarchy needs two vertices, even if the whole network is one ring.
        if degree == 2 && first == second && vertex_count >= 2 {
            return JunctionRole::Interior(edges);
        }
        vertex_count += 1;
        JunctionRole::Vertex(vertex_count - 1)
    };
    degrees
        .into_iter()
        .zip(last_two_edges)
        .map(assign_role)
        .collect()
}

/// Every `(vertex, its junction, an edge that leaves it)`, in order of vertex.
fn list_chain_starts(topology: &Topology, roles: &[JunctionRole]) -> Vec<(u32, u32, u32)> {
    let mut starts = Vec::new();
    for (edge_index, edge) in (0..).zip(&topology.edges) {
        let entrances = [Some(edge.start), (!edge.is_oneway).then_some(edge.end)];
        for junction in entrances.into_iter().flatten() {
            if let JunctionRole::Vertex(vertex) = roles[junction as usize] {
                starts.push((vertex, junction, edge_index));
            }
        }
    }
    starts.sort_unstable();
    starts
}

/// Appends an edge of `source` to `target`, turned to begin at `start`. Returns its other junction.
fn copy_edge(source: &Topology, edge_index: u32, start: u32, target: &mut Topology) -> u32 {
    let mut edge = source.edges[edge_index as usize].clone();
    let shape_start = target.shape_points.len();
    target
        .shape_points
        .extend(source.get_shape_points(&edge.shape));
    edge.shape = shape_start as u32..target.shape_points.len() as u32;
    if edge.start != start {
        (edge.start, edge.end) = (edge.end, edge.start);
        target.shape_points[shape_start..].reverse();
    }
    let end = edge.end;
    target.edges.push(edge);
    end
}
