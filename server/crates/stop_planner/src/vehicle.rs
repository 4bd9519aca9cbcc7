//! The catalogue figures that planning reads.

/// A vehicle model's range and DC charging figures.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Vehicle {
    pub wltp_range_km: f64,
    pub battery_kwh: f64,
    /// Published time from `dc_charge_from_pct` to 80 %.
    pub dc_charge_min: Option<f64>,
    pub dc_charge_from_pct: u8,
    pub dc_max_kw: Option<f64>,
}

impl Vehicle {
    pub fn convert_to_kwh(&self, charge_pct: f64) -> f64 {
        charge_pct / 100.0 * self.battery_kwh
    }
}
