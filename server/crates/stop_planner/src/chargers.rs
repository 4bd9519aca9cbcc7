//! The DC chargers, snapped to roads once and indexed by position.

use geodesy::Coordinate;
use road_graph::RoadGraph;
use rstar::primitives::GeomWithData;
use rstar::{AABB, RTree};

use crate::leg::Waypoint;
use crate::rules::MAX_CHARGER_GAP_KM;

/// A public station with a CCS connector.
#[derive(Clone, Debug)]
pub struct Charger {
    /// The caller's key for this charger.
    pub id: usize,
    pub coordinate: Coordinate,
    pub power_kw: f64,
    pub operator_key: String,
    pub is_residential: bool,
}

pub(crate) struct SnappedCharger {
    pub charger: Charger,
    pub waypoint: Waypoint,
}

/// The chargers within [`MAX_CHARGER_GAP_KM`] of a road.
#[derive(Default)]
pub struct ChargerIndex {
    chargers: Vec<SnappedCharger>,
    /// `[lng, lat]`, for bounding boxes along a route.
    planar_tree: RTree<GeomWithData<[f64; 2], usize>>,
    /// Earth-centred positions, for nearest neighbours in great-circle order.
    spatial_tree: RTree<GeomWithData<[f64; 3], usize>>,
}

impl ChargerIndex {
    pub fn build(graph: &RoadGraph, chargers: impl IntoIterator<Item = Charger>) -> Self {
        let chargers: Vec<SnappedCharger> = chargers
            .into_iter()
            .filter_map(|charger| {
                let waypoint =
                    Waypoint::snap_to_road(graph, charger.coordinate, MAX_CHARGER_GAP_KM)?;
                Some(SnappedCharger { charger, waypoint })
            })
            .collect();
        let (planar_points, spatial_points) = chargers
            .iter()
            .enumerate()
            .map(|(index, snapped)| {
                let coordinate = snapped.charger.coordinate;
                (
                    GeomWithData::new([coordinate.lng, coordinate.lat], index),
                    GeomWithData::new(coordinate.to_cartesian_km(), index),
                )
            })
            .unzip();
        Self {
            chargers,
            planar_tree: RTree::bulk_load(planar_points),
            spatial_tree: RTree::bulk_load(spatial_points),
        }
    }

    pub(crate) fn get_snapped_charger(&self, index: usize) -> &SnappedCharger {
        &self.chargers[index]
    }

    /// Index and position of each charger inside `envelope`, whose corners are `[lng, lat]`.
    pub(crate) fn find_in_envelope(
        &self,
        envelope: AABB<[f64; 2]>,
    ) -> impl Iterator<Item = (usize, Coordinate)> {
        self.planar_tree.locate_in_envelope(envelope).map(|point| {
            (
                point.data,
                Coordinate::new(point.geom()[1], point.geom()[0]),
            )
        })
    }

    /// Index of each charger and a lower bound on its distance from `coordinate`, nearest first.
    pub(crate) fn list_nearest(
        &self,
        coordinate: Coordinate,
    ) -> impl Iterator<Item = (usize, f64)> {
        self.spatial_tree
            .nearest_neighbor_iter_with_distance_2(coordinate.to_cartesian_km())
            .map(|(point, chord_km_squared)| (point.data, chord_km_squared.sqrt()))
    }
}
