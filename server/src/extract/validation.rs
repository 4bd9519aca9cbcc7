//! Enforces the JSON Schema limits that utoipa derives, so that each limit is declared once: in a
//! `#[schema(..)]` or `#[param(..)]` attribute. It also rejects what PostgreSQL cannot store.

use std::any::TypeId;
use std::collections::BTreeMap;
use std::ops::RangeInclusive;
use std::sync::{Arc, PoisonError, RwLock};

use chrono::{Datelike, NaiveDate};
use rust_decimal::Decimal;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value, json};
use utoipa::ToSchema;

use crate::problem::{ApiResult, FieldError, FieldErrorCode as Code, Problem};

const YEAR_RANGE: RangeInclusive<i32> = 1900..=2200;

/// An error code, and the requirement that the value fails ("must be at least 1").
type Violation = (Code, String);
type Comparison = fn(&f64, &f64) -> bool;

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

pub(super) fn deserialize_value<T: DeserializeOwned>(value: Value) -> ApiResult<T> {
    serde_path_to_error::deserialize(value).map_err(|error| {
        Problem::invalid_field(
            &error.path().to_string(),
            Code::InvalidFormat,
            error.to_string(),
        )
    })
}

pub(super) fn has_type(schema: &Value, type_name: &str) -> bool {
    match &schema["type"] {
        Value::Array(type_names) => type_names.iter().any(|name| name == type_name),
        name => name == type_name,
    }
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

fn check_value(value: &Value, schema: &Value) -> Result<(), Violation> {
    check_type(value, schema)?;
    match value {
        Value::Number(number) => check_number(number.as_f64().unwrap_or(f64::MAX), schema),
        Value::String(text) => check_string(text, schema),
        Value::Array(items) => check_length(items.len(), schema, "minItems", "maxItems", "items"),
        _ => Ok(()),
    }
}

fn check_type(value: &Value, schema: &Value) -> Result<(), Violation> {
    let type_name = match value {
        Value::Null => "null",
        Value::Bool(_) => "boolean",
        Value::Number(number) if !number.is_f64() && has_type(schema, "integer") => "integer",
        Value::Number(_) => "number",
        Value::String(_) => "string",
        Value::Array(_) => "array",
        Value::Object(_) => "object",
    };
    match &schema["type"] {
        expected_type if expected_type.is_null() || has_type(schema, type_name) => Ok(()),
        _ if value.is_null() => Err((Code::Required, "must not be null".into())),
        expected_type => Err((
            Code::InvalidFormat,
            format!("must have type {expected_type}"),
        )),
    }
}

fn check_number(number: f64, schema: &Value) -> Result<(), Violation> {
    let bounds: [(_, Comparison, _, _); 4] = [
        ("minimum", f64::ge, Code::TooSmall, "at least"),
        ("exclusiveMinimum", f64::gt, Code::TooSmall, "above"),
        ("maximum", f64::le, Code::TooLarge, "at most"),
        ("exclusiveMaximum", f64::lt, Code::TooLarge, "below"),
    ];
    for (keyword, is_within, code, relation) in bounds {
        if let Some(bound) = schema[keyword].as_f64()
            && !is_within(&number, &bound)
        {
            return Err((code, format!("must be {relation} {bound}")));
        }
    }
    match schema["multipleOf"].as_f64() {
        Some(step) if !is_multiple(number, step) => Err((
            Code::TooManyDecimals,
            format!("must be a multiple of {step}"),
        )),
        _ => Ok(()),
    }
}

/// Divides in decimal, because 572.69 is not a multiple of 0.01 in binary floating point.
fn is_multiple(number: f64, step: f64) -> bool {
    let to_decimal = |number: f64| Decimal::from_str_exact(&number.to_string()).ok();
    to_decimal(number)
        .zip(to_decimal(step))
        .and_then(|(number, step)| number.checked_rem(step))
        .is_some_and(|remainder| remainder.is_zero())
}

fn check_string(text: &str, schema: &Value) -> Result<(), Violation> {
    if text.contains('\0') {
        let requirement = "must not contain a NUL character";
        return Err((Code::InvalidFormat, requirement.into()));
    }
    let is_date =
        || (text.parse::<NaiveDate>()).is_ok_and(|date| YEAR_RANGE.contains(&date.year()));
    if schema["format"] == "date" && !is_date() {
        let requirement = format!("must be a YYYY-MM-DD date with a year in {YEAR_RANGE:?}");
        return Err((Code::InvalidFormat, requirement));
    }
    let length = text.chars().count();
    check_length(length, schema, "minLength", "maxLength", "characters")
}

fn check_length(
    length: usize,
    schema: &Value,
    minimum_keyword: &str,
    maximum_keyword: &str,
    unit: &str,
) -> Result<(), Violation> {
    let minimum = schema[minimum_keyword].as_u64().unwrap_or(0);
    let maximum = schema[maximum_keyword].as_u64().unwrap_or(u64::MAX);
    if (length as u64) < minimum {
        Err((
            Code::TooShort,
            format!("must have at least {minimum} {unit}"),
        ))
    } else if length as u64 > maximum {
        Err((Code::TooLong, format!("must have at most {maximum} {unit}")))
    } else {
        Ok(())
    }
}
