//! Tests through HTTP to real PostgreSQL, with a database per test.

#[path = "../support/mod.rs"]
pub mod support;

mod accounts;
mod banners;
mod csv_imports;
mod editor_access;
mod faults;
mod health;
mod openapi;
mod places;
mod records;
mod route;
mod routing_data;
mod sample_data;
mod station_imports;
mod station_search;
mod status_reports;
mod tariffs;
mod unknown_routes;
mod vehicle_models;
