//! Finds the chargers beside a route line.

use std::ops::Range;

use geodesy::{Coordinate, KM_PER_DEGREE};
use rstar::AABB;

use crate::chargers::ChargerIndex;
use crate::leg::LegPoint;
use crate::rules::CORRIDOR_KM;

/// Length of line that shares one tree query and one planar projection.
const CHUNK_KM: f64 = 10.0;

/// Line searched beyond each end of a window, so that a charger near an end projects onto its
/// nearest point and not onto the end.
const WINDOW_PADDING_KM: f64 = 2.0 * CORRIDOR_KM;

/// A charger within [`CORRIDOR_KM`] of a line.
#[derive(Clone, Copy, Debug)]
pub(crate) struct CorridorCharger {
    /// Index in the [`ChargerIndex`].
    pub index: usize,
    /// Distance along the line to its point nearest the charger.
    pub at_km: f64,
    pub offset_km: f64,
}

/// The chargers whose `at_km` is in `window_km`, ordered along the line and then by power.
pub(crate) fn find_corridor_chargers(
    chargers: &ChargerIndex,
    line: &[LegPoint],
    window_km: Range<f64>,
) -> Vec<CorridorCharger> {
    let find_point_index = |at_km: f64| line.partition_point(|point| point.at_km < at_km);
    let last_index = find_point_index(window_km.end + WINDOW_PADDING_KM).min(line.len() - 1);
    let mut start_index = find_point_index(window_km.start - WINDOW_PADDING_KM).saturating_sub(1);

    let mut matches = Vec::new();
    while start_index < last_index {
        let end_index = find_point_index(line[start_index].at_km + CHUNK_KM).min(last_index);
        collect_chunk_chargers(chargers, &line[start_index..=end_index], &mut matches);
        start_index = end_index;
    }

    matches.sort_unstable_by(|first, second| {
        first
            .index
            .cmp(&second.index)
            .then(first.offset_km.total_cmp(&second.offset_km))
    });
    matches.dedup_by_key(|charger| charger.index);
    matches.retain(|charger| window_km.contains(&charger.at_km));
    let get_power_kw =
        |charger: &CorridorCharger| chargers.get_snapped_charger(charger.index).charger.power_kw;
    matches.sort_by(|first, second| {
        first
            .at_km
            .total_cmp(&second.at_km)
            .then_with(|| get_power_kw(first).total_cmp(&get_power_kw(second)))
    });
    matches
}

fn collect_chunk_chargers(
    chargers: &ChargerIndex,
    chunk: &[LegPoint],
    matches: &mut Vec<CorridorCharger>,
) {
    let km_per_lng_degree = KM_PER_DEGREE * chunk[0].coordinate.lat.to_radians().cos();
    let project_position = |position: Coordinate| {
        (
            position.lng * km_per_lng_degree,
            position.lat * KM_PER_DEGREE,
        )
    };

    let (mut lower, mut upper) = ([f64::INFINITY; 2], [f64::NEG_INFINITY; 2]);
    for LegPoint { coordinate, .. } in chunk {
        lower = [lower[0].min(coordinate.lng), lower[1].min(coordinate.lat)];
        upper = [upper[0].max(coordinate.lng), upper[1].max(coordinate.lat)];
    }
    let (lng_margin, lat_margin) = (CORRIDOR_KM / km_per_lng_degree, CORRIDOR_KM / KM_PER_DEGREE);
    let envelope = AABB::from_corners(
        [lower[0] - lng_margin, lower[1] - lat_margin],
        [upper[0] + lng_margin, upper[1] + lat_margin],
    );

    for (index, position) in chargers.find_in_envelope(envelope) {
        let (x, y) = project_position(position);
        let (mut nearest_km_squared, mut at_km) = (f64::INFINITY, 0.0);
        for pair in chunk.windows(2) {
            let (from_x, from_y) = project_position(pair[0].coordinate);
            let (to_x, to_y) = project_position(pair[1].coordinate);
            let (dx, dy) = (to_x - from_x, to_y - from_y);
            let length_squared = (dx * dx + dy * dy).max(f64::MIN_POSITIVE);
            let fraction =
                (((x - from_x) * dx + (y - from_y) * dy) / length_squared).clamp(0.0, 1.0);
            let km_squared =
                (from_x + fraction * dx - x).powi(2) + (from_y + fraction * dy - y).powi(2);
            if km_squared < nearest_km_squared {
                nearest_km_squared = km_squared;
                at_km = pair[0].at_km + fraction * (pair[1].at_km - pair[0].at_km);
            }
        }
        if nearest_km_squared <= CORRIDOR_KM * CORRIDOR_KM {
            matches.push(CorridorCharger {
                index,
                at_km,
                offset_km: nearest_km_squared.sqrt(),
            });
        }
    }
}
