//! Infers the areas shown beside a place from nearby settlements.

use std::sync::Arc;

use geodesy::Coordinate;
use rayon::prelude::*;
use rstar::RTree;
use rstar::primitives::GeomWithData;

use crate::place::{PlaceInput, PlaceKind};

const MAX_DISTRICT_DISTANCE_KM: f64 = 30.0;
const MAX_LOCALITY_DISTANCE_KM: f64 = 1.5;

/// Values by position, for nearest-neighbour queries.
struct SettlementTree<Value>(RTree<GeomWithData<[f32; 3], Value>>);

impl<Value> SettlementTree<Value> {
    fn new(entries: impl Iterator<Item = (Coordinate, Value)>) -> Self {
        let points = entries.map(|(position, value)| GeomWithData::new(to_point(position), value));
        Self(RTree::bulk_load(points.collect()))
    }

    fn find_nearest(&self, position: Coordinate, max_distance_km: f64) -> Option<&Value> {
        let (nearest, squared_distance) = self
            .0
            .nearest_neighbor_with_distance_2(to_point(position))?;
        (f64::from(squared_distance.sqrt()) <= max_distance_km).then_some(&nearest.data)
    }
}

/// Single precision resolves about a metre, and halves the size of a tree.
fn to_point(position: Coordinate) -> [f32; 3] {
    position.to_cartesian_km().map(|axis| axis as f32)
}

/// Gives a place without a district or a province those of the nearest settlement that has one.
pub(crate) fn infer_missing_areas(places: &mut [PlaceInput]) {
    let settlements = SettlementTree::new(places.iter().filter_map(|place| {
        let district = match &place.area.district {
            // A town without a district is taken to be the seat of the district of its name.
            None if place.kind.is_city_or_town() => Arc::from(&*place.name),
            Some(district) if place.kind.is_city_or_town() || place.kind.is_locality() => {
                district.clone()
            }
            _ => return None,
        };
        Some((place.coordinate, (district, place.area.province.clone())))
    }));

    places.par_iter_mut().for_each(|place| {
        if place.kind <= PlaceKind::District {
            place.area.district.take_if(|name| **name == *place.name);
            if place.kind == PlaceKind::City {
                place.area.district = None;
            }
            return;
        }
        let area = &mut place.area;
        if area.district.is_some() && area.province.is_some() {
            return;
        }
        if let Some((district, province)) =
            settlements.find_nearest(place.coordinate, MAX_DISTRICT_DISTANCE_KM)
            && (area.province.is_none() || area.province == *province)
        {
            area.district.get_or_insert_with(|| district.clone());
            area.province.clone_from(province);
        }
    });
}

/// Gives each street and point of interest the nearest neighbourhood or village, if that is in the
/// same district, so that namesakes within a district can be told apart.
pub(crate) fn assign_localities(places: &mut [PlaceInput]) {
    let localities =
        SettlementTree::new(places.iter().filter(|place| place.kind.is_locality()).map(
            |locality| {
                let name = Arc::<str>::from(&*locality.name);
                (locality.coordinate, (name, locality.area.district.clone()))
            },
        ));
    places.par_iter_mut().for_each(|place| {
        if place.kind >= PlaceKind::Street
            && let Some((name, district)) =
                localities.find_nearest(place.coordinate, MAX_LOCALITY_DISTANCE_KM)
            && *district == place.area.district
        {
            place.area.locality = Some(name.clone());
        }
    });
}
