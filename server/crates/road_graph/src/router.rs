use crate::chains::Chain;
use crate::hierarchy::{HierarchySearch, Terminal};
use crate::location::{ChainPoint, EdgePoint};
use crate::{Path, RoadGraph, RoadPosition, Span};

/// Enough for most paths to need one allocation.
const EXPECTED_SPANS_PER_CHAIN: usize = 3;

/// Finds fastest paths on one graph.
///
/// It holds up to 72 bytes of scratch memory per junction, so keep one per worker and reuse it.
pub struct Router {
    search: HierarchySearch,
}

/// A drive along all or part of one chain.
#[derive(Clone, Copy)]
struct Traversal {
    from: ChainPoint,
    to: ChainPoint,
}

/// The drive between a position and one of the two vertices of its chain.
type Connector = (Terminal, Traversal);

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
        let exits = list_connectors(graph, from, |end| Traversal::new(from.chain_point, end));
        let entries = list_connectors(graph, to, |end| Traversal::new(end, to.chain_point));
        let vertex_path = self
            .search
            .find_vertex_path(
                &graph.hierarchy,
                exits.iter().flatten().map(|&(terminal, _)| terminal),
                entries.iter().flatten().map(|&(terminal, _)| terminal),
            )
            .expect("the graph is strongly connected");
        let vertices = vertex_path.vertices();
        let mut spans = Vec::with_capacity(vertices.len() * EXPECTED_SPANS_PER_CHAIN);

        let direct = Traversal::new(from.chain_point, to.chain_point);
        let is_direct_fastest = from.chain_index == to.chain_index
            && (direct.calculate_cost_ms(&graph.chains[from.chain_index as usize]))
                .is_some_and(|cost_ms| cost_ms as usize <= vertex_path.cost_ms());
        if is_direct_fastest {
            direct.append_spans(graph, &mut spans);
        } else {
            select_connector(&exits, vertices[0]).append_spans(graph, &mut spans);
            for pair in vertices.windows(2) {
                append_chain_spans(graph, pair[0], pair[1], &mut spans);
            }
            select_connector(&entries, vertices[vertices.len() - 1])
                .append_spans(graph, &mut spans);
        }
        Path::new(from.point(), spans)
    }
}

impl Traversal {
    fn new(from: ChainPoint, to: ChainPoint) -> Self {
        Self { from, to }
    }

    /// `None` if the drive runs against a one-way chain.
    fn calculate_cost_ms(self, chain: &Chain) -> Option<u32> {
        let (from_ms, to_ms) = (self.from.offset_ms, self.to.offset_ms);
        (from_ms <= to_ms || !chain.is_oneway).then_some(from_ms.abs_diff(to_ms))
    }

    fn append_spans(self, graph: &RoadGraph, spans: &mut Vec<Span>) {
        let (first_index, last_index) = (self.from.edge_index, self.to.edge_index);
        let is_forward = first_index <= last_index;
        spans.extend((0..first_index.abs_diff(last_index) + 1).map(|step| {
            let index = if is_forward {
                first_index + step
            } else {
                first_index - step
            };
            let edge = &graph.topology.edges[index as usize];
            let [start, end] = EdgePoint::get_edge_ends(&graph.topology, edge);
            let (entry, exit) = if is_forward {
                (start, end)
            } else {
                (end, start)
            };
            Span::new(
                edge,
                if index == first_index {
                    self.from.edge_point
                } else {
                    entry
                },
                if index == last_index {
                    self.to.edge_point
                } else {
                    exit
                },
            )
        }));
    }
}

/// `create_traversal` joins the position and an end of its chain, in the direction of travel.
fn list_connectors(
    graph: &RoadGraph,
    position: RoadPosition,
    create_traversal: impl Fn(ChainPoint) -> Traversal,
) -> [Option<Connector>; 2] {
    let chain = &graph.chains[position.chain_index as usize];
    let [start, end] = ChainPoint::get_chain_ends(&graph.topology, chain);
    [(chain.start_vertex, start), (chain.end_vertex, end)].map(|(vertex, chain_end)| {
        let traversal = create_traversal(chain_end);
        let cost_ms = traversal.calculate_cost_ms(chain)?;
        Some((Terminal { vertex, cost_ms }, traversal))
    })
}

/// On a loop both connectors lead to one vertex, and the search has used the cheaper.
fn select_connector(connectors: &[Option<Connector>], vertex: usize) -> Traversal {
    let &(_, traversal) = (connectors.iter().flatten())
        .filter(|(terminal, _)| terminal.vertex as usize == vertex)
        .min_by_key(|(terminal, _)| terminal.cost_ms)
        .expect("a vertex path starts and ends at its terminals");
    traversal
}

/// Appends the whole chain from vertex `from` to vertex `to`. The hierarchy returns only vertices,
/// and has used the cheapest of parallel chains.
fn append_chain_spans(graph: &RoadGraph, from: usize, to: usize, spans: &mut Vec<Span>) {
    let forward_chains =
        (graph.get_chains_starting_at(from).iter()).filter(|chain| chain.end_vertex as usize == to);
    let backward_chains = (graph.get_chains_starting_at(to).iter())
        .filter(|chain| chain.end_vertex as usize == from && !chain.is_oneway);
    let chain = forward_chains
        .chain(backward_chains)
        .min_by_key(|chain| chain.cost_ms)
        .expect("consecutive vertices of a path share a chain");
    let edges = &graph.topology.edges[chain.edges.start as usize..chain.edges.end as usize];
    let ends = (edges.iter()).map(|edge| (edge, EdgePoint::get_edge_ends(&graph.topology, edge)));
    if chain.start_vertex as usize == from {
        spans.extend(ends.map(|(edge, [start, end])| Span::new(edge, start, end)));
    } else {
        spans.extend((ends.rev()).map(|(edge, [start, end])| Span::new(edge, end, start)));
    }
}
