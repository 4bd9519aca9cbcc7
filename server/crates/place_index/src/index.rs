use std::collections::BTreeMap;

use geodesy::Coordinate;
use serde::{Deserialize, Serialize};
use text_folding::fold_text;

use crate::place::{Place, PlaceKind};
use crate::signature::PrefixSignature;
use crate::tables::StringTable;
use crate::terms::TermIndex;

const MICRODEGREES_PER_DEGREE: f64 = 1e6;

/// A coordinate in microdegrees (11 cm).
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
pub(crate) struct FixedCoordinate {
    pub lat: i32,
    pub lng: i32,
}

impl From<Coordinate> for FixedCoordinate {
    fn from(coordinate: Coordinate) -> Self {
        Self {
            lat: (coordinate.lat * MICRODEGREES_PER_DEGREE).round() as i32,
            lng: (coordinate.lng * MICRODEGREES_PER_DEGREE).round() as i32,
        }
    }
}

impl From<FixedCoordinate> for Coordinate {
    fn from(coordinate: FixedCoordinate) -> Self {
        Self::new(
            f64::from(coordinate.lat) / MICRODEGREES_PER_DEGREE,
            f64::from(coordinate.lng) / MICRODEGREES_PER_DEGREE,
        )
    }
}

/// The fixed-size fields of a place.
#[derive(Debug, Serialize, Deserialize)]
pub(crate) struct PlaceRecord {
    pub coordinate: FixedCoordinate,
    /// Covers the terms of the name and the description.
    pub signature: PrefixSignature,
    pub area_id: u32,
    pub kind: PlaceKind,
    /// The number of digits in the population; zero when it is unknown.
    pub population_class: u8,
}

/// An immutable search index of places.
///
/// A place's id is its position in ranking order: by kind, then by descending population, then by
/// name length. A posting list therefore yields its best places first, and a search can stop early.
#[derive(Debug, Default, Serialize, Deserialize)]
pub struct PlaceIndex {
    pub(crate) records: Vec<PlaceRecord>,
    /// By place id.
    pub(crate) names: StringTable,
    /// By area id.
    pub(crate) descriptions: StringTable,
    pub(crate) term_index: TermIndex,
    /// By folded province name.
    pub(crate) province_towns: BTreeMap<String, Vec<Coordinate>>,
}

impl PlaceIndex {
    pub fn to_bytes(&self) -> std::io::Result<Vec<u8>> {
        postcard::to_vec(self).map_err(std::io::Error::other)
    }

    pub fn from_bytes(bytes: &[u8]) -> std::io::Result<Self> {
        postcard::from_bytes_exact(bytes).map_err(std::io::Error::other)
    }

    pub fn count_places(&self) -> usize {
        self.records.len()
    }

    /// Every place, in ranking order.
    pub fn list_places(&self) -> impl Iterator<Item = Place<'_>> {
        (0..self.names.count_rows()).map(|place_id| self.get_place(place_id))
    }

    /// The distance from `origin` to the nearest city or town that a tag or a boundary assigns to
    /// `province`, whose case and diacritics are ignored. `None` for an unknown province.
    pub fn measure_province_distance_km(&self, province: &str, origin: Coordinate) -> Option<f64> {
        let towns = self.province_towns.get(&fold_text(province))?;
        towns
            .iter()
            .map(|town| origin.measure_distance_km(*town))
            .reduce(f64::min)
    }

    pub(crate) fn get_place(&self, place_id: u32) -> Place<'_> {
        let record = &self.records[place_id as usize];
        Place {
            name: self.names.get_row(place_id),
            description: self.descriptions.get_row(record.area_id),
            coordinate: record.coordinate.into(),
            kind: record.kind,
        }
    }
}
