//! Assembles the OpenAPI document from the routers.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use crate::events::{ClientMessage, LiveEvent};
use crate::problem::{PROBLEM_CONTENT_TYPE, Problem};
use crate::router::create_api_router;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Elektrota API",
        description = "Catalogue, route planning, charging stations and drivers' records."
    ),
    components(schemas(Problem, LiveEvent, ClientMessage))
)]
struct BaseDocument;

/// Returns the content of `openapi.json`.
pub fn render_document() -> serde_json::Result<String> {
    let mut document = BaseDocument::openapi().merge_from(create_api_router().into_openapi());
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", bearer_scheme);

    let problem_content = Content::new(Some(Ref::from_schema_name("Problem")));
    let problem_response = ResponseBuilder::new()
        .description("Problem document")
        .content(PROBLEM_CONTENT_TYPE, problem_content)
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".into(), problem_response.clone().into());
        }
    }
    Ok(document.to_pretty_json()? + "\n")
}
