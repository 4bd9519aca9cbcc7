//! One drive between two points, including the gaps between them and the road.

use geodesy::Coordinate;
use road_graph::{FixedCoordinate, Path, RoadClass, RoadGraph, RoadPosition};

use crate::consumption::ConsumptionModel;
use crate::rules::LegCost;

/// Speed over the gap between a waypoint and the road.
const GAP_SPEED_KMH: f64 = 30.0;

/// An endpoint or a charger, and its nearest point on a road.
#[derive(Clone, Copy, Debug)]
pub(crate) struct Waypoint {
    pub coordinate: Coordinate,
    pub road: RoadPosition,
}

impl Waypoint {
    pub fn snap_to_road(
        graph: &RoadGraph,
        coordinate: Coordinate,
        max_gap_km: f64,
    ) -> Option<Self> {
        let road = graph.snap_to_road(coordinate, max_gap_km)?;
        Some(Self { coordinate, road })
    }

    /// A lower bound on the distance driven to `other`.
    pub fn estimate_min_distance_km(&self, other: &Self) -> f64 {
        let [from, to] =
            [self, other].map(|waypoint| waypoint.road.snapped_point().to_coordinate());
        self.road.gap_km() + from.measure_distance_km(to) + other.road.gap_km()
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub(crate) enum Surface {
    /// Its speed scales with the driver's cruising speed.
    MainRoad,
    LocalRoad,
    /// Takes time but no charge.
    Ferry,
}

impl From<RoadClass> for Surface {
    fn from(class: RoadClass) -> Self {
        match class {
            RoadClass::Motorway | RoadClass::Trunk | RoadClass::Primary => Self::MainRoad,
            RoadClass::Ferry => Self::Ferry,
            _ => Self::LocalRoad,
        }
    }
}

/// A point of a leg's outline. `speed_kmh` and `surface` describe the stretch that ends here.
#[derive(Clone, Copy, Debug)]
pub(crate) struct LegPoint {
    pub coordinate: Coordinate,
    pub at_km: f64,
    pub elevation_m: f64,
    pub speed_kmh: f64,
    pub surface: Surface,
}

pub(crate) struct Leg {
    /// From the start waypoint to the end waypoint.
    pub points: Vec<LegPoint>,
    pub cost: LegCost,
    path: Path,
}

impl Leg {
    /// `path` joins the road positions of `from` and `to`.
    pub fn new(path: Path, consumption: &ConsumptionModel, from: &Waypoint, to: &Waypoint) -> Self {
        let create_gap_point = |coordinate, at_km, waypoint: &Waypoint| LegPoint {
            coordinate,
            at_km,
            elevation_m: waypoint.road.elevation_m(),
            speed_kmh: GAP_SPEED_KMH,
            surface: Surface::LocalRoad,
        };

        let mut at_km = from.road.gap_km();
        let mut points = Vec::with_capacity(path.spans().len() + 3);
        points.push(create_gap_point(from.coordinate, 0.0, from));
        points.push(create_gap_point(
            path.start_point().to_coordinate(),
            at_km,
            from,
        ));
        points.extend(path.spans().iter().map(|span| {
            at_km += span.length_km();
            LegPoint {
                coordinate: span.end_point().to_coordinate(),
                at_km,
                elevation_m: span.end_elevation_m(),
                speed_kmh: span.speed_kmh(),
                surface: span.road_class().into(),
            }
        }));
        points.push(create_gap_point(
            to.coordinate,
            at_km + to.road.gap_km(),
            to,
        ));

        Self {
            cost: consumption.measure_cost(&points),
            points,
            path,
        }
    }

    /// Appends the leg's full geometry, which `points` only outlines.
    pub fn append_geometry(&self, graph: &RoadGraph, geometry: &mut Vec<FixedCoordinate>) {
        if geometry.is_empty() {
            geometry.push(self.points[0].coordinate.into());
        }
        self.path.append_geometry(graph, geometry);
        geometry.push(self.points[self.points.len() - 1].coordinate.into());
    }
}
