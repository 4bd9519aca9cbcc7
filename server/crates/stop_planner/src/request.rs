//! The inputs of a plan.

use geodesy::Coordinate;

use crate::climate::Climate;
use crate::consumption::Conditions;
use crate::vehicle::Vehicle;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Mode {
    /// The furthest reachable charger, then charge to the target.
    Standard,
    /// The lowest total time.
    Fastest,
    /// The lowest price within 15 % of the fastest time.
    Cheapest,
}

#[derive(Clone, Copy, Debug)]
pub struct PlanRequest {
    pub origin: Coordinate,
    pub destination: Coordinate,
    pub vehicle: Vehicle,
    pub mode: Mode,
    pub start_pct: f64,
    pub range_factor: f64,
    pub reserve_pct: f64,
    /// The charge target at stops; above `reserve_pct` and at most 100.
    pub target_pct: u8,
    /// An arrival charge at the destination, where it is above `reserve_pct`.
    pub destination_pct: Option<f64>,
    pub conditions: Option<Conditions>,
    pub climate: Climate,
    /// Applies to stops only: as a backup, a slow charger is better than none.
    pub min_power_kw: f64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Availability {
    Usable,
    Faulty,
    /// The driver ruled out the charger or its operator.
    Excluded,
}

/// The facts about chargers that change between requests. `charger_id` is [`crate::Charger::id`].
pub trait ChargerDirectory {
    fn get_availability(&self, charger_id: usize) -> Availability;

    fn get_price_try_per_kwh(&self, charger_id: usize) -> Option<f64>;

    /// The price that the cheapest mode assumes for a charger without one.
    fn get_highest_price_try_per_kwh(&self) -> f64;
}
