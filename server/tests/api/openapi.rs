use axum::http::Method;
use elektrota_server::openapi::render_document;
use serde_json::Value;

#[test]
fn committed_document_matches_code() {
    assert!(
        include_str!("../../openapi.json") == render_document().unwrap(),
        "server/openapi.json is stale; run npm run generate:api"
    );
}

pub struct Operation {
    pub method: Method,
    /// The template, such as `/vehicles/{id}`.
    pub path: String,
    pub definition: Value,
}

pub fn parse_document() -> Value {
    serde_json::from_str(&render_document().unwrap()).unwrap()
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, item) in parse_document()["paths"].as_object().unwrap() {
        for (method, definition) in item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                definition: definition.clone(),
            });
        }
    }
    assert!(!operations.is_empty(), "the document has no operations");
    operations
}
