//! Reads an import file as text.

use std::path::Path;

use anyhow::{Context, Result, ensure};

/// Reads Unicode text without its byte-order mark.
pub fn read_text_file(path: &Path) -> Result<String> {
    let bytes = std::fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
    let (text, _, has_invalid_bytes) = encoding_rs::UTF_8.decode(&bytes);
    ensure!(
        !has_invalid_bytes && !text.contains('\0'),
        "{} is not UTF-8 text; save it as UTF-8 (in Excel, as \"CSV UTF-8\")",
        path.display()
    );
    Ok(text.into_owned())
}
