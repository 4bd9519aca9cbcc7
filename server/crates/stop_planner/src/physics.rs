//! Energy use of a reference car. Every vehicle scales this one curve by its WLTP range.

const MASS_KG: f64 = 2000.0;
const GRAVITY_M_PER_S2: f64 = 9.81;
const DRAG_AREA_M2: f64 = 0.65;
const AIR_DENSITY_KG_PER_M3: f64 = 1.204;
const ROLLING_COEFFICIENT: f64 = 0.010;
const DRIVETRAIN_EFFICIENCY: f64 = 0.9;
const RECOVERY_EFFICIENCY: f64 = 0.65;
const BASE_LOAD_W: f64 = 400.0;

/// The reference car's consumption from the battery on the WLTP cycle.
pub(crate) const REFERENCE_WLTP_WH_PER_KM: f64 = 136.0;

/// The temperature of the constants above. Consumption is constant from here to `COOLING_FROM_C`.
pub(crate) const REFERENCE_TEMPERATURE_C: f64 = 20.0;
const COOLING_FROM_C: f64 = 28.0;
const COOLING_W_PER_C: f64 = 150.0;

/// Heating grows with the square of the temperature deficit, since a heat pump loses efficiency.
const HEATING_W_PER_C_SQUARED: f64 = 4.8;
const MAX_HEATING_W: f64 = 7000.0;
const AIR_DENSITY_GAIN_PER_C: f64 = 0.0037;
const ROLLING_GAIN_PER_C: f64 = 0.005;

const WH_PER_JOULE: f64 = 1.0 / 3600.0;

/// Battery energy for `length_km` at constant speed; negative where a descent recovers energy.
pub(crate) fn estimate_reference_wh(
    length_km: f64,
    climb_m: f64,
    speed_kmh: f64,
    temperature_c: f64,
) -> f64 {
    let deficit_c = (REFERENCE_TEMPERATURE_C - temperature_c).max(0.0);
    let speed_m_per_s = speed_kmh * (1000.0 / 3600.0);
    let weight_n = MASS_KG * GRAVITY_M_PER_S2;
    let rolling_n = weight_n * ROLLING_COEFFICIENT * (1.0 + ROLLING_GAIN_PER_C * deficit_c);
    let air_density = AIR_DENSITY_KG_PER_M3 * (1.0 + AIR_DENSITY_GAIN_PER_C * deficit_c);
    let drag_n = 0.5 * air_density * DRAG_AREA_M2 * speed_m_per_s * speed_m_per_s;

    let wheel_wh = ((rolling_n + drag_n) * length_km * 1000.0 + weight_n * climb_m) * WH_PER_JOULE;
    let traction_wh = if wheel_wh > 0.0 {
        wheel_wh * (1.0 / DRIVETRAIN_EFFICIENCY)
    } else {
        wheel_wh * RECOVERY_EFFICIENCY
    };

    let heating_w = (HEATING_W_PER_C_SQUARED * deficit_c * deficit_c).min(MAX_HEATING_W);
    let cooling_w = COOLING_W_PER_C * (temperature_c - COOLING_FROM_C).max(0.0);
    traction_wh + (BASE_LOAD_W + heating_w + cooling_w) * length_km / speed_kmh
}

#[cfg(test)]
mod tests {
    use super::*;

    fn estimate_wltp_share(speed_kmh: f64, temperature_c: f64) -> f64 {
        REFERENCE_WLTP_WH_PER_KM / estimate_reference_wh(1.0, 0.0, speed_kmh, temperature_c)
    }

    fn estimate_cold_loss(temperature_c: f64) -> f64 {
        1.0 - estimate_wltp_share(90.0, temperature_c) / estimate_wltp_share(90.0, 20.0)
    }

    #[test]
    fn range_at_130_kmh_is_55_to_68_pct_of_wltp() {
        assert!((0.55..=0.68).contains(&estimate_wltp_share(130.0, 20.0)));
    }

    #[test]
    fn range_at_90_kmh_is_88_to_105_pct_of_wltp() {
        assert!((0.88..=1.05).contains(&estimate_wltp_share(90.0, 20.0)));
    }

    #[test]
    fn range_at_0_c_is_12_to_25_pct_lower() {
        assert!((0.12..=0.25).contains(&estimate_cold_loss(0.0)));
    }

    #[test]
    fn range_at_minus_10_c_is_25_to_40_pct_lower() {
        assert!((0.25..=0.40).contains(&estimate_cold_loss(-10.0)));
    }

    #[test]
    fn steep_descent_recovers_less_than_the_climb_uses() {
        let climb_wh = estimate_reference_wh(10.0, 800.0, 60.0, 20.0);
        let descent_wh = estimate_reference_wh(10.0, -800.0, 60.0, 20.0);
        assert!((-climb_wh..0.0).contains(&descent_wh));
    }
}
