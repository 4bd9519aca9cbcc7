//! Tests on real data, which is not in the repository.
//!
//! Run them with `cargo test --test real_data`, with `ELEKTROTA_DATA_DIRECTORY` set to an absolute
//! path.

#[path = "../support/mod.rs"]
pub mod support;

pub mod fixtures;

mod places;
mod plans;
mod responses;
mod roads;
mod stations;
