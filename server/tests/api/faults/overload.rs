use std::num::{NonZeroU32, NonZeroUsize};

use axum_test::{TestRequest, WsMessage};

use crate::accounts::{EMAIL, PASSWORD, request_code, submit_password};
use crate::support::{EventSocket, ProblemAssertions, SmtpMode, TestApp, wait_until};

async fn start_app_with_one_request_a_minute(trusted_proxies: &[&str]) -> TestApp {
    TestApp::start_with(|config| {
        config.rate_limit_per_minute = NonZeroU32::MIN;
        config.trusted_proxies = trusted_proxies
            .iter()
            .map(|text| text.parse().unwrap())
            .collect();
    })
    .await
}

fn get_models_as(app: &TestApp, forwarded_for: &str) -> TestRequest {
    app.server
        .get("/vehicle-models")
        .add_header("x-forwarded-for", forwarded_for)
}

#[tokio::test]
async fn limits_rate_whatever_an_untrusted_client_forwards() {
    let app = start_app_with_one_request_a_minute(&[]).await;
    get_models_as(&app, "192.0.2.1").await.assert_status_ok();

    let response = get_models_as(&app, "192.0.2.2").await;

    response.assert_problem(429, "rate_limited");
    response.assert_contains_header("retry-after");
}

#[tokio::test]
async fn limits_each_client_behind_trusted_proxy_separately() {
    let app = start_app_with_one_request_a_minute(&["127.0.0.1/32"]).await;

    get_models_as(&app, "192.0.2.1").await.assert_status_ok();
    get_models_as(&app, "192.0.2.2").await.assert_status_ok();
    get_models_as(&app, "192.0.2.1")
        .await
        .assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn limits_ipv6_network_as_one_client() {
    let app = start_app_with_one_request_a_minute(&["127.0.0.1/32"]).await;

    get_models_as(&app, "2001:db8::1").await.assert_status_ok();
    get_models_as(&app, "2001:db8::2")
        .await
        .assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn exempts_health_check_from_rate_limit() {
    let app = start_app_with_one_request_a_minute(&[]).await;

    app.server.get("/health").await.assert_status_ok();
    app.server.get("/health").await.assert_status_ok();
}

async fn start_app_at_sign_in_rate_limit() -> TestApp {
    let app =
        TestApp::start_with(|config| config.auth_rate_limit_per_minute = NonZeroU32::MIN).await;
    request_code(&app, "first@example.com")
        .await
        .assert_status_success();
    app
}

#[tokio::test]
async fn throttles_sign_in_per_client_across_addresses() {
    let app = start_app_at_sign_in_rate_limit().await;

    let code_response = request_code(&app, "second@example.com").await;
    let password_response = submit_password(&app, EMAIL, PASSWORD).await;

    code_response.assert_problem(429, "rate_limited");
    password_response.assert_problem(429, "rate_limited");
}

#[tokio::test]
async fn sign_in_rate_limit_leaves_other_routes_available() {
    let app = start_app_at_sign_in_rate_limit().await;

    app.server.get("/vehicle-models").await.assert_status_ok();
}

#[tokio::test]
async fn sheds_requests_above_concurrency_limit() {
    let app = TestApp::start_with(|config| {
        config.max_concurrent_requests = NonZeroUsize::MIN;
        config.smtp_timeout_ms = 600_000;
    })
    .await;
    app.smtp.set_mode(SmtpMode::Stall);
    let send_second_request = async {
        wait_until(async || app.smtp.get_attempt_count() == 1).await;
        app.server.get("/vehicle-models").await
    };

    let response = tokio::select! {
        _ = request_code(&app, EMAIL) => panic!("the stalled request finished first"),
        response = send_second_request => response,
    };

    response.assert_problem(503, "overloaded");
    response.assert_contains_header("retry-after");
}

#[tokio::test]
async fn ends_request_at_timeout() {
    let app = TestApp::start_with(|config| config.request_timeout_ms = 100).await;
    app.smtp.set_mode(SmtpMode::Stall);

    let response = request_code(&app, EMAIL).await;

    response.assert_problem(503, "timeout");
}

#[tokio::test]
async fn rejects_oversize_json_body() {
    let app = TestApp::start().await;

    let response = submit_password(&app, EMAIL, &"x".repeat(64 * 1024)).await;

    response.assert_problem(413, "payload_too_large");
}

#[tokio::test]
async fn refuses_sockets_above_connection_limit() {
    let app = TestApp::start_with(|config| config.max_websocket_connections = 1).await;
    let _first_socket = EventSocket::connect(&app).await;

    let response = app.server.get_websocket("/events").await;

    response.assert_problem(503, "overloaded");
}

#[tokio::test]
async fn closes_sockets_at_shutdown() {
    let app = TestApp::start().await;
    let EventSocket(mut socket) = EventSocket::connect(&app).await;

    app.state.events.close_sockets().await;

    assert_eq!(socket.receive_message().await, WsMessage::Close(None));
}

#[tokio::test]
async fn allows_only_listed_browser_origins() {
    let allowed_origin = "https://preview.example.com";
    let app = TestApp::start_with(|config| {
        config.cors_allowed_origins = vec![allowed_origin.parse().unwrap()]
    })
    .await;
    let get_from = |origin| app.server.get("/health").add_header("origin", origin);

    let allowed_response = get_from(allowed_origin).await;
    let other_response = get_from("https://other.example.com").await;

    allowed_response.assert_header("access-control-allow-origin", allowed_origin);
    assert!(!other_response.contains_header("access-control-allow-origin"));
}
