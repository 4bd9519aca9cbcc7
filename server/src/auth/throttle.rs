//! Attempt limits per e-mail address. The counters are in PostgreSQL, so replicas share them.

use chrono::TimeDelta;
use entity::throttle_counter::{Column, Entity, Model};
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{ColumnTrait, DatabaseTransaction, DbBackend, EntityTrait, QueryFilter, Statement};

use crate::problem::{ApiResult, ErrorCode, Problem};
use crate::state::AppState;

pub struct Throttle {
    action: &'static str,
    max_attempts: i32,
    window: TimeDelta,
}

pub const PASSWORD_FAILURES: Throttle = Throttle {
    action: "password_failure",
    max_attempts: 10,
    window: TimeDelta::minutes(15),
};

pub const CODE_REQUESTS: Throttle = Throttle {
    action: "code_request",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};

const INCREMENT_SQL: &str = "
    INSERT INTO throttle_counters AS counter (action, email, attempt_count, expires_at)
    VALUES ($1, $2, 1, $4)
    ON CONFLICT (action, email) DO UPDATE SET
        attempt_count = CASE WHEN counter.expires_at > $3 THEN counter.attempt_count + 1 ELSE 1 END,
        expires_at = CASE WHEN counter.expires_at > $3 THEN counter.expires_at ELSE $4 END
    RETURNING *";

impl Throttle {
    /// Fails if `email` has no attempt left.
    pub async fn check_attempts(&self, state: &AppState, email: &str) -> ApiResult<()> {
        let counter = Entity::find_by_id(self.build_key(email))
            .filter(Column::ExpiresAt.gt(state.clock.now()))
            .one(&state.database)
            .await?;
        self.require_count_at_most(state, counter, self.max_attempts - 1)
    }

    /// Counts one attempt atomically, and fails if it exceeds the limit.
    pub async fn record_attempt(&self, state: &AppState, email: &str) -> ApiResult<()> {
        let now = state.clock.now();
        let values = [
            self.action.into(),
            email.into(),
            now.into(),
            (now + self.window).into(),
        ];
        let statement = Statement::from_sql_and_values(DbBackend::Postgres, INCREMENT_SQL, values);
        let counter = Entity::find()
            .from_raw_sql(statement)
            .one(&state.database)
            .await?;
        self.require_count_at_most(state, counter, self.max_attempts)
    }

    /// Reverts one `record_attempt`.
    pub async fn revert_attempt(&self, state: &AppState, email: &str) -> ApiResult<()> {
        Entity::update_many()
            .col_expr(Column::AttemptCount, Expr::col(Column::AttemptCount).sub(1))
            .filter(Column::Action.eq(self.action))
            .filter(Column::Email.eq(email))
            .exec(&state.database)
            .await?;
        Ok(())
    }

    pub async fn reset_attempts(
        &self,
        transaction: &DatabaseTransaction,
        email: &str,
    ) -> ApiResult<()> {
        Entity::delete_by_id(self.build_key(email))
            .exec(transaction)
            .await?;
        Ok(())
    }

    fn build_key(&self, email: &str) -> (String, String) {
        (self.action.to_owned(), email.to_owned())
    }

    fn require_count_at_most(
        &self,
        state: &AppState,
        counter: Option<Model>,
        max_count: i32,
    ) -> ApiResult<()> {
        let Some(counter) = counter.filter(|counter| counter.attempt_count > max_count) else {
            return Ok(());
        };
        let detail = format!(
            "this address reached the {} limit of {} in {} minutes",
            self.action,
            self.max_attempts,
            self.window.num_minutes()
        );
        let retry_delay = (counter.expires_at - state.clock.now()).to_std();
        Err(Problem::new(ErrorCode::TooManyAttempts, detail)
            .with_retry_after(retry_delay.unwrap_or_default()))
    }
}
