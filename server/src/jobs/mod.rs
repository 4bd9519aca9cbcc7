//! Scheduled jobs. Every replica runs them, and PostgreSQL makes each effect happen once.

mod due_reminders;

pub use due_reminders::notify_due_reminders;
use entity::{deleted_user, sign_in_code, throttle_counter};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::auth::token::TOKEN_LIFETIME;
use crate::problem::ApiResult;
use crate::state::AppState;

/// Six fields, seconds first.
const EVERY_MINUTE: &str = "0 * * * * *";

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    let expiry_job = create_job(state, "delete_expired_entries", delete_expired_entries)?;
    let reminder_job = create_job(state, "notify_due_reminders", notify_due_reminders)?;
    scheduler.add(expiry_job).await?;
    scheduler.add(reminder_job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

fn create_job<F: Future<Output = ApiResult<()>> + Send + 'static>(
    state: &AppState,
    name: &'static str,
    run_job: fn(AppState) -> F,
) -> anyhow::Result<Job> {
    let state = state.clone();
    Ok(Job::new_async(EVERY_MINUTE, move |_, _| {
        let job = run_job(state.clone());
        Box::pin(async move {
            if let Err(error) = job.await {
                tracing::warn!(%error, job = name, "scheduled job failed");
            }
        })
    })?)
}

/// Deletes expired sign-in codes, throttle counters, account tombstones and rate limiter entries.
pub async fn delete_expired_entries(state: AppState) -> ApiResult<()> {
    state.rate_limiters.remove_idle_clients();
    let now = state.clock.now();
    sign_in_code::Entity::delete_many()
        .filter(sign_in_code::Column::ExpiresAt.lte(now))
        .exec(&state.database)
        .await?;
    throttle_counter::Entity::delete_many()
        .filter(throttle_counter::Column::ExpiresAt.lte(now))
        .exec(&state.database)
        .await?;
    deleted_user::Entity::delete_many()
        .filter(deleted_user::Column::DeletedAt.lte(now - TOKEN_LIFETIME))
        .exec(&state.database)
        .await?;
    Ok(())
}
