//! Everything that request handlers and scheduled jobs share.

use std::sync::Arc;

use sea_orm::DatabaseConnection;

use crate::auth::token::TokenKeys;
use crate::blocking_pool::BlockingPool;
use crate::clock::Clock;
use crate::config::{Config, get_core_count};
use crate::events::EventHub;
use crate::mail::Mailer;
use crate::middleware::RateLimiters;
use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::route::PlannerPool;
use crate::routing_data::RoutingData;
use crate::snapshot::SnapshotCache;

const PASSWORD_QUEUE_CAPACITY: usize = 64;
const PHOTO_QUEUE_CAPACITY: usize = 16;
/// Password hashing and photo checks get a quarter of the cores each, so bursts cannot starve routing.
const CORES_PER_AUXILIARY_WORKER: usize = 4;

pub type AppState = Arc<AppContext>;

pub struct AppContext {
    pub config: Config,
    pub database: DatabaseConnection,
    pub clock: Arc<dyn Clock>,
    pub token_keys: TokenKeys,
    pub events: EventHub,
    pub mailer: Mailer,
    pub rate_limiters: RateLimiters,
    /// `None` until `import-osm` has run and the server has restarted.
    pub routing_data: Option<Arc<RoutingData>>,
    pub snapshots: Arc<SnapshotCache>,
    pub planners: PlannerPool,
    pub routing_pool: BlockingPool,
    pub password_pool: BlockingPool,
    pub photo_pool: BlockingPool,
}

impl AppContext {
    pub async fn create(
        config: Config,
        clock: Arc<dyn Clock>,
        routing_data: Option<Arc<RoutingData>>,
    ) -> anyhow::Result<AppState> {
        let token_keys = TokenKeys::new(&config.jwt_secret)?;
        let mailer = Mailer::new(&config)?;
        let database = config.database.open_pool().await?;
        let worker_count = get_core_count().get().div_ceil(CORES_PER_AUXILIARY_WORKER);
        Ok(Arc::new(Self {
            snapshots: SnapshotCache::new(database.clone(), clock.clone(), routing_data.clone()),
            database,
            clock,
            token_keys,
            events: EventHub::start(&config).await?,
            mailer,
            rate_limiters: RateLimiters::new(&config),
            routing_data,
            planners: PlannerPool::default(),
            routing_pool: BlockingPool::new(
                config.routing_workers.get(),
                config.max_concurrent_requests.get(),
            )?,
            password_pool: BlockingPool::new(worker_count, PASSWORD_QUEUE_CAPACITY)?,
            photo_pool: BlockingPool::new(worker_count, PHOTO_QUEUE_CAPACITY)?,
            config,
        }))
    }

    pub fn require_routing_data(&self) -> ApiResult<&Arc<RoutingData>> {
        self.routing_data.as_ref().ok_or_else(|| {
            Problem::new(
                ErrorCode::ServiceUnavailable,
                "the routing data is not loaded",
            )
        })
    }
}
