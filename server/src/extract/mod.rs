//! Request extractors that enforce the limits in a type's OpenAPI schema and reject with a
//! [`Problem`](crate::problem::Problem). utoipa recognises them by these exact names.

mod json;
mod keywords;
mod path;
mod query;
mod validation;

pub use json::Json;
pub use path::Path;
pub use query::Query;
pub use validation::{deserialize_value, require_text, validate_against_schema};
