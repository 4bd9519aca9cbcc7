use sea_orm::entity::prelude::*;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "users")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// Trimmed and in lower case.
    #[sea_orm(unique)]
    pub email: String,
    pub password_hash: Option<String>,
    pub is_editor: bool,
    /// Set by the first code sign-in.
    pub is_email_verified: bool,
    /// Tokens issued for another version are revoked.
    pub token_version: i32,
    pub created_at: DateTimeUtc,
}

impl ActiveModelBehavior for ActiveModel {}
