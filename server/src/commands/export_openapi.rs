use std::io::{Write, stdout};

use crate::openapi::render_document;

pub fn print_document() -> anyhow::Result<()> {
    Ok(stdout().write_all(render_document()?.as_bytes())?)
}
