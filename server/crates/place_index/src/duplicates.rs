//! Merges OSM objects that describe one place, such as the ways of a street.

use rayon::prelude::*;
use rstar::RTree;
use rstar::primitives::GeomWithData;

use crate::place::{Area, PlaceInput, PlaceKind};

/// Namesakes of one kind and area are one place when a chain of gaps up to this long links them.
fn get_merge_distance_km(kind: PlaceKind) -> f64 {
    match kind {
        PlaceKind::PointOfInterest => 0.1,
        PlaceKind::Neighbourhood | PlaceKind::Village => 3.0,
        PlaceKind::Street => 2.0,
        _ => 5.0,
    }
}

fn get_identity(place: &PlaceInput) -> (PlaceKind, &str, &Area) {
    // One settlement is often mapped both as a village and as a neighbourhood.
    let kind = if place.kind.is_locality() {
        PlaceKind::Village
    } else {
        place.kind
    };
    (kind, &place.name, &place.area)
}

/// Keeps one place of each cluster of namesakes. The order of `places` changes.
pub(crate) fn merge_duplicates(places: &mut Vec<PlaceInput>) {
    places.par_sort_by(|left, right| get_identity(left).cmp(&get_identity(right)));
    let retained_flags: Vec<bool> = places
        .par_chunk_by(|left, right| get_identity(left) == get_identity(right))
        .flat_map_iter(select_representatives)
        .collect();
    let mut retained_flags = retained_flags.into_iter();
    places.retain(|_| retained_flags.next() == Some(true));
}

/// For each of `namesakes`, whether it represents its cluster.
fn select_representatives(namesakes: &[PlaceInput]) -> Vec<bool> {
    if namesakes.len() == 1 {
        return vec![true];
    }
    let points = namesakes
        .iter()
        .enumerate()
        .map(|(index, place)| GeomWithData::new(place.coordinate.to_cartesian_km(), index));
    let mut unvisited = RTree::bulk_load(points.collect());
    let squared_distance = get_merge_distance_km(namesakes[0].kind).powi(2);
    let mut is_representative = vec![false; namesakes.len()];

    for seed in namesakes {
        let mut cluster = Vec::new();
        let mut frontier = vec![seed.coordinate.to_cartesian_km()];
        while let Some(point) = frontier.pop() {
            for neighbour in unvisited.drain_within_distance(point, squared_distance) {
                frontier.push(*neighbour.geom());
                cluster.push(neighbour.data);
            }
        }
        if !cluster.is_empty() {
            // The member with the highest population, or else the median member by longitude.
            cluster.sort_by(|left, right| {
                namesakes[*left]
                    .coordinate
                    .lng
                    .total_cmp(&namesakes[*right].coordinate.lng)
            });
            let median_index = cluster[cluster.len() / 2];
            let representative = cluster
                .into_iter()
                .chain([median_index])
                .max_by_key(|index| namesakes[*index].population);
            is_representative[representative.unwrap_or(median_index)] = true;
        }
    }
    is_representative
}
