//! Google's encoded polyline format at precision 5.
//!
//! The graph already stores coordinates in the format's integer units, so encoding them directly
//! avoids a round trip through floating point for every point of a plan.

use road_graph::FixedCoordinate;

pub(crate) fn encode_polyline(points: &[FixedCoordinate]) -> String {
    let mut text = String::with_capacity(points.len() * 6);
    let mut previous = FixedCoordinate::default();
    for &point in points {
        append_delta(&mut text, point.lat - previous.lat);
        append_delta(&mut text, point.lng - previous.lng);
        previous = point;
    }
    text
}

/// Zigzag encoding, in groups of five bits with a continuation bit, offset by 63.
fn append_delta(text: &mut String, delta: i32) {
    let mut bits = ((delta << 1) ^ (delta >> 31)) as u32;
    while bits >= 0x20 {
        text.push(char::from((0x20 | (bits & 0x1f)) as u8 + 63));
        bits >>= 5;
    }
    text.push(char::from(bits as u8 + 63));
}

#[cfg(test)]
mod tests {
    use geodesy::Coordinate;

    use super::*;

    #[test]
    fn encodes_reference_example() {
        let points = [(38.5, -120.2), (40.7, -120.95), (43.252, -126.453)]
            .map(|(lat, lng)| Coordinate::new(lat, lng).into());
        assert_eq!(encode_polyline(&points), "_p~iF~ps|U_ulLnnqC_mqNvxq`@");
    }
}
