use axum::http::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp};

fn list_editor_routes() -> impl Iterator<Item = (Method, String)> {
    ["vehicle-models", "tariffs", "banners"]
        .into_iter()
        .flat_map(|resource| {
            [Method::PUT, Method::DELETE]
                .map(|method| (method, format!("/{resource}/{}", Uuid::new_v4())))
        })
}

#[tokio::test]
async fn rejects_guest_on_every_editor_route() {
    let app = TestApp::start().await;

    for (method, path) in list_editor_routes() {
        let response = app.server.method(method, &path).json(&json!({})).await;
        response.assert_problem(401, "unauthorized");
    }
}

#[tokio::test]
async fn rejects_non_editor_on_every_editor_route() {
    let app = TestApp::start().await;
    let driver = app.create_driver().await;

    for (method, path) in list_editor_routes() {
        let request = app
            .server
            .method(method, &path)
            .authorization_bearer(&driver.token);
        request
            .json(&json!({}))
            .await
            .assert_problem(403, "forbidden");
    }
}
