//! Display spelling of operator names, which registers list in arbitrary case.

use std::collections::HashMap;
use std::sync::LazyLock;

use text_folding::fold_text;

use crate::title_case::format_title_case;

/// Words that `format_title_case` would misspell: acronyms, names that start with one, particles,
/// lower-case initials, and words whose capitals the register has wrong.
const FIXED_SPELLINGS: &str = "3A ECON EKA EV GIOEV KES MYZCO RHG RST TÜVTÜRK \
    AOSTechnology FZYEnergy KRNEnerji Plug&Drive by ve E İ Power";

static SPELLINGS_BY_FOLDED_WORD: LazyLock<HashMap<String, &str>> = LazyLock::new(|| {
    let spellings = FIXED_SPELLINGS.split_whitespace();
    spellings.map(|word| (fold_text(word), word)).collect()
});

/// Writes `name` in title case, apart from the words of `FIXED_SPELLINGS`.
pub fn format_operator_name(name: &str) -> String {
    let words = name.split_whitespace().map(|word| {
        let parts: Vec<_> = word.split('-').map(format_word).collect();
        parts.join("-")
    });
    words.collect::<Vec<_>>().join(" ")
}

fn format_word(word: &str) -> String {
    match SPELLINGS_BY_FOLDED_WORD.get(&fold_text(word)) {
        Some(spelling) => spelling.to_string(),
        None => format_title_case(word),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn capitalises_single_case_words() {
        assert_eq!(format_operator_name("eşarj"), "Eşarj");
        assert_eq!(format_operator_name("i-şarj"), "İ-Şarj");
        assert_eq!(format_operator_name("AKSA  ŞARJ"), "Aksa Şarj");
    }

    #[test]
    fn retains_mixed_case_words() {
        assert_eq!(format_operator_name("otoWATT"), "otoWATT");
    }

    #[test]
    fn writes_acronyms_in_upper_case() {
        assert_eq!(format_operator_name("zes"), "ZES");
        assert_eq!(format_operator_name("MKS-ŞARJ"), "MKS-Şarj");
    }

    #[test]
    fn prefers_fixed_spelling_to_registered_capitals() {
        assert_eq!(format_operator_name("e-POwer"), "E-Power");
        assert_eq!(format_operator_name("AOSTECHNOLOGY"), "AOSTechnology");
    }

    #[test]
    fn uses_dotless_i_only_in_turkish_names() {
        assert_eq!(format_operator_name("PİRİM GIDA"), "Pirim Gıda");
        assert_eq!(format_operator_name("EN YAKIT"), "En Yakıt");
        assert_eq!(format_operator_name("MAGIC LINE"), "Magic Line");
    }
}
