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

/// Keywords that the extractors or serde enforce, then those that only describe.
const KNOWN_KEYWORDS: &str = "$ref allOf oneOf type format enum properties required items \
    minimum maximum exclusiveMinimum exclusiveMaximum multipleOf minLength maxLength minItems \
    maxItems description default example examples contentMediaType";

/// Returns the keywords of `schema` and of its subschemas.
fn list_keywords(schema: &Value) -> Vec<&str> {
    let properties = schema["properties"].as_object().into_iter().flatten();
    let variants = ["allOf", "oneOf"].map(|keyword| schema[keyword].as_array());
    let subschemas = properties
        .map(|(_, property)| property)
        .chain(variants.into_iter().flatten().flatten())
        .chain(schema.get("items"));
    schema
        .as_object()
        .unwrap()
        .keys()
        .map(String::as_str)
        .chain(subschemas.flat_map(list_keywords))
        .collect()
}

#[test]
fn schemas_use_only_enforced_keywords() {
    let (document, operations) = (parse_document(), list_operations());
    let parameter_schemas = operations
        .iter()
        .filter_map(|operation| operation.definition["parameters"].as_array())
        .flatten()
        .map(|parameter| &parameter["schema"]);
    let named_schemas = document["components"]["schemas"].as_object().unwrap();

    let mut keywords = named_schemas
        .values()
        .chain(parameter_schemas)
        .flat_map(list_keywords);

    let is_known = |keyword| KNOWN_KEYWORDS.split(' ').any(|known| known == keyword);
    assert_eq!(keywords.find(|keyword| !is_known(*keyword)), None);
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
