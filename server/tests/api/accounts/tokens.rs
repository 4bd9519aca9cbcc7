use axum::http::Method;
use chrono::TimeDelta;
use elektrota_server::auth::token::{SignInMethod, TokenKeys};
use entity::user;
use sea_orm::EntityTrait;

use super::*;
use crate::openapi::list_operations;
use crate::support::ProblemAssertions;

/// `{"alg":"none","typ":"JWT"}` in base64url.
const UNSIGNED_HEADER: &str = "eyJhbGciOiJub25lIiwidHlwIjoiSldUIn0";

#[tokio::test]
async fn rejects_expired_token() {
    let app = TestApp::start().await;
    let driver = app.create_driver().await;

    app.clock.advance_time(TimeDelta::days(180));

    get_account(&app, &driver.token)
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn rejects_token_signed_with_another_secret() {
    let app = TestApp::start().await;
    let user = user::Entity::find_by_id(app.create_driver().await.id);
    let user = user.one(&app.state.database).await.unwrap().unwrap();
    let other_keys = TokenKeys::new(&"x".repeat(32)).unwrap();

    let token = other_keys.issue_token(&user, SignInMethod::Code, app.state.clock.now());

    get_account(&app, &token.unwrap())
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn rejects_unsigned_token() {
    let app = TestApp::start().await;
    let driver = app.create_driver().await;

    let token = format!(
        "{UNSIGNED_HEADER}.{}.",
        driver.token.split('.').nth(1).unwrap()
    );

    get_account(&app, &token)
        .await
        .assert_problem(401, "unauthorized");
}

#[tokio::test]
async fn requires_token_on_every_write_and_personal_read() {
    let app = TestApp::start().await;
    let operations = list_operations().into_iter().filter(|operation| {
        let is_write = operation.method != Method::GET;
        let is_personal =
            ["accounts", "records"].contains(&operation.definition["tags"][0].as_str().unwrap());
        (is_write || is_personal) && !operation.path.starts_with("/auth/")
    });

    for operation in operations {
        let path = operation
            .path
            .replace("{id}", &uuid::Uuid::new_v4().to_string());
        let response = app.server.method(operation.method, &path).await;

        response.assert_problem(401, "unauthorized");
    }
}
