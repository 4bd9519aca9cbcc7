//! Query evaluation: the most selective word supplies candidates, and the others filter them.

use std::cmp::Reverse;
use std::collections::BinaryHeap;
use std::collections::binary_heap::PeekMut;
use std::ops::Range;

use geodesy::Coordinate;

use crate::index::{FixedCoordinate, PlaceIndex};
use crate::place::{Place, PlaceKind};
use crate::terms::tokenize_text;

/// Address abbreviations that are not prefixes of the word they stand for.
const ABBREVIATIONS: [(&str, &str); 4] =
    [("cd", "cad"), ("sk", "sok"), ("blv", "bulv"), ("mh", "mah")];

/// Words of a postal address that OSM names usually omit. Their prefixes are optional too.
const OPTIONAL_WORDS: [&str; 4] = ["mahallesi", "koyu", "ilcesi", "no"];

/// How many further candidates of the same kind are compared once `limit` results are found. It
/// bounds the time taken by words such as `sokak`, which match a large part of the index.
const MAX_RERANK_CANDIDATES: usize = 4096;

/// The sort key of a match; the lowest is the best.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct Rank {
    kind: PlaceKind,
    is_partial_name: bool,
    population_class: Reverse<u8>,
    squared_distance: u64,
    place_id: u32,
}

struct QueryWord<'query> {
    text: &'query str,
    /// The terms that start with `text`.
    term_ids: Range<u32>,
    /// The term that equals `text`.
    exact_term_id: Option<u32>,
}

impl QueryWord<'_> {
    fn matches_any(&self, term_ids: &[u32]) -> bool {
        term_ids.iter().any(|id| self.term_ids.contains(id))
    }
}

/// An equirectangular approximation, which is sufficient for ordering places by distance.
struct LocationBias {
    origin: FixedCoordinate,
    lng_scale: f64,
}

impl LocationBias {
    fn new(origin: Coordinate) -> Self {
        Self {
            origin: origin.into(),
            lng_scale: origin.lat.to_radians().cos(),
        }
    }

    fn measure_squared_distance(&self, target: FixedCoordinate) -> u64 {
        let lat_delta = f64::from(target.lat.abs_diff(self.origin.lat));
        let lng_delta = f64::from(target.lng.abs_diff(self.origin.lng)) * self.lng_scale;
        (lat_delta * lat_delta + lng_delta * lng_delta) as u64
    }
}

impl PlaceIndex {
    /// Returns at most `limit` places, best first.
    ///
    /// Each word of `query` must be a prefix of a word in the name or the description, and at least
    /// one must match the name. Larger kinds rank first; within a kind, an exact name, then a larger
    /// population, then the distance from `bias`.
    pub fn search_places(
        &self,
        query: &str,
        bias: Option<Coordinate>,
        limit: usize,
    ) -> Vec<Place<'_>> {
        let tokens = tokenize_text(query);
        let bias = bias.map(LocationBias::new);
        let words: Vec<&str> = tokens.iter().map(String::as_str).collect();
        let mut ranks = self.rank_matches(&words, bias.as_ref(), limit);
        if ranks.is_empty() {
            let relaxed_words = relax_words(&words);
            if relaxed_words != words {
                ranks = self.rank_matches(&relaxed_words, bias.as_ref(), limit);
            }
        }
        ranks
            .into_iter()
            .map(|rank| self.get_place(rank.place_id))
            .collect()
    }

    fn rank_matches(&self, words: &[&str], bias: Option<&LocationBias>, limit: usize) -> Vec<Rank> {
        let words: Vec<_> = words.iter().map(|word| self.resolve_word(word)).collect();
        let mut best_ranks: BinaryHeap<Rank> = BinaryHeap::new();
        let mut rerank_count = 0;
        for place_id in merge_postings(self.select_postings(&words)) {
            let record = &self.records[place_id as usize];
            let mut rank = Rank {
                kind: record.kind,
                is_partial_name: false,
                population_class: Reverse(record.population_class),
                squared_distance: bias
                    .map_or(0, |bias| bias.measure_squared_distance(record.coordinate)),
                place_id,
            };
            if best_ranks.len() == limit {
                let Some(worst_rank) = best_ranks.peek() else {
                    break;
                };
                // Without a bias or a population, ids already order by name length, so no later
                // candidate is a closer match.
                let is_order_final = bias.is_none() && record.population_class == 0;
                rerank_count += 1;
                if rank.kind > worst_rank.kind
                    || is_order_final
                    || rerank_count > MAX_RERANK_CANDIDATES
                {
                    break;
                }
                if rank > *worst_rank {
                    continue;
                }
            }
            let name_terms = self.term_index.name_terms.get(place_id);
            let area_terms = self.term_index.area_terms.get(record.area_id);
            if matches_place(&words, name_terms, area_terms) {
                rank.is_partial_name = !covers_name(&words, name_terms);
                best_ranks.push(rank);
                if best_ranks.len() > limit {
                    best_ranks.pop();
                }
            }
        }
        best_ranks.into_sorted_vec()
    }

    fn resolve_word<'query>(&self, text: &'query str) -> QueryWord<'query> {
        let terms = &self.term_index.terms;
        let term_ids = terms.find_prefix_range(text);
        let exact_term_id = term_ids.clone().next().filter(|id| terms.get(*id) == text);
        QueryWord {
            text,
            term_ids,
            exact_term_id,
        }
    }

    /// The posting lists of the word with the fewest postings; together they contain every match.
    fn select_postings(&self, words: &[QueryWord]) -> Vec<&[u32]> {
        let index = &self.term_index;
        let Some(word) = words.iter().min_by_key(|word| {
            index.name_postings.count_ids(word.term_ids.clone())
                + index.area_postings.count_ids(word.term_ids.clone())
        }) else {
            return Vec::new();
        };
        let term_ids = word.term_ids.clone();
        let mut postings: Vec<&[u32]> = match index.short_prefix_postings.get(word.text) {
            Some(place_ids) => vec![place_ids],
            None => (term_ids.clone().map(|id| index.name_postings.get(id))).collect(),
        };
        if words.len() > 1 {
            postings.extend(term_ids.map(|id| index.area_postings.get(id)));
        }
        postings
    }
}

fn matches_place(words: &[QueryWord], name_terms: &[u32], area_terms: &[u32]) -> bool {
    words
        .iter()
        .all(|word| word.matches_any(name_terms) || word.matches_any(area_terms))
        && words.iter().any(|word| word.matches_any(name_terms))
}

/// Whether `words` has every term of the name in full.
fn covers_name(words: &[QueryWord], name_terms: &[u32]) -> bool {
    name_terms
        .iter()
        .all(|id| words.iter().any(|word| word.exact_term_id == Some(*id)))
}

/// Expands abbreviations, and removes optional words and house numbers after the first word.
fn relax_words<'query>(words: &[&'query str]) -> Vec<&'query str> {
    let mut relaxed_words: Vec<&str> = Vec::new();
    let mut previous_word = "";
    for word in words {
        let word = ABBREVIATIONS
            .iter()
            .find(|(abbreviation, _)| abbreviation == word)
            .map_or(*word, |(_, expansion)| expansion);
        let is_house_number = word.starts_with(|character: char| character.is_ascii_digit())
            && ["no", "cad", "sok", "bulv"]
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

/// The union of ascending `postings`, in ascending order.
fn merge_postings(mut postings: Vec<&[u32]>) -> impl Iterator<Item = u32> {
    let mut heads: BinaryHeap<_> = (postings.iter_mut().enumerate())
        .filter_map(|(list_index, list)| Some(Reverse((*list.split_off_first()?, list_index))))
        .collect();
    let mut previous_id = None;
    std::iter::from_fn(move || {
        let mut head = heads.peek_mut()?;
        let Reverse((place_id, list_index)) = *head;
        match postings[list_index].split_off_first() {
            Some(next_id) => *head = Reverse((*next_id, list_index)),
            None => drop(PeekMut::pop(head)),
        }
        Some(place_id)
    })
    .filter(move |place_id| previous_id.replace(*place_id) != Some(*place_id))
}
