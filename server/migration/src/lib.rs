//! Schema migrations, applied in the order of this list.

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

mod m20270110_000001_create_users;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![Box::new(m20270110_000001_create_users::Migration)]
    }
}
