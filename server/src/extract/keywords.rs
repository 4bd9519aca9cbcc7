//! Checks one value against the keywords of its schema, and rejects what PostgreSQL cannot store.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use rust_decimal::Decimal;
use serde_json::Value;

use crate::problem::FieldErrorCode as Code;

const YEAR_RANGE: RangeInclusive<i32> = 1900..=2200;

/// An error code, and the requirement that the value fails ("must be at least 1").
pub(super) type Violation = (Code, String);
type Comparison = fn(&f64, &f64) -> bool;

pub(super) fn has_type(schema: &Value, type_name: &str) -> bool {
    match &schema["type"] {
        Value::Array(type_names) => type_names.iter().any(|name| name == type_name),
        name => name == type_name,
    }
}

pub(super) fn check_value(value: &Value, schema: &Value) -> Result<(), Violation> {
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
    let is_date = || {
        text.parse::<NaiveDate>()
            .is_ok_and(|date| YEAR_RANGE.contains(&date.year()))
    };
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
