use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value, json};
use utoipa::IntoParams;
use utoipa::openapi::path::ParameterIn;

use super::keywords::has_type;
use super::validation::{deserialize_value, get_cached_schema, validate_value};
use crate::problem::Problem;

/// Query parameters, validated against the parameter schemas of `T`.
/// A `Vec` field collects every occurrence of its key.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned + IntoParams + 'static, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = Problem;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Problem> {
        let schema = get_cached_schema::<Self>(build_object_schema::<T>);
        let value = parse_query(parts.uri.query().unwrap_or_default(), &schema);
        validate_value(&value, &schema).map_err(Problem::invalid_fields)?;
        deserialize_value(value).map(Self)
    }
}

/// Describes the parameters of `T` as the properties of one object.
fn build_object_schema<T: IntoParams>() -> Value {
    let mut properties = Map::new();
    let mut required_names = Vec::new();
    for parameter in T::into_params(|| Some(ParameterIn::Query)) {
        if json!(parameter.required) == true {
            required_names.push(parameter.name.clone());
        }
        properties.insert(parameter.name, json!(parameter.schema));
    }
    json!({ "type": "object", "properties": properties, "required": required_names })
}

fn parse_query(query: &str, object_schema: &Value) -> Value {
    let mut object = Map::new();
    for (name, text) in form_urlencoded::parse(query.as_bytes()) {
        let Some(schema) = object_schema["properties"].get(name.as_ref()) else {
            continue;
        };
        if !has_type(schema, "array") {
            object.insert(name.into_owned(), parse_scalar(&text, schema));
        } else if let Value::Array(items) = object.entry(name).or_insert_with(|| json!([])) {
            items.push(parse_scalar(&text, &schema["items"]));
        }
    }
    Value::Object(object)
}

/// Text that is not of the schema's type, such as `NaN`, stays a string and fails validation.
fn parse_scalar(text: &str, schema: &Value) -> Value {
    let parsed_value = if has_type(schema, "integer") {
        text.parse::<i64>().ok().map(Value::from)
    } else if has_type(schema, "number") {
        let number = text.parse::<f64>().ok();
        number.filter(|number| number.is_finite()).map(Value::from)
    } else if has_type(schema, "boolean") {
        text.parse::<bool>().ok().map(Value::from)
    } else {
        None
    };
    parsed_value.unwrap_or_else(|| text.into())
}
