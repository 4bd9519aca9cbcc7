//! Password sign-in, and Argon2 hashing.

use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Argon2, Params};
use axum::extract::State;
use entity::settings::Language;
use entity::user;
use sea_orm::TransactionTrait;
use serde::Deserialize;
use utoipa::ToSchema;

use super::email_address::parse_email_address;
use super::sign_in::{SignInResponse, create_account};
use super::throttle::PASSWORD_FAILURES;
use super::token::SignInMethod;
use crate::extract::Json;
use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

/// OWASP's Argon2id configuration with one pass. glibc returns a block above 32 MiB to the system
/// when it is freed, whereas the default 19 MiB fragments the heap by hundreds of MB in a burst.
const ARGON2_MEMORY_KIB: u32 = 46 * 1024;
const ARGON2_PASS_COUNT: u32 = 1;
const ARGON2_LANE_COUNT: u32 = 1;

#[derive(Deserialize, ToSchema)]
pub struct PasswordSignInInput {
    #[schema(max_length = 254)]
    email: String,
    #[schema(min_length = 8, max_length = 128)]
    password: String,
    /// Language of a new account.
    language: Option<Language>,
}

/// Sign in with a password, creating the account on first use
#[utoipa::path(post, path = "/auth/password", tag = "accounts",
    responses((status = OK, body = SignInResponse)))]
pub async fn sign_in_with_password(
    State(state): State<AppState>,
    Json(input): Json<PasswordSignInInput>,
) -> ApiResult<Json<SignInResponse>> {
    let email = parse_email_address(&input.email)?.to_string();
    let find_user = || user::Entity::find_by_email(&email).one(&state.database);

    let mut user = find_user().await?;
    if user.is_none() {
        if let Some(user) = register_user(&state, &email, &input).await? {
            return SignInResponse::with_new_token(&state, user, SignInMethod::Password, true)
                .map(Json);
        }
        // A concurrent request created the account first.
        user = find_user().await?;
    }
    match user {
        Some(user) if verify_password(&state, &user, input.password).await? => {
            SignInResponse::with_new_token(&state, user, SignInMethod::Password, false).map(Json)
        }
        _ => Err(Problem::new(
            ErrorCode::InvalidCredentials,
            "email and password do not match",
        )),
    }
}

async fn register_user(
    state: &AppState,
    email: &str,
    input: &PasswordSignInInput,
) -> ApiResult<Option<user::Model>> {
    let password_hash = Some(hash_password(state, input.password.clone()).await?);
    let transaction = state.database.begin().await?;
    let user = create_account(state, &transaction, email, password_hash, input.language).await?;
    transaction.commit().await?;
    Ok(user)
}

pub async fn hash_password(state: &AppState, password: String) -> ApiResult<String> {
    let params = Params::new(
        ARGON2_MEMORY_KIB,
        ARGON2_PASS_COUNT,
        ARGON2_LANE_COUNT,
        None,
    );
    let hasher = Argon2::from(params.map_err(Problem::internal)?);
    let compute_hash = move || hasher.hash_password(password.as_bytes());
    let hash = state.password_pool.run_task(compute_hash).await?;
    Ok(hash.map_err(Problem::internal)?.to_string())
}

/// Whether `password` is the user's, subject to the limit on failures.
/// No password matches an account that has none.
pub async fn verify_password(
    state: &AppState,
    user: &user::Model,
    password: String,
) -> ApiResult<bool> {
    PASSWORD_FAILURES.check_attempts(state, &user.email).await?;
    let is_match = match &user.password_hash {
        None => false,
        Some(hash) => {
            let hash = PasswordHash::new(hash).map_err(Problem::internal)?;
            let compare = move || Argon2::default().verify_password(password.as_bytes(), &hash);
            state.password_pool.run_task(compare).await?.is_ok()
        }
    };
    if is_match {
        // Concurrent failures may have reached the limit while this hash was queued.
        PASSWORD_FAILURES.check_attempts(state, &user.email).await?;
    } else {
        PASSWORD_FAILURES.record_attempt(state, &user.email).await?;
    }
    Ok(is_match)
}
