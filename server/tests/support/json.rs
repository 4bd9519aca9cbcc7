use serde_json::Value;

/// Returns the object `defaults` with the properties of `overrides`.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}

/// Returns the property `name` of each item of `array`.
pub fn collect_property(array: &Value, name: &str) -> Vec<Value> {
    let items = array.as_array().unwrap().iter();
    items.map(|item| item[name].clone()).collect()
}
