//! Point-in-polygon lookup over province and district boundaries.

use std::collections::HashSet;
use std::sync::Arc;

use geodesy::Coordinate;
use rayon::prelude::*;
use rstar::primitives::{GeomWithData, Line, Rectangle};
use rstar::{AABB, RTree};
use text_folding::fold_text;

use crate::place::{PlaceInput, PlaceKind};

/// Longitude and latitude. Single precision resolves half a metre in Türkiye.
type Point = [f32; 2];

fn to_point(coordinate: Coordinate) -> Point {
    [coordinate.lng as f32, coordinate.lat as f32]
}

/// The polygon of a province or a district.
pub(crate) struct Boundary {
    name: Arc<str>,
    kind: PlaceKind,
    centre: Coordinate,
    segments: RTree<Line<Point>>,
}

impl Boundary {
    /// `ways` are the outer and inner ways in any order and direction. Returns `None` unless they
    /// form closed rings, which they do not where an extract cuts the boundary.
    pub fn new(
        name: &str,
        kind: PlaceKind,
        centre: Option<Coordinate>,
        ways: &[Vec<Coordinate>],
    ) -> Option<Self> {
        let mut open_ends = HashSet::new();
        for way in ways {
            for end in [way.first()?, way.last()?] {
                let key = (end.lat.to_bits(), end.lng.to_bits());
                if !open_ends.remove(&key) {
                    open_ends.insert(key);
                }
            }
        }
        let segments: Vec<_> = ways
            .iter()
            .flat_map(|way| way.windows(2))
            .map(|pair| Line::new(to_point(pair[0]), to_point(pair[1])))
            .collect();
        if segments.is_empty() || !open_ends.is_empty() {
            return None;
        }
        let segments = RTree::bulk_load(segments);
        let [lng, lat] = rstar::Envelope::center(&segments.root().envelope());
        Some(Self {
            name: name.into(),
            kind,
            centre: centre.unwrap_or(Coordinate::new(lat.into(), lng.into())),
            segments,
        })
    }

    /// The even-odd rule, with a ray cast due east.
    fn contains_point(&self, [lng, lat]: Point) -> bool {
        let ray = AABB::from_corners([lng, lat], [180.0, lat]);
        let crossings = self
            .segments
            .locate_in_envelope_intersecting(ray)
            .filter(|segment| {
                let ([from_lng, from_lat], [to_lng, to_lat]) = (segment.from, segment.to);
                (from_lat > lat) != (to_lat > lat)
                    && lng < from_lng + (lat - from_lat) / (to_lat - from_lat) * (to_lng - from_lng)
            });
        crossings.count() % 2 == 1
    }
}

/// Sets the province and district of the places inside `boundaries`, overriding tags, and adds a
/// place for each boundary that is not named after one of its cities or towns.
pub(crate) fn apply_boundaries(places: &mut Vec<PlaceInput>, boundaries: &[Boundary]) {
    let envelopes = boundaries.iter().map(|boundary| {
        let envelope = Rectangle::from_aabb(boundary.segments.root().envelope());
        GeomWithData::new(envelope, boundary)
    });
    let envelopes = RTree::bulk_load(envelopes.collect());

    let boundary_places = create_boundary_places(places, boundaries);
    places.extend(boundary_places);
    places.par_iter_mut().for_each(|place| {
        let point = to_point(place.coordinate);
        for candidate in envelopes.locate_in_envelope_intersecting(AABB::from_point(point)) {
            let boundary = candidate.data;
            let area_name = match (boundary.kind, place.kind) {
                (PlaceKind::Province, _) => &mut place.area.province,
                (_, PlaceKind::Province | PlaceKind::District) => continue,
                _ => &mut place.area.district,
            };
            if boundary.contains_point(point) {
                *area_name = Some(boundary.name.clone());
            }
        }
    });
}

fn create_boundary_places(places: &[PlaceInput], boundaries: &[Boundary]) -> Vec<PlaceInput> {
    let towns: Vec<_> = places
        .iter()
        .filter(|place| place.kind.is_city_or_town())
        .map(|town| (fold_text(&town.name), to_point(town.coordinate)))
        .collect();
    boundaries
        .iter()
        .filter(|boundary| {
            let folded_name = fold_text(&boundary.name);
            !(towns.iter())
                .any(|(name, point)| *name == folded_name && boundary.contains_point(*point))
        })
        .map(|boundary| PlaceInput::new(&boundary.name, boundary.kind, boundary.centre))
        .collect()
}
