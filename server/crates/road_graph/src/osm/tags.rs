//! What OpenStreetMap tags mean for a car.

use super::speed::{calculate_usual_speed_kmh, parse_duration_min};
use crate::{Direction, RoadAttributes, RoadClass, Structure};

/// From the most specific key to the least.
const ACCESS_KEYS: [&str; 4] = ["motorcar", "motor_vehicle", "vehicle", "access"];

const DENIED_ACCESS_VALUES: [&str; 11] = [
    "agricultural",
    "bus",
    "delivery",
    "emergency",
    "forestry",
    "military",
    "no",
    "permit",
    "private",
    "psv",
    "restricted",
];

/// Barriers that stop a car unless an access tag admits it. Gates are open unless a tag denies it.
const BLOCKING_BARRIERS: [&str; 9] = [
    "block",
    "bollard",
    "bus_trap",
    "chain",
    "cycle_barrier",
    "jersey_barrier",
    "kissing_gate",
    "stile",
    "turnstile",
];

pub(super) struct Tags<'a>(Vec<(&'a str, &'a str)>);

impl<'a> FromIterator<(&'a str, &'a str)> for Tags<'a> {
    fn from_iter<I: IntoIterator<Item = (&'a str, &'a str)>>(tags: I) -> Self {
        Self(tags.into_iter().collect())
    }
}

impl RoadAttributes {
    /// The attributes of an OSM way, or `None` if a private car cannot use it.
    pub fn from_osm_tags<'a>(tags: impl IntoIterator<Item = (&'a str, &'a str)>) -> Option<Self> {
        let tags = Tags::from_iter(tags);
        let class = tags.find_road_class()?;
        let direction = tags.find_direction()?;
        if tags.find_car_access() == Some(false) || tags.get_value("area") == Some("yes") {
            return None;
        }
        Some(Self {
            class,
            direction,
            structure: tags.get_structure(),
            speed_kmh: calculate_usual_speed_kmh(class, direction, tags.get_value("maxspeed")),
            duration_min: tags
                .get_value("duration")
                .filter(|_| class == RoadClass::Ferry)
                .and_then(parse_duration_min),
        })
    }
}

impl<'a> Tags<'a> {
    /// Whether a node with these tags stops a car.
    pub fn is_barrier(&self) -> bool {
        self.get_value("barrier")
            .is_some_and(|barrier| match self.find_car_access() {
                Some(is_allowed) => !is_allowed,
                None => BLOCKING_BARRIERS.contains(&barrier),
            })
    }

    fn get_value(&self, key: &str) -> Option<&'a str> {
        self.0
            .iter()
            .find_map(|&(tag_key, value)| (tag_key == key).then_some(value))
    }

    fn find_road_class(&self) -> Option<RoadClass> {
        if self.get_value("route") == Some("ferry") {
            // Most ferries without an access tag carry only passengers.
            let is_car_ferry = self.find_car_access() == Some(true);
            return is_car_ferry.then_some(RoadClass::Ferry);
        }
        match self.get_value("highway")? {
            "motorway" => Some(RoadClass::Motorway),
            "trunk" => Some(RoadClass::Trunk),
            "primary" => Some(RoadClass::Primary),
            "secondary" => Some(RoadClass::Secondary),
            "tertiary" => Some(RoadClass::Tertiary),
            "motorway_link" | "trunk_link" | "primary_link" | "secondary_link"
            | "tertiary_link" => Some(RoadClass::Link),
            "unclassified" | "road" => Some(RoadClass::Unclassified),
            "residential" => Some(RoadClass::Residential),
            "service" if self.get_value("service") == Some("emergency_access") => None,
            "service" | "living_street" => Some(RoadClass::Service),
            _ => None,
        }
    }

    /// `None` when no tag decides.
    fn find_car_access(&self) -> Option<bool> {
        let values = ACCESS_KEYS.iter().find_map(|key| self.get_value(key))?;
        let is_denied = |value: &str| DENIED_ACCESS_VALUES.contains(&value.trim());
        Some(!values.split(';').all(is_denied))
    }

    /// `None` for a reversible road, whose direction depends on the time of day.
    fn find_direction(&self) -> Option<Direction> {
        let is_implied_oneway = self.get_value("highway") == Some("motorway")
            || matches!(self.get_value("junction"), Some("roundabout" | "circular"));
        match self.get_value("oneway") {
            Some("yes" | "true" | "1") => Some(Direction::Forward),
            Some("-1" | "reverse") => Some(Direction::Backward),
            Some("no" | "false" | "0") => Some(Direction::Both),
            Some("reversible") => None,
            _ if is_implied_oneway => Some(Direction::Forward),
            _ => Some(Direction::Both),
        }
    }

    fn get_structure(&self) -> Structure {
        let is_set = |key| !matches!(self.get_value(key), None | Some("no" | "building_passage"));
        if is_set("tunnel") {
            Structure::Tunnel
        } else if is_set("bridge") {
            Structure::Bridge
        } else {
            Structure::Ground
        }
    }
}
