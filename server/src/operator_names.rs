//! Display spelling of operator names, which registers list in arbitrary case.

use std::collections::HashMap;
use std::sync::LazyLock;

use text_folding::fold_text;

/// Words that the general rule would misspell: acronyms with a vowel, names that start with an
/// acronym, particles, and words whose `I` or capitals the register has wrong.
const FIXED_SPELLINGS: &str = "3A A.Ş. ECON EKA ENH ERC EV EVC GIOEV KES MYZCO RST TÜVTÜRK ZES \
    AOSTechnology FZYEnergy KRNEnerji Plug&Drive by ve Fortis Hızzlan Power Yakıt";

static SPELLINGS_BY_FOLDED_WORD: LazyLock<HashMap<String, &str>> = LazyLock::new(|| {
    let spellings = FIXED_SPELLINGS.split_whitespace();
    spellings.map(|word| (fold_text(word), word)).collect()
});

/// Capitalises each word of `name` that is entirely in upper or lower case.
pub fn format_operator_name(name: &str) -> String {
    let words = name.split_whitespace().map(|word| {
        let parts: Vec<_> = word
            .split('-')
            .map(|part| format_word(part, name))
            .collect();
        parts.join("-")
    });
    words.collect::<Vec<_>>().join(" ")
}

fn format_word(word: &str, name: &str) -> String {
    let folded = fold_text(word);
    if let Some(&spelling) = SPELLINGS_BY_FOLDED_WORD.get(&folded) {
        return spelling.to_owned();
    }
    if word.contains(char::is_uppercase) && word.contains(char::is_lowercase) {
        return word.to_owned();
    }
    if !folded.contains(['a', 'e', 'i', 'o', 'u', 'y']) {
        return word.to_uppercase();
    }
    let mut characters = word.chars();
    let initial = characters.next().map(|character| match character {
        'i' if !name.is_ascii() => "İ".to_owned(),
        _ => character.to_uppercase().to_string(),
    });
    let remainder = characters.map(|character| match character {
        'İ' => "i".to_owned(),
        'I' if name.contains(['İ', 'ı']) => "ı".to_owned(),
        _ => character.to_lowercase().to_string(),
    });
    initial.into_iter().chain(remainder).collect()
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
