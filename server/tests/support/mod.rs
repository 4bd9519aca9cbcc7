//! The harness of the integration tests.

mod app;
mod assertions;
pub mod catalogue;
pub mod cli;
mod clock;
mod database;
mod routing_data;
pub mod stations;

pub use app::{TestApp, TestUser};
pub use assertions::ProblemAssertions;
pub use clock::TestClock;
pub use database::TestDatabase;
pub use routing_data::create_minimal_routing_data;
