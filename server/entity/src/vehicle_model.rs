//! A catalogue entry. Deletion clears `active`, because drivers' vehicles refer to the row.

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "vehicle_models")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub make: String,
    pub model: String,
    /// Folded `make` and `model`; unique among active rows.
    pub name_key: String,
    pub wltp_combined_km: i32,
    pub wltp_city_km: Option<i32>,
    pub battery_kwh: Decimal,
    #[sea_orm(column_name = "accel_0_to_100_s")]
    pub accel_0_to_100_s: Option<Decimal>,
    /// Minutes from `dc_charge_from_pct` to 80 %.
    pub dc_charge_min: Option<i32>,
    pub dc_charge_from_pct: i32,
    pub dc_max_kw: Option<i32>,
    pub price_try: i32,
    pub price_date: Date,
    pub body_type: Option<BodyType>,
    pub source: String,
    /// The editor's user id; null for an imported row.
    pub updated_by: Option<Uuid>,
    pub active: bool,
}

impl ActiveModelBehavior for ActiveModel {}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum BodyType {
    Hatchback,
    Sedan,
    Suv,
    Van,
}
