use geodesy::Coordinate;
use serde::{Deserialize, Serialize};

/// A position in units of 0.00001° (about 1.1 m).
///
/// This is the precision of an encoded polyline, so encoding a path changes none of its lengths.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct FixedCoordinate {
    pub lat: i32,
    pub lng: i32,
}

impl FixedCoordinate {
    pub const UNITS_PER_DEGREE: f64 = 100_000.0;

    #[inline]
    pub fn to_coordinate(self) -> Coordinate {
        Coordinate::new(
            f64::from(self.lat) / Self::UNITS_PER_DEGREE,
            f64::from(self.lng) / Self::UNITS_PER_DEGREE,
        )
    }

    pub(crate) fn measure_distance_km(self, other: Self) -> f64 {
        self.to_coordinate()
            .measure_distance_km(other.to_coordinate())
    }

    /// The point at `fraction` (0 to 1) of the straight line to `other`.
    pub(crate) fn interpolate_point(self, other: Self, fraction: f64) -> Self {
        let interpolate_axis =
            |from: i32, to: i32| from + (f64::from(to - from) * fraction).round() as i32;
        Self {
            lat: interpolate_axis(self.lat, other.lat),
            lng: interpolate_axis(self.lng, other.lng),
        }
    }
}

impl From<Coordinate> for FixedCoordinate {
    fn from(coordinate: Coordinate) -> Self {
        Self {
            lat: (coordinate.lat * Self::UNITS_PER_DEGREE).round() as i32,
            lng: (coordinate.lng * Self::UNITS_PER_DEGREE).round() as i32,
        }
    }
}
