//! Builds the index from an OSM PBF file.

mod reader;
mod tags;

use std::collections::HashMap;

use geodesy::Coordinate;
use pbf_reader::{PbfError, PbfFile};
use rayon::prelude::*;

use self::reader::{BoundaryRelation, Extract};
use crate::boundary::{Boundary, apply_boundaries};
use crate::builder::PlaceIndexBuilder;
use crate::index::PlaceIndex;
use crate::place::PlaceInput;

/// Indexes the named settlements, streets and points of interest of `file`.
pub fn import_places(file: &PbfFile) -> Result<PlaceIndex, PbfError> {
    let places = read_places(file)?;
    Ok(PlaceIndexBuilder { places }.build())
}

fn read_places(file: &PbfFile) -> Result<Vec<PlaceInput>, PbfError> {
    let mut extract = reader::read_nodes_and_relations(file)?;
    reader::read_ways(file, &mut extract)?;
    let coordinates = reader::read_coordinates(file, &extract)?;

    extract
        .boundaries
        .sort_by(|left, right| left.name.cmp(&right.name));
    let boundaries: Vec<_> = extract
        .boundaries
        .par_iter()
        .filter_map(|relation| assemble_boundary(relation, &extract, &coordinates))
        .collect();
    let mut places = extract.places;
    places.extend(
        extract
            .way_places
            .into_iter()
            .filter_map(|(node_id, place)| {
                let coordinate = *coordinates.get(&node_id)?;
                Some(PlaceInput {
                    coordinate,
                    ..place
                })
            }),
    );
    places.retain(|place| place.coordinate.is_valid());
    apply_boundaries(&mut places, &boundaries);
    Ok(places)
}

/// Returns `None` when the file lacks a member way or one of its nodes.
fn assemble_boundary(
    relation: &BoundaryRelation,
    extract: &Extract,
    coordinates: &HashMap<i64, Coordinate>,
) -> Option<Boundary> {
    let get_coordinate = |node_id: &i64| coordinates.get(node_id).copied();
    let ways: Vec<Vec<Coordinate>> = relation
        .way_ids
        .iter()
        .map(|way_id| {
            extract
                .member_ways
                .get(way_id)?
                .iter()
                .map(get_coordinate)
                .collect()
        })
        .collect::<Option<_>>()?;
    let centre = relation.centre_node_id.as_ref().and_then(get_coordinate);
    Boundary::new(&relation.name, relation.kind, centre, &ways)
}
