//! Decides from its tags which place, if any, an OSM object describes.

use geodesy::Coordinate;

use crate::place::{PlaceInput, PlaceKind};

/// Keys whose presence makes a named object a point of interest.
const POINT_OF_INTEREST_KEYS: [&str; 8] = [
    "amenity",
    "healthcare",
    "historic",
    "leisure",
    "office",
    "shop",
    "tourism",
    "craft",
];

/// The tags of one object that the index uses.
#[derive(Default)]
pub(super) struct PlaceTags<'block> {
    name: Option<&'block str>,
    kind: Option<PlaceKind>,
    population: Option<u32>,
    district: Option<&'block str>,
    province: Option<&'block str>,
    is_administrative: bool,
    admin_level: Option<&'block str>,
}

impl<'block> PlaceTags<'block> {
    pub fn parse(tags: impl Iterator<Item = (&'block str, &'block str)>) -> Self {
        let mut parsed = Self::default();
        for (key, value) in tags {
            let text = Some(value.trim()).filter(|text| !text.is_empty());
            match key {
                "name" => parsed.name = text,
                "population" => parsed.population = value.replace(['.', ',', ' '], "").parse().ok(),
                "is_in:district" => parsed.district = text,
                "is_in:province" => parsed.province = text,
                "boundary" => parsed.is_administrative = value == "administrative",
                "admin_level" => parsed.admin_level = text,
                _ => {
                    parsed.kind = parsed
                        .kind
                        .into_iter()
                        .chain(classify_tag(key, value))
                        .min()
                }
            }
        }
        parsed
    }

    /// The place at `coordinate`, if the object has a name and a searchable kind.
    pub fn create_place(&self, coordinate: Coordinate) -> Option<PlaceInput> {
        let mut place = PlaceInput::new(self.name?, self.kind?, coordinate);
        place.population = self.population.unwrap_or(0);
        place.area.district = self.district.map(Into::into);
        place.area.province = self.province.map(Into::into);
        Some(place)
    }

    pub fn is_administrative(&self) -> bool {
        self.is_administrative
    }

    /// The name and kind of a province (`admin_level=4`) or district (`admin_level=6`) boundary.
    pub fn get_boundary(&self) -> Option<(&'block str, PlaceKind)> {
        let kind = match self.admin_level.filter(|_| self.is_administrative)? {
            "4" => PlaceKind::Province,
            "6" => PlaceKind::District,
            _ => return None,
        };
        Some((self.name?, kind))
    }
}

fn classify_tag(key: &str, value: &str) -> Option<PlaceKind> {
    match (key, value) {
        ("place", "city") => Some(PlaceKind::City),
        ("place", "town") => Some(PlaceKind::Town),
        ("place", "borough" | "suburb" | "quarter" | "neighbourhood") => {
            Some(PlaceKind::Neighbourhood)
        }
        ("place", "village" | "hamlet") => Some(PlaceKind::Village),
        ("aeroway", "aerodrome") => Some(PlaceKind::Airport),
        (
            "highway",
            "motorway" | "trunk" | "primary" | "secondary" | "tertiary" | "unclassified"
            | "residential" | "living_street" | "pedestrian" | "service",
        ) => Some(PlaceKind::Street),
        ("place", "square" | "island" | "locality")
        | ("highway", "services" | "rest_area")
        | ("railway", "station")
        | ("aeroway", "terminal")
        | ("natural", "beach" | "peak" | "cave_entrance") => Some(PlaceKind::PointOfInterest),
        _ => POINT_OF_INTEREST_KEYS
            .contains(&key)
            .then_some(PlaceKind::PointOfInterest),
    }
}
