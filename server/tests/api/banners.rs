use axum_test::TestResponse;
use serde_json::{Value, json};

use crate::support::json::{collect_property, merge_json};
use crate::support::{ProblemAssertions, TestApp};

async fn get_default_banner_path(app: &TestApp) -> String {
    let banners = app.get_json("/banners").await;
    format!("/banners/{}", banners[0]["id"].as_str().unwrap())
}

async fn replace_default_banner(app: &TestApp, overrides: Value) -> TestResponse {
    let defaults = json!({
        "titleTr": "Başlık", "titleEn": "Title", "bodyTr": "", "bodyEn": "", "active": true,
    });
    app.put_as_editor(
        &get_default_banner_path(app).await,
        merge_json(defaults, overrides),
    )
    .await
}

#[tokio::test]
async fn fresh_install_has_one_banner_for_route_planning() {
    let app = TestApp::start().await;

    let banners = app.get_json("/banners").await;

    assert_eq!(collect_property(&banners, "target"), ["route"]);
}

#[tokio::test]
async fn lists_updated_banner() {
    let app = TestApp::start().await;

    replace_default_banner(&app, json!({ "linkUrl": "https://example.com/şarj?a=1#b" })).await;

    let banners = app.get_json("/banners").await;
    assert_eq!(
        collect_property(&banners, "linkUrl"),
        ["https://example.com/şarj?a=1#b"]
    );
}

#[tokio::test]
async fn lists_inactive_banner_to_editors_only() {
    let app = TestApp::start().await;
    let editor = app.create_editor().await;

    replace_default_banner(&app, json!({ "active": false })).await;

    let editor_response = app
        .server
        .get("/banners")
        .authorization_bearer(editor.token)
        .await;
    assert_eq!(collect_property(&editor_response.json(), "active"), [false]);
    assert_eq!(app.get_json("/banners").await, json!([]));
}

#[tokio::test]
async fn rejects_link_without_https_scheme() {
    let app = TestApp::start().await;

    for link_url in ["http://example.com", "tel:112", "example.com", "https://"] {
        let response = replace_default_banner(&app, json!({ "linkUrl": link_url })).await;
        response.assert_field_error("linkUrl", "invalid_format");
    }
}

#[tokio::test]
async fn omits_deleted_banner() {
    let app = TestApp::start().await;

    app.delete_as_editor(&get_default_banner_path(&app).await)
        .await;

    assert_eq!(app.get_json("/banners").await, json!([]));
}
