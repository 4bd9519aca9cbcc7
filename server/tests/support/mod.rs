//! The harness of the integration tests.

mod app;
mod assertions;
mod clock;
mod database;

pub use app::{TestApp, TestUser};
pub use assertions::ProblemAssertions;
pub use clock::TestClock;
pub use database::TestDatabase;
