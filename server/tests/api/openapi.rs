use elektrota_server::openapi::render_document;

#[test]
fn committed_document_matches_code() {
    assert!(
        include_str!("../../openapi.json") == render_document().unwrap(),
        "server/openapi.json is stale; run npm run generate:api"
    );
}
