//! The road graph and the place index, which `import-osm` stores together in one file.

mod file;
mod import;

use place_index::PlaceIndex;
use road_graph::RoadGraph;

pub use file::{FORMAT_VERSION, FileError};

/// Read-only at run time.
pub struct RoutingData {
    pub road_graph: RoadGraph,
    pub place_index: PlaceIndex,
}
