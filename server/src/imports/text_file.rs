//! Reads and normalises the text of an import file.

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

/// Collapses whitespace and control characters, of which PostgreSQL rejects NUL.
pub fn normalize_text(text: &str) -> String {
    let words = text.split(|character: char| character.is_whitespace() || character.is_control());
    let words: Vec<&str> = words.filter(|word| !word.is_empty()).collect();
    words.join(" ")
}
