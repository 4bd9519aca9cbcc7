//! Bidirectional Dijkstra over upward arcs, with stall-on-demand.

use std::cmp::Reverse;
use std::collections::BinaryHeap;

use super::{Hierarchy, Side};

/// A vertex at which a search starts or ends, and the cost of the drive to or from it.
#[derive(Clone, Copy, PartialEq)]
pub(crate) struct Terminal {
    pub vertex: u32,
    pub cost_ms: u32,
}

pub(crate) struct ArcPath {
    /// Includes the costs of both terminals.
    pub cost_ms: u32,
    pub first_vertex: u32,
    pub last_vertex: u32,
    /// In driving order; empty if both vertices are one.
    pub content_indexes: Vec<u32>,
}

/// Scratch memory for queries on one hierarchy.
pub(crate) struct HierarchySearch {
    forward: UpwardSearch,
    backward: UpwardSearch,
}

impl HierarchySearch {
    pub fn new(hierarchy: &Hierarchy) -> Self {
        Self {
            forward: UpwardSearch::new(hierarchy, Side::Forward),
            backward: UpwardSearch::new(hierarchy, Side::Backward),
        }
    }

    /// With the `sources` of the previous call, the forward search resumes where it stopped.
    pub fn find_arc_path(
        &mut self,
        hierarchy: &Hierarchy,
        sources: Vec<Terminal>,
        targets: Vec<Terminal>,
    ) -> Option<ArcPath> {
        if self.forward.terminals != sources {
            self.forward.restart_search(hierarchy, sources);
        }
        self.backward.restart_search(hierarchy, targets);

        let (mut cost_ms, mut meeting_rank) = (UNREACHED.cost_ms, None);
        loop {
            let (next, other) = if self.forward.peek_cost_ms() < self.backward.peek_cost_ms() {
                (&mut self.forward, &self.backward)
            } else {
                (&mut self.backward, &self.forward)
            };
            if next.peek_cost_ms() >= cost_ms {
                break;
            }
            let Some(rank) = next.settle_next(hierarchy) else {
                continue;
            };
            let total_ms = next
                .get_cost_ms(rank)
                .saturating_add(other.get_cost_ms(rank));
            if total_ms < cost_ms {
                (cost_ms, meeting_rank) = (total_ms, Some(rank));
            }
        }

        let mut content_indexes = Vec::new();
        let first_vertex =
            self.forward
                .trace_arcs(hierarchy, meeting_rank?, &mut content_indexes)?;
        content_indexes.reverse();
        let last_vertex =
            self.backward
                .trace_arcs(hierarchy, meeting_rank?, &mut content_indexes)?;
        Some(ArcPath {
            cost_ms,
            first_vertex,
            last_vertex,
            content_indexes,
        })
    }
}

/// The cheapest known path to a vertex. A terminal is its own parent.
#[derive(Clone, Copy)]
struct Label {
    cost_ms: u32,
    parent_rank: u32,
    content_index: u32,
}

const UNREACHED: Label = Label {
    cost_ms: u32::MAX,
    parent_rank: 0,
    content_index: 0,
};

struct UpwardSearch {
    side: Side,
    terminals: Vec<Terminal>,
    /// By rank.
    labels: Vec<Label>,
    /// The labels that a restart must reset.
    reached_ranks: Vec<u32>,
    /// `(cost_ms, rank)`, cheapest first.
    queue: BinaryHeap<Reverse<(u32, u32)>>,
}

impl UpwardSearch {
    fn new(hierarchy: &Hierarchy, side: Side) -> Self {
        Self {
            side,
            terminals: Vec::new(),
            labels: vec![UNREACHED; hierarchy.ranks.len()],
            reached_ranks: Vec::new(),
            queue: BinaryHeap::new(),
        }
    }

    fn restart_search(&mut self, hierarchy: &Hierarchy, terminals: Vec<Terminal>) {
        for rank in self.reached_ranks.drain(..) {
            self.labels[rank as usize] = UNREACHED;
        }
        self.queue.clear();
        for terminal in &terminals {
            let rank = hierarchy.ranks[terminal.vertex as usize];
            let label = Label {
                cost_ms: terminal.cost_ms,
                parent_rank: rank,
                ..UNREACHED
            };
            self.offer_label(rank, label);
        }
        self.terminals = terminals;
    }

    fn get_cost_ms(&self, rank: u32) -> u32 {
        self.labels[rank as usize].cost_ms
    }

    fn peek_cost_ms(&self) -> u32 {
        self.queue
            .peek()
            .map_or(UNREACHED.cost_ms, |Reverse((cost_ms, _))| *cost_ms)
    }

    fn offer_label(&mut self, rank: u32, label: Label) {
        if label.cost_ms < self.get_cost_ms(rank) {
            self.labels[rank as usize] = label;
            self.reached_ranks.push(rank);
            self.queue.push(Reverse((label.cost_ms, rank)));
        }
    }

    /// Relaxes the arcs of the cheapest queued vertex. `None` if a cheaper path to it is known.
    fn settle_next(&mut self, hierarchy: &Hierarchy) -> Option<u32> {
        let Reverse((cost_ms, rank)) = self.queue.pop()?;
        if cost_ms > self.get_cost_ms(rank) || self.is_stalled(hierarchy, rank) {
            return None;
        }
        for arc in hierarchy.get_arcs(rank, self.side) {
            let label = Label {
                cost_ms: cost_ms.saturating_add(arc.cost_ms),
                parent_rank: rank,
                content_index: arc.content_index,
            };
            self.offer_label(arc.head_rank, label);
        }
        Some(rank)
    }

    /// Whether an arc from a higher rank gives `rank` a lower cost, so that it needs no expansion.
    fn is_stalled(&self, hierarchy: &Hierarchy, rank: u32) -> bool {
        let opposite_side = match self.side {
            Side::Forward => Side::Backward,
            Side::Backward => Side::Forward,
        };
        let cost_ms = self.get_cost_ms(rank);
        hierarchy
            .get_arcs(rank, opposite_side)
            .iter()
            .any(|arc| self.get_cost_ms(arc.head_rank).saturating_add(arc.cost_ms) < cost_ms)
    }

    /// Appends the arcs from `rank` down to a terminal, and returns that terminal's vertex.
    fn trace_arcs(
        &self,
        hierarchy: &Hierarchy,
        mut rank: u32,
        content_indexes: &mut Vec<u32>,
    ) -> Option<u32> {
        while self.labels[rank as usize].parent_rank != rank {
            let label = self.labels[rank as usize];
            content_indexes.push(label.content_index);
            rank = label.parent_rank;
        }
        self.terminals
            .iter()
            .map(|terminal| terminal.vertex)
            .find(|&vertex| hierarchy.ranks[vertex as usize] == rank)
    }
}
