use sea_orm_migration::prelude::*;

const SQL: &str = "
CREATE TABLE vehicle_models (
    id uuid PRIMARY KEY,
    make text NOT NULL,
    model text NOT NULL,
    name_key text NOT NULL,
    wltp_combined_km integer NOT NULL CHECK (wltp_combined_km > 0),
    wltp_city_km integer,
    battery_kwh numeric(5, 2) NOT NULL CHECK (battery_kwh > 0),
    accel_0_to_100_s numeric(4, 2),
    dc_charge_min integer,
    dc_charge_from_pct integer NOT NULL DEFAULT 10,
    dc_max_kw integer,
    price_try integer NOT NULL,
    price_date date NOT NULL,
    body_type text CHECK (body_type IN ('hatchback', 'sedan', 'suv', 'van')),
    source text NOT NULL DEFAULT '',
    updated_by uuid REFERENCES users ON DELETE SET NULL,
    active boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX vehicle_models_active_name_key ON vehicle_models (name_key) WHERE active;

CREATE TABLE tariffs (
    id uuid PRIMARY KEY,
    operator text NOT NULL,
    operator_key text NOT NULL UNIQUE,
    ac_try_per_kwh numeric(7, 4),
    dc_try_per_kwh numeric(7, 4),
    high_power_dc_try_per_kwh numeric(7, 4),
    high_power_threshold_kw integer,
    updated_at timestamptz NOT NULL,
    updated_by uuid REFERENCES users ON DELETE SET NULL,
    CHECK ((high_power_dc_try_per_kwh IS NULL) = (high_power_threshold_kw IS NULL))
);

CREATE TABLE banners (
    id uuid PRIMARY KEY,
    title_tr text NOT NULL,
    title_en text NOT NULL,
    body_tr text NOT NULL,
    body_en text NOT NULL,
    target text CHECK (target IN ('catalogue', 'route', 'stations', 'log', 'myCar')),
    link_url text,
    active boolean NOT NULL,
    updated_at timestamptz NOT NULL
);
INSERT INTO banners (id, title_tr, title_en, body_tr, body_en, target, active, updated_at) VALUES (
    gen_random_uuid(),
    'Uzun yola mı çıkıyorsunuz?',
    'Going on a long trip?',
    'Şarj molalarınızı ve maliyeti yola çıkmadan görün.',
    'See your charging stops and their cost before you leave.',
    'route',
    true,
    now()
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
