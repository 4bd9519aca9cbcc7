use sea_orm::entity::prelude::*;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "throttle_counters")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub action: String,
    #[sea_orm(primary_key, auto_increment = false)]
    pub email: String,
    pub attempt_count: i32,
    /// End of the window that `attempt_count` covers.
    pub expires_at: DateTimeUtc,
}

impl ActiveModelBehavior for ActiveModel {}
