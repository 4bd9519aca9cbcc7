use sea_orm_migration::prelude::*;

const SQL: &str = "
CREATE TABLE stations (
    id text PRIMARY KEY,
    source text NOT NULL,
    name text NOT NULL,
    operator text NOT NULL,
    address text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    connectors jsonb NOT NULL,
    cached_at timestamptz NOT NULL,
    active boolean NOT NULL DEFAULT true
);

-- One row per table, so that a long import does not block writes to the other tables.
CREATE TABLE data_versions (
    table_name text PRIMARY KEY,
    version bigint NOT NULL DEFAULT 0
);
INSERT INTO data_versions (table_name) VALUES ('stations'), ('tariffs'), ('vehicle_models');

CREATE FUNCTION increment_data_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE data_versions SET version = version + 1 WHERE table_name = TG_TABLE_NAME;
    RETURN NULL;
END
$$;

CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON stations
    FOR EACH STATEMENT EXECUTE FUNCTION increment_data_version();
CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON tariffs
    FOR EACH STATEMENT EXECUTE FUNCTION increment_data_version();
CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON vehicle_models
    FOR EACH STATEMENT EXECUTE FUNCTION increment_data_version();
";

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager.get_connection().execute_unprepared(SQL).await?;
        Ok(())
    }
}
