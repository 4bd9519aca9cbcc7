use std::ops::Range;

use crate::chains::Chain;
use crate::hierarchy::{HierarchySearch, Terminal};
use crate::location::{ChainPoint, EdgePoint};
use crate::topology::Topology;
use crate::{Path, RoadGraph, RoadPosition, Span};

/// Enough for most paths to need one allocation.
const EXPECTED_SPANS_PER_KM: f64 = 1.5;

/// Covers the rounding of the hierarchy's lengths, which are sums in `f32`.
const LENGTH_TOLERANCE_KM: f64 = 0.01;

/// Finds fastest paths on one graph.
///
/// It holds up to 24 bytes of scratch memory per junction, so keep one per worker and reuse it.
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
        self.find_path_within(graph, from, to, f64::INFINITY)
            .expect("every path is shorter than infinity")
    }

    /// The fastest path, or `None` if it is over `max_road_km` long without its ferries. `None`
    /// costs much less than a path. The limit has a tolerance of 10 m.
    pub fn find_path_within(
        &mut self,
        graph: &RoadGraph,
        from: RoadPosition,
        to: RoadPosition,
        max_road_km: f64,
    ) -> Option<Path> {
        let exits = list_connectors(graph, from, |end| Traversal::new(from.chain_point, end));
        let entries = list_connectors(graph, to, |end| Traversal::new(end, to.chain_point));
        let [sources, targets] = [&exits, &entries].map(|connectors| {
            connectors
                .iter()
                .flatten()
                .map(|&(terminal, _)| terminal)
                .collect()
        });
        let arc_path = self
            .search
            .find_arc_path(&graph.hierarchy, sources, targets)
            .expect("the graph is strongly connected");

        let direct = Traversal::new(from.chain_point, to.chain_point);
        let is_direct_fastest = from.chain_index == to.chain_index
            && direct
                .calculate_cost_ms(&graph.chains[from.chain_index as usize])
                .is_some_and(|cost_ms| cost_ms <= arc_path.cost_ms);
        let (mut spans, mut last_spans) = (Vec::new(), Vec::new());
        let content_indexes = if is_direct_fastest {
            direct.append_spans(graph, &mut spans);
            Vec::new()
        } else {
            select_connector(&exits, arc_path.first_vertex).append_spans(graph, &mut spans);
            select_connector(&entries, arc_path.last_vertex).append_spans(graph, &mut last_spans);
            arc_path.content_indexes
        };

        let road_km: f64 = spans
            .iter()
            .chain(&last_spans)
            .filter(|span| !span.is_ferry())
            .map(Span::length_km)
            .chain(
                content_indexes
                    .iter()
                    .map(|&index| graph.hierarchy.get_road_km(index).into()),
            )
            .sum();
        if road_km > max_road_km + LENGTH_TOLERANCE_KM {
            return None;
        }

        spans.reserve((road_km * EXPECTED_SPANS_PER_KM) as usize);
        for content_index in content_indexes {
            graph
                .hierarchy
                .visit_chains(content_index, &mut |edges, is_reversed| {
                    append_chain_spans(&graph.topology, edges, is_reversed, &mut spans);
                });
        }
        spans.extend(last_spans);
        Some(Path::new(from.snapped_point(), spans))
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
            let (mut entry, mut exit) = if is_forward {
                (start, end)
            } else {
                (end, start)
            };
            if index == first_index {
                entry = self.from.edge_point;
            }
            if index == last_index {
                exit = self.to.edge_point;
            }
            Span::new(edge, entry, exit)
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
fn select_connector(connectors: &[Option<Connector>], vertex: u32) -> Traversal {
    let &(_, traversal) = connectors
        .iter()
        .flatten()
        .filter(|(terminal, _)| terminal.vertex == vertex)
        .min_by_key(|(terminal, _)| terminal.cost_ms)
        .expect("a vertex path starts and ends at its terminals");
    traversal
}

fn append_chain_spans(
    topology: &Topology,
    edges: &Range<u32>,
    is_reversed: bool,
    spans: &mut Vec<Span>,
) {
    let ends = topology
        .get_edges(edges)
        .iter()
        .map(|edge| (edge, EdgePoint::get_edge_ends(topology, edge)));
    if is_reversed {
        spans.extend(
            ends.rev()
                .map(|(edge, [start, end])| Span::new(edge, end, start)),
        );
    } else {
        spans.extend(ends.map(|(edge, [start, end])| Span::new(edge, start, end)));
    }
}
