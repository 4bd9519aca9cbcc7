use std::path::PathBuf;
use std::time::Duration;

use anyhow::Context;
use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};

use crate::config::DEFAULT_ROUTING_DATA_PATH;
use crate::routing_data::RoutingData;

const PROGRESS_TEMPLATE: &str = "{spinner} [{elapsed_precise}] {msg:24} {wide_bar} {percent:>3} %";
const PROGRESS_TICK_INTERVAL: Duration = Duration::from_millis(200);

#[derive(clap::Args)]
pub struct Args {
    /// OpenStreetMap extract in PBF format
    file: PathBuf,

    /// Terrain grid in ESRI BIL format, with its .hdr file beside it
    #[arg(long, value_name = "FILE")]
    elevation: Option<PathBuf>,

    /// Routing data file to create or replace
    #[arg(long, env, default_value = DEFAULT_ROUTING_DATA_PATH)]
    routing_data_path: PathBuf,
}

pub fn run_osm_import(args: Args) -> anyhow::Result<()> {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    pin_mmap_threshold();

    let output_path = &args.routing_data_path;
    let describe_failure = || format!("cannot write ROUTING_DATA_PATH {}", output_path.display());
    RoutingData::prepare_directory(output_path).with_context(describe_failure)?;

    let progress = ProgressBar::new(1)
        .with_style(ProgressStyle::with_template(PROGRESS_TEMPLATE)?)
        .with_finish(ProgressFinish::AndClear);
    progress.enable_steady_tick(PROGRESS_TICK_INTERVAL);
    let data = RoutingData::import_pbf(&args.file, args.elevation.as_deref(), &progress)?;
    progress.set_message("Writing the file");
    data.save_file(output_path).with_context(describe_failure)?;
    progress.finish_and_clear();

    println!(
        "Wrote {}: {} junctions, {} edges, {} places, {} elevation",
        output_path.display(),
        data.road_graph.count_junctions(),
        data.road_graph.count_edges(),
        data.place_index.count_places(),
        if data.road_graph.has_elevation() {
            "with"
        } else {
            "without"
        },
    );
    Ok(())
}

/// By default glibc raises this threshold whenever a large buffer is freed, and then retains later
/// buffers in per-thread arenas. On the national file that adds a third to the import's peak memory.
#[cfg(all(target_os = "linux", target_env = "gnu"))]
#[expect(unsafe_code, reason = "glibc's allocator has no safe interface")]
fn pin_mmap_threshold() {
    const INITIAL_THRESHOLD_BYTES: i32 = 128 * 1024;
    // SAFETY: `mallopt` takes two integers, and changes where later allocations are placed.
    unsafe { libc::mallopt(libc::M_MMAP_THRESHOLD, INITIAL_THRESHOLD_BYTES) };
}
