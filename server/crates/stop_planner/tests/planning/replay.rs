//! Measures a plan's legs from its polyline alone, sharing no code with the planner.

use geodesy::Coordinate;

/// The length of each leg, cutting the line where it passes through each of `stops` in turn.
pub fn measure_leg_distances_km(polyline: &str, stops: &[Coordinate]) -> Vec<f64> {
    let mut distances_km = vec![0.0];
    for pair in decode_polyline(polyline).windows(2) {
        let leg_index = distances_km.len() - 1;
        distances_km[leg_index] += pair[0].measure_distance_km(pair[1]);
        if stops
            .get(leg_index)
            .is_some_and(|stop| stop.measure_distance_km(pair[1]) < 0.001)
        {
            distances_km.push(0.0);
        }
    }
    assert_eq!(
        distances_km.len(),
        stops.len() + 1,
        "the polyline misses a stop"
    );
    distances_km
}

fn decode_polyline(polyline: &str) -> Vec<Coordinate> {
    let mut deltas = Vec::new();
    let (mut bits, mut shift) = (0_i64, 0);
    for group in polyline.bytes().map(|byte| i64::from(byte) - 63) {
        bits |= (group & 0x1f) << shift;
        shift += 5;
        if group < 0x20 {
            deltas.push(if bits & 1 == 1 {
                !(bits >> 1)
            } else {
                bits >> 1
            });
            (bits, shift) = (0, 0);
        }
    }
    let (mut lat, mut lng) = (0, 0);
    let points = deltas.chunks(2).map(|delta| {
        (lat, lng) = (lat + delta[0], lng + delta[1]);
        Coordinate::new(lat as f64 / 1e5, lng as f64 / 1e5)
    });
    points.collect()
}
