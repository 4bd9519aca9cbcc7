//! Request rate limits per client address, kept in each replica's memory.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, Request, State};
use axum::middleware::Next;
use axum::response::Response;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use super::client_address::resolve_client_address;
use crate::config::Config;
use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

/// An IPv6 subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

pub struct RateLimiters {
    general: DefaultKeyedRateLimiter<IpAddr>,
    auth: DefaultKeyedRateLimiter<IpAddr>,
}

impl RateLimiters {
    pub fn new(config: &Config) -> Self {
        Self {
            general: RateLimiter::keyed(Quota::per_minute(config.rate_limit_per_minute)),
            auth: RateLimiter::keyed(Quota::per_minute(config.auth_rate_limit_per_minute)),
        }
    }

    pub fn remove_idle_clients(&self) {
        for limiter in [&self.general, &self.auth] {
            limiter.retain_recent();
            limiter.shrink_to_fit();
        }
    }
}

pub async fn limit_rate(
    State(state): State<AppState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let limiter = match request.uri().path() {
        "/health" => return Ok(next.run(request).await),
        path if path.starts_with("/auth/") || path == "/me/password" => &state.rate_limiters.auth,
        _ => &state.rate_limiters.general,
    };
    let trusted_proxies = &state.config.trusted_proxies;
    let key = match resolve_client_address(peer.ip(), request.headers(), trusted_proxies) {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & IPV6_NETWORK_MASK).into(),
        address => address,
    };
    if let Err(rejection) = limiter.check_key(&key) {
        let problem = Problem::new(ErrorCode::RateLimited, "too many requests from this client");
        return Err(problem.with_retry_after(rejection.wait_time_from(limiter.clock().now())));
    }
    Ok(next.run(request).await)
}
