//! Case- and diacritic-insensitive keys for Turkish names.

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Lowercases `text`, removes diacritics, maps `İ`, `I` and `ı` to `i`, and collapses whitespace.
pub fn fold_text(text: &str) -> String {
    let folded: String = text
        .nfkd()
        .filter(|character| !is_combining_mark(*character))
        .flat_map(char::to_lowercase)
        .map(|character| if character == 'ı' { 'i' } else { character })
        .collect();
    folded.split_whitespace().collect::<Vec<_>>().join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn folds_all_four_forms_of_i() {
        assert_eq!(fold_text("İIıi"), "iiii");
    }

    #[test]
    fn removes_diacritics() {
        assert_eq!(fold_text("Şanlıurfa Škoda"), "sanliurfa skoda");
    }

    #[test]
    fn collapses_whitespace() {
        assert_eq!(fold_text(" EN\u{a0} YAKIT "), "en yakit");
    }
}
