//! SeaORM entities of the Elektrota database.

pub mod banner;
pub mod data_version;
pub mod station;
pub mod status_report;
pub mod tariff;
pub mod vehicle_model;
