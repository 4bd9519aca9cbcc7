//! The API's one error type, sent as an RFC 9457 problem document.

use std::fmt::Display;
use std::time::Duration;

use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use sea_orm::DbErr;
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::is_unavailable;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";
const DEFAULT_RETRY_DELAY: Duration = Duration::from_secs(2);

pub type ApiResult<T> = Result<T, Problem>;

/// Stable identifier of an error. Clients translate it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    ValidationFailed,
    Unauthorized,
    AccountDeleted,
    InvalidCredentials,
    InvalidCode,
    Forbidden,
    NotFound,
    RouteNotFound,
    MethodNotAllowed,
    RecordLimitReached,
    PayloadTooLarge,
    UnsupportedMediaType,
    InvalidPhoto,
    RateLimited,
    TooManyAttempts,
    ReportLimitReached,
    InternalError,
    Timeout,
    Overloaded,
    ServiceUnavailable,
    MailUnavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthorized
            | Self::AccountDeleted
            | Self::InvalidCredentials
            | Self::InvalidCode => StatusCode::UNAUTHORIZED,
            Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound | Self::RouteNotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::RecordLimitReached => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed | Self::InvalidPhoto => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited | Self::TooManyAttempts | Self::ReportLimitReached => {
                StatusCode::TOO_MANY_REQUESTS
            }
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Timeout | Self::Overloaded | Self::ServiceUnavailable | Self::MailUnavailable => {
                StatusCode::SERVICE_UNAVAILABLE
            }
        }
    }
}

/// Stable identifier of an error in one field. Clients translate it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    InvalidFormat,
    TooSmall,
    TooLarge,
    TooShort,
    TooLong,
    TooManyDecimals,
    FutureDate,
    NotFound,
    Duplicate,
    Incorrect,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// Name of the body property or query parameter.
    pub field: String,
    pub code: FieldErrorCode,
    pub message: String,
}

impl FieldError {
    pub fn new(field: &str, code: FieldErrorCode, message: impl Into<String>) -> Self {
        Self {
            field: field.to_owned(),
            code,
            message: message.into(),
        }
    }
}

/// An RFC 9457 problem document.
#[derive(Debug, Serialize, ToSchema)]
pub struct Problem {
    r#type: &'static str,
    title: &'static str,
    status: u16,
    pub code: ErrorCode,
    pub detail: String,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub errors: Vec<FieldError>,
    #[serde(skip)]
    retry_delay: Duration,
}

impl Problem {
    pub fn new(code: ErrorCode, detail: impl Into<String>) -> Self {
        let status = code.get_status();
        Self {
            r#type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code,
            detail: detail.into(),
            errors: Vec::new(),
            retry_delay: DEFAULT_RETRY_DELAY,
        }
    }

    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn invalid_field(field: &str, code: FieldErrorCode, message: impl Into<String>) -> Self {
        Self::invalid_fields(vec![FieldError::new(field, code, message)])
    }

    pub fn invalid_fields(errors: Vec<FieldError>) -> Self {
        let messages: Vec<&str> = errors.iter().map(|error| error.message.as_str()).collect();
        let problem = Self::new(ErrorCode::ValidationFailed, messages.join("; "));
        Self { errors, ..problem }
    }

    pub fn unauthorized() -> Self {
        let detail = "the bearer token is missing, invalid, expired or revoked";
        Self::new(ErrorCode::Unauthorized, detail)
    }

    pub fn overloaded() -> Self {
        Self::new(ErrorCode::Overloaded, "the server is at capacity")
    }

    /// Logs `cause`, which is never sent to the client.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(ErrorCode::InternalError, "internal server error")
    }

    /// Sets the `Retry-After` header of a 429 or 503 response.
    pub fn with_retry_after(mut self, retry_delay: Duration) -> Self {
        self.retry_delay = retry_delay;
        self
    }
}

impl Display for Problem {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter.write_str(&self.detail)
    }
}

impl std::error::Error for Problem {}

impl From<DbErr> for Problem {
    // `DbErr` is logged with `Display` only: its `Debug` output contains row values.
    fn from(error: DbErr) -> Self {
        if !is_unavailable(&error) {
            return Self::internal(error);
        }
        tracing::warn!(%error, "database unavailable");
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable")
    }
}

impl IntoResponse for Problem {
    fn into_response(self) -> Response {
        let status = self.code.get_status();
        let content_type = [(header::CONTENT_TYPE, PROBLEM_CONTENT_TYPE)];
        let mut response = (status, content_type, axum::Json(&self)).into_response();
        let headers = response.headers_mut();
        match status {
            StatusCode::TOO_MANY_REQUESTS | StatusCode::SERVICE_UNAVAILABLE => {
                let seconds = self.retry_delay.as_secs_f64().ceil().max(1.0) as u64;
                headers.insert(header::RETRY_AFTER, seconds.into());
            }
            StatusCode::UNAUTHORIZED => {
                headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
            }
            _ => {}
        }
        response
    }
}
