//! Reduces a topology to the part in which every junction can reach every other.

use petgraph::algo::kosaraju_scc;
use petgraph::graph::DiGraph;

use crate::FixedCoordinate;
use crate::topology::Topology;

/// Keeps the largest strongly connected component.
///
/// The result lists junctions along a Hilbert curve, so that roads that are close on the ground
/// are close in memory.
pub(crate) fn extract_largest_component(source: Topology) -> Topology {
    let mut junctions = find_largest_component(&source);
    junctions.sort_by_cached_key(|&junction| {
        calculate_hilbert_index(source.get_junction(junction).point)
    });

    let mut component = Topology::default();
    let mut new_indexes = vec![None; source.junctions.len()];
    for junction in junctions {
        let point = source.get_junction(junction).point;
        new_indexes[junction as usize] = Some(component.add_junction(point));
    }

    component.shape_points = source.shape_points;
    component.edges = source
        .edges
        .into_iter()
        .filter_map(|mut edge| {
            edge.start = new_indexes[edge.start as usize]?;
            edge.end = new_indexes[edge.end as usize]?;
            Some(edge)
        })
        .collect();
    component
}

fn find_largest_component(topology: &Topology) -> Vec<u32> {
    let arcs = topology.edges.iter().flat_map(|edge| {
        let backward_arc = (!edge.is_oneway).then_some((edge.end, edge.start));
        [(edge.start, edge.end)].into_iter().chain(backward_arc)
    });
    // `tarjan_scc` is recursive, and overflows the stack on a national network.
    kosaraju_scc(&DiGraph::<(), ()>::from_edges(arcs))
        .into_iter()
        .max_by_key(Vec::len)
        .unwrap_or_default()
        .into_iter()
        .map(|node| node.index() as u32)
        .collect()
}

fn calculate_hilbert_index(point: FixedCoordinate) -> u64 {
    let [x, y] = [point.lng, point.lat].map(|axis| axis.abs_diff(i32::MIN));
    fast_hilbert::xy2h(x, y, u32::BITS as u8)
}
