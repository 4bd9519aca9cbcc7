//! The three passes over a PBF file. Each keeps only what the previous one refers to, so memory
//! grows with the number of named objects and boundary vertices, not with the size of the file.

use std::collections::{HashMap, HashSet};
use std::sync::Mutex;

use geodesy::Coordinate;
use osmpbf::{Element, RelMemberType, Relation};
use pbf_reader::{PbfError, PbfFile};

use super::tags::PlaceTags;
use crate::place::{PlaceInput, PlaceKind};

/// Stands in for a place's coordinate until the node pass supplies it.
const UNRESOLVED_COORDINATE: Coordinate = Coordinate::new(f64::NAN, f64::NAN);

pub(super) struct BoundaryRelation {
    pub name: String,
    pub kind: PlaceKind,
    pub centre_node_id: Option<i64>,
    pub way_ids: Vec<i64>,
}

/// What the passes have collected so far.
#[derive(Default)]
pub(super) struct Extract {
    pub places: Vec<PlaceInput>,
    pub boundaries: Vec<BoundaryRelation>,
    /// Places mapped as relations, each with the id of a member way.
    pub relation_places: Vec<(i64, PlaceInput)>,
    /// Places mapped as ways, each with the id of its middle node.
    pub way_places: Vec<(i64, PlaceInput)>,
    /// Node ids of the ways that `boundaries` and `relation_places` refer to.
    pub member_ways: HashMap<i64, Vec<i64>>,
}

/// The first pass.
pub(super) fn read_nodes_and_relations(file: &PbfFile) -> Result<Extract, PbfError> {
    let extract = Mutex::new(Extract::default());
    visit_elements(file, |element| {
        let (tags, coordinate) = match &element {
            Element::Node(node) => (PlaceTags::parse(node.tags()), (node.lat(), node.lon())),
            Element::DenseNode(node) => (PlaceTags::parse(node.tags()), (node.lat(), node.lon())),
            Element::Relation(relation) => {
                return add_relation(&mut lock_mutex(&extract), relation);
            }
            Element::Way(_) => return,
        };
        let coordinate = Coordinate::new(coordinate.0, coordinate.1);
        if let Some(place) = tags.create_place(coordinate) {
            lock_mutex(&extract).places.push(place);
        }
    })?;
    Ok(std::mem::take(&mut lock_mutex(&extract)))
}

fn add_relation(extract: &mut Extract, relation: &Relation) {
    let tags = PlaceTags::parse(relation.tags());
    let list_members = |member_type: RelMemberType, roles: &'static [&str]| {
        relation.members().filter_map(move |member| {
            let has_role = member.role().is_ok_and(|role| roles.contains(&role));
            (member.member_type == member_type && has_role).then_some(member.member_id)
        })
    };
    if let Some((name, kind)) = tags.get_boundary() {
        extract.boundaries.push(BoundaryRelation {
            name: name.to_owned(),
            kind,
            centre_node_id: list_members(RelMemberType::Node, &["admin_centre", "label"]).next(),
            way_ids: list_members(RelMemberType::Way, &["outer", "inner", ""]).collect(),
        });
    } else if !tags.is_administrative()
        && let Some(place) = tags.create_place(UNRESOLVED_COORDINATE)
        && let Some(way_id) = list_members(RelMemberType::Way, &["outer"]).next()
    {
        extract.relation_places.push((way_id, place));
    }
}

/// The second pass: fills `way_places` and `member_ways`, and empties `relation_places`.
pub(super) fn read_ways(file: &PbfFile, extract: &mut Extract) -> Result<(), PbfError> {
    let boundary_way_ids = extract.boundaries.iter().flat_map(|entry| &entry.way_ids);
    let place_way_ids = extract.relation_places.iter().map(|(way_id, _)| way_id);
    let member_way_ids: HashSet<i64> = boundary_way_ids.chain(place_way_ids).copied().collect();

    let shared_extract = Mutex::new(&mut *extract);
    visit_elements(file, |element| {
        let Element::Way(way) = element else { return };
        if member_way_ids.contains(&way.id()) {
            let node_ids = way.refs().collect();
            lock_mutex(&shared_extract)
                .member_ways
                .insert(way.id(), node_ids);
        }
        if let Some(place) = PlaceTags::parse(way.tags()).create_place(UNRESOLVED_COORDINATE)
            && let Some(node_id) = way.refs().nth(way.raw_refs().len() / 2)
        {
            lock_mutex(&shared_extract)
                .way_places
                .push((node_id, place));
        }
    })?;

    for (way_id, place) in extract.relation_places.drain(..) {
        if let Some(node_id) = extract.member_ways.get(&way_id).and_then(|ids| ids.first()) {
            extract.way_places.push((*node_id, place));
        }
    }
    Ok(())
}

/// The third pass: the coordinates of the nodes that `extract` refers to.
pub(super) fn read_coordinates(
    file: &PbfFile,
    extract: &Extract,
) -> Result<HashMap<i64, Coordinate>, PbfError> {
    let node_ids: HashSet<i64> = extract
        .way_places
        .iter()
        .map(|(node_id, _)| *node_id)
        .chain(extract.member_ways.values().flatten().copied())
        .chain(
            extract
                .boundaries
                .iter()
                .filter_map(|boundary| boundary.centre_node_id),
        )
        .collect();
    if node_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let coordinates = Mutex::new(HashMap::with_capacity(node_ids.len()));
    visit_elements(file, |element| {
        let (node_id, coordinate) = match element {
            Element::Node(node) => (node.id(), Coordinate::new(node.lat(), node.lon())),
            Element::DenseNode(node) => (node.id(), Coordinate::new(node.lat(), node.lon())),
            Element::Way(_) | Element::Relation(_) => return,
        };
        if node_ids.contains(&node_id) {
            lock_mutex(&coordinates).insert(node_id, coordinate);
        }
    })?;
    Ok(std::mem::take(&mut lock_mutex(&coordinates)))
}

fn visit_elements(file: &PbfFile, visit: impl Fn(Element) + Sync) -> Result<(), PbfError> {
    file.map_blocks(|block| block.for_each_element(&visit))?;
    Ok(())
}

fn lock_mutex<Value>(mutex: &Mutex<Value>) -> std::sync::MutexGuard<'_, Value> {
    mutex.lock().expect("a PBF reader thread panicked")
}
