//! Usage and position at any distance along one leg.

use geodesy::Coordinate;

use crate::consumption::{ConsumptionModel, Usage};
use crate::leg::{Leg, LegPoint};

pub(crate) struct LineUsage<'a> {
    points: &'a [LegPoint],
    usages: Vec<Usage>,
}

impl<'a> LineUsage<'a> {
    pub fn new(consumption: &ConsumptionModel, leg: &'a Leg) -> Self {
        Self {
            points: &leg.points,
            usages: consumption.trace_usage(&leg.points).collect(),
        }
    }

    pub fn get_length_km(&self) -> f64 {
        self.points[self.points.len() - 1].at_km
    }

    pub fn get_usage(&self, at_km: f64) -> Usage {
        let (index, fraction) = self.locate_segment(at_km);
        self.usages[index].interpolate_usage(self.usages[index + 1], fraction)
    }

    pub fn get_elevation_m(&self, at_km: f64) -> f64 {
        let (index, fraction) = self.locate_segment(at_km);
        let (from, to) = (&self.points[index], &self.points[index + 1]);
        from.elevation_m + (to.elevation_m - from.elevation_m) * fraction
    }

    /// The highest `physical_pct` at the points between two distances.
    pub fn find_peak_physical_pct(&self, from_km: f64, to_km: f64) -> f64 {
        let (first_index, last_index) =
            (self.locate_segment(from_km).0, self.locate_segment(to_km).0);
        self.usages[first_index + 1..last_index + 1]
            .iter()
            .fold(0.0, |peak_pct, usage| usage.physical_pct.max(peak_pct))
    }

    /// The distance and coordinate of the points at or just outside each end of a stretch.
    pub fn find_enclosing_points(&self, from_km: f64, to_km: f64) -> [(f64, Coordinate); 2] {
        [
            self.locate_segment(from_km).0,
            self.locate_segment(to_km).0 + 1,
        ]
        .map(|index| (self.points[index].at_km, self.points[index].coordinate))
    }

    /// The index of the point that starts the segment containing `at_km`, and the fraction of it.
    fn locate_segment(&self, at_km: f64) -> (usize, f64) {
        let end_index = self
            .points
            .partition_point(|point| point.at_km < at_km)
            .clamp(1, self.points.len() - 1);
        let (from_km, to_km) = (
            self.points[end_index - 1].at_km,
            self.points[end_index].at_km,
        );
        let fraction = (at_km - from_km) / (to_km - from_km).max(f64::MIN_POSITIVE);
        (end_index - 1, fraction.clamp(0.0, 1.0))
    }
}
