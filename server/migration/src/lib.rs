//! Schema migrations, applied in the order of this list. They are forward-only.

use sea_orm_migration::prelude::*;
pub use sea_orm_migration::{MigratorTrait, SchemaManager, seaql_migrations};

mod m20270110_000001_create_users;
mod m20270110_000010_create_catalogue;
mod m20270110_000011_create_stations;
mod m20270110_000012_create_status_reports;
mod m20270110_000020_create_sign_in_tables;
mod m20270110_000021_create_driver_records;
mod m20270111_000001_create_deleted_users;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270110_000001_create_users::Migration),
            Box::new(m20270110_000010_create_catalogue::Migration),
            Box::new(m20270110_000011_create_stations::Migration),
            Box::new(m20270110_000012_create_status_reports::Migration),
            Box::new(m20270110_000020_create_sign_in_tables::Migration),
            Box::new(m20270110_000021_create_driver_records::Migration),
            Box::new(m20270111_000001_create_deleted_users::Migration),
        ]
    }
}
