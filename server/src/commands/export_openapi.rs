use std::io::{Write, stdout};

use crate::openapi::render_document;

pub fn run() -> anyhow::Result<()> {
    Ok(stdout().write_all(render_document()?.as_bytes())?)
}
