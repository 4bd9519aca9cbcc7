//! SeaORM entities: one module per table.

pub mod banner;
pub mod battery_health_entry;
pub mod charge_session;
pub mod data_version;
pub mod deleted_user;
pub mod reminder;
pub mod settings;
pub mod sign_in_code;
pub mod station;
pub mod status_report;
pub mod tariff;
pub mod throttle_counter;
pub mod user;
pub mod vehicle;
pub mod vehicle_model;
pub mod vehicle_photo;
