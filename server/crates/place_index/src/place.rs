use std::sync::Arc;

use geodesy::Coordinate;
use serde::{Deserialize, Serialize};

/// The class of a place. Variants are declared in ranking order, largest first.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
pub enum PlaceKind {
    City,
    /// A province that is not named after one of its cities or towns.
    Province,
    Town,
    /// A district that is not named after one of its cities or towns.
    District,
    Airport,
    Neighbourhood,
    Village,
    Street,
    PointOfInterest,
}

impl PlaceKind {
    pub(crate) fn is_city_or_town(self) -> bool {
        matches!(self, Self::City | Self::Town)
    }

    pub(crate) fn is_locality(self) -> bool {
        matches!(self, Self::Neighbourhood | Self::Village)
    }
}

/// A search result.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Place<'index> {
    pub name: &'index str,
    /// The enclosing areas, smallest first: `Caferağa, Kadıköy, İstanbul`. Empty when unknown.
    pub description: &'index str,
    pub coordinate: Coordinate,
    pub kind: PlaceKind,
}

/// The areas that enclose a place.
#[derive(Clone, Debug, Default, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub(crate) struct Area {
    pub province: Option<Arc<str>>,
    pub district: Option<Arc<str>>,
    pub locality: Option<Arc<str>>,
}

impl Area {
    pub fn format_description(&self) -> String {
        let mut names: Vec<&str> = [&self.locality, &self.district, &self.province]
            .into_iter()
            .filter_map(Option::as_deref)
            .collect();
        names.dedup();
        names.join(", ")
    }
}

/// A place to be indexed.
#[derive(Clone, Debug)]
pub struct PlaceInput {
    pub(crate) name: Box<str>,
    pub(crate) kind: PlaceKind,
    pub(crate) coordinate: Coordinate,
    /// Zero when unknown.
    pub(crate) population: u32,
    pub(crate) area: Area,
}

impl PlaceInput {
    pub fn new(name: &str, kind: PlaceKind, coordinate: Coordinate) -> Self {
        Self {
            name: name.into(),
            kind,
            coordinate,
            population: 0,
            area: Area::default(),
        }
    }

    pub fn with_population(mut self, population: u32) -> Self {
        self.population = population;
        self
    }

    pub fn with_district(mut self, district: &str) -> Self {
        self.area.district = Some(district.into());
        self
    }

    pub fn with_province(mut self, province: &str) -> Self {
        self.area.province = Some(province.into());
        self
    }
}
