//! Access levels as parameter types, so that a handler cannot omit the check.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use entity::{deleted_user, user};
use sea_orm::EntityTrait;
use uuid::Uuid;

use super::token::Claims;
use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

/// A valid token and the current row of its user.
pub struct Session {
    pub user: user::Model,
    pub claims: Claims,
}

/// Any signed-in user.
pub struct AuthenticatedUser(pub user::Model);

/// A signed-in user whose row has `is_editor` at the time of the request.
pub struct EditorUser(pub user::Model);

pub fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let authorization = headers.get(header::AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = authorization.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Session> {
    let claims = state
        .token_keys
        .verify_token(token, state.clock.now())
        .ok_or_else(Problem::unauthorized)?;
    match user::Entity::find_by_id(claims.sub)
        .one(&state.database)
        .await?
    {
        Some(user) if claims.belongs_to(&user) => Ok(Session { user, claims }),
        // The app erases its local data on `AccountDeleted`, so the code requires a tombstone: a
        // user row can also be missing after a restore from an older backup.
        None if has_tombstone(state, claims.sub).await? => Err(Problem::new(
            ErrorCode::AccountDeleted,
            "the token's account was deleted",
        )),
        _ => Err(Problem::unauthorized()),
    }
}

async fn has_tombstone(state: &AppState, user_id: Uuid) -> ApiResult<bool> {
    let tombstone = deleted_user::Entity::find_by_id(user_id)
        .one(&state.database)
        .await?;
    Ok(tombstone.is_some())
}

impl FromRequestParts<AppState> for Session {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers).ok_or_else(Problem::unauthorized)?;
        authenticate_token(state, token).await
    }
}

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(Self(Session::from_request_parts(parts, state).await?.user))
    }
}

impl FromRequestParts<AppState> for EditorUser {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Session { user, .. } = Session::from_request_parts(parts, state).await?;
        if !user.is_editor {
            let detail = "this operation requires an editor account";
            return Err(Problem::new(ErrorCode::Forbidden, detail));
        }
        Ok(Self(user))
    }
}
