//! Access levels as parameter types, so that a handler cannot omit the check.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use entity::user;
use sea_orm::EntityTrait;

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

/// Fails with `AccountDeleted`, on which the app erases its local data, only for a `token` that
/// has a valid signature and has not expired.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Session> {
    let claims = state
        .token_keys
        .verify_token(token, state.clock.now())
        .ok_or_else(Problem::unauthorized)?;
    let user = user::Entity::find_by_id(claims.sub)
        .one(&state.database)
        .await?
        .ok_or_else(|| {
            Problem::new(ErrorCode::AccountDeleted, "the token's user does not exist")
        })?;
    if !claims.belongs_to(&user) {
        return Err(Problem::unauthorized());
    }
    Ok(Session { user, claims })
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
