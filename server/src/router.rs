//! Joins the routers of all resources.

use axum::Router;
use utoipa_axum::router::OpenApiRouter;

use crate::problem::{ErrorCode, Problem};
use crate::state::AppState;

pub fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::health::create_router())
        .merge(crate::places::create_router())
        .merge(crate::vehicle_models::create_router())
        .merge(crate::tariffs::create_router())
        .merge(crate::banners::create_router())
        .merge(crate::stations::create_router())
}

pub fn create_app(state: AppState) -> Router {
    Router::from(create_api_router())
        .fallback(async || Problem::not_found("path"))
        .method_not_allowed_fallback(async || {
            let detail = "the path does not support this method";
            Problem::new(ErrorCode::MethodNotAllowed, detail)
        })
        .with_state(state)
}
