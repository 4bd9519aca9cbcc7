//! Reads the roads of an OpenStreetMap PBF file in two passes: ways, then their nodes.

mod speed;
mod tags;

use geodesy::Coordinate;
use osmpbf::{Element, PrimitiveBlock};
use pbf_reader::{PbfError, PbfFile};
use rayon::slice::ParallelSliceMut;

use crate::{FixedCoordinate, RoadAttributes, RoadNetwork};
use tags::Tags;

/// The roads of one PBF block.
#[derive(Default)]
struct WayBlock {
    /// Each way's attributes and its number of entries in `node_ids`.
    ways: Vec<(RoadAttributes, usize)>,
    node_ids: Vec<i64>,
}

impl RoadNetwork {
    /// The file need not be sorted.
    pub fn read_pbf(file: &PbfFile) -> Result<Self, PbfError> {
        let way_blocks = file.map_blocks(read_way_block)?;

        let mut node_ids: Vec<i64> = way_blocks
            .iter()
            .flat_map(|block| block.node_ids.iter().copied())
            .collect();
        node_ids.par_sort_unstable();
        node_ids.dedup();

        let mut network = Self::default();
        network.nodes = vec![FixedCoordinate::default(); node_ids.len()];
        let mut is_passable = vec![false; node_ids.len()];
        let node_blocks = file.map_blocks(|block| read_passable_nodes(block, &node_ids))?;
        for (node_index, point) in node_blocks.into_iter().flatten() {
            network.nodes[node_index as usize] = point;
            is_passable[node_index as usize] = true;
        }

        for block in way_blocks {
            let node_indexes: Vec<u32> = block
                .node_ids
                .iter()
                .map(|id| node_ids.partition_point(|other| other < id) as u32)
                .collect();
            let mut remaining_nodes = node_indexes.as_slice();
            for (attributes, node_count) in block.ways {
                let (way_nodes, rest) = remaining_nodes.split_at(node_count);
                remaining_nodes = rest;
                // A barrier, or a node outside the extract, interrupts the way.
                for stretch in way_nodes.split(|&node| !is_passable[node as usize]) {
                    network.add_way(stretch, attributes);
                }
            }
        }
        Ok(network)
    }
}

fn read_way_block(block: &PrimitiveBlock) -> WayBlock {
    let mut roads = WayBlock::default();
    for way in block.groups().flat_map(|group| group.ways()) {
        if let Some(attributes) = RoadAttributes::from_osm_tags(way.tags()) {
            roads.ways.push((attributes, way.refs().len()));
            roads.node_ids.extend(way.refs());
        }
    }
    roads
}

/// The nodes of `block` that a car can pass, with their indexes in the sorted `node_ids`.
fn read_passable_nodes(block: &PrimitiveBlock, node_ids: &[i64]) -> Vec<(u32, FixedCoordinate)> {
    let read_node = |element| {
        let (node_index, coordinate, tags) = match element {
            Element::Node(node) => (
                node_ids.binary_search(&node.id()).ok()?,
                Coordinate::new(node.lat(), node.lon()),
                Tags::from_iter(node.tags()),
            ),
            Element::DenseNode(node) => (
                node_ids.binary_search(&node.id()).ok()?,
                Coordinate::new(node.lat(), node.lon()),
                Tags::from_iter(node.tags()),
            ),
            Element::Way(_) | Element::Relation(_) => return None,
        };
        (coordinate.is_valid() && !tags.is_barrier())
            .then(|| (node_index as u32, coordinate.into()))
    };
    block.elements().filter_map(read_node).collect()
}
