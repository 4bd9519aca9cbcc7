//! The signed-in driver's account.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use entity::{deleted_user, user};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, Set, TransactionTrait};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::auth::password::{hash_password, verify_password};
use crate::auth::token::SignInMethod;
use crate::auth::{AuthenticatedUser, Session, SignInResponse, User};
use crate::extract::Json;
use crate::problem::{ApiResult, FieldErrorCode, Problem};
use crate::state::AppState;

/// How long after a code sign-in the password can be replaced without the current one.
const PASSWORD_RESET_WINDOW: TimeDelta = TimeDelta::minutes(15);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account, delete_account))
        .routes(routes!(set_password))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasswordChangeInput {
    #[schema(min_length = 8, max_length = 128)]
    password: String,
    /// Required if the account has a password, except within 15 minutes of a code sign-in.
    #[schema(max_length = 128)]
    current_password: Option<String>,
}

/// Get the account
#[utoipa::path(get, path = "/me", tag = "accounts", security(("bearer" = [])),
    responses((status = OK, body = User)))]
async fn get_account(AuthenticatedUser(user): AuthenticatedUser) -> Json<User> {
    Json(user.into())
}

/// Delete the account and all of its data
#[utoipa::path(delete, path = "/me", tag = "accounts", security(("bearer" = [])),
    responses((status = NO_CONTENT)))]
async fn delete_account(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
) -> ApiResult<StatusCode> {
    let transaction = state.database.begin().await?;
    let deletion = user::Entity::delete_by_id(user.id)
        .exec(&transaction)
        .await?;
    // With no affected row, a concurrent request has written the tombstone.
    if deletion.rows_affected > 0 {
        let tombstone = deleted_user::ActiveModel {
            id: Set(user.id),
            deleted_at: Set(state.clock.now()),
        };
        deleted_user::Entity::insert(tombstone)
            .exec(&transaction)
            .await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Set a new password, and replace every token of the account with the one returned
#[utoipa::path(put, path = "/me/password", tag = "accounts", security(("bearer" = [])),
    responses((status = OK, body = SignInResponse)))]
async fn set_password(
    State(state): State<AppState>,
    session: Session,
    Json(input): Json<PasswordChangeInput>,
) -> ApiResult<Json<SignInResponse>> {
    authorize_password_change(&state, &session, input.current_password).await?;
    let changes = user::ActiveModel {
        password_hash: Set(Some(hash_password(&state, input.password).await?)),
        token_version: Set(session.user.token_version + 1),
        ..Default::default()
    };
    // The version filter fails the request if its token was revoked during hashing.
    let user = user::Entity::update_many()
        .set(changes)
        .filter(user::Column::Id.eq(session.user.id))
        .filter(user::Column::TokenVersion.eq(session.user.token_version))
        .exec_with_returning(&state.database)
        .await?
        .pop()
        .ok_or_else(Problem::unauthorized)?;
    SignInResponse::with_new_token(&state, user, SignInMethod::Password, false).map(Json)
}

async fn authorize_password_change(
    state: &AppState,
    Session { user, claims }: &Session,
    current_password: Option<String>,
) -> ApiResult<()> {
    let is_recent_code_sign_in = claims.method == SignInMethod::Code
        && claims.iat > (state.clock.now() - PASSWORD_RESET_WINDOW).timestamp();
    if is_recent_code_sign_in || user.password_hash.is_none() {
        return Ok(());
    }
    let create_error = |code, message| Problem::invalid_field("currentPassword", code, message);
    let password = current_password
        .ok_or_else(|| create_error(FieldErrorCode::Required, "currentPassword is required"))?;
    if !verify_password(state, user, password).await? {
        return Err(create_error(
            FieldErrorCode::Incorrect,
            "currentPassword does not match",
        ));
    }
    Ok(())
}
