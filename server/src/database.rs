//! The PostgreSQL connection pool and the migration runner.

use std::time::Duration;

use anyhow::{Context, anyhow};
use migration::{Migrator, MigratorTrait, SchemaManager, seaql_migrations};
use sea_orm::sqlx::postgres::PgConnectOptions;
use sea_orm::{
    ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DbErr, EntityTrait,
    TransactionTrait,
};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
/// A connection idle for less than this is used without a ping, which saves a round trip.
const PING_IDLE_THRESHOLD: Duration = Duration::from_secs(1);

#[derive(clap::Args, Clone)]
pub struct DatabaseArgs {
    /// PostgreSQL address, such as postgres://user:password@localhost/elektrota
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of the connection pool
    #[arg(long, env, default_value_t = 16, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_max_connections: u32,
}

impl DatabaseArgs {
    pub async fn open_pool(&self) -> anyhow::Result<DatabaseConnection> {
        // SeaORM's own error for a malformed URL would print the password.
        let is_postgres_url = self.database_url.starts_with("postgres://")
            || self.database_url.starts_with("postgresql://");
        let target = self
            .database_url
            .parse::<PgConnectOptions>()
            .ok()
            .filter(|_| is_postgres_url)
            .ok_or_else(|| anyhow!("DATABASE_URL is not a valid postgres:// URL"))?;

        let mut options = ConnectOptions::new(&self.database_url);
        options
            .max_connections(self.database_max_connections)
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .test_before_acquire_if_idle_for(PING_IDLE_THRESHOLD)
            .sqlx_logging(false);
        Database::connect(options).await.map_err(|error| {
            let (host, port) = (target.get_host(), target.get_port());
            anyhow!("cannot connect to PostgreSQL at {host}:{port} (DATABASE_URL): {error}")
        })
    }
}

/// Applies pending migrations in one transaction. Concurrent callers wait for one another.
pub async fn run_migrations(database: &DatabaseConnection) -> anyhow::Result<()> {
    let transaction = database.begin().await?;
    transaction
        .execute_unprepared("SELECT pg_advisory_xact_lock(hashtext('elektrota.migrations'))")
        .await?;
    Migrator::up(&transaction, None)
        .await
        .context("cannot apply migrations")?;
    Ok(transaction.commit().await?)
}

/// Migrations that this binary lacks are ignored, so an older replica can restart during an upgrade.
pub async fn count_pending_migrations(database: &DatabaseConnection) -> anyhow::Result<usize> {
    let applied_migrations = if SchemaManager::new(database)
        .has_table("seaql_migrations")
        .await?
    {
        seaql_migrations::Entity::find().all(database).await?
    } else {
        Vec::new()
    };
    let is_applied = |name: &str| applied_migrations.iter().any(|row| row.version == name);
    let migrations = Migrator::migrations();
    Ok(migrations
        .iter()
        .filter(|migration| !is_applied(migration.name()))
        .count())
}

/// Whether `error` means that PostgreSQL is unreachable, restarting or out of resources.
pub fn is_unavailable(error: &DbErr) -> bool {
    use sea_orm::RuntimeErr::SqlxError;
    use sea_orm::sqlx::Error;

    match error {
        DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => true,
        DbErr::Exec(SqlxError(cause)) | DbErr::Query(SqlxError(cause)) => match cause.as_ref() {
            // SQLSTATE classes: connection exception, transaction rollback (deadlock),
            // insufficient resources and operator intervention.
            Error::Database(cause) => cause.code().is_some_and(|code| {
                ["08", "40", "53", "57"]
                    .iter()
                    .any(|class| code.starts_with(class))
            }),
            Error::Io(_) | Error::Tls(_) | Error::PoolTimedOut | Error::PoolClosed => true,
            _ => false,
        },
        _ => false,
    }
}
