//! Settings of `serve`. Each is an environment variable and a command-line option.

use std::net::SocketAddr;
use std::num::{NonZeroU32, NonZeroUsize};
use std::path::PathBuf;

use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::message::Mailbox;

use crate::database::DatabaseArgs;

pub const DEFAULT_ROUTING_DATA_PATH: &str = "routing-data.bin";

// No `Debug`: several fields are secrets.
#[derive(clap::Parser, Clone)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseArgs,

    /// Key that signs session tokens and hashes sign-in codes; at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Mail server, such as smtps://user:password@mail.example.com
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of all mail, such as "Elektrota <no-reply@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Routing data file that import-osm wrote
    #[arg(long, env, default_value = DEFAULT_ROUTING_DATA_PATH)]
    pub routing_data_path: PathBuf,

    /// Requests per minute from one client address
    #[arg(long, env, default_value = "600")]
    pub rate_limit_per_minute: NonZeroU32,

    /// Sign-in requests per minute from one client address
    #[arg(long, env, default_value = "20")]
    pub auth_rate_limit_per_minute: NonZeroU32,

    /// Comma-separated networks (10.0.0.0/8) of the proxies whose X-Forwarded-For is trusted
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,

    /// Comma-separated browser origins that may call the API
    #[arg(long, env, value_delimiter = ',')]
    pub cors_allowed_origins: Vec<HeaderValue>,

    /// Requests in progress above which further requests get 503
    #[arg(long, env, default_value = "256")]
    pub max_concurrent_requests: NonZeroUsize,

    /// Open /events sockets above which further ones get 503
    #[arg(long, env, default_value_t = 10_000)]
    pub max_websocket_connections: usize,

    /// Time after which a request, including its upload, gets 503
    #[arg(long, env, default_value_t = 30_000)]
    pub request_timeout_ms: u64,

    /// Time allowed for sending one e-mail
    #[arg(long, env, default_value_t = 8_000)]
    pub smtp_timeout_ms: u64,

    /// Threads that plan routes
    #[arg(long, env, default_value_t = get_core_count())]
    pub routing_workers: NonZeroUsize,
}

pub fn get_core_count() -> NonZeroUsize {
    std::thread::available_parallelism().unwrap_or(NonZeroUsize::MIN)
}
