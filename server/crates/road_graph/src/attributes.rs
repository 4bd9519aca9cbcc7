use serde::{Deserialize, Serialize};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum RoadClass {
    Motorway,
    Trunk,
    Primary,
    Secondary,
    Tertiary,
    /// A slip road or ramp.
    Link,
    /// A minor road between settlements.
    Unclassified,
    Residential,
    /// An access road, car park aisle or living street.
    Service,
    Ferry,
}

impl RoadClass {
    /// The usual speed without a `maxspeed` tag. One-way main roads are carriageways of divided
    /// roads, where Turkish law allows 110 km/h instead of 90.
    pub const fn get_default_speed_kmh(self, direction: Direction) -> f32 {
        let is_divided = !matches!(direction, Direction::Both);
        match self {
            Self::Motorway => 120.0,
            Self::Trunk if is_divided => 95.0,
            Self::Trunk => 80.0,
            Self::Primary if is_divided => 80.0,
            Self::Primary => 70.0,
            Self::Secondary => 55.0,
            Self::Link => 50.0,
            Self::Tertiary => 45.0,
            Self::Unclassified => 35.0,
            Self::Residential => 25.0,
            Self::Service | Self::Ferry => 15.0,
        }
    }
}

/// The permitted direction of travel, relative to the order of a road's points.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Direction {
    Both,
    Forward,
    Backward,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum Structure {
    Ground,
    Bridge,
    Tunnel,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct RoadAttributes {
    pub class: RoadClass,
    pub direction: Direction,
    pub structure: Structure,
    /// The usual driving speed; finite and positive.
    pub speed_kmh: f32,
    /// The timetabled duration of the whole road, which overrides `speed_kmh`.
    pub duration_min: Option<f32>,
}

impl RoadAttributes {
    /// A two-way road on the ground, at the default speed of `class`.
    pub const fn new(class: RoadClass) -> Self {
        Self::with_direction(class, Direction::Both)
    }

    /// A road on the ground, at the default speed of `class` and `direction`.
    pub const fn with_direction(class: RoadClass, direction: Direction) -> Self {
        Self {
            class,
            direction,
            structure: Structure::Ground,
            speed_kmh: class.get_default_speed_kmh(direction),
            duration_min: None,
        }
    }
}
