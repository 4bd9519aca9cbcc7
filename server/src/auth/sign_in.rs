//! What password and code sign-in share: account creation and the response.

use chrono::{DateTime, Utc};
use entity::settings::Language;
use entity::user;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ActiveModelTrait, DatabaseTransaction, EntityTrait, IntoActiveModel};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::token::SignInMethod;
use crate::problem::ApiResult;
use crate::settings::Settings;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    email: String,
    is_editor: bool,
    /// True after the first code sign-in. Reminders are mailed only to verified addresses.
    is_email_verified: bool,
    has_password: bool,
    created_at: DateTime<Utc>,
}

impl From<user::Model> for User {
    fn from(user: user::Model) -> Self {
        Self {
            id: user.id,
            email: user.email,
            is_editor: user.is_editor,
            is_email_verified: user.is_email_verified,
            has_password: user.password_hash.is_some(),
            created_at: user.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInResponse {
    /// Bearer token for the `Authorization` header.
    token: String,
    user: User,
    /// True if this request created the account.
    is_new_account: bool,
}

impl SignInResponse {
    pub fn with_new_token(
        state: &AppState,
        user: user::Model,
        method: SignInMethod,
        is_new_account: bool,
    ) -> ApiResult<Self> {
        Ok(Self {
            token: state
                .token_keys
                .issue_token(&user, method, state.clock.now())?,
            user: user.into(),
            is_new_account,
        })
    }
}

/// Creates an unverified account with default settings. Returns `None` if `email` has an account.
pub async fn create_account(
    state: &AppState,
    transaction: &DatabaseTransaction,
    email: &str,
    password_hash: Option<String>,
    language: Option<Language>,
) -> ApiResult<Option<user::Model>> {
    let user = user::Model {
        id: Uuid::new_v4(),
        email: email.to_owned(),
        password_hash,
        is_editor: false,
        is_email_verified: false,
        token_version: 0,
        created_at: state.clock.now(),
    };
    let inserted_count = user::Entity::insert(user.clone().into_active_model())
        .on_conflict(
            OnConflict::column(user::Column::Email)
                .do_nothing()
                .to_owned(),
        )
        .exec_without_returning(transaction)
        .await?;
    if inserted_count == 0 {
        return Ok(None);
    }
    let mut settings = Settings::default();
    settings.language = language.unwrap_or(settings.language);
    settings.into_row(user.id).insert(transaction).await?;
    Ok(Some(user))
}
