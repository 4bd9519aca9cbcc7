//! Searches within [`SEARCH_RADIUS_KM`], over R-trees of Earth-centred positions.

use geodesy::{Coordinate, EARTH_RADIUS_KM};
use rstar::primitives::GeomWithData;
use rstar::{ParentNode, PointDistance, RTree, RTreeNode};

use crate::{Candidate, SEARCH_RADIUS_KM};

type Position = [f64; 3];
type Entry = GeomWithData<Position, Candidate>;

#[derive(Clone, Copy)]
pub struct Origin(Position);

impl From<Coordinate> for Origin {
    fn from(coordinate: Coordinate) -> Self {
        Self(coordinate.to_cartesian_km())
    }
}

#[derive(Default)]
pub struct CandidateTree(RTree<Entry>);

impl CandidateTree {
    pub fn new(candidates: &[Candidate]) -> Self {
        let entries = candidates
            .iter()
            .map(|candidate| Entry::new(candidate.coordinate.to_cartesian_km(), *candidate));
        Self(RTree::bulk_load(entries.collect()))
    }

    /// Lazily lists candidates and their distances in km, by distance and then `station_index`.
    pub fn list_nearest(&self, origin: Origin) -> impl Iterator<Item = (&Candidate, f64)> {
        let mut entries = self
            .0
            .nearest_neighbor_iter_with_distance_2(origin.0)
            .map(|(entry, chord_squared)| (&entry.data, convert_to_arc_km(chord_squared)))
            .take_while(|(_, distance_km)| *distance_km <= SEARCH_RADIUS_KM)
            .peekable();
        // The tree returns candidates at one distance in arbitrary order.
        let tied_groups = std::iter::from_fn(move || {
            let mut group = vec![entries.next()?];
            while let Some(tied) = entries.next_if(|(_, distance_km)| *distance_km == group[0].1) {
                group.push(tied);
            }
            group.sort_unstable_by_key(|(candidate, _)| candidate.station_index);
            Some(group)
        });
        tied_groups.flatten()
    }

    /// The distance to the farthest candidate within the search radius, or 0 without one.
    pub fn measure_max_distance_km(&self, origin: Origin) -> f64 {
        convert_to_arc_km(find_max_chord_squared(self.0.root(), &origin.0, 0.0))
    }
}

/// Branch and bound: skips each node that lies outside the radius or inside `max_chord_squared`.
fn find_max_chord_squared(
    node: &ParentNode<Entry>,
    origin: &Position,
    mut max_chord_squared: f64,
) -> f64 {
    for child in node.children() {
        match child {
            RTreeNode::Leaf(entry) => {
                let chord_squared = entry.distance_2(origin);
                if chord_squared > max_chord_squared
                    && convert_to_arc_km(chord_squared) <= SEARCH_RADIUS_KM
                {
                    max_chord_squared = chord_squared;
                }
            }
            RTreeNode::Parent(parent) => {
                // A chord is shorter than its arc, so no node with a match is skipped.
                if parent.envelope().distance_2(origin) <= SEARCH_RADIUS_KM.powi(2)
                    && measure_farthest_corner_squared(parent, origin) > max_chord_squared
                {
                    max_chord_squared = find_max_chord_squared(parent, origin, max_chord_squared);
                }
            }
        }
    }
    max_chord_squared
}

fn measure_farthest_corner_squared(node: &ParentNode<Entry>, origin: &Position) -> f64 {
    let (lower, upper) = (node.envelope().lower(), node.envelope().upper());
    (0..origin.len())
        .map(|axis| f64::max(origin[axis] - lower[axis], upper[axis] - origin[axis]).powi(2))
        .sum()
}

/// The great-circle distance between the ends of a chord.
fn convert_to_arc_km(chord_squared: f64) -> f64 {
    let diameter_km = 2.0 * EARTH_RADIUS_KM;
    diameter_km * (chord_squared.sqrt() / diameter_km).asin()
}
