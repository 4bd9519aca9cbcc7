use sea_orm_migration::prelude::*;

const SQL: &str = "
CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    model_id uuid NOT NULL REFERENCES vehicle_models,
    nickname text NOT NULL,
    is_primary boolean NOT NULL,
    photo_version uuid,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (user_id, id)
);
CREATE UNIQUE INDEX vehicles_one_primary_per_user ON vehicles (user_id) WHERE is_primary;

CREATE TABLE vehicle_photos (
    vehicle_id uuid PRIMARY KEY REFERENCES vehicles ON DELETE CASCADE,
    jpeg bytea NOT NULL
);

-- The composite foreign keys below keep a record and its vehicle under one owner.
CREATE TABLE charge_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    date date NOT NULL,
    kwh numeric(6, 3) NOT NULL,
    amount_try numeric(8, 2) NOT NULL,
    kind text NOT NULL,
    station_id text,
    station_name text NOT NULL,
    odometer_km integer,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    FOREIGN KEY (user_id, vehicle_id) REFERENCES vehicles (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON charge_sessions (user_id, vehicle_id);

CREATE TABLE battery_health_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    date date NOT NULL,
    odometer_km integer NOT NULL,
    soh_pct numeric(5, 2) NOT NULL,
    FOREIGN KEY (user_id, vehicle_id) REFERENCES vehicles (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON battery_health_entries (user_id, vehicle_id);

CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    vehicle_id uuid NOT NULL,
    title text NOT NULL,
    due_date date,
    due_km integer,
    note text NOT NULL,
    calendar_event_id text,
    state text NOT NULL,
    repeat_months integer,
    repeat_km integer,
    published_due_date date,
    mailed_due_date date,
    FOREIGN KEY (user_id, vehicle_id) REFERENCES vehicles (user_id, id) ON DELETE CASCADE
);
CREATE INDEX ON reminders (user_id, vehicle_id);
CREATE INDEX ON reminders (due_date);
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
