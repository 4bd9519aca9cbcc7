use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap};

use geodesy::Coordinate;
use rayon::prelude::*;
use text_folding::fold_text;

use crate::areas::{assign_localities, infer_missing_areas};
use crate::duplicates::merge_duplicates;
use crate::index::{FixedCoordinate, PlaceIndex, PlaceRecord};
use crate::place::PlaceInput;
use crate::signature::PrefixSignature;
use crate::terms::TermIndex;

/// Collects places and builds a [`PlaceIndex`] that does not depend on their order.
///
/// ```
/// use geodesy::Coordinate;
/// use place_index::{PlaceIndexBuilder, PlaceInput, PlaceKind};
///
/// let mut builder = PlaceIndexBuilder::default();
/// builder.add_place(
///     PlaceInput::new("Bodrum", PlaceKind::Town, Coordinate::new(37.04, 27.43))
///         .with_province("Muğla"),
/// );
/// let index = builder.build();
/// assert_eq!(index.search_places("bod", None, 5)[0].description, "Muğla");
/// ```
#[derive(Debug, Default)]
pub struct PlaceIndexBuilder {
    pub(crate) places: Vec<PlaceInput>,
}

impl PlaceIndexBuilder {
    pub fn add_place(&mut self, place: PlaceInput) -> &mut Self {
        self.places.push(place);
        self
    }

    pub fn build(self) -> PlaceIndex {
        let mut places = self.places;
        sort_by_rank(&mut places);
        // Collected before inference, which is only accurate enough for display.
        let province_towns = collect_province_towns(&places);
        infer_missing_areas(&mut places);
        merge_duplicates(&mut places);
        assign_localities(&mut places);
        sort_by_rank(&mut places);

        let mut index = store_places(places);
        index_terms(&mut index);
        index.province_towns = province_towns;
        index
    }
}

fn sort_by_rank(places: &mut [PlaceInput]) {
    let get_rank = |place: &PlaceInput| (place.kind, Reverse(place.population), place.name.len());
    places.par_sort_unstable_by(|left, right| {
        get_rank(left)
            .cmp(&get_rank(right))
            .then_with(|| left.name.cmp(&right.name))
            .then_with(|| FixedCoordinate::from(left.coordinate).cmp(&right.coordinate.into()))
            .then_with(|| left.area.cmp(&right.area))
    });
}

fn collect_province_towns(places: &[PlaceInput]) -> BTreeMap<String, Vec<Coordinate>> {
    let mut province_towns: BTreeMap<_, Vec<_>> = BTreeMap::new();
    for town in places.iter().filter(|place| place.kind.is_city_or_town()) {
        if let Some(province) = &town.area.province {
            let towns = province_towns.entry(fold_text(province)).or_default();
            towns.push(town.coordinate);
        }
    }
    province_towns
}

/// Fills `records`, `names` and `descriptions`, with one description per distinct area.
fn store_places(places: Vec<PlaceInput>) -> PlaceIndex {
    let mut index = PlaceIndex::default();
    index.records.reserve_exact(places.len());
    let mut area_ids = HashMap::new();
    for place in places {
        let area_id = *area_ids.entry(place.area).or_insert_with_key(|area| {
            index.descriptions.push_row(&area.format_description());
            index.descriptions.count_rows() - 1
        });
        index.names.push_row(&place.name);
        index.records.push(PlaceRecord {
            coordinate: place.coordinate.into(),
            signature: PrefixSignature::default(),
            area_id,
            kind: place.kind,
            population_class: place
                .population
                .checked_ilog10()
                .map_or(0, |log| log as u8 + 1),
        });
    }
    index
}

/// Fills `term_index` and the signatures of `records`.
fn index_terms(index: &mut PlaceIndex) {
    let area_ids: Vec<_> = index.records.iter().map(|record| record.area_id).collect();
    let term_index = TermIndex::build(&index.names, &index.descriptions, &area_ids);
    for (place_id, record) in (0..).zip(&mut index.records) {
        let name_terms = term_index.name_terms.get_row(place_id).iter();
        let term_ids = name_terms.chain(term_index.area_terms.get_row(record.area_id));
        record.signature =
            PrefixSignature::from_words(term_ids.map(|id| term_index.terms.get_row(*id)));
    }
    index.term_index = term_index;
}
