//! Display spelling of operator names, which registers list in arbitrary case.

/// Words that the general rule would misspell: acronyms with a vowel, a conjunction, and words
/// whose `I` belongs to another language than the rest of the name suggests.
const FIXED_SPELLINGS: [&str; 12] = [
    "A.Ş.", "EKA", "ENH", "ERC", "EV", "EVC", "KES", "ZES", "ve", "Fortis", "Hızzlan", "Yakıt",
];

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
    let folded = text_folding::fold_text(word);
    let mut fixed_spellings = FIXED_SPELLINGS.into_iter();
    if let Some(spelling) = fixed_spellings.find(|fixed| text_folding::fold_text(fixed) == folded) {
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
    fn uses_dotless_i_only_in_turkish_names() {
        assert_eq!(format_operator_name("PİRİM GIDA"), "Pirim Gıda");
        assert_eq!(format_operator_name("EN YAKIT"), "En Yakıt");
        assert_eq!(format_operator_name("MAGIC LINE"), "Magic Line");
    }
}
