//! Joins the routers of all resources.

use axum::Router;
use tower_http::compression::{CompressionLayer, CompressionLevel};
use utoipa_axum::router::OpenApiRouter;

use crate::middleware::apply_middleware;
use crate::problem::{ErrorCode, Problem};
use crate::state::AppState;

pub fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::health::create_router())
        .merge(crate::auth::create_router())
        .merge(crate::account::create_router())
        .merge(crate::settings::create_router())
        .merge(crate::events::create_router())
        .merge(create_records_router())
        .merge(crate::places::create_router())
        .merge(crate::route::create_router())
        .merge(crate::vehicle_models::create_router())
        .merge(crate::tariffs::create_router())
        .merge(crate::banners::create_router())
        .merge(crate::stations::create_router())
}

/// A driver's lists grow for years, so they are compressed; trip plans are not worth the latency.
fn create_records_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::vehicles::create_router())
        .merge(crate::charge_sessions::create_router())
        .merge(crate::battery_health_entries::create_router())
        .merge(crate::reminders::create_router())
        .layer(CompressionLayer::new().quality(CompressionLevel::Fastest))
}

pub fn create_app(state: AppState) -> Router {
    let router = Router::from(create_api_router())
        .fallback(async || Problem::not_found("path"))
        .method_not_allowed_fallback(async || {
            let detail = "the path does not support this method";
            Problem::new(ErrorCode::MethodNotAllowed, detail)
        });
    apply_middleware(router, &state).with_state(state)
}
