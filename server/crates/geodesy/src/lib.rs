//! WGS 84 coordinates and great-circle distance.

use serde::{Deserialize, Serialize};

/// Mean Earth radius (IUGG).
pub const EARTH_RADIUS_KM: f64 = 6371.0088;

/// Length of one degree of latitude.
pub const KM_PER_DEGREE: f64 = EARTH_RADIUS_KM * std::f64::consts::PI / 180.0;

/// A WGS 84 position in degrees.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Coordinate {
    pub lat: f64,
    pub lng: f64,
}

impl Coordinate {
    pub const fn new(lat: f64, lng: f64) -> Self {
        Self { lat, lng }
    }

    /// False for NaN, infinities and values outside ±90° latitude or ±180° longitude.
    pub fn is_valid(self) -> bool {
        (-90.0..=90.0).contains(&self.lat) && (-180.0..=180.0).contains(&self.lng)
    }

    /// Great-circle (haversine) distance to `other`.
    pub fn measure_distance_km(self, other: Self) -> f64 {
        let lat_term = ((other.lat - self.lat).to_radians() / 2.0).sin().powi(2);
        let lng_term = ((other.lng - self.lng).to_radians() / 2.0).sin().powi(2);
        let haversine =
            lat_term + self.lat.to_radians().cos() * other.lat.to_radians().cos() * lng_term;
        2.0 * EARTH_RADIUS_KM * haversine.sqrt().min(1.0).asin()
    }

    /// Earth-centred Cartesian position in km. Euclidean distance between two results is the chord
    /// length, which orders points exactly as great-circle distance does, so it suits an R-tree.
    pub fn to_cartesian_km(self) -> [f64; 3] {
        let (lat_sin, lat_cos) = self.lat.to_radians().sin_cos();
        let (lng_sin, lng_cos) = self.lng.to_radians().sin_cos();
        [lat_cos * lng_cos, lat_cos * lng_sin, lat_sin].map(|axis| axis * EARTH_RADIUS_KM)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn longitude_distance_scales_with_latitude() {
        let distance_km =
            Coordinate::new(41.0, 29.0).measure_distance_km(Coordinate::new(41.0, 29.12));
        assert!((distance_km - 10.07).abs() < 0.01);
    }

    #[test]
    fn rejects_nan_latitude() {
        assert!(!Coordinate::new(f64::NAN, 29.0).is_valid());
    }
}
