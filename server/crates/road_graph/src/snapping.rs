//! The nearest point of the road network to a coordinate.

use geodesy::{Coordinate, KM_PER_DEGREE};

use crate::location::{ChainPoint, EdgePoint};
use crate::topology::Edge;
use crate::{FixedCoordinate, RoadClass, RoadGraph, Structure};

const KM_PER_UNIT: f64 = KM_PER_DEGREE / FixedCoordinate::UNITS_PER_DEGREE;
const INITIAL_SEARCH_RADIUS_KM: f64 = 0.1;
const SEARCH_RADIUS_GROWTH: f64 = 3.0;

/// A point on a road. It is valid only for the graph that returned it.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct RoadPosition {
    pub(crate) chain_index: u32,
    pub(crate) chain_point: ChainPoint,
    gap_km: f64,
}

impl RoadPosition {
    #[inline]
    pub fn snapped_point(&self) -> FixedCoordinate {
        self.chain_point.edge_point.point
    }

    #[inline]
    pub fn elevation_m(&self) -> f64 {
        self.chain_point.edge_point.elevation_m.into()
    }

    /// The great-circle distance from the snapped coordinate to [`Self::snapped_point`].
    #[inline]
    pub fn gap_km(&self) -> f64 {
        self.gap_km
    }
}

/// The nearest point of one segment of an edge.
struct Projection {
    edge_index: usize,
    segment_index: usize,
    fraction: f64,
}

/// An equirectangular plane in km, centred on the coordinate being snapped.
struct LocalPlane {
    origin: FixedCoordinate,
    km_per_lng_unit: f64,
}

impl LocalPlane {
    fn project_point(&self, point: FixedCoordinate) -> (f64, f64) {
        (
            f64::from(point.lng - self.origin.lng) * self.km_per_lng_unit,
            f64::from(point.lat - self.origin.lat) * KM_PER_UNIT,
        )
    }

    /// The fraction of the segment at its nearest point to the origin, and the squared distance.
    fn find_nearest_fraction(&self, start: FixedCoordinate, end: FixedCoordinate) -> (f64, f64) {
        let (start_x, start_y) = self.project_point(start);
        let (end_x, end_y) = self.project_point(end);
        let (delta_x, delta_y) = (end_x - start_x, end_y - start_y);
        let squared_length = (delta_x * delta_x + delta_y * delta_y).max(f64::MIN_POSITIVE);
        let fraction = (-(start_x * delta_x + start_y * delta_y) / squared_length).clamp(0.0, 1.0);
        let (x, y) = (start_x + fraction * delta_x, start_y + fraction * delta_y);
        (fraction, x * x + y * y)
    }
}

impl RoadGraph {
    /// The nearest point on a road, or `None` if it is more than `max_gap_km` away.
    ///
    /// Beside a divided road this is the nearer carriageway. Ferries and tunnels cannot be joined
    /// from the side, so they are skipped.
    pub fn snap_to_road(&self, coordinate: Coordinate, max_gap_km: f64) -> Option<RoadPosition> {
        if !coordinate.is_valid() {
            return None;
        }
        let plane = LocalPlane {
            origin: coordinate.into(),
            km_per_lng_unit: KM_PER_UNIT * coordinate.lat.to_radians().cos(),
        };
        let mut radius_km = INITIAL_SEARCH_RADIUS_KM.min(max_gap_km);
        loop {
            if let Some(projection) = self.find_nearest_projection(&plane, radius_km) {
                return Some(self.create_position(&projection, coordinate));
            }
            if radius_km >= max_gap_km {
                return None;
            }
            radius_km = (radius_km * SEARCH_RADIUS_GROWTH).min(max_gap_km);
        }
    }

    fn find_nearest_projection(&self, plane: &LocalPlane, radius_km: f64) -> Option<Projection> {
        let mut nearest = None;
        let mut limit_km2 = radius_km * radius_km;
        for edge_index in self.edge_index.find_nearby_edges(
            plane.origin,
            radius_km / KM_PER_UNIT,
            radius_km / plane.km_per_lng_unit,
        ) {
            let edge = &self.topology.edges[edge_index];
            if !is_accessible_from_side(edge) {
                continue;
            }
            for (segment_index, (start, end)) in self.topology.iter_segments(edge).enumerate() {
                let (fraction, squared_distance_km2) = plane.find_nearest_fraction(start, end);
                if squared_distance_km2 <= limit_km2 {
                    limit_km2 = squared_distance_km2;
                    nearest = Some(Projection {
                        edge_index,
                        segment_index,
                        fraction,
                    });
                }
            }
        }
        nearest
    }

    fn create_position(&self, projection: &Projection, coordinate: Coordinate) -> RoadPosition {
        let edge_index = projection.edge_index as u32;
        let edge_point = self.locate_on_edge(projection);
        let chain_index = self
            .chains
            .partition_point(|chain| chain.edges.end <= edge_index);
        let chain = &self.chains[chain_index];
        RoadPosition {
            chain_index: chain_index as u32,
            chain_point: ChainPoint::new(&self.topology, chain, edge_index, edge_point),
            gap_km: coordinate.measure_distance_km(edge_point.point.to_coordinate()),
        }
    }

    fn locate_on_edge(&self, projection: &Projection) -> EdgePoint {
        let edge = &self.topology.edges[projection.edge_index];
        let mut segments = self.topology.iter_segments(edge);
        let preceding_km: f64 = segments
            .by_ref()
            .take(projection.segment_index)
            .map(|(start, end)| start.measure_distance_km(end))
            .sum();
        let (start, end) = segments.next().expect("segment_index is within the edge");
        let point = start.interpolate_point(end, projection.fraction);
        let offset_km =
            ((preceding_km + start.measure_distance_km(point)) as f32).min(edge.length_km);

        let [start_elevation_m, end_elevation_m] =
            [edge.start, edge.end].map(|junction| self.topology.get_junction(junction).elevation_m);
        let edge_fraction = offset_km / edge.length_km.max(f32::MIN_POSITIVE);
        EdgePoint {
            point,
            offset_km,
            next_shape_index: edge.shape.start + projection.segment_index as u32,
            elevation_m: start_elevation_m + (end_elevation_m - start_elevation_m) * edge_fraction,
        }
    }
}

fn is_accessible_from_side(edge: &Edge) -> bool {
    edge.class != RoadClass::Ferry && edge.structure != Structure::Tunnel
}
