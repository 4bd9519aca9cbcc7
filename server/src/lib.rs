//! The Elektrota HTTP API and its command-line tools.

pub mod auth;
pub mod blocking_pool;
pub mod clock;
pub mod commands;
pub mod config;
pub mod database;
pub mod events;
pub mod extract;
pub mod health;
pub mod openapi;
pub mod places;
pub mod problem;
pub mod router;
pub mod routing_data;
pub mod state;
