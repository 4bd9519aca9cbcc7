//! Sign-in, session tokens and access checks.

mod code;
pub mod email_address;
mod extractors;
pub mod password;
mod sign_in;
mod throttle;
pub mod token;

pub use extractors::{
    AuthenticatedUser, EditorUser, Session, authenticate_token, get_bearer_token,
};
pub use sign_in::{SignInResponse, User};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(password::sign_in_with_password))
        .routes(routes!(code::request_code))
        .routes(routes!(code::verify_code))
}
