use std::path::Path;

use anyhow::Context;
use indicatif::ProgressBar;
use pbf_reader::PbfFile;
use place_index::import_places;
use road_graph::{ElevationGrid, RoadGraph, RoadNetwork, Terrain};

use super::RoutingData;

impl RoutingData {
    /// Builds the data from an OSM PBF file and, optionally, an ESRI BIL terrain grid.
    ///
    /// `progress` gets a message for each step, and fills once for each pass over the PBF file.
    pub fn import_pbf(
        pbf_path: &Path,
        elevation_path: Option<&Path>,
        progress: &ProgressBar,
    ) -> anyhow::Result<Self> {
        let elevation_grid = elevation_path.map(read_elevation_grid).transpose()?;
        let describe_failure = || format!("cannot import {}", pbf_path.display());
        let on_progress = |read_block_count, block_count| {
            progress.set_length(block_count);
            progress.set_position(read_block_count);
        };
        let file = PbfFile::open(pbf_path, &on_progress).with_context(describe_failure)?;

        // Places come first: the finished index is much smaller than the finished graph, so this
        // order has the lower peak memory.
        progress.set_message("Indexing places");
        let place_index = import_places(&file).with_context(describe_failure)?;

        progress.set_message("Reading roads");
        let network = RoadNetwork::read_pbf(&file).with_context(describe_failure)?;

        progress.set_message("Building the road graph");
        let terrain = elevation_grid.as_ref().map(|grid| grid as &dyn Terrain);
        let road_graph = RoadGraph::build(network, terrain).with_context(describe_failure)?;

        Ok(Self {
            road_graph,
            place_index,
        })
    }
}

fn read_elevation_grid(path: &Path) -> anyhow::Result<ElevationGrid> {
    ElevationGrid::read(path)
        .with_context(|| format!("cannot use elevation grid {}", path.display()))
}
