//! Turkish title case for names, which registers list in arbitrary case.

use std::collections::HashMap;
use std::sync::LazyLock;

const VOWELS: &str = "AEIİOÖUÜÂÎÛ";
const APOSTROPHES: [char; 2] = ['\'', '’'];
const MAX_ABBREVIATION_LENGTH: usize = 3;
const ENGLISH_LETTERS: [char; 3] = ['Q', 'W', 'X'];
const ENGLISH_ENDINGS: [&str; 4] = ["IC", "ICS", "ING", "IZE"];

/// Abbreviations that `is_abbreviation` misses, or that registers also list as `Avm`.
const ABBREVIATIONS: &str = "AC AOSB ASO AŞ ATO AVM BP DC DSİ GOP GYO İDO İGA İMES İOSB İSTOÇ İTOB \
    İTÜ MYO ODTÜ OSB PO PTT TED TEM TOBB TOKİ TŞOF TÜVTÜRK VIP ZES";

/// Words that stay in lower case.
const PARTICLES: &str = "and ile in of the ve";

/// Spellings of upper-case words that the rules would get wrong: particles, words that resemble an
/// abbreviation, and words whose `I` does not follow vowel harmony.
const IRREGULAR_SPELLINGS: &str = "by km ve \
    Alp Alt Apt Art Blu Cd Dr İbn İlk Inn İnş İst Ltd Mh Pro Sk Sky Spa Şti The Üst \
    Addis Alive Anthill Atlantis Babillon Big Capacity Capital Carmine Dumlupınar Fabrika Family \
    Fit Hadim Halimbey Hillstanbul İstanbul İstasyonu İzmir Kadir Mandarin Mandarins Mardin Marin \
    Marina Mavi Misafir Mithra Nidapark Oasis Pizza Radisson";

static ABBREVIATIONS_BY_KEY: LazyLock<HashMap<String, &str>> =
    LazyLock::new(|| index_words(ABBREVIATIONS));
static IRREGULAR_SPELLINGS_BY_KEY: LazyLock<HashMap<String, &str>> =
    LazyLock::new(|| index_words(IRREGULAR_SPELLINGS));

/// Capitalises each word of `text` that is entirely in upper or lower case. Abbreviations, single
/// letters and words with a digit keep their case.
pub fn format_title_case(text: &str) -> String {
    let segments = text.split_inclusive(is_separator).map(|segment| {
        let (word, separator) = segment.split_at(segment.trim_end_matches(is_separator).len());
        format_word(word) + separator
    });
    let formatted: String = segments.collect();
    // A particle at the start keeps its capital.
    if text.starts_with(char::is_uppercase) {
        uppercase_initial(&formatted)
    } else {
        formatted
    }
}

fn is_separator(character: char) -> bool {
    let is_punctuation = character.is_ascii_punctuation() || matches!(character, '–' | '—');
    character.is_whitespace() || (is_punctuation && !APOSTROPHES.contains(&character))
}

fn format_word(word: &str) -> String {
    let key = build_key(word);
    if let Some(abbreviation) = ABBREVIATIONS_BY_KEY.get(&key) {
        return abbreviation.to_string();
    }
    if word.chars().count() < 2 || word.contains(char::is_numeric) {
        return word.to_owned();
    }
    if !word.contains(char::is_lowercase) {
        return match IRREGULAR_SPELLINGS_BY_KEY.get(&key) {
            Some(spelling) => spelling.to_string(),
            None if is_abbreviation(word) => word.to_owned(),
            None => lowercase_after_initial(word),
        };
    }
    let is_particle = PARTICLES.split_whitespace().any(|entry| entry == word);
    if word.contains(char::is_uppercase) || is_particle || !key.contains(is_vowel) {
        return word.to_owned();
    }
    uppercase_initial(word)
}

fn index_words(words: &str) -> HashMap<String, &str> {
    let words = words.split_whitespace();
    words.map(|word| (build_key(word), word)).collect()
}

/// Ignores case and the dot of `İ`. Other diacritics remain, because `Aç` is not `AC`.
fn build_key(word: &str) -> String {
    word.to_uppercase().replace('İ', "I")
}

fn is_vowel(letter: char) -> bool {
    VOWELS.contains(letter)
}

/// Whether the upper-case `word` has no vowel (`TCDD`), or is short and has two adjacent consonants
/// (`OHT`).
fn is_abbreviation(word: &str) -> bool {
    let letters: Vec<char> = word.chars().collect();
    let has_adjacent_consonants = letters
        .windows(2)
        .any(|pair| !is_vowel(pair[0]) && !is_vowel(pair[1]));
    !word.contains(is_vowel)
        || (letters.len() <= MAX_ABBREVIATION_LENGTH && has_adjacent_consonants)
}

fn uppercase_initial(word: &str) -> String {
    let mut letters = word.chars();
    let initial = letters.next().map(|letter| match letter {
        'i' => 'İ',
        _ => letter,
    });
    initial
        .into_iter()
        .flat_map(char::to_uppercase)
        .chain(letters)
        .collect()
}

fn lowercase_after_initial(word: &str) -> String {
    let lowercase_i = if has_dotless_i(word) { 'ı' } else { 'i' };
    let mut letters = word.chars();
    let initial = letters.next();
    let remainder = letters.map(|letter| match letter {
        'İ' => 'i',
        'I' => lowercase_i,
        _ => letter,
    });
    initial
        .into_iter()
        .chain(remainder.flat_map(char::to_lowercase))
        .collect()
}

/// Whether `I` in the upper-case `word` stands for `ı`. It does in a word with a Turkish letter,
/// and where vowel harmony allows it: `AYDIN` and `GIDA`, but not `HILTON`, `CITY` or `CHARGING`.
fn has_dotless_i(word: &str) -> bool {
    let stem = word.split(APOSTROPHES).next().unwrap_or(word);
    let is_english = stem.contains(ENGLISH_LETTERS)
        || ENGLISH_ENDINGS.iter().any(|ending| stem.ends_with(ending));
    if is_english {
        return false;
    }
    if !stem.is_ascii() {
        return true;
    }
    let letters: Vec<char> = stem.chars().collect();
    let has_adjacent_vowel = letters
        .windows(2)
        .any(|pair| pair.contains(&'I') && is_vowel(pair[0]) && is_vowel(pair[1]));
    if has_adjacent_vowel {
        return false;
    }
    let vowels: Vec<char> = stem.chars().filter(|letter| is_vowel(*letter)).collect();
    let is_back_unrounded = |vowel: char| matches!(vowel, 'A' | 'I');
    match vowels[..] {
        // `TIP` and `YIL`, but not `HILL` or `KING`.
        ['I'] => letters.len() <= 3,
        ['I', second, ..] if !is_back_unrounded(second) => false,
        _ => vowels
            .windows(2)
            .all(|pair| pair[1] != 'I' || is_back_unrounded(pair[0])),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[track_caller]
    fn assert_unchanged(text: &str) {
        assert_eq!(format_title_case(text), text);
    }

    #[test]
    fn capitalises_upper_case_words() {
        assert_eq!(
            format_title_case("ANKARA ŞAŞMAZ OTO SANAYİ (GÜNEY)-2"),
            "Ankara Şaşmaz Oto Sanayi (Güney)-2"
        );
    }

    #[test]
    fn capitalises_lower_case_words() {
        assert_eq!(
            format_title_case("çatalca ilyas ılgaz"),
            "Çatalca İlyas Ilgaz"
        );
    }

    #[test]
    fn retains_mixed_case_words() {
        assert_unchanged("VoltUp otoWATT Zorlu Center");
    }

    #[test]
    fn retains_abbreviations() {
        assert_unchanged("AVM OSB DC AC BP A.Ş. TCDD OHT ODTÜ");
    }

    #[test]
    fn retains_codes_and_units() {
        assert_unchanged("D100 O-4 GB2-1 No:5/a 96.km 240 kW");
    }

    #[test]
    fn writes_listed_abbreviation_in_upper_case() {
        assert_eq!(format_title_case("Zorlu Avm osb"), "Zorlu AVM OSB");
    }

    #[test]
    fn writes_conjunction_in_lower_case() {
        assert_eq!(
            format_title_case("PİDE VE KEBAP ve Çay"),
            "Pide ve Kebap ve Çay"
        );
    }

    #[test]
    fn capitalises_particle_at_start() {
        assert_eq!(format_title_case("BY TOPÇU"), "By Topçu");
    }

    #[test]
    fn does_not_capitalise_suffix_after_apostrophe() {
        assert_eq!(format_title_case("DAYI'NIN KING’S"), "Dayı'nın King’s");
    }

    #[test]
    fn uses_dotless_i_in_turkish_words() {
        assert_eq!(
            format_title_case("BALIKESİR KAĞITHANE IĞDIR AYDIN GIDA OTOPARKI TIP"),
            "Balıkesir Kağıthane Iğdır Aydın Gıda Otoparkı Tıp"
        );
    }

    #[test]
    fn uses_listed_spelling_against_vowel_harmony() {
        assert_eq!(
            format_title_case("MANDARINS MISAFIR DUMLUPINAR"),
            "Mandarins Misafir Dumlupınar"
        );
    }

    #[test]
    fn uses_dotted_i_in_foreign_words() {
        assert_eq!(
            format_title_case("HILTON CITY RESIDENCE AIRPORT AXIS CHARGING RADISSON"),
            "Hilton City Residence Airport Axis Charging Radisson"
        );
    }
}
