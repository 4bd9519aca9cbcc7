use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "settings")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub user_id: Uuid,
    pub petrol_price_try_per_l: Option<Decimal>,
    #[sea_orm(column_name = "petrol_l_per_100_km")]
    pub petrol_l_per_100_km: Decimal,
    pub range_factor: Decimal,
    pub arrival_reserve_pct: i32,
    pub charge_to_pct: i32,
    pub language: Language,
}

impl ActiveModelBehavior for ActiveModel {}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum Language {
    Tr,
    En,
}
