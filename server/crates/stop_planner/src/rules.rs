//! The limits that every planning mode keeps.

/// A stop lies within this distance of the route line.
pub(crate) const CORRIDOR_KM: f64 = 5.0;

/// A charger that adds more driving than this is a last resort.
pub(crate) const MAX_DETOUR_KM: f64 = 10.0;

/// A charger further than this from a road is no candidate.
pub(crate) const MAX_CHARGER_GAP_KM: f64 = 2.0;

/// An endpoint further than this from a road has no route.
pub(crate) const MAX_ENDPOINT_GAP_KM: f64 = 15.0;

/// Time for parking, plugging in and paying.
pub const STOP_OVERHEAD_MIN: f64 = 5.0;

/// A stop adds more charge than this.
pub(crate) const MIN_ADDED_PCT: f64 = 0.5;

/// The charge that remains at a backup and at the destination's charger. Those drives are what
/// the reserve is for, so they may use the rest of it.
pub(crate) const EMERGENCY_RESERVE_PCT: f64 = 2.0;

/// Covers the rounding of the encoded polyline, so that a replay of it also keeps the reserve.
const ROUNDING_MARGIN_PCT: f64 = 0.02;

/// What driving one leg takes.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub(crate) struct LegCost {
    pub distance_km: f64,
    pub duration_min: f64,
    /// Charge used between departure and arrival.
    pub used_pct: f64,
    /// Charge used up to the leg's lowest point; above `used_pct` where a summit precedes a descent.
    pub peak_used_pct: f64,
}

impl LegCost {
    /// The departure charge for a drive that may use the reserve.
    pub fn get_emergency_departure_pct(&self) -> f64 {
        self.peak_used_pct + EMERGENCY_RESERVE_PCT
    }
}

/// Charge levels of one trip.
#[derive(Clone, Copy, Debug)]
pub(crate) struct ChargeLimits {
    pub start_pct: f64,
    pub reserve_pct: f64,
    pub target_pct: u8,
    /// Required on arrival at the destination; at least `reserve_pct`.
    pub destination_pct: f64,
}

impl ChargeLimits {
    /// The lowest departure charge that keeps the reserve all along `leg`.
    pub fn get_departure_pct(&self, leg: &LegCost) -> f64 {
        self.reserve_pct + leg.peak_used_pct + ROUNDING_MARGIN_PCT
    }

    /// `leg` as if `departure_pct` just covered it, so that the optimiser can plan past a gap.
    pub fn waive_reserve(&self, leg: LegCost, departure_pct: f64) -> LegCost {
        let used_pct = departure_pct - self.reserve_pct - 2.0 * ROUNDING_MARGIN_PCT;
        LegCost {
            used_pct,
            peak_used_pct: used_pct,
            ..leg
        }
    }

    /// The lowest departure charge for a leg that ends at the destination.
    pub fn get_final_departure_pct(&self, leg: &LegCost) -> f64 {
        self.get_departure_pct(leg)
            .max(self.destination_pct + leg.used_pct + ROUNDING_MARGIN_PCT)
    }
}
