use sea_orm_migration::prelude::*;

const SQL: &str = "
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE throttle_counters (
    action text NOT NULL,
    email text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (action, email)
);

CREATE TABLE settings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    petrol_price_try_per_l numeric(6, 2),
    petrol_l_per_100_km numeric(4, 2) NOT NULL,
    range_factor numeric(4, 3) NOT NULL,
    arrival_reserve_pct integer NOT NULL,
    charge_to_pct integer NOT NULL,
    language text NOT NULL
);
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
