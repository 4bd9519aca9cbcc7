//! The contraction hierarchy.
//!
//! `fast_paths` contracts the graph, but does not answer queries: a plan makes about 20, most of
//! which share an origin or need only a length, and the library's query can exploit neither.

mod contraction;
mod search;

use std::ops::Range;

use serde::{Deserialize, Serialize};

pub(crate) use search::{HierarchySearch, Terminal};

/// The direction in which a search follows roads: from an origin, or back from a destination.
#[derive(Clone, Copy)]
enum Side {
    Forward,
    Backward,
}

/// Joins a vertex to one of higher rank.
#[derive(Clone, Copy, Serialize, Deserialize)]
struct UpwardArc {
    head_rank: u32,
    cost_ms: u32,
    content_index: u32,
}

/// The roads that an arc stands for. Searches do not read it, so it is stored apart.
#[derive(Serialize, Deserialize)]
struct ArcContent {
    /// Excludes ferries.
    road_km: f32,
    parts: ArcParts,
}

#[derive(Serialize, Deserialize)]
enum ArcParts {
    Chain {
        edges: Range<u32>,
        is_reversed: bool,
    },
    /// The content indexes of two arcs, in driving order.
    Shortcut([u32; 2]),
}

/// Vertices are stored by rank, so the few that every long search visits share cache lines.
#[derive(Serialize, Deserialize)]
pub(crate) struct Hierarchy {
    /// By vertex.
    ranks: Vec<u32>,
    /// The start of each rank's forward arcs and of its backward arcs, then the number of arcs.
    arc_offsets: Vec<u32>,
    arcs: Vec<UpwardArc>,
    /// The parts of a shortcut mostly precede it directly, so unpacking reads adjacent memory.
    contents: Vec<ArcContent>,
}

impl Hierarchy {
    /// The length of an arc without its ferries.
    pub fn get_road_km(&self, content_index: u32) -> f32 {
        self.contents[content_index as usize].road_km
    }

    /// Calls `visit` with the edges and `is_reversed` of each chain of an arc, in driving order.
    pub fn visit_chains(&self, content_index: u32, visit: &mut impl FnMut(&Range<u32>, bool)) {
        match &self.contents[content_index as usize].parts {
            ArcParts::Chain { edges, is_reversed } => visit(edges, *is_reversed),
            ArcParts::Shortcut([first, second]) => {
                self.visit_chains(*first, visit);
                self.visit_chains(*second, visit);
            }
        }
    }

    fn get_arcs(&self, rank: u32, side: Side) -> &[UpwardArc] {
        let slot = 2 * rank as usize + side as usize;
        &self.arcs[self.arc_offsets[slot] as usize..self.arc_offsets[slot + 1] as usize]
    }
}
