//! Extends a PBF file of main roads to the size of a full national extract, for load tests.
//!
//! ```text
//! cargo run --release -p road_graph --example generate_network -- BASE.osm.pbf OUTPUT.osm.pbf
//! ```
//!
//! It adds settlements, from villages to cities, until there are five million new junctions and a
//! million new names. A settlement is an irregular grid of curved streets, some of them one-way,
//! that joins the main roads in several places. The output is the same on every run. It needs
//! `osmium` (osmium-tool) and about 2 GB of temporary space beside the output.

use std::collections::HashSet;
use std::error::Error;
use std::fs::File;
use std::io::{self, BufWriter, Write};
use std::path::Path;
use std::process::Command;

use osmpbf::Element;
use pbf_reader::PbfFile;
use rand::prelude::*;
use road_graph::{RoadAttributes, RoadClass};
use rstar::RTree;
use rstar::primitives::GeomWithData;

const JUNCTION_COUNT: usize = 5_000_000;
const NAME_COUNT: usize = 1_000_000;
const SHAPE_POINTS_PER_STREET: usize = 4;
const BLOCK_SIZE_DEG: f64 = 0.001;
const MAX_DISTANCE_FROM_MAIN_ROAD_DEG: f64 = 0.05;
/// Every eighth street of a grid is a through road.
const ARTERIAL_INTERVAL: usize = 8;
/// Above every id in OpenStreetMap.
const FIRST_ID: i64 = 100_000_000_000;

const SYLLABLES: [&str; 32] = [
    "ak", "al", "ay", "bağ", "bey", "can", "çam", "dağ", "de", "dere", "el", "er", "gök", "gül",
    "han", "ka", "kara", "köy", "kum", "lı", "me", "mir", "oğ", "öz", "pı", "sa", "su", "şe",
    "taş", "te", "ya", "yıl",
];

/// An OSM node: its longitude and latitude, and its id.
type Node = GeomWithData<[f64; 2], i64>;

struct Generator {
    random: StdRng,
    main_road_nodes: RTree<Node>,
    nodes_file: BufWriter<File>,
    ways_file: BufWriter<File>,
    last_id: i64,
}

fn main() -> Result<(), Box<dyn Error>> {
    let arguments: Vec<String> = std::env::args().skip(1).collect();
    let [base_path, output_path] = arguments.as_slice() else {
        return Err("usage: generate_network BASE.osm.pbf OUTPUT.osm.pbf".into());
    };
    let opl_paths = ["nodes", "ways"].map(|kind| format!("{output_path}.{kind}.opl"));
    let anchors = read_main_road_nodes(Path::new(base_path))?;
    let mut generator = Generator {
        random: StdRng::seed_from_u64(1),
        main_road_nodes: RTree::bulk_load(anchors.clone()),
        nodes_file: BufWriter::new(File::create(&opl_paths[0])?),
        ways_file: BufWriter::new(File::create(&opl_paths[1])?),
        last_id: FIRST_ID,
    };

    let mut junction_count = 0;
    while junction_count < JUNCTION_COUNT {
        let anchor = anchors.choose(&mut generator.random);
        junction_count += generator.write_settlement(anchor.ok_or("BASE has no main roads")?)?;
    }
    generator.nodes_file.flush()?;
    generator.ways_file.flush()?;

    let merge_status = Command::new("osmium")
        .args(["merge", "--overwrite", "--output", output_path, base_path])
        .args(&opl_paths)
        .status();
    opl_paths.iter().try_for_each(std::fs::remove_file)?;
    match merge_status {
        Ok(status) if status.success() => Ok(()),
        Ok(status) => Err(format!("osmium merge failed with {status}").into()),
        Err(error) => Err(format!("cannot run osmium; install osmium-tool: {error}").into()),
    }
}

/// The nodes at which a street can join: those of roads other than motorways and ramps.
fn read_main_road_nodes(path: &Path) -> Result<Vec<Node>, Box<dyn Error>> {
    let file = PbfFile::open(path, &|_, _| {})?;
    let node_ids = file.map_blocks(|block| {
        block
            .groups()
            .flat_map(|group| group.ways())
            .filter(|way| {
                RoadAttributes::from_osm_tags(way.tags()).is_some_and(|road| {
                    !matches!(road.class, RoadClass::Motorway | RoadClass::Link)
                })
            })
            .flat_map(|way| way.refs().collect::<Vec<_>>())
            .collect::<Vec<_>>()
    })?;
    let node_ids: HashSet<i64> = node_ids.into_iter().flatten().collect();
    let nodes = file.map_blocks(|block| {
        block
            .elements()
            .filter_map(|element| match element {
                Element::Node(node) => Some(Node::new([node.lon(), node.lat()], node.id())),
                Element::DenseNode(node) => Some(Node::new([node.lon(), node.lat()], node.id())),
                Element::Way(_) | Element::Relation(_) => None,
            })
            .filter(|node| node_ids.contains(&node.data))
            .collect::<Vec<_>>()
    })?;
    Ok(nodes.concat())
}

impl Generator {
    /// Returns the number of junctions written.
    fn write_settlement(&mut self, anchor: &Node) -> io::Result<usize> {
        // Settlement sizes follow a power law: mostly 4 to 8 streets across, and at most 200.
        let size = ((4.0 / self.random.random::<f64>().powf(0.45)) as usize).min(200);
        let [west, south] = self.displace_point(*anchor.geom(), MAX_DISTANCE_FROM_MAIN_ROAD_DEG);
        let mut grid = Vec::with_capacity(size * size);
        for index in 0..size * size {
            let [x, y] = [index % size, index / size].map(|step| step as f64 * BLOCK_SIZE_DEG);
            let point = self.displace_point([west + x, south + y], BLOCK_SIZE_DEG / 3.0);
            grid.push(self.write_node(point, "")?);
        }

        for (index, junction) in grid.iter().enumerate() {
            let (column, row) = (index % size, index / size);
            let name_tag = self.write_place(*junction.geom(), index == 0)?;
            if column + 1 < size {
                let highway = select_highway(row);
                self.write_street(junction, &grid[index + 1], &format!("{highway}{name_tag}"))?;
            }
            let is_arterial = column % ARTERIAL_INTERVAL == 0;
            if row + 1 < size && (is_arterial || self.random.random_bool(0.4)) {
                let is_oneway = !is_arterial && self.random.random_bool(0.2);
                let oneway = if is_oneway { ",oneway=yes" } else { "" };
                let tags = format!("{}{oneway}", select_highway(column));
                self.write_street(junction, &grid[index + size], &tags)?;
            }
            let has_exit = [column, row].map(|step| step % (2 * ARTERIAL_INTERVAL)) == [0, 0];
            if has_exit || index + 1 == grid.len() {
                let main_road_node = *self
                    .main_road_nodes
                    .nearest_neighbor(*junction.geom())
                    .expect("the anchor is in the tree");
                self.write_street(junction, &main_road_node, "highway=unclassified")?;
            }
        }
        Ok(grid.len())
    }

    /// Sometimes writes a named node at `point`, and sometimes returns a name tag for its street.
    fn write_place(&mut self, point: [f64; 2], is_centre: bool) -> io::Result<String> {
        if is_centre {
            let tags = format!("place=village,name={}", self.generate_name());
            self.write_node(point, &tags)?;
        } else if self
            .random
            .random_ratio(NAME_COUNT as u32, JUNCTION_COUNT as u32)
        {
            let name = self.generate_name();
            if self.random.random_bool(0.7) {
                return Ok(format!(",name={name}%20%Sokak"));
            }
            self.write_node(
                point,
                &format!("amenity=restaurant,name={name}%20%Lokantası"),
            )?;
        }
        Ok(String::new())
    }

    fn generate_name(&mut self) -> String {
        let syllable_count = self.random.random_range(2..=4);
        let syllables = SYLLABLES.choose_multiple(&mut self.random, syllable_count);
        let name: String = syllables.copied().collect();
        let mut letters = name.chars();
        let initial = letters.next().into_iter().flat_map(char::to_uppercase);
        initial.chain(letters).collect()
    }

    fn displace_point(&mut self, point: [f64; 2], max_offset_deg: f64) -> [f64; 2] {
        point.map(|axis| axis + self.random.random_range(-max_offset_deg..max_offset_deg))
    }

    fn write_node(&mut self, point: [f64; 2], tags: &str) -> io::Result<Node> {
        self.last_id += 1;
        let [lng, lat] = point;
        writeln!(
            self.nodes_file,
            "n{} T{tags} x{lng:.6} y{lat:.6}",
            self.last_id
        )?;
        Ok(Node::new(point, self.last_id))
    }

    fn write_street(&mut self, from: &Node, to: &Node, tags: &str) -> io::Result<()> {
        let mut references = format!("n{}", from.data);
        for step in 1..=SHAPE_POINTS_PER_STREET {
            let fraction = step as f64 / (SHAPE_POINTS_PER_STREET + 1) as f64;
            let point = [0, 1]
                .map(|axis| from.geom()[axis] + (to.geom()[axis] - from.geom()[axis]) * fraction);
            let point = self.displace_point(point, BLOCK_SIZE_DEG / 20.0);
            references += &format!(",n{}", self.write_node(point, "")?.data);
        }
        self.last_id += 1;
        writeln!(
            self.ways_file,
            "w{} T{tags} N{references},n{}",
            self.last_id, to.data
        )
    }
}

fn select_highway(street_index: usize) -> &'static str {
    if street_index.is_multiple_of(ARTERIAL_INTERVAL) {
        "highway=tertiary"
    } else {
        "highway=residential"
    }
}
