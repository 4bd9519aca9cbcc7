//! Sign-in with a one-time code sent by e-mail.

use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use chrono::TimeDelta;
use entity::settings::Language;
use entity::{sign_in_code, user};
use hmac::{Hmac, KeyInit, Mac};
use sea_orm::sea_query::{Expr, ExprTrait, OnConflict};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DatabaseTransaction, EntityTrait, IntoActiveModel, QueryFilter,
    QuerySelect, Set, TransactionTrait,
};
use serde::Deserialize;
use sha2::Sha256;
use utoipa::ToSchema;

use super::email_address::parse_email_address;
use super::extractors::get_bearer_token;
use super::sign_in::{SignInResponse, create_account};
use super::throttle::{CODE_REQUESTS, PASSWORD_FAILURES};
use super::token::{Claims, SignInMethod};
use crate::extract::Json;
use crate::mail::templates::render_code_mail;
use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::settings::{Settings, load_settings};
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS: i32 = 5;

#[derive(Deserialize, ToSchema)]
pub struct CodeRequestInput {
    #[schema(max_length = 254)]
    email: String,
    /// Language of the e-mail. Defaults to the account's, then to Turkish.
    language: Option<Language>,
}

#[derive(Deserialize, ToSchema)]
pub struct CodeVerificationInput {
    #[schema(max_length = 254)]
    email: String,
    #[schema(min_length = 6, max_length = 6)]
    code: String,
    /// Language of a new account.
    language: Option<Language>,
}

/// Send a six-digit code, which replaces any earlier one
#[utoipa::path(post, path = "/auth/code/request", tag = "accounts",
    responses((status = NO_CONTENT)))]
pub async fn request_code(
    State(state): State<AppState>,
    Json(input): Json<CodeRequestInput>,
) -> ApiResult<StatusCode> {
    let address = parse_email_address(&input.email)?;
    let email = address.to_string();
    CODE_REQUESTS.record_attempt(&state, &email).await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let language = match input.language {
        Some(language) => language,
        None => load_language(&state, &email).await?,
    };
    let mail = render_code_mail(language, &code, CODE_LIFETIME.num_minutes());
    if state.mailer.send_mail(address, mail).await.is_err() {
        CODE_REQUESTS.revert_attempt(&state, &email).await?;
        let detail = "the mail server did not accept the message";
        return Err(Problem::new(ErrorCode::MailUnavailable, detail));
    }
    // An unsent code is not throttled, so storing it would allow unlimited guesses.
    store_code(&state, &email, &code).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sign in with a code, creating the account on first use
///
/// The first code sign-in proves ownership of the address. Unless the request carries the
/// account's own token, it clears any earlier password and revokes earlier tokens.
#[utoipa::path(post, path = "/auth/code/verify", tag = "accounts", security((), ("bearer" = [])),
    responses((status = OK, body = SignInResponse)))]
pub async fn verify_code(
    State(state): State<AppState>,
    headers: HeaderMap,
    Json(input): Json<CodeVerificationInput>,
) -> ApiResult<Json<SignInResponse>> {
    let email = parse_email_address(&input.email)?.to_string();
    let claims = get_bearer_token(&headers)
        .and_then(|token| state.token_keys.verify_token(token, state.clock.now()));

    let transaction = state.database.begin().await?;
    if !consume_code(&state, &transaction, &email, &input.code).await? {
        transaction.commit().await?;
        let detail = "code is wrong, expired, already used or out of attempts";
        return Err(Problem::new(ErrorCode::InvalidCode, detail));
    }
    let new_user = create_account(&state, &transaction, &email, None, input.language).await?;
    let user = mark_email_verified(&transaction, &email, claims).await?;
    PASSWORD_FAILURES
        .reset_attempts(&transaction, &email)
        .await?;
    transaction.commit().await?;

    SignInResponse::with_new_token(&state, user, SignInMethod::Code, new_user.is_some()).map(Json)
}

/// The hash is keyed, because an unkeyed hash of six digits is reversed by enumeration.
fn create_code_mac(state: &AppState, email: &str, code: &str) -> ApiResult<Hmac<Sha256>> {
    let mac = Hmac::new_from_slice(state.config.jwt_secret.as_bytes());
    let message = format!("sign-in code\0{email}\0{code}");
    Ok(Mac::chain_update(mac.map_err(Problem::internal)?, message))
}

async fn store_code(state: &AppState, email: &str, code: &str) -> ApiResult<()> {
    use sign_in_code::Column;

    let code_hash = create_code_mac(state, email, code)?.finalize().into_bytes();
    let row = sign_in_code::ActiveModel {
        email: Set(email.to_owned()),
        code_hash: Set(code_hash.to_vec()),
        attempt_count: Set(0),
        expires_at: Set(state.clock.now() + CODE_LIFETIME),
    };
    let replace_code = OnConflict::column(Column::Email)
        .update_columns([Column::CodeHash, Column::AttemptCount, Column::ExpiresAt])
        .to_owned();
    sign_in_code::Entity::insert(row)
        .on_conflict(replace_code)
        .exec_without_returning(&state.database)
        .await?;
    Ok(())
}

async fn load_language(state: &AppState, email: &str) -> ApiResult<Language> {
    let settings = match user::Entity::find_by_email(email)
        .one(&state.database)
        .await?
    {
        Some(user) => load_settings(&state.database, user.id).await?,
        None => Settings::default(),
    };
    Ok(settings.language)
}

/// Counts an attempt, and deletes the code if it matches. The row lock serialises attempts.
async fn consume_code(
    state: &AppState,
    transaction: &DatabaseTransaction,
    email: &str,
    code: &str,
) -> ApiResult<bool> {
    use sign_in_code::{Column, Entity};

    let rows = Entity::update_many()
        .col_expr(Column::AttemptCount, Expr::col(Column::AttemptCount).add(1))
        .filter(Column::Email.eq(email))
        .filter(Column::AttemptCount.lt(MAX_ATTEMPTS))
        .filter(Column::ExpiresAt.gt(state.clock.now()))
        .exec_with_returning(transaction)
        .await?;
    let mac = create_code_mac(state, email, code)?;
    let is_match = rows
        .first()
        .is_some_and(|row| mac.verify_slice(&row.code_hash).is_ok());
    if is_match {
        Entity::delete_by_id(email).exec(transaction).await?;
    }
    Ok(is_match)
}

async fn mark_email_verified(
    transaction: &DatabaseTransaction,
    email: &str,
    claims: Option<Claims>,
) -> ApiResult<user::Model> {
    let user = user::Entity::find_by_email(email)
        .lock_exclusive()
        .one(transaction)
        .await?
        .ok_or_else(Problem::unauthorized)?;
    if user.is_email_verified {
        return Ok(user);
    }
    let mut row = user.clone().into_active_model();
    row.is_email_verified = Set(true);
    if !claims.is_some_and(|claims| claims.belongs_to(&user)) {
        // Someone other than the owner of the address may have registered the password.
        row.password_hash = Set(None);
        row.token_version = Set(user.token_version + 1);
    }
    Ok(row.update(transaction).await?)
}
