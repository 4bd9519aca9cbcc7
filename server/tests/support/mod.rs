//! The harness of the integration tests.

mod app;
mod assertions;
pub mod catalogue;
pub mod cli;
mod clock;
mod database;
mod driver;
mod event_socket;
pub mod json;
mod polling;
mod routing_data;
mod server_process;
mod smtp_sink;
pub mod stations;

pub use app::{TestApp, TestUser};
pub use assertions::ProblemAssertions;
pub use clock::TestClock;
pub use database::TestDatabase;
pub use driver::{Driver, PHOTO, RECORD_PATHS};
pub use event_socket::EventSocket;
pub use polling::{WAIT_TIMEOUT, wait_until};
pub use routing_data::{create_minimal_routing_data, create_routing_data_with_places};
pub use server_process::ServerProcess;
pub use smtp_sink::{SmtpMode, SmtpSink};
