//! Enforces the JSON Schema limits that utoipa derives, so that each limit is declared once: in a
//! `#[schema(..)]` or `#[param(..)]` attribute.
//!
//! A general JSON Schema library would still need the mapping to `FieldErrorCode` and the checks for
//! PostgreSQL, and an attribute-based one would repeat each limit. The test
//! `schemas_use_only_enforced_keywords` fails if a schema gains a keyword that is not enforced.

use std::any::TypeId;
use std::collections::BTreeMap;
use std::sync::{Arc, PoisonError, RwLock};

use serde::de::DeserializeOwned;
use serde_json::{Map, Value, json};
use utoipa::ToSchema;

use super::keywords::{Violation, check_value, has_type};
use crate::problem::{ApiResult, FieldError, FieldErrorCode as Code, Problem};

/// Checks `value` against the schema of `T`, and reports every invalid field.
pub fn validate_against_schema<T: ToSchema + 'static>(
    value: &Value,
) -> Result<(), Vec<FieldError>> {
    let schema = get_cached_schema::<T>(|| {
        let mut referenced_schemas = Vec::new();
        T::schemas(&mut referenced_schemas);
        let mut schema = json!(T::schema());
        schema["components"] = json!({ "schemas": BTreeMap::from_iter(referenced_schemas) });
        schema
    });
    validate_value(value, &schema)
}

/// Trims `text`, and rejects it if nothing remains.
pub fn require_text(field: &str, text: &str) -> ApiResult<String> {
    match text.trim() {
        "" => Err(Problem::invalid_field(
            field,
            Code::Required,
            format!("{field} must not be blank"),
        )),
        trimmed_text => Ok(trimmed_text.to_owned()),
    }
}

pub(super) fn get_cached_schema<Key: 'static>(build_schema: fn() -> Value) -> Arc<Value> {
    static CACHE: RwLock<BTreeMap<TypeId, Arc<Value>>> = RwLock::new(BTreeMap::new());

    let key = TypeId::of::<Key>();
    if let Some(schema) = CACHE
        .read()
        .unwrap_or_else(PoisonError::into_inner)
        .get(&key)
    {
        return schema.clone();
    }
    let mut cache = CACHE.write().unwrap_or_else(PoisonError::into_inner);
    cache.entry(key).or_insert(Arc::new(build_schema())).clone()
}

/// Deserialises `value`, and names the field that fails.
pub fn deserialize_value<T: DeserializeOwned>(value: Value) -> ApiResult<T> {
    serde_path_to_error::deserialize(value).map_err(|error| {
        Problem::invalid_field(
            &error.path().to_string(),
            Code::InvalidFormat,
            error.to_string(),
        )
    })
}

pub(super) fn validate_value(value: &Value, root_schema: &Value) -> Result<(), Vec<FieldError>> {
    let mut validator = Validator {
        root_schema,
        errors: Vec::new(),
    };
    validator.visit_value("", value, root_schema);
    if validator.errors.is_empty() {
        Ok(())
    } else {
        Err(validator.errors)
    }
}

struct Validator<'a> {
    root_schema: &'a Value,
    errors: Vec<FieldError>,
}

impl Validator<'_> {
    fn visit_value(&mut self, field: &str, value: &Value, schema: &Value) {
        if let Some(reference) = schema["$ref"].as_str() {
            let target = self.root_schema.pointer(reference.trim_start_matches('#'));
            return self.visit_value(field, value, target.unwrap_or(&Value::Null));
        }
        for part in list_items(&schema["allOf"]) {
            self.visit_value(field, value, part);
        }
        // utoipa writes `Option<T>` as `oneOf` null and `T`. serde decides all other unions.
        if let [first, second] = list_items(&schema["oneOf"]) {
            for (variant, other_variant) in [(first, second), (second, first)] {
                if has_type(other_variant, "null") && !value.is_null() {
                    self.visit_value(field, value, variant);
                }
            }
        }
        if let Err(violation) = check_value(value, schema) {
            return self.add_error(field, violation);
        }
        match value {
            Value::Object(object) => self.visit_properties(field, object, schema),
            Value::Array(items) => {
                // One error per array bounds the size of the response.
                let error_count = self.errors.len();
                for item in items {
                    self.visit_value(field, item, &schema["items"]);
                }
                self.errors.truncate(error_count + 1);
            }
            _ => {}
        }
    }

    fn visit_properties(&mut self, parent: &str, object: &Map<String, Value>, schema: &Value) {
        for (name, property_schema) in schema["properties"].as_object().into_iter().flatten() {
            let field = match parent {
                "" => name,
                _ => &format!("{parent}.{name}"),
            };
            match object.get(name) {
                Some(value) => self.visit_value(field, value, property_schema),
                None if list_items(&schema["required"])
                    .iter()
                    .any(|item| item == name) =>
                {
                    self.add_error(field, (Code::Required, "is required".into()));
                }
                None => {}
            }
        }
    }

    fn add_error(&mut self, field: &str, (code, requirement): Violation) {
        let message = format!("{field} {requirement}");
        self.errors.push(FieldError::new(field, code, message));
    }
}

fn list_items(array: &Value) -> &[Value] {
    array.as_array().map_or(&[], Vec::as_slice)
}
