use elektrota_server::database::run_migrations;
use sea_orm::{ConnectionTrait, Database};
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://postgres@127.0.0.1:5432/postgres";

/// A database of its own for one test, on the server at `DATABASE_URL`. Dropped with the value.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

impl TestDatabase {
    pub async fn create_empty() -> Self {
        let name = format!("elektrota_test_{}", Uuid::new_v4().simple());
        execute_on_server(&format!("CREATE DATABASE {name}")).await;
        let server_url = get_server_url();
        let separator = if server_url.contains('?') { '&' } else { '?' };
        let url = format!("{server_url}{separator}dbname={name}");
        Self { url, name }
    }

    pub async fn create_migrated() -> Self {
        let database = Self::create_empty().await;
        let connection = Database::connect(&database.url).await.unwrap();
        run_migrations(&connection).await.unwrap();
        connection.close().await.unwrap();
        database
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and a runtime cannot block inside the test's runtime.
        let thread = std::thread::spawn(move || {
            let mut builder = tokio::runtime::Builder::new_current_thread();
            let runtime = builder.enable_all().build().unwrap();
            runtime.block_on(execute_on_server(&sql));
        });
        if thread.join().is_err() {
            eprintln!("cannot drop test database {}", self.name);
        }
    }
}

fn get_server_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_SERVER_URL.to_owned())
}

async fn execute_on_server(sql: &str) {
    let connection = Database::connect(get_server_url())
        .await
        .expect("PostgreSQL must be reachable at DATABASE_URL");
    connection.execute_unprepared(sql).await.unwrap();
    connection.close().await.unwrap();
}
