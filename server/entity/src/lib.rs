//! SeaORM entities: one module per table.

pub mod banner;
pub mod data_version;
pub mod station;
pub mod status_report;
pub mod tariff;
pub mod user;
pub mod vehicle_model;
