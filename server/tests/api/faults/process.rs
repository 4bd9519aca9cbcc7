//! Tests of the binary as an operator runs it.

use elektrota_server::database::count_pending_migrations;
use entity::{deleted_user, user};
use futures_util::future::join_all;
use migration::{Migrator, MigratorTrait};
use sea_orm::{ConnectionTrait, Database, EntityTrait, PaginatorTrait};
use serde_json::{Value, json};
use tokio::process::Command;

use crate::accounts::{EMAIL, PASSWORD};
use crate::support::cli::assert_contains;
use crate::support::{ServerProcess, SmtpMode, TestApp, TestDatabase, wait_until};

/// The number of migrations in version 1.0.0.
const FIRST_RELEASE_MIGRATION_COUNT: u32 = 6;

async fn read_failure(command: &mut Command) -> String {
    let output = command.output().await.unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn concurrent_migrate_commands_all_succeed() {
    let database = TestDatabase::create_empty().await;

    let outputs = join_all((0..3).map(|_| database.create_command(&["migrate"]).output())).await;

    for output in outputs.into_iter().map(Result::unwrap) {
        assert!(output.status.success(), "{output:?}");
    }
    let connection = Database::connect(&database.url).await.unwrap();
    assert_eq!(count_pending_migrations(&connection).await.unwrap(), 0);
}

#[tokio::test]
async fn migrate_upgrades_database_of_first_release() {
    let database = TestDatabase::create_empty().await;
    let connection = Database::connect(&database.url).await.unwrap();
    Migrator::up(&connection, Some(FIRST_RELEASE_MIGRATION_COUNT))
        .await
        .unwrap();
    let statement = "INSERT INTO users (id, email, created_at)
        VALUES (gen_random_uuid(), 'driver@example.com', now())";
    connection.execute_unprepared(statement).await.unwrap();

    let output = database
        .create_command(&["migrate"])
        .output()
        .await
        .unwrap();

    assert!(output.status.success(), "{output:?}");
    let row_counts = [
        user::Entity::find().count(&connection).await,
        deleted_user::Entity::find().count(&connection).await,
    ];
    assert_eq!(row_counts.map(Result::unwrap), [1, 0]);
}

#[tokio::test]
async fn serve_refuses_unmigrated_database() {
    let app = TestApp::start().await;
    let empty_database = TestDatabase::create_empty().await;

    let error = read_failure(
        app.create_serve_command()
            .env("DATABASE_URL", &empty_database.url),
    )
    .await;

    assert_contains(&error, "run `elektrota-server migrate`");
}

#[tokio::test]
async fn serve_names_invalid_setting_without_printing_its_secret() {
    let app = TestApp::start().await;

    for (variable, value) in [
        ("JWT_SECRET", "hunter2"),
        ("DATABASE_URL", "postgres://user:hunter2@localhost:port/db"),
        ("DATABASE_URL", "mysql://user:hunter2@localhost/db"),
        ("SMTP_URL", "ftp://user:hunter2@localhost"),
    ] {
        let error = read_failure(app.create_serve_command().env(variable, value)).await;

        assert_contains(&error, variable);
        assert!(!error.contains("hunter2"), "{error}");
    }
}

#[tokio::test]
async fn sigterm_lets_request_in_progress_finish() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Stall);
    let mut server =
        ServerProcess::start(app.create_serve_command().env("SMTP_TIMEOUT_MS", "2000")).await;

    let ((_, problem), ()) = tokio::join!(
        server.send_request("POST /auth/code/request", "", json!({ "email": EMAIL })),
        async {
            wait_until(async || app.smtp.get_attempt_count() == 1).await;
            server.send_sigterm().await;
        }
    );

    assert_eq!(problem["code"], "mail_unavailable");
    assert!(server.child.wait().await.unwrap().success());
}

#[tokio::test]
async fn trace_log_holds_no_token_code_password_or_coordinates() {
    let app = TestApp::start().await;
    let server = ServerProcess::start(app.create_serve_command().env("RUST_LOG", "trace")).await;

    let credentials = json!({ "email": EMAIL, "password": PASSWORD });
    let (_, session) = server
        .send_request("POST /auth/password", "", credentials)
        .await;
    let token = session["token"].as_str().unwrap();
    server
        .send_request("POST /auth/code/request", "", json!({ "email": EMAIL }))
        .await;
    let code = app.smtp.get_latest_code();
    server
        .send_request(
            "POST /auth/code/verify",
            token,
            json!({ "email": EMAIL, "code": code }),
        )
        .await;
    for request in [
        "GET /stations/best?lat=40.98765&lng=29.12345&kind=DC",
        "GET /stations/best?lat=40.98765x&lng=29.12345",
        "GET /route?from=40.98765,29.12345&to=37,27&startPct=90",
        "GET /places?q=moda&lat=40.98765&lng=29.12345",
        "GET /unknown?lat=40.98765",
    ] {
        server.send_request(request, token, Value::Null).await;
    }

    let log = server.read_log();
    assert_contains(&log, "/stations/best");
    for secret in [token, PASSWORD, EMAIL, "40.98765", "29.12345"] {
        assert!(!log.contains(secret), "the log holds {secret}");
    }
    // Timestamps and latencies hold arbitrary digits, but always beside a decimal point.
    let mut words = log.split(|c: char| !c.is_ascii_alphanumeric() && c != '.');
    assert!(words.all(|word| word != code), "the log holds the code");
}

#[tokio::test]
async fn editor_commands_apply_to_existing_token() {
    let app = TestApp::start().await;
    let driver = app.create_driver().await;
    let delete_tariff = || {
        app.server
            .delete(&format!("/tariffs/{}", driver.id))
            .authorization_bearer(&driver.token)
    };

    app.run_command(&["grant-editor", &driver.email.to_uppercase()])
        .await
        .unwrap();
    delete_tariff().await.assert_status_success();

    app.run_command(&["revoke-editor", &driver.email])
        .await
        .unwrap();
    delete_tariff().await.assert_status_forbidden();
}

#[tokio::test]
async fn grant_editor_rejects_unknown_address() {
    let app = TestApp::start().await;

    let error = app.run_command(&["grant-editor", EMAIL]).await.unwrap_err();

    assert_contains(&error, "no account has the address ayse@example.com");
}
