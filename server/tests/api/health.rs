use serde_json::json;

use crate::support::{ProblemAssertions, TestApp};

#[tokio::test]
async fn returns_version_when_ready() {
    let app = TestApp::start().await;

    let health = app.get_json("/health").await;

    assert_eq!(health, json!({ "version": env!("CARGO_PKG_VERSION") }));
}

#[tokio::test]
async fn is_unavailable_without_routing_data() {
    let app = TestApp::start_custom(None, |_| {}).await;

    let response = app.server.get("/health").await;

    response.assert_problem(503, "service_unavailable");
}
