//! A PostgreSQL server of a test's own, which it may stop.

use std::net::TcpListener;
use std::os::unix::fs::{MetadataExt, chown};
use std::os::unix::process::CommandExt;
use std::process::Command;

use elektrota_server::database::run_migrations;
use sea_orm::Database;
use tempfile::TempDir;

use crate::support::TestApp;

const ROOT_USER_ID: u32 = 0;
const NOBODY_USER_ID: u32 = 65534;

/// Stopped and deleted when the value is dropped.
pub struct Cluster {
    directory: TempDir,
    owner_id: u32,
    port: u16,
}

impl Cluster {
    pub async fn create() -> Self {
        let directory = TempDir::new().unwrap();
        // PostgreSQL refuses to run as root.
        let owner_id = match directory.path().metadata().unwrap().uid() {
            ROOT_USER_ID => NOBODY_USER_ID,
            user_id => user_id,
        };
        chown(&directory, Some(owner_id), None).unwrap();
        let port = TcpListener::bind("127.0.0.1:0")
            .unwrap()
            .local_addr()
            .unwrap()
            .port();
        let cluster = Self {
            directory,
            owner_id,
            port,
        };
        let options = "--username=postgres --auth=trust --encoding=UTF8 --no-locale --no-sync";
        cluster.run_pg_ctl(&["initdb", "--options", options]).await;
        cluster.start_server().await;
        cluster
    }

    pub async fn start_app(&self) -> TestApp {
        let url = format!("postgres://postgres@127.0.0.1:{}/postgres", self.port);
        run_migrations(&Database::connect(&url).await.unwrap())
            .await
            .unwrap();
        TestApp::start_with(|config| config.database.database_url = url).await
    }

    pub async fn start_server(&self) {
        let options = format!("-h 127.0.0.1 -p {} -k ''", self.port);
        self.run_pg_ctl(&["start", "--log=server.log", "--options", &options])
            .await;
    }

    /// `shutdown_mode` is `fast`, or `immediate`, which needs crash recovery at the next start.
    pub async fn stop_server(&self, shutdown_mode: &str) {
        self.run_pg_ctl(&["stop", "--mode", shutdown_mode]).await;
    }

    async fn run_pg_ctl(&self, arguments: &[&str]) {
        let mut command = tokio::process::Command::from(self.create_command(arguments));
        let output = command.output().await.expect("pg_ctl must be on PATH");
        assert!(output.status.success(), "pg_ctl {arguments:?}: {output:?}");
    }

    fn create_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new("pg_ctl");
        command
            .args(arguments)
            .env("PGDATA", self.directory.path().join("data"))
            .current_dir(&self.directory)
            .uid(self.owner_id);
        command
    }
}

impl Drop for Cluster {
    fn drop(&mut self) {
        // This fails only if the server is not running.
        self.create_command(&["stop", "--mode=immediate"])
            .output()
            .ok();
    }
}
