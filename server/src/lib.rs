//! The Elektrota HTTP API and its command-line tools.

pub mod auth;
pub mod banners;
pub mod blocking_pool;
pub mod clock;
pub mod commands;
pub mod config;
pub mod database;
pub mod events;
pub mod extract;
pub mod health;
pub mod imports;
pub mod openapi;
pub mod operator_names;
pub mod places;
pub mod problem;
pub mod router;
pub mod routing_data;
pub mod snapshot;
pub mod state;
pub mod stations;
pub mod tariffs;
pub mod upsert;
pub mod vehicle_models;
