use sea_orm_migration::prelude::*;

const SQL: &str = "
CREATE TABLE status_reports (
    id uuid PRIMARY KEY,
    station_id text NOT NULL REFERENCES stations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('free', 'busy', 'faulty')),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON status_reports (station_id, created_at);
CREATE INDEX ON status_reports (user_id, created_at);
CREATE INDEX ON status_reports (created_at);

INSERT INTO data_versions (table_name) VALUES ('status_reports');
CREATE TRIGGER increment_data_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON status_reports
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
