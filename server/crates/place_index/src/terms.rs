//! The inverted index from folded words (terms) to place ids.

use std::cmp::Reverse;
use std::collections::binary_heap::PeekMut;
use std::collections::{BTreeMap, BinaryHeap, HashMap};

use serde::{Deserialize, Serialize};
use text_folding::fold_text;

use crate::tables::{IdTable, StringTable};

/// Prefixes of up to this many characters match too many terms to merge per query, so each has a
/// precomputed posting list.
const SHORT_PREFIX_LENGTH: usize = 2;

/// Splits `text` into folded words. An apostrophe does not end a word: `McDonald's` is one term.
pub(crate) fn tokenize_text(text: &str) -> Vec<String> {
    fold_text(text)
        .replace(['\'', '’'], "")
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

/// Term ids follow alphabetical order, so the terms with a given prefix form a range of ids.
/// Posting lists hold place ids in ascending order.
#[derive(Debug, Default, Serialize, Deserialize)]
pub(crate) struct TermIndex {
    pub terms: StringTable,
    /// Term ids by place id.
    pub name_terms: IdTable,
    /// Term ids by area id.
    pub area_terms: IdTable,
    /// By term id, the places whose name has the term.
    pub name_postings: IdTable,
    /// By term id, the places whose description has the term.
    pub area_postings: IdTable,
    /// By prefix, the places whose name has a term with that prefix.
    pub short_prefix_postings: BTreeMap<String, Vec<u32>>,
}

impl TermIndex {
    /// `area_ids` gives each place's row in `descriptions`.
    pub fn build(names: &StringTable, descriptions: &StringTable, area_ids: &[u32]) -> Self {
        let mut provisional_ids = HashMap::new();
        let mut name_terms = tokenize_rows(names, &mut provisional_ids);
        let mut area_terms = tokenize_rows(descriptions, &mut provisional_ids);
        let (terms, sorted_ids) = sort_terms(provisional_ids);
        name_terms.remap_ids(&sorted_ids);
        area_terms.remap_ids(&sorted_ids);

        let place_ids = 0..names.count_rows();
        let name_rows = place_ids.map(|place_id| name_terms.get_row(place_id));
        let area_rows = area_ids.iter().map(|area_id| area_terms.get_row(*area_id));
        let name_postings = invert_rows(name_rows, terms.count_rows());
        let area_postings = invert_rows(area_rows, terms.count_rows());
        Self {
            short_prefix_postings: merge_short_prefixes(&terms, &name_postings),
            terms,
            name_terms,
            area_terms,
            name_postings,
            area_postings,
        }
    }
}

fn tokenize_rows(rows: &StringTable, term_ids: &mut HashMap<String, u32>) -> IdTable {
    let mut table = IdTable::default();
    for row in 0..rows.count_rows() {
        table.push_row(tokenize_text(rows.get_row(row)).into_iter().map(|term| {
            let next_id = term_ids.len() as u32;
            *term_ids.entry(term).or_insert(next_id)
        }));
    }
    table
}

/// Returns the sorted terms and, by provisional id, each term's position among them.
fn sort_terms(provisional_ids: HashMap<String, u32>) -> (StringTable, Vec<u32>) {
    let mut entries: Vec<_> = provisional_ids.into_iter().collect();
    entries.sort_unstable();
    let mut terms = StringTable::default();
    let mut sorted_ids = vec![0; entries.len()];
    for (term, provisional_id) in entries {
        sorted_ids[provisional_id as usize] = terms.count_rows();
        terms.push_row(&term);
    }
    (terms, sorted_ids)
}

fn invert_rows<'a>(terms_by_place: impl Iterator<Item = &'a [u32]>, term_count: u32) -> IdTable {
    let mut postings = vec![Vec::new(); term_count as usize];
    for (place_id, term_ids) in (0..).zip(terms_by_place) {
        for term_id in term_ids {
            postings[*term_id as usize].push(place_id);
        }
    }
    postings.into_iter().collect()
}

fn merge_short_prefixes(terms: &StringTable, postings: &IdTable) -> BTreeMap<String, Vec<u32>> {
    let mut postings_by_prefix: BTreeMap<String, Vec<u32>> = BTreeMap::new();
    for term_id in 0..terms.count_rows() {
        let mut prefix = String::new();
        for character in terms.get_row(term_id).chars().take(SHORT_PREFIX_LENGTH) {
            prefix.push(character);
            let place_ids = postings_by_prefix.entry(prefix.clone()).or_default();
            place_ids.extend(postings.get_row(term_id));
        }
    }
    for place_ids in postings_by_prefix.values_mut() {
        place_ids.sort_unstable();
        place_ids.dedup();
        place_ids.shrink_to_fit();
    }
    postings_by_prefix
}

/// The union of ascending `postings`, in ascending order.
pub(crate) fn merge_postings(mut postings: Vec<&[u32]>) -> impl Iterator<Item = u32> {
    let mut heads: BinaryHeap<_> = postings
        .iter_mut()
        .enumerate()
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
