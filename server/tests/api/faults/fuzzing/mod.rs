//! Seeded, schema-driven fuzzing of every operation in the OpenAPI document.

mod values;

use std::collections::BTreeMap;

use axum::http::Method;
use axum_test::{TestRequest, TestResponse};
use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};
use serde_json::{Value, json};
use uuid::Uuid;
use values::{generate_valid_value, list_edge_values, list_malformed_bodies, resolve_schema};

use crate::openapi::{Operation, list_operations, parse_document};
use crate::support::stations::build_station;
use crate::support::{Driver, PHOTO, TestApp};

const SEED: u64 = 20_270_110;
const RANDOM_CASE_COUNT: usize = 15;
const CORRUPT_PHOTO_COUNT: usize = 200;
const STATION_ID: &str = "S1";
/// These succeed only with a mailed code, a WebSocket handshake or a photo.
const PATHS_WITHOUT_VALID_CASE: [&str; 3] =
    ["/auth/code/verify", "/events", "/vehicles/{id}/photo"];

struct Field {
    /// `path`, `query` or `body`.
    location: String,
    name: String,
    schema: Value,
    is_required: bool,
}

/// The value of each field that is sent, by location and name.
type Case = BTreeMap<(String, String), Value>;

impl Field {
    fn get_key(&self) -> (String, String) {
        (self.location.clone(), self.name.clone())
    }
}

fn list_fields(document: &Value, Operation { definition, .. }: &Operation) -> Vec<Field> {
    let parameters = definition["parameters"].as_array().into_iter().flatten();
    let parameters = parameters.map(|parameter| Field {
        location: format_value(&parameter["in"]),
        name: format_value(&parameter["name"]),
        schema: resolve_schema(document, &parameter["schema"]).clone(),
        is_required: parameter["required"] == true,
    });
    let body = resolve_schema(
        document,
        &definition["requestBody"]["content"]["application/json"]["schema"],
    );
    let properties = body["properties"].as_object().into_iter().flatten();
    let properties = properties.map(|(name, schema)| Field {
        location: "body".into(),
        name: name.clone(),
        schema: resolve_schema(document, schema).clone(),
        is_required: body["required"]
            .as_array()
            .is_some_and(|names| names.contains(&json!(name))),
    });
    parameters.chain(properties).collect()
}

fn format_value(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

struct Fuzzer<'a> {
    driver: Driver<'a>,
    operation: Operation,
    rng: StdRng,
    success_count: usize,
}

impl Fuzzer<'_> {
    /// A case within the schema's limits, with real ids so that it reaches the handler's queries.
    fn generate_case(&mut self, fields: &[Field]) -> Case {
        let mut case = Case::new();
        for field in fields {
            let random_id = Uuid::from_u128(self.rng.random());
            let value = match field.name.as_str() {
                _ if !field.is_required && self.rng.random() => continue,
                "id" if self.operation.path.starts_with("/stations/") => json!(STATION_ID),
                "id" if !self.operation.path.starts_with("/vehicles/") => json!(random_id),
                "id" | "vehicleId" => json!(self.driver.vehicle_id),
                "modelId" => json!(self.driver.model_id),
                "email" => json!(format!("{random_id}@example.com")),
                "from" => json!("41.001,29"),
                "to" => json!("41.008,29"),
                _ => generate_valid_value(&field.schema, &mut self.rng),
            };
            case.insert(field.get_key(), value);
        }
        case
    }

    fn build_request(&self, case: &Case) -> TestRequest {
        let mut path = self.operation.path.clone();
        let mut query = form_urlencoded::Serializer::new(String::new());
        let mut body = json!({});
        for ((location, name), value) in case {
            match location.as_str() {
                "body" => body[name] = value.clone(),
                "query" => drop(query.append_pair(name, &format_value(value))),
                _ => {
                    let segment: String =
                        form_urlencoded::byte_serialize(format_value(value).as_bytes()).collect();
                    path = path.replace(&format!("{{{name}}}"), &segment);
                }
            }
        }
        let url = format!("{path}?{}", query.finish());
        let request = self
            .driver
            .app
            .server
            .method(self.operation.method.clone(), &url)
            .authorization_bearer(&self.driver.user.token);
        match self.operation.definition.get("requestBody") {
            Some(_) => request.json(&body),
            None => request,
        }
    }

    async fn send_request(&mut self, request: TestRequest, description: &str) {
        let response = request.await;
        assert_success_or_client_problem(&response, description);
        if response.status_code().is_success() {
            self.success_count += 1;
            // Deleting the account or changing its password revokes the token.
            if self.operation.path.starts_with("/me") && self.operation.method != Method::GET {
                self.driver.user = self.driver.app.create_editor().await;
            }
        }
    }

    async fn send_cases(&mut self, fields: &[Field]) {
        let mut cases: Vec<_> = (0..RANDOM_CASE_COUNT)
            .map(|_| self.generate_case(fields))
            .collect();
        for field in fields {
            for value in list_edge_values(&field.schema) {
                let mut case = self.generate_case(fields);
                case.insert(field.get_key(), value);
                cases.push(case);
            }
        }
        for case in &cases {
            self.send_request(self.build_request(case), &format!("{case:?}"))
                .await;
        }
        if self.operation.definition.get("requestBody").is_some() {
            for (index, body) in list_malformed_bodies().into_iter().enumerate() {
                let request = self.build_request(&cases[0]).bytes(body.into());
                self.send_request(request, &format!("malformed body {index}"))
                    .await;
            }
        }
    }
}

/// The server turns a panic into a 500, so this also detects panics.
fn assert_success_or_client_problem(response: &TestResponse, description: &str) {
    let status = response.status_code();
    let is_problem =
        || response.maybe_content_type().as_deref() == Some("application/problem+json");
    assert!(
        status.is_success() || (status.is_client_error() && is_problem()),
        "{} {} with {description} gave {status}: {}",
        response.request_method(),
        response.request_url().path(),
        response.text()
    );
}

async fn fuzz_operations(methods: &[Method]) {
    let app = TestApp::start().await;
    app.insert_stations([build_station(STATION_ID, 41.005, 29.0)])
        .await;
    let document = parse_document();
    let mut operations = list_operations();
    operations.retain(|operation| methods.contains(&operation.method));

    for operation in operations {
        let fields = list_fields(&document, &operation);
        let mut fuzzer = Fuzzer {
            driver: Driver::create_for(&app, app.create_editor().await).await,
            operation,
            rng: StdRng::seed_from_u64(SEED),
            success_count: 0,
        };
        fuzzer.send_cases(&fields).await;

        let Operation { method, path, .. } = fuzzer.operation;
        assert!(
            fuzzer.success_count > 0 || PATHS_WITHOUT_VALID_CASE.contains(&path.as_str()),
            "no generated case of {method} {path} succeeded"
        );
    }
}

#[tokio::test]
async fn no_read_causes_server_error() {
    fuzz_operations(&[Method::GET]).await;
}

#[tokio::test]
async fn no_put_causes_server_error() {
    fuzz_operations(&[Method::PUT]).await;
}

#[tokio::test]
async fn no_post_or_delete_causes_server_error() {
    fuzz_operations(&[Method::POST, Method::DELETE]).await;
}

#[tokio::test]
async fn no_corrupt_jpeg_causes_server_error() {
    let app = TestApp::start().await;
    let driver = Driver::create(&app).await;
    let mut rng = StdRng::seed_from_u64(SEED);

    for _ in 0..CORRUPT_PHOTO_COUNT {
        let mut photo = PHOTO.to_vec();
        for _ in 0..rng.random_range(1..=4) {
            photo[rng.random_range(2..PHOTO.len())] = rng.random();
        }
        let response = driver.upload_photo(&driver.get_photo_path(), &photo).await;

        assert_success_or_client_problem(&response, &format!("{photo:02X?}"));
    }
}
