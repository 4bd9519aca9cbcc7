//! Charge and time used along a road, by the flat range factor or by the physical model.

use std::ops::{Add, Sub};

use road_graph::{Direction, RoadClass};

use crate::climate::Climate;
use crate::leg::{LegPoint, Surface};
use crate::physics::{REFERENCE_TEMPERATURE_C, REFERENCE_WLTP_WH_PER_KM, estimate_reference_wh};
use crate::rules::LegCost;
use crate::vehicle::Vehicle;

/// The motorway cruising speed at which every road is driven at its usual speed.
pub(crate) const USUAL_MOTORWAY_SPEED_KMH: f64 =
    RoadClass::Motorway.get_default_speed_kmh(Direction::Forward) as f64;

/// The coldest temperature that a request may give.
pub(crate) const MIN_TEMPERATURE_C: f64 = -30.0;

/// Driving conditions for the physical model.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Conditions {
    /// Motorway cruising speed; other main roads scale with it.
    pub speed_kmh: f64,
    pub temperature_c: f64,
}

impl Conditions {
    /// `None` when neither value is given; otherwise the missing one takes its default.
    pub fn from_optional(speed_kmh: Option<f64>, temperature_c: Option<f64>) -> Option<Self> {
        (speed_kmh.is_some() || temperature_c.is_some()).then(|| Self {
            speed_kmh: speed_kmh.unwrap_or(USUAL_MOTORWAY_SPEED_KMH),
            temperature_c: temperature_c.unwrap_or(REFERENCE_TEMPERATURE_C),
        })
    }
}

/// Totals from the start of a leg to one of its points.
#[derive(Clone, Copy, Debug, Default)]
pub(crate) struct Usage {
    pub distance_km: f64,
    pub duration_min: f64,
    pub flat_pct: f64,
    /// Zero throughout when the physical model is off.
    pub physical_pct: f64,
}

impl Usage {
    /// Conditions never make a leg use less than the flat factor does.
    pub fn get_used_pct(&self) -> f64 {
        self.flat_pct.max(self.physical_pct)
    }

    pub fn to_leg_cost(self, peak_physical_pct: f64) -> LegCost {
        LegCost {
            distance_km: self.distance_km,
            duration_min: self.duration_min,
            used_pct: self.get_used_pct(),
            peak_used_pct: self.get_used_pct().max(peak_physical_pct),
        }
    }

    pub fn interpolate_usage(self, next: Self, fraction: f64) -> Self {
        self.combine_fields(next, |from, to| from + (to - from) * fraction)
    }

    fn combine_fields(self, other: Self, operation: impl Fn(f64, f64) -> f64) -> Self {
        Self {
            distance_km: operation(self.distance_km, other.distance_km),
            duration_min: operation(self.duration_min, other.duration_min),
            flat_pct: operation(self.flat_pct, other.flat_pct),
            physical_pct: operation(self.physical_pct, other.physical_pct),
        }
    }
}

impl Add for Usage {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        self.combine_fields(other, f64::add)
    }
}

impl Sub for Usage {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        self.combine_fields(other, f64::sub)
    }
}

#[derive(Clone, Copy, Debug)]
enum Temperature {
    Constant(f64),
    Normal(Climate),
}

/// How one vehicle uses charge.
#[derive(Clone, Copy, Debug)]
pub struct ConsumptionModel {
    flat_pct_per_km: f64,
    pct_per_reference_wh: f64,
    main_road_speed_factor: f64,
    /// `None` switches the physical model off.
    temperature: Option<Temperature>,
}

impl ConsumptionModel {
    pub fn new(vehicle: &Vehicle, range_factor: f64, conditions: Option<Conditions>) -> Self {
        Self {
            flat_pct_per_km: 100.0 / (vehicle.wltp_range_km * range_factor),
            pct_per_reference_wh: 100.0 / (vehicle.wltp_range_km * REFERENCE_WLTP_WH_PER_KM),
            main_road_speed_factor: conditions.map_or(1.0, |conditions| {
                conditions.speed_kmh / USUAL_MOTORWAY_SPEED_KMH
            }),
            temperature: conditions
                .map(|conditions| Temperature::Constant(conditions.temperature_c)),
        }
    }

    /// The same vehicle at each road's usual speed and the month's normal temperature.
    pub(crate) fn to_expected(self, climate: Climate) -> Self {
        Self {
            main_road_speed_factor: 1.0,
            temperature: Some(Temperature::Normal(climate)),
            ..self
        }
    }

    /// Range from 100 to 0 % on a level motorway.
    pub fn estimate_range_km(&self) -> f64 {
        let speed_kmh = USUAL_MOTORWAY_SPEED_KMH * self.main_road_speed_factor;
        let physical_pct_per_km = self.estimate_physical_pct(1.0, 0.0, speed_kmh, 0.0);
        100.0 / self.flat_pct_per_km.max(physical_pct_per_km)
    }

    /// The furthest that `charge_pct` goes under any conditions, ferries aside.
    pub(crate) fn get_flat_range_km(&self, charge_pct: f64) -> f64 {
        charge_pct / self.flat_pct_per_km
    }

    /// The usage at each of `points`, starting with zero at the first.
    pub(crate) fn trace_usage(&self, points: &[LegPoint]) -> impl Iterator<Item = Usage> {
        let later_usages = points.windows(2).scan(Usage::default(), |usage, pair| {
            *usage = self.advance_usage(*usage, &pair[0], &pair[1]);
            Some(*usage)
        });
        std::iter::once(Usage::default()).chain(later_usages)
    }

    pub(crate) fn measure_cost(&self, points: &[LegPoint]) -> LegCost {
        let (total, peak_physical_pct) = self
            .trace_usage(points)
            .fold((Usage::default(), 0.0_f64), |(_, peak_pct), usage| {
                (usage, peak_pct.max(usage.physical_pct))
            });
        total.to_leg_cost(peak_physical_pct)
    }

    #[inline]
    fn advance_usage(&self, mut usage: Usage, from: &LegPoint, to: &LegPoint) -> Usage {
        let length_km = to.at_km - from.at_km;
        let speed_kmh = match to.surface {
            Surface::MainRoad => to.speed_kmh * self.main_road_speed_factor,
            Surface::LocalRoad | Surface::Ferry => to.speed_kmh,
        };
        usage.distance_km = to.at_km;
        usage.duration_min += length_km * 60.0 / speed_kmh;
        if to.surface != Surface::Ferry {
            let climb_m = to.elevation_m - from.elevation_m;
            let used_pct =
                self.estimate_physical_pct(length_km, climb_m, speed_kmh, to.elevation_m);
            usage.flat_pct += length_km * self.flat_pct_per_km;
            // Recovery above the departure charge is not counted, since the battery may be full.
            usage.physical_pct = (usage.physical_pct + used_pct).max(0.0);
        }
        usage
    }

    #[inline]
    fn estimate_physical_pct(
        &self,
        length_km: f64,
        climb_m: f64,
        speed_kmh: f64,
        elevation_m: f64,
    ) -> f64 {
        let temperature_c = match self.temperature {
            None => return 0.0,
            Some(Temperature::Constant(temperature_c)) => temperature_c,
            Some(Temperature::Normal(climate)) => climate.estimate_temperature_c(elevation_m),
        };
        estimate_reference_wh(length_km, climb_m, speed_kmh, temperature_c)
            * self.pct_per_reference_wh
    }
}
