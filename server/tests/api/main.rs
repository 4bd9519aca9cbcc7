//! Tests through HTTP to real PostgreSQL, with a database per test.

#[path = "../support/mod.rs"]
pub mod support;

mod health;
mod openapi;
mod places;
mod routing_data;
