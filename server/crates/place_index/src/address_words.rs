//! Tolerance for the way in which postal addresses are written.

/// Address abbreviations that are not prefixes of the word they stand for.
const ABBREVIATIONS: [(&str, &str); 4] =
    [("cd", "cad"), ("sk", "sok"), ("blv", "bulv"), ("mh", "mah")];

/// Words of a postal address that OSM names usually omit. Their prefixes are optional too.
const OPTIONAL_WORDS: [&str; 4] = ["mahallesi", "koyu", "ilcesi", "no"];

/// A number after a word with one of these prefixes is a house number.
const HOUSE_NUMBER_MARKERS: [&str; 4] = ["no", "cad", "sok", "bulv"];

/// Expands abbreviations, and removes optional words and house numbers after the first word.
pub(crate) fn relax_words<'query>(words: &[&'query str]) -> Vec<&'query str> {
    let mut relaxed_words: Vec<&str> = Vec::new();
    let mut previous_word = "";
    for word in words {
        let word = ABBREVIATIONS
            .iter()
            .find(|(abbreviation, _)| abbreviation == word)
            .map_or(*word, |(_, expansion)| expansion);
        let is_house_number = word.starts_with(|character: char| character.is_ascii_digit())
            && HOUSE_NUMBER_MARKERS
                .iter()
                .any(|prefix| previous_word.starts_with(prefix));
        let is_optional = OPTIONAL_WORDS
            .iter()
            .any(|optional_word| optional_word.starts_with(word));
        if relaxed_words.is_empty() || !(is_house_number || is_optional) {
            relaxed_words.push(word);
        }
        previous_word = word;
    }
    relaxed_words
}
