//! The layers around every route.

mod client_address;
mod rate_limit;

use std::time::Duration;

use axum::error_handling::HandleErrorLayer;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, Method, header};
use axum::middleware::from_fn_with_state;
use axum::response::{IntoResponse, Response};
use axum::{BoxError, Router};
pub use rate_limit::RateLimiters;
use tower::ServiceBuilder;
use tower::limit::GlobalConcurrencyLimitLayer;
use tower::timeout::error::Elapsed;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::CorsLayer;
use tower_http::trace::TraceLayer;
use tracing::Span;

use crate::config::Config;
use crate::problem::{ErrorCode, Problem};
use crate::state::AppState;

const MAX_BODY_BYTES: usize = 64 * 1024;
const PREFLIGHT_MAX_AGE: Duration = Duration::from_secs(3600);

pub fn apply_middleware(router: Router<AppState>, state: &AppState) -> Router<AppState> {
    let config = &state.config;
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_request(())
        .on_response(log_response)
        .on_eos(())
        .on_failure(());
    // Outermost first.
    let layers = ServiceBuilder::new()
        .layer(trace_layer)
        .map_response(forbid_caching)
        .layer(create_cors_layer(config))
        .layer(CatchPanicLayer::custom(|_| {
            Problem::internal("a handler panicked").into_response()
        }))
        .layer(from_fn_with_state(state.clone(), rate_limit::limit_rate))
        .layer(HandleErrorLayer::new(convert_layer_error))
        .load_shed()
        .layer(GlobalConcurrencyLimitLayer::new(
            config.max_concurrent_requests.get(),
        ))
        .timeout(Duration::from_millis(config.request_timeout_ms))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));
    router.layer(layers)
}

/// Records the route's template and never the URI, whose query holds the driver's coordinates.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get()
        .map_or("unknown", MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

fn log_response<B>(response: &Response<B>, latency: Duration, _span: &Span) {
    let status = response.status().as_u16();
    if response.status().is_server_error() {
        tracing::warn!(status, ?latency, "request failed");
    } else {
        tracing::debug!(status, ?latency, "request finished");
    }
}

/// Android and iOS otherwise keep responses in a disk cache that outlives a sign-out.
fn forbid_caching<B>(mut response: Response<B>) -> Response<B> {
    let directive = HeaderValue::from_static("no-store");
    response
        .headers_mut()
        .insert(header::CACHE_CONTROL, directive);
    response
}

fn create_cors_layer(config: &Config) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(config.cors_allowed_origins.clone())
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(PREFLIGHT_MAX_AGE)
}

/// Only the timeout and load-shedding layers produce errors.
async fn convert_layer_error(error: BoxError) -> Problem {
    if error.is::<Elapsed>() {
        Problem::new(
            ErrorCode::Timeout,
            "the request exceeded REQUEST_TIMEOUT_MS",
        )
    } else {
        Problem::overloaded()
    }
}
