//! Session tokens: JWTs signed with `JWT_SECRET`.

use anyhow::ensure;
use chrono::{DateTime, TimeDelta, Utc};
use entity::user;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::problem::{ApiResult, Problem};

const MIN_SECRET_BYTES: usize = 32;
pub const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(180);

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum SignInMethod {
    Password,
    Code,
}

#[derive(Serialize, Deserialize)]
pub struct Claims {
    pub sub: Uuid,
    pub iat: i64,
    pub exp: i64,
    /// The user's `token_version` at issue. Incrementing that column revokes the token.
    pub version: i32,
    pub method: SignInMethod,
}

impl Claims {
    /// Whether the token was issued to `user` and has not been revoked.
    pub fn belongs_to(&self, user: &user::Model) -> bool {
        self.sub == user.id && self.version == user.token_version
    }
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET has {} bytes, expected at least {MIN_SECRET_BYTES}",
            secret.len()
        );
        let mut validation = Validation::new(Algorithm::HS256);
        // `verify_token` compares `exp` with the injected clock instead.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn issue_token(
        &self,
        user: &user::Model,
        method: SignInMethod,
        now: DateTime<Utc>,
    ) -> ApiResult<String> {
        let claims = Claims {
            sub: user.id,
            iat: now.timestamp(),
            exp: (now + TOKEN_LIFETIME).timestamp(),
            version: user.token_version,
            method,
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(Problem::internal)
    }

    /// Returns the claims of a token that has a valid signature and has not expired.
    pub fn verify_token(&self, token: &str, now: DateTime<Utc>) -> Option<Claims> {
        let data = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        Some(data.ok()?.claims).filter(|claims| now.timestamp() < claims.exp)
    }
}
