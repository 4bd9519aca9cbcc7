//! Values for a field, derived from its JSON Schema.

use rand::Rng;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use serde_json::{Value, json};

/// Follows `$ref`, and unwraps the `oneOf` of an optional reference.
pub fn resolve_schema<'a>(document: &'a Value, schema: &'a Value) -> &'a Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return document.pointer(reference.trim_start_matches('#')).unwrap();
    }
    let mut variants = schema["oneOf"].as_array().into_iter().flatten();
    match variants.find(|variant| variant["type"] != "null") {
        Some(variant) => resolve_schema(document, variant),
        None => schema,
    }
}

/// A random value within the limits of `schema`.
pub fn generate_valid_value(schema: &Value, rng: &mut StdRng) -> Value {
    if let Some(variants) = schema["enum"].as_array() {
        return variants.choose(rng).unwrap().clone();
    }
    let type_name = schema["type"].as_str().or(schema["type"][0].as_str());
    match type_name.unwrap() {
        "boolean" => json!(rng.random::<bool>()),
        "array" => json!([generate_valid_value(&schema["items"], rng)]),
        "integer" | "number" => {
            let minimum = schema["minimum"].as_f64().unwrap_or(1.0).ceil() as i64;
            let maximum = schema["maximum"]
                .as_f64()
                .expect("a number needs a maximum") as i64;
            json!(rng.random_range(minimum..=maximum))
        }
        _ if schema["format"] == "date" => json!("2027-01-10"),
        _ => {
            let length = schema["minLength"].as_u64().unwrap_or(0).max(3);
            json!(
                (0..length)
                    .map(|_| rng.random_range('a'..='z'))
                    .collect::<String>()
            )
        }
    }
}

/// Values at and beyond the limits of `schema`, and values that parsers and databases mishandle.
pub fn list_edge_values(schema: &Value) -> Vec<Value> {
    let mut values = vec![
        json!(null),
        json!([{}]),
        json!(""),
        json!("a\0b"),
        json!("NaN"),
        json!(-1),
        json!(1e308),
    ];
    for keyword in ["minimum", "exclusiveMinimum", "maximum"] {
        if let Some(bound) = schema[keyword].as_f64() {
            values.extend([
                schema[keyword].clone(),
                json!(bound - 1e-9),
                json!(bound + 1e-9),
            ]);
        }
    }
    if schema.get("maximum").is_some() {
        values.extend([
            json!(5e-324),
            json!(u64::MAX),
            json!(i64::MIN),
            json!("-inf"),
        ]);
    } else if schema["format"] == "date" {
        values
            .extend(["1900-01-01", "0000-01-01", "+262142-12-31", "-5000-01-01"].map(Value::from));
    } else {
        let max_length = schema["maxLength"].as_u64().unwrap_or(2000) as usize;
        values.extend([max_length, max_length + 1].map(|length| json!("🔌".repeat(length))));
        values
            .extend([" ", "İı\u{307}%_\\'\"\r\n", "NaN,inf", "90,180", "1e999,0"].map(Value::from));
    }
    values
}

/// Request bodies that are not a JSON object of acceptable size.
pub fn list_malformed_bodies() -> Vec<Vec<u8>> {
    vec![
        Vec::new(),
        b"[]".to_vec(),
        b"{\"a\":".to_vec(),
        b"{\"a\":NaN}".to_vec(),
        b"{\"a\":1e999}".to_vec(),
        b"{\"a\":\"\\ud800\"}".to_vec(),
        b"{\"a\":\"\xFF\"}".to_vec(),
        b"[".repeat(30_000),
        b"{\"a\":".repeat(10_000),
        b" ".repeat(70_000),
    ]
}
