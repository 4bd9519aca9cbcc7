mod account;
mod code_sign_in;
mod password_sign_in;
mod settings;
mod tokens;

use axum_test::{TestRequest, TestResponse};
use serde_json::{Value, json};

use crate::support::TestApp;

pub const EMAIL: &str = "ayse@example.com";
pub const PASSWORD: &str = "correct horse battery";

pub fn submit_password(app: &TestApp, email: &str, password: &str) -> TestRequest {
    app.server
        .post("/auth/password")
        .json(&json!({ "email": email, "password": password }))
}

pub fn request_code(app: &TestApp, email: &str) -> TestRequest {
    app.server
        .post("/auth/code/request")
        .json(&json!({ "email": email }))
}

pub fn submit_code(app: &TestApp, code: &str) -> TestRequest {
    app.server
        .post("/auth/code/verify")
        .json(&json!({ "email": EMAIL, "code": code }))
}

/// Requests a code for `EMAIL`, and reads it from the mail.
pub async fn receive_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.assert_status_success();
    app.smtp.get_latest_code()
}

async fn sign_in_with_password(app: &TestApp) -> String {
    read_token(&submit_password(app, EMAIL, PASSWORD).await)
}

async fn sign_in_with_code(app: &TestApp) -> String {
    read_token(&submit_code(app, &receive_code(app).await).await)
}

fn get_account(app: &TestApp, token: &str) -> TestRequest {
    app.server.get("/me").authorization_bearer(token)
}

fn read_token(response: &TestResponse) -> String {
    response.assert_status_ok();
    response.json::<Value>()["token"]
        .as_str()
        .unwrap()
        .to_owned()
}

pub fn count_status(responses: &[TestResponse], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status_code() == status)
        .count()
}
