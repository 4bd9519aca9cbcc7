//! Builds the index from an OSM PBF file.

mod reader;
mod tags;

use std::collections::HashMap;
use std::path::{Path, PathBuf};

use geodesy::Coordinate;
use rayon::prelude::*;

use self::reader::{BoundaryRelation, Extract};
use crate::boundary::{Boundary, apply_boundaries};
use crate::builder::PlaceIndexBuilder;
use crate::index::PlaceIndex;
use crate::place::PlaceInput;

#[derive(Debug, thiserror::Error)]
#[error("cannot read places from OSM PBF file {}", path.display())]
pub struct PlaceImportError {
    path: PathBuf,
    source: osmpbf::Error,
}

/// Indexes the named settlements, streets and points of interest of the OSM PBF file at `path`.
pub fn import_places(path: &Path) -> Result<PlaceIndex, PlaceImportError> {
    let places = read_places(path).map_err(|source| PlaceImportError {
        path: path.to_owned(),
        source,
    })?;
    Ok(PlaceIndexBuilder { places }.build())
}

fn read_places(path: &Path) -> osmpbf::Result<Vec<PlaceInput>> {
    let mut extract = reader::read_nodes_and_relations(path)?;
    reader::read_ways(path, &mut extract)?;
    let coordinates = reader::read_coordinates(path, &extract)?;

    extract
        .boundaries
        .sort_by(|left, right| left.name.cmp(&right.name));
    let boundaries: Vec<_> = (extract.boundaries.par_iter())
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
    let ways: Vec<Vec<Coordinate>> = (relation.way_ids.iter())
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
