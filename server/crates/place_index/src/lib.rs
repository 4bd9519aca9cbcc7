//! Address suggestions from OpenStreetMap names.
//!
//! [`import_places`] builds a [`PlaceIndex`] from an OSM PBF file, and [`PlaceIndexBuilder`] builds
//! one in memory. The index is immutable and serializable.

mod address_words;
mod areas;
mod boundary;
mod builder;
mod duplicates;
mod index;
mod osm;
mod place;
mod search;
mod signature;
mod tables;
mod terms;

pub use builder::PlaceIndexBuilder;
pub use index::PlaceIndex;
pub use osm::import_places;
pub use place::{Place, PlaceInput, PlaceKind};
