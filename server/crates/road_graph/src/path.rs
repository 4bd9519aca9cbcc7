use crate::location::EdgePoint;
use crate::topology::Edge;
use crate::{FixedCoordinate, RoadClass, RoadGraph};

/// An edge, or part of one, in the direction of travel. It is at most
/// [`crate::MAX_EDGE_LENGTH_KM`] long, and its speed and gradient are constant.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Span {
    length_km: f32,
    speed_kmh: f32,
    start_elevation_m: f32,
    end_elevation_m: f32,
    end_point: FixedCoordinate,
    /// `next_shape_index` at the start and at the end; descending against the edge's direction.
    shape_indexes: [u32; 2],
    class: RoadClass,
}

impl Span {
    pub(crate) fn new(edge: &Edge, from: EdgePoint, to: EdgePoint) -> Self {
        Self {
            length_km: (to.offset_km - from.offset_km).abs(),
            speed_kmh: edge.speed_kmh,
            start_elevation_m: from.elevation_m,
            end_elevation_m: to.elevation_m,
            end_point: to.point,
            shape_indexes: [from.next_shape_index, to.next_shape_index],
            class: edge.class,
        }
    }

    /// The great-circle length of the span's geometry. It can be 0.
    #[inline]
    pub fn length_km(&self) -> f64 {
        self.length_km.into()
    }

    #[inline]
    pub fn calculate_duration_min(&self) -> f64 {
        self.length_km() / self.speed_kmh() * 60.0
    }

    /// The usual driving speed; finite and positive.
    #[inline]
    pub fn speed_kmh(&self) -> f64 {
        self.speed_kmh.into()
    }

    #[inline]
    pub fn road_class(&self) -> RoadClass {
        self.class
    }

    #[inline]
    pub fn is_ferry(&self) -> bool {
        self.class == RoadClass::Ferry
    }

    #[inline]
    pub fn start_elevation_m(&self) -> f64 {
        self.start_elevation_m.into()
    }

    #[inline]
    pub fn end_elevation_m(&self) -> f64 {
        self.end_elevation_m.into()
    }

    #[inline]
    pub fn end_point(&self) -> FixedCoordinate {
        self.end_point
    }
}

/// A directed path between two road positions. It excludes their gaps.
#[derive(Clone, Debug, PartialEq)]
pub struct Path {
    start_point: FixedCoordinate,
    spans: Vec<Span>,
}

impl Path {
    pub(crate) fn new(start_point: FixedCoordinate, spans: Vec<Span>) -> Self {
        Self { start_point, spans }
    }

    #[inline]
    pub fn start_point(&self) -> FixedCoordinate {
        self.start_point
    }

    /// Never empty.
    #[inline]
    pub fn spans(&self) -> &[Span] {
        &self.spans
    }

    /// Includes ferries.
    pub fn measure_length_km(&self) -> f64 {
        self.spans.iter().map(Span::length_km).sum()
    }

    pub fn calculate_duration_min(&self) -> f64 {
        self.spans.iter().map(Span::calculate_duration_min).sum()
    }

    /// Appends every point of the path to `points`, omitting an end that repeats its predecessor.
    pub fn append_geometry(&self, graph: &RoadGraph, points: &mut Vec<FixedCoordinate>) {
        push_distinct_point(points, self.start_point);
        for span in &self.spans {
            let [from, to] = span.shape_indexes;
            if from <= to {
                points.extend(graph.topology.get_shape_points(&(from..to)));
            } else {
                points.extend(graph.topology.get_shape_points(&(to..from)).iter().rev());
            }
            push_distinct_point(points, span.end_point);
        }
    }
}

fn push_distinct_point(points: &mut Vec<FixedCoordinate>, point: FixedCoordinate) {
    if points.last() != Some(&point) {
        points.push(point);
    }
}
