use chrono::TimeDelta;
use elektrota_server::jobs::delete_expired_entries;
use entity::sign_in_code;
use futures_util::future::join_all;
use sea_orm::{ConnectionTrait, EntityTrait};
use serde_json::json;

use super::*;
use crate::support::ProblemAssertions;

fn derive_wrong_code(code: &str) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000)
}

async fn load_stored_codes(app: &TestApp) -> Vec<sign_in_code::Model> {
    sign_in_code::Entity::find()
        .all(&app.state.database)
        .await
        .unwrap()
}

#[tokio::test]
async fn creates_verified_account_on_first_use() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let response = submit_code(&app, &code).await;

    assert_eq!(app.smtp.get_mails()[0].recipient, EMAIL);
    response.assert_json_contains(&json!({
        "isNewAccount": true,
        "user": { "email": EMAIL, "isEmailVerified": true, "hasPassword": false },
    }));
}

#[tokio::test]
async fn mails_in_turkish_by_default() {
    let app = TestApp::start().await;

    let code = receive_code(&app).await;

    assert!(
        app.smtp.get_mails()[0]
            .body
            .starts_with(&format!("Giriş kodunuz: {code}"))
    );
}

#[tokio::test]
async fn mails_in_requested_language() {
    let app = TestApp::start().await;

    request_code(&app, EMAIL)
        .json(&json!({ "email": EMAIL, "language": "en" }))
        .await;

    assert!(
        app.smtp.get_mails()[0]
            .body
            .starts_with("Your sign-in code")
    );
}

#[tokio::test]
async fn mails_in_language_of_account() {
    let app = TestApp::start().await;
    let registration = json!({ "email": EMAIL, "password": PASSWORD, "language": "en" });
    app.server.post("/auth/password").json(&registration).await;

    receive_code(&app).await;

    assert!(
        app.smtp.get_mails()[0]
            .body
            .starts_with("Your sign-in code")
    );
}

#[tokio::test]
async fn stores_only_hash_of_code() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let code_hash = &load_stored_codes(&app).await[0].code_hash;

    assert_eq!(code_hash.len(), 32);
    assert!(!String::from_utf8_lossy(code_hash).contains(&code));
}

#[tokio::test]
async fn accepts_code_until_its_last_second() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    app.clock.advance_time(TimeDelta::seconds(599));

    submit_code(&app, &code).await.assert_status_ok();
}

#[tokio::test]
async fn rejects_code_after_10_minutes() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    app.clock.advance_time(TimeDelta::minutes(10));

    submit_code(&app, &code)
        .await
        .assert_problem(401, "invalid_code");
}

#[tokio::test]
async fn rejects_reused_code() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    submit_code(&app, &code).await.assert_status_ok();

    submit_code(&app, &code)
        .await
        .assert_problem(401, "invalid_code");
}

#[tokio::test]
async fn keeps_code_when_sign_in_fails_on_database_error() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    let execute_sql = async |sql| app.state.database.execute_unprepared(sql).await.unwrap();
    execute_sql("ALTER TABLE throttle_counters RENAME TO renamed_counters").await;
    submit_code(&app, &code)
        .await
        .assert_problem(500, "internal_error");

    execute_sql("ALTER TABLE renamed_counters RENAME TO throttle_counters").await;

    submit_code(&app, &code).await.assert_status_ok();
}

#[tokio::test]
async fn rejects_code_of_another_address() {
    let app = TestApp::start().await;
    request_code(&app, "mehmet@example.com").await;

    let response = submit_code(&app, &app.smtp.get_latest_code()).await;

    response.assert_problem(401, "invalid_code");
}

#[tokio::test]
async fn accepts_concurrently_submitted_code_once() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let responses = join_all((0..5).map(|_| submit_code(&app, &code).into_future())).await;

    assert_eq!(count_status(&responses, 200), 1);
    assert_eq!(count_status(&responses, 401), 4);
}

#[tokio::test]
async fn accepts_code_on_fifth_attempt() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    for _ in 0..4 {
        submit_code(&app, &derive_wrong_code(&code)).await;
    }

    submit_code(&app, &code).await.assert_status_ok();
}

#[tokio::test]
async fn compares_only_5_of_20_concurrent_wrong_codes_across_replicas() {
    let app = TestApp::start().await;
    let replicas = [&app, &app.start_replica().await];
    let code = receive_code(&app).await;

    let guesses = (0..20).map(|index| submit_code(replicas[index % 2], &derive_wrong_code(&code)));
    let responses = join_all(guesses.map(IntoFuture::into_future)).await;

    assert_eq!(count_status(&responses, 401), 20);
    assert_eq!(load_stored_codes(&app).await[0].attempt_count, 5);
    submit_code(&app, &code)
        .await
        .assert_problem(401, "invalid_code");
}

#[tokio::test]
async fn throttles_address_after_5_code_requests_in_an_hour() {
    let app = TestApp::start().await;

    let responses = join_all((0..8).map(|_| request_code(&app, EMAIL).into_future())).await;

    assert_eq!(count_status(&responses, 429), 3);
    assert_eq!(app.smtp.get_mails().len(), 5);
    app.clock.advance_time(TimeDelta::hours(1));
    request_code(&app, EMAIL).await.assert_status_success();
}

#[tokio::test]
async fn first_sign_in_clears_earlier_password_and_tokens() {
    let app = TestApp::start().await;
    let earlier_token = sign_in_with_password(&app).await;

    let owner_token = sign_in_with_code(&app).await;

    get_account(&app, &owner_token).await.assert_status_ok();
    get_account(&app, &earlier_token)
        .await
        .assert_problem(401, "unauthorized");
    submit_password(&app, EMAIL, PASSWORD)
        .await
        .assert_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn first_sign_in_with_own_token_keeps_password_and_tokens() {
    let app = TestApp::start().await;
    let token = sign_in_with_password(&app).await;
    let code = receive_code(&app).await;

    let response = submit_code(&app, &code).authorization_bearer(&token).await;

    response
        .assert_json_contains(&json!({ "user": { "isEmailVerified": true, "hasPassword": true } }));
    get_account(&app, &token).await.assert_status_ok();
}

#[tokio::test]
async fn first_sign_in_with_token_of_another_account_clears_password() {
    let app = TestApp::start().await;
    sign_in_with_password(&app).await;
    let other_driver = app.create_driver().await;
    let code = receive_code(&app).await;

    let response = submit_code(&app, &code)
        .authorization_bearer(other_driver.token)
        .await;

    response.assert_json_contains(&json!({ "user": { "hasPassword": false } }));
}

#[tokio::test]
async fn later_sign_in_keeps_earlier_tokens() {
    let app = TestApp::start().await;
    let first_token = sign_in_with_code(&app).await;

    sign_in_with_code(&app).await;

    get_account(&app, &first_token).await.assert_status_ok();
}

#[tokio::test]
async fn expiry_job_deletes_only_expired_codes() {
    let app = TestApp::start().await;
    request_code(&app, "expired@example.com").await;
    app.clock.advance_time(TimeDelta::minutes(10));
    request_code(&app, EMAIL).await;

    delete_expired_entries(app.state.clone()).await.unwrap();

    let rows = load_stored_codes(&app).await;
    assert_eq!(
        rows.into_iter().map(|row| row.email).collect::<Vec<_>>(),
        [EMAIL]
    );
}
