//! An operator's prices in TRY/kWh, including VAT.

use sea_orm::entity::prelude::*;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "tariffs")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub operator: String,
    /// Folded `operator`; unique.
    pub operator_key: String,
    pub ac_try_per_kwh: Option<Decimal>,
    pub dc_try_per_kwh: Option<Decimal>,
    /// Replaces `dc_try_per_kwh` from `high_power_threshold_kw` upward.
    pub high_power_dc_try_per_kwh: Option<Decimal>,
    pub high_power_threshold_kw: Option<i32>,
    pub updated_at: DateTimeUtc,
    /// The editor's user id; null for an imported row.
    pub updated_by: Option<Uuid>,
}

impl ActiveModelBehavior for ActiveModel {}
