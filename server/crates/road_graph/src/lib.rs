//! The road network: OpenStreetMap import, snapping and fastest paths.
//!
//! ```
//! use geodesy::Coordinate;
//! use road_graph::{RoadAttributes, RoadClass, RoadGraphBuilder, Router};
//!
//! let (south, north) = (Coordinate::new(38.0, 30.0), Coordinate::new(39.0, 30.0));
//! let mut builder = RoadGraphBuilder::default();
//! builder.add_road(&[south, north], RoadAttributes::new(RoadClass::Trunk));
//! let graph = builder.build()?;
//!
//! let origin = graph.snap_to_road(south, 15.0).unwrap();
//! let destination = graph.snap_to_road(north, 15.0).unwrap();
//! let path = Router::new(&graph).find_path(&graph, origin, destination);
//! assert_eq!(path.measure_length_km().round(), 111.0);
//! # Ok::<(), road_graph::BuildError>(())
//! ```

mod attributes;
mod builder;
mod chains;
mod connectivity;
mod edge_index;
mod elevation_grid;
mod fixed_coordinate;
mod graph;
mod hierarchy;
mod location;
mod network;
mod osm;
mod path;
mod router;
mod serialization;
mod smoothing;
mod snapping;
mod topology;

pub use attributes::{Direction, RoadAttributes, RoadClass, Structure};
pub use builder::RoadGraphBuilder;
pub use elevation_grid::{ElevationError, ElevationGrid};
pub use fixed_coordinate::FixedCoordinate;
pub use graph::{BuildError, RoadGraph};
pub use network::{MAX_EDGE_LENGTH_KM, RoadNetwork};
pub use path::{Path, Span};
pub use router::Router;
pub use smoothing::Terrain;
pub use snapping::RoadPosition;
