//! Finds edges by location.

use rstar::primitives::{GeomWithData, Rectangle};
use rstar::{AABB, RTree};

use crate::FixedCoordinate;
use crate::topology::Topology;

/// Consecutive edges are close on the ground, so one R-tree entry covers a run of them. That
/// makes the tree small enough to build at start-up.
const EDGES_PER_ENTRY: usize = 8;

/// The bounds of a run of edges, and the index of its first edge.
type Entry = GeomWithData<Rectangle<[f64; 2]>, usize>;

pub(crate) struct EdgeIndex {
    tree: RTree<Entry>,
    edge_count: usize,
}

impl EdgeIndex {
    pub fn build(topology: &Topology) -> Self {
        let entries = topology
            .edges
            .chunks(EDGES_PER_ENTRY)
            .enumerate()
            .map(|(entry_index, edges)| {
                let points: Vec<[f64; 2]> = edges
                    .iter()
                    .flat_map(|edge| topology.iter_segments(edge))
                    .flat_map(|(start, end)| [start, end].map(to_tree_point))
                    .collect();
                let bounds = Rectangle::from_aabb(AABB::from_points(&points));
                Entry::new(bounds, entry_index * EDGES_PER_ENTRY)
            })
            .collect();
        Self {
            tree: RTree::bulk_load(entries),
            edge_count: topology.edges.len(),
        }
    }

    /// Every edge within the given margins (in fixed-point units) of `center`, and some beyond.
    pub fn find_nearby_edges(
        &self,
        center: FixedCoordinate,
        lat_margin: f64,
        lng_margin: f64,
    ) -> impl Iterator<Item = usize> {
        let [lng, lat] = to_tree_point(center);
        let bounds = AABB::from_corners(
            [lng - lng_margin, lat - lat_margin],
            [lng + lng_margin, lat + lat_margin],
        );
        self.tree
            .locate_in_envelope_intersecting(bounds)
            .flat_map(|entry| entry.data..self.edge_count.min(entry.data + EDGES_PER_ENTRY))
    }
}

fn to_tree_point(point: FixedCoordinate) -> [f64; 2] {
    [point.lng.into(), point.lat.into()]
}
