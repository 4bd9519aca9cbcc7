use chrono::TimeDelta;
use entity::user;
use futures_util::future::join_all;
use sea_orm::EntityTrait;
use serde_json::{Value, json};

use super::*;
use crate::support::ProblemAssertions;

async fn exhaust_password_attempts(app: &TestApp) {
    for _ in 0..10 {
        let response = submit_password(app, EMAIL, "wrong password").await;
        response.assert_problem(401, "invalid_credentials");
    }
}

#[tokio::test]
async fn creates_account_on_first_use() {
    let app = TestApp::start().await;

    let response = submit_password(&app, EMAIL, PASSWORD).await;

    response.assert_json_contains(&json!({
        "isNewAccount": true,
        "user": { "email": EMAIL, "isEditor": false, "isEmailVerified": false, "hasPassword": true },
    }));
    get_account(&app, &read_token(&response))
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn ignores_case_and_whitespace_of_address() {
    let app = TestApp::start().await;
    sign_in_with_password(&app).await;

    let response = submit_password(&app, "  AYSE@Example.com ", PASSWORD).await;

    response.assert_json_contains(&json!({ "isNewAccount": false, "user": { "email": EMAIL } }));
}

#[tokio::test]
async fn rejects_malformed_address() {
    let app = TestApp::start().await;

    let response = submit_password(&app, "ayse.example.com", PASSWORD).await;

    response.assert_field_error("email", "invalid_format");
}

#[tokio::test]
async fn accepts_only_passwords_of_8_to_128_characters() {
    let app = TestApp::start().await;
    let submit_length =
        |length| submit_password(&app, &format!("{length}@example.com"), &"ş".repeat(length));

    submit_length(7)
        .await
        .assert_field_error("password", "too_short");
    submit_length(8).await.assert_status_ok();
    submit_length(128).await.assert_status_ok();
    submit_length(129)
        .await
        .assert_field_error("password", "too_long");
}

#[tokio::test]
async fn stores_argon2_hash() {
    let app = TestApp::start().await;
    sign_in_with_password(&app).await;

    let user = user::Entity::find().one(&app.state.database).await.unwrap();

    assert!(
        user.unwrap()
            .password_hash
            .unwrap()
            .starts_with("$argon2id$")
    );
}

#[tokio::test]
async fn cannot_claim_account_without_password() {
    let app = TestApp::start().await;
    sign_in_with_code(&app).await;

    let response = submit_password(&app, EMAIL, PASSWORD).await;

    response.assert_problem(401, "invalid_credentials");
}

#[tokio::test]
async fn creates_one_account_for_concurrent_first_requests() {
    let app = TestApp::start().await;

    let responses =
        join_all((0..4).map(|_| submit_password(&app, EMAIL, PASSWORD).into_future())).await;

    let is_new = |response: &&TestResponse| response.json::<Value>()["isNewAccount"] == true;
    assert_eq!(count_status(&responses, 200), 4);
    assert_eq!(responses.iter().filter(is_new).count(), 1);
}

#[tokio::test]
async fn throttles_address_for_15_minutes_after_10_failures() {
    let app = TestApp::start().await;
    sign_in_with_password(&app).await;
    exhaust_password_attempts(&app).await;

    let response = submit_password(&app, EMAIL, PASSWORD).await;

    response.assert_problem(429, "too_many_attempts");
    response.assert_header("retry-after", "900");
    app.clock.advance_time(TimeDelta::minutes(15));
    submit_password(&app, EMAIL, PASSWORD)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn resets_throttle_after_code_sign_in() {
    let app = TestApp::start().await;
    let token = sign_in_with_password(&app).await;
    exhaust_password_attempts(&app).await;

    let code = receive_code(&app).await;
    submit_code(&app, &code)
        .authorization_bearer(token)
        .await
        .assert_status_ok();

    submit_password(&app, EMAIL, PASSWORD)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn verifies_only_10_of_20_concurrent_guesses_across_replicas() {
    let app = TestApp::start().await;
    let replicas = [&app, &app.start_replica().await];
    sign_in_with_password(&app).await;

    let guesses =
        (0..20).map(|index| submit_password(replicas[index % 2], EMAIL, "wrong password"));
    let responses = join_all(guesses.map(IntoFuture::into_future)).await;

    assert_eq!(count_status(&responses, 401), 10);
    assert_eq!(count_status(&responses, 429), 10);
}
