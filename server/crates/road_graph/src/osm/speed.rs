//! The `maxspeed` and `duration` tags.

use std::ops::RangeInclusive;

use crate::{Direction, RoadClass};

const KM_PER_MILE: f32 = 1.609_344;

/// A limit outside this range is a tagging error.
const PLAUSIBLE_LIMITS_KMH: RangeInclusive<f32> = 5.0..=150.0;

/// The default speed of the road, lowered to its limit.
pub(super) fn calculate_usual_speed_kmh(
    class: RoadClass,
    direction: Direction,
    maxspeed: Option<&str>,
) -> f32 {
    maxspeed
        .into_iter()
        .flat_map(|list| list.split([';', '|', ',']))
        .filter_map(parse_limit_kmh)
        .fold(class.get_default_speed_kmh(direction), f32::min)
}

fn parse_limit_kmh(value: &str) -> Option<f32> {
    // An implicit limit has a country prefix, as in `TR:urban` and `DE:zone:30`.
    let value = value.rsplit(':').next()?.trim();
    let limit_kmh = match value {
        "walk" => 7.0,
        "living_street" => 20.0,
        "urban" => 50.0,
        "rural" => 90.0,
        _ => {
            let number = value.trim_matches(|character: char| !character.is_ascii_digit());
            let unit_km = if value.ends_with("mph") {
                KM_PER_MILE
            } else {
                1.0
            };
            number.parse::<f32>().ok()? * unit_km
        }
    };
    PLAUSIBLE_LIMITS_KMH
        .contains(&limit_kmh)
        .then_some(limit_kmh)
}

/// Parses `mm`, `hh:mm` or `hh:mm:ss`. The result is positive.
pub(super) fn parse_duration_min(value: &str) -> Option<f32> {
    let fields: Vec<f32> = value
        .split(':')
        .map(|field| field.trim().parse::<u16>().ok().map(f32::from))
        .collect::<Option<_>>()?;
    let duration_min = match fields[..] {
        [minutes] => minutes,
        [hours, minutes] => hours * 60.0 + minutes,
        [hours, minutes, seconds] => hours * 60.0 + minutes + seconds / 60.0,
        _ => return None,
    };
    (duration_min > 0.0).then_some(duration_min)
}
