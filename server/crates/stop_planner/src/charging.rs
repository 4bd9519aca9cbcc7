//! DC charging time: one reference taper, scaled to a vehicle's published time.

use crate::vehicle::Vehicle;

/// `(state of charge in %, share of peak power)`, interpolated linearly.
const REFERENCE_TAPER: [(f64, f64); 6] = [
    (0.0, 1.0),
    (30.0, 1.0),
    (50.0, 0.8),
    (80.0, 0.45),
    (90.0, 0.25),
    (100.0, 0.1),
];

/// Upper end of the window that makers publish a time for.
const PUBLISHED_WINDOW_END_PCT: usize = 80;

/// Charging rate assumed without `dc_charge_min`: 10 to 80 % in 45 minutes.
const FALLBACK_MINUTES_PER_PCT: f64 = 45.0 / 70.0;

/// Maximum power assumed without `dc_max_kw`, as a multiple of the window's mean power.
const FALLBACK_MAX_TO_MEAN_POWER_RATIO: f64 = 1.25;

/// Bound on the unclipped peak as a multiple of `dc_max_kw`. It preserves the taper when the
/// published time is shorter than the maximum power allows.
const MAX_PEAK_TO_MAX_POWER_RATIO: f64 = 1.6;

const CALIBRATION_STEP_COUNT: usize = 20;

/// The power that a vehicle accepts in each percent of charge.
#[derive(Clone, Debug)]
pub struct ChargingCurve {
    power_kw: [f64; 100],
    kwh_per_pct: f64,
}

impl ChargingCurve {
    /// Finds, by bisection, the peak power at which the published window takes the published time.
    pub fn from_vehicle(vehicle: &Vehicle) -> Self {
        let kwh_per_pct = vehicle.convert_to_kwh(1.0);
        let window_start =
            usize::from(vehicle.dc_charge_from_pct).min(PUBLISHED_WINDOW_END_PCT - 1);
        let window = window_start..PUBLISHED_WINDOW_END_PCT;
        let window_pct = window.len() as f64;
        let window_min = vehicle
            .dc_charge_min
            .unwrap_or(FALLBACK_MINUTES_PER_PCT * window_pct);
        let mean_kw = kwh_per_pct * window_pct * 60.0 / window_min;
        let max_kw = vehicle
            .dc_max_kw
            .unwrap_or(mean_kw * FALLBACK_MAX_TO_MEAN_POWER_RATIO);

        let taper: [f64; 100] = std::array::from_fn(|pct| interpolate_taper(pct as f64 + 0.5));
        let scale_taper = |peak_kw: f64| taper.map(|share| (share * peak_kw).min(max_kw));
        let (mut low_kw, mut high_kw) = (0.0, max_kw * MAX_PEAK_TO_MAX_POWER_RATIO);
        for _ in 0..CALIBRATION_STEP_COUNT {
            let peak_kw = (low_kw + high_kw) / 2.0;
            let duration_min: f64 = scale_taper(peak_kw)[window.clone()]
                .iter()
                .map(|power_kw| kwh_per_pct * 60.0 / power_kw)
                .sum();
            if duration_min > window_min {
                low_kw = peak_kw;
            } else {
                high_kw = peak_kw;
            }
        }
        Self {
            power_kw: scale_taper(low_kw),
            kwh_per_pct,
        }
    }

    /// Charging times at a charger that delivers at most `charger_kw`.
    pub fn tabulate_times(&self, charger_kw: f64) -> ChargingTimes {
        let mut minutes_from_empty = [0.0; 101];
        for (pct, power_kw) in self.power_kw.iter().enumerate() {
            minutes_from_empty[pct + 1] =
                minutes_from_empty[pct] + self.kwh_per_pct * 60.0 / power_kw.min(charger_kw);
        }
        ChargingTimes { minutes_from_empty }
    }

    /// Approximate time from 10 to 60 %, cheap enough to rank thousands of chargers.
    pub(crate) fn estimate_typical_stop_min(&self, charger_kw: f64) -> f64 {
        [15, 25, 35, 45, 55]
            .iter()
            .map(|&pct| 10.0 * self.kwh_per_pct * 60.0 / self.power_kw[pct].min(charger_kw))
            .sum()
    }
}

/// Cumulative charging time of one vehicle at one charger.
#[derive(Clone, Debug)]
pub struct ChargingTimes {
    minutes_from_empty: [f64; 101],
}

impl ChargingTimes {
    pub fn estimate_charge_minutes(&self, from_pct: f64, to_pct: f64) -> f64 {
        self.get_minutes_from_empty(to_pct) - self.get_minutes_from_empty(from_pct)
    }

    pub(crate) fn get_minutes_from_empty(&self, charge_pct: f64) -> f64 {
        let charge_pct = charge_pct.clamp(0.0, 100.0);
        let index = (charge_pct as usize).min(99);
        let (lower, upper) = (
            self.minutes_from_empty[index],
            self.minutes_from_empty[index + 1],
        );
        lower + (upper - lower) * (charge_pct - index as f64)
    }
}

fn interpolate_taper(charge_pct: f64) -> f64 {
    let upper_index = REFERENCE_TAPER.partition_point(|&(pct, _)| pct < charge_pct);
    let (lower_pct, lower_share) = REFERENCE_TAPER[upper_index - 1];
    let (upper_pct, upper_share) = REFERENCE_TAPER[upper_index];
    lower_share + (upper_share - lower_share) * (charge_pct - lower_pct) / (upper_pct - lower_pct)
}

#[cfg(test)]
mod tests {
    use super::*;

    const VEHICLE: Vehicle = Vehicle {
        wltp_range_km: 400.0,
        battery_kwh: 60.0,
        dc_charge_min: Some(30.0),
        dc_charge_from_pct: 10,
        dc_max_kw: Some(130.0),
    };

    fn estimate_minutes(vehicle: Vehicle, charger_kw: f64, from_pct: f64, to_pct: f64) -> f64 {
        ChargingCurve::from_vehicle(&vehicle)
            .tabulate_times(charger_kw)
            .estimate_charge_minutes(from_pct, to_pct)
    }

    #[test]
    fn matches_published_time_at_unlimited_charger() {
        assert!((estimate_minutes(VEHICLE, 400.0, 10.0, 80.0) - 30.0).abs() < 0.01);
    }

    #[test]
    fn matches_published_window_that_starts_at_20_pct() {
        let vehicle = Vehicle {
            dc_charge_from_pct: 20,
            ..VEHICLE
        };
        assert!((estimate_minutes(vehicle, 400.0, 20.0, 80.0) - 30.0).abs() < 0.01);
    }

    #[test]
    fn is_limited_by_charger_power() {
        let expected_min = 42.0 / 30.0 * 60.0;
        assert!((estimate_minutes(VEHICLE, 30.0, 10.0, 80.0) - expected_min).abs() < 0.01);
    }

    #[test]
    fn is_limited_by_vehicle_power_when_published_time_is_impossible() {
        let vehicle = Vehicle {
            dc_max_kw: Some(50.0),
            ..VEHICLE
        };
        assert!(estimate_minutes(vehicle, 400.0, 10.0, 80.0) >= 42.0 / 50.0 * 60.0);
    }

    #[test]
    fn tapers_with_state_of_charge() {
        let durations_min = [10.0, 50.0, 70.0, 90.0]
            .map(|from_pct| estimate_minutes(VEHICLE, 400.0, from_pct, from_pct + 10.0));
        assert!(durations_min.is_sorted_by(|earlier, later| earlier < later));
    }

    #[test]
    fn assumes_45_minutes_without_published_figures() {
        let vehicle = Vehicle {
            dc_charge_min: None,
            dc_max_kw: None,
            ..VEHICLE
        };
        assert!((estimate_minutes(vehicle, 400.0, 10.0, 80.0) - 45.0).abs() < 0.01);
    }
}
