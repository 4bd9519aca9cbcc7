use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "reminders")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub user_id: Uuid,
    pub vehicle_id: Uuid,
    pub title: String,
    pub due_date: Option<Date>,
    pub due_km: Option<i32>,
    pub note: String,
    pub calendar_event_id: Option<String>,
    pub state: ReminderState,
    pub repeat_months: Option<i32>,
    pub repeat_km: Option<i32>,
    /// The `due_date` for which the live event was published.
    pub published_due_date: Option<Date>,
    /// The `due_date` for which the e-mail was sent.
    pub mailed_due_date: Option<Date>,
}

impl ActiveModelBehavior for ActiveModel {}

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    EnumIter,
    DeriveActiveEnum,
    Serialize,
    Deserialize,
    ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "camelCase")]
#[serde(rename_all = "camelCase")]
pub enum ReminderState {
    #[default]
    Open,
    Done,
}
