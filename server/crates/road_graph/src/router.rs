use crate::hierarchy::{HierarchySearch, Terminal};
use crate::path::EdgePoint;
use crate::topology::Edge;
use crate::{Path, RoadGraph, RoadPosition, Span};

/// Finds fastest paths on one graph.
///
/// It holds about 72 bytes of scratch memory per junction, so keep one per worker and reuse it.
pub struct Router {
    search: HierarchySearch,
}

/// The drive between a position and one of the two junctions of its edge.
#[derive(Clone, Copy)]
struct Connector {
    terminal: Terminal,
    span: Span,
}

impl Router {
    pub fn new(graph: &RoadGraph) -> Self {
        Self {
            search: HierarchySearch::new(&graph.hierarchy),
        }
    }

    /// The fastest path. One always exists, because the graph is strongly connected.
    ///
    /// # Panics
    ///
    /// If the router or a position belongs to another graph.
    pub fn find_path(&mut self, graph: &RoadGraph, from: RoadPosition, to: RoadPosition) -> Path {
        let exits = list_connectors(graph, from, |end| (from.edge_point, end));
        let entries = list_connectors(graph, to, |end| (end, to.edge_point));
        let junction_path = self
            .search
            .find_junction_path(
                &graph.hierarchy,
                exits.iter().flatten().map(|exit| exit.terminal),
                entries.iter().flatten().map(|entry| entry.terminal),
            )
            .expect("the graph is strongly connected");

        if from.edge_index == to.edge_index {
            let edge = &graph.topology.edges[from.edge_index as usize];
            if let Some((span, cost_ms)) = traverse_edge(edge, from.edge_point, to.edge_point)
                && cost_ms <= junction_path.cost_ms()
            {
                return Path::new(from.point(), vec![span]);
            }
        }

        let junctions = junction_path.junctions();
        let mut spans = Vec::with_capacity(junctions.len() + 1);
        spans.push(select_connector_span(&exits, junctions[0]));
        spans.extend((junctions.windows(2)).map(|pair| find_fastest_span(graph, pair[0], pair[1])));
        spans.push(select_connector_span(
            &entries,
            junctions[junctions.len() - 1],
        ));
        Path::new(from.point(), spans)
    }
}

/// The span and its cost, or `None` if it runs against a one-way edge.
fn traverse_edge(edge: &Edge, from: EdgePoint, to: EdgePoint) -> Option<(Span, usize)> {
    let signed_length_km = to.offset_km - from.offset_km;
    let cost_ms = edge.calculate_duration_ms(signed_length_km.abs());
    (signed_length_km >= 0.0 || !edge.is_oneway).then(|| (Span::new(edge, from, to), cost_ms))
}

/// `order_points` turns an end of the position's edge into the start and end of the drive.
fn list_connectors(
    graph: &RoadGraph,
    position: RoadPosition,
    order_points: impl Fn(EdgePoint) -> (EdgePoint, EdgePoint),
) -> [Option<Connector>; 2] {
    let edge = &graph.topology.edges[position.edge_index as usize];
    let [start, end] = EdgePoint::get_edge_ends(&graph.topology, edge);
    [(edge.start, start), (edge.end, end)].map(|(junction, edge_end)| {
        let (from, to) = order_points(edge_end);
        let (span, cost_ms) = traverse_edge(edge, from, to)?;
        let terminal = Terminal { junction, cost_ms };
        Some(Connector { terminal, span })
    })
}

/// On a loop both connectors lead to one junction, and the search has used the cheaper.
fn select_connector_span(connectors: &[Option<Connector>], junction: usize) -> Span {
    (connectors.iter().flatten())
        .filter(|connector| connector.terminal.junction as usize == junction)
        .min_by_key(|connector| connector.terminal.cost_ms)
        .expect("a junction path starts and ends at its terminals")
        .span
}

/// The hierarchy keeps only the cheapest of parallel edges, and returns junctions.
fn find_fastest_span(graph: &RoadGraph, from: usize, to: usize) -> Span {
    let forward_edges =
        (graph.get_edges_starting_at(from).iter()).filter(|edge| edge.end as usize == to);
    let backward_edges = (graph.get_edges_starting_at(to).iter())
        .filter(|edge| edge.end as usize == from && !edge.is_oneway);
    let edge = forward_edges
        .chain(backward_edges)
        .min_by_key(|edge| edge.calculate_duration_ms(edge.length_km))
        .expect("consecutive junctions of a path share an edge");
    let [start, end] = EdgePoint::get_edge_ends(&graph.topology, edge);
    if edge.start as usize == from {
        Span::new(edge, start, end)
    } else {
        Span::new(edge, end, start)
    }
}
