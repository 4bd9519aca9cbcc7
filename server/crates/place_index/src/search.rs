//! Query evaluation: the most selective word supplies candidates, and the others filter them.

use std::cmp::{Ordering, Reverse};
use std::collections::BinaryHeap;
use std::ops::Range;

use geodesy::Coordinate;

use crate::address_words::relax_words;
use crate::index::{FixedCoordinate, PlaceIndex};
use crate::place::{Place, PlaceKind};
use crate::signature::PrefixSignature;
use crate::terms::{merge_postings, tokenize_text};

/// How many further candidates of the same kind are compared once `limit` results are found. It
/// bounds the time taken by words such as `sokak`, which match a large part of the index.
const MAX_RERANK_CANDIDATES: usize = 4096;

/// Where the words of a query are found.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum MatchScope {
    /// All in the name.
    Name,
    /// Some in the name, and the others in the description.
    NameAndDescription,
}

/// The sort key of a match; the lowest is the best.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct Rank {
    kind: PlaceKind,
    scope: MatchScope,
    is_partial_name: bool,
    population_class: Reverse<u8>,
    squared_distance: u64,
    place_id: u32,
}

struct Query<'query> {
    words: Vec<QueryWord<'query>>,
    signature: PrefixSignature,
    bias: Option<&'query LocationBias>,
    limit: usize,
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
    /// one must match the name. Larger kinds rank first; within a kind, a match in the name alone,
    /// then a complete name, then a larger population, then the distance from `bias`.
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
        let query = Query {
            words: words.iter().map(|word| self.resolve_word(word)).collect(),
            signature: PrefixSignature::from_words(words.iter().copied()),
            bias,
            limit,
        };
        let mut best_ranks = BinaryHeap::new();
        self.collect_matches(&query, MatchScope::Name, &mut best_ranks);
        if words.len() > 1 {
            self.collect_matches(&query, MatchScope::NameAndDescription, &mut best_ranks);
        }
        best_ranks.into_sorted_vec()
    }

    /// Adds the matches of one `scope` to `best_ranks`, which keeps the best `query.limit`.
    fn collect_matches(&self, query: &Query, scope: MatchScope, best_ranks: &mut BinaryHeap<Rank>) {
        let mut rerank_count = 0;
        for place_id in merge_postings(self.select_postings(&query.words, scope)) {
            let record = &self.records[place_id as usize];
            if !record.signature.may_match(query.signature) {
                continue;
            }
            let mut rank = Rank {
                kind: record.kind,
                scope,
                is_partial_name: false,
                population_class: Reverse(record.population_class),
                squared_distance: query
                    .bias
                    .map_or(0, |bias| bias.measure_squared_distance(record.coordinate)),
                place_id,
            };
            if best_ranks.len() == query.limit
                && let Some(worst_rank) = best_ranks.peek()
            {
                rerank_count += 1;
                let is_finished = match (rank.kind, scope).cmp(&(worst_rank.kind, worst_rank.scope))
                {
                    Ordering::Less => false,
                    // Without a bias or a population, ids already order by name length.
                    Ordering::Equal if query.bias.is_none() && record.population_class == 0 => true,
                    Ordering::Equal => rerank_count > MAX_RERANK_CANDIDATES,
                    Ordering::Greater => true,
                };
                if is_finished {
                    return;
                }
                if rank > *worst_rank {
                    continue;
                }
            }
            let name_terms = self.term_index.name_terms.get_row(place_id);
            let area_terms = self.term_index.area_terms.get_row(record.area_id);
            if find_match_scope(&query.words, name_terms, area_terms) == Some(scope) {
                rank.is_partial_name = !covers_name(&query.words, name_terms);
                best_ranks.push(rank);
                if best_ranks.len() > query.limit {
                    best_ranks.pop();
                }
            }
        }
    }

    fn resolve_word<'query>(&self, text: &'query str) -> QueryWord<'query> {
        let terms = &self.term_index.terms;
        let term_ids = terms.find_prefix_range(text);
        let exact_term_id = term_ids
            .clone()
            .next()
            .filter(|id| terms.get_row(*id) == text);
        QueryWord {
            text,
            term_ids,
            exact_term_id,
        }
    }

    /// The posting lists of the word with the fewest postings; together they contain every match.
    fn select_postings(&self, words: &[QueryWord], scope: MatchScope) -> Vec<&[u32]> {
        let index = &self.term_index;
        let get_area_term_ids = |word: &QueryWord| match scope {
            MatchScope::Name => 0..0,
            MatchScope::NameAndDescription => word.term_ids.clone(),
        };
        let Some(word) = words.iter().min_by_key(|word| {
            index.name_postings.count_ids(word.term_ids.clone())
                + index.area_postings.count_ids(get_area_term_ids(word))
        }) else {
            return Vec::new();
        };
        let mut postings: Vec<&[u32]> = match index.short_prefix_postings.get(word.text) {
            Some(place_ids) => vec![place_ids],
            None => word
                .term_ids
                .clone()
                .map(|id| index.name_postings.get_row(id))
                .collect(),
        };
        postings.extend(get_area_term_ids(word).map(|id| index.area_postings.get_row(id)));
        postings
    }
}

fn find_match_scope(
    words: &[QueryWord],
    name_terms: &[u32],
    area_terms: &[u32],
) -> Option<MatchScope> {
    let mut name_match_count = 0;
    for word in words {
        if word.matches_any(name_terms) {
            name_match_count += 1;
        } else if !word.matches_any(area_terms) {
            return None;
        }
    }
    match name_match_count {
        0 => None,
        count if count == words.len() => Some(MatchScope::Name),
        _ => Some(MatchScope::NameAndDescription),
    }
}

/// Whether `words` has every term of the name in full.
fn covers_name(words: &[QueryWord], name_terms: &[u32]) -> bool {
    name_terms
        .iter()
        .all(|id| words.iter().any(|word| word.exact_term_id == Some(*id)))
}
