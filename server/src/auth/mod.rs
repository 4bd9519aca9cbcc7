//! Sign-in, session tokens and access checks.

mod extractors;
pub mod token;

pub use extractors::{AuthenticatedUser, EditorUser, Session, authenticate_token};
