//! Normal air temperature in Türkiye by month and elevation.

/// `(°C at sea level, °C lost per 1,000 m)` from January to December. The interior is colder than
/// the coast in winter and almost as warm in summer, so the lapse rate varies by month.
const MONTHLY_NORMALS: [(f64, f64); 12] = [
    (7.0, 8.0),
    (8.0, 8.0),
    (10.0, 6.5),
    (14.0, 5.0),
    (19.0, 4.5),
    (24.0, 4.5),
    (26.0, 4.0),
    (26.0, 4.0),
    (23.0, 4.5),
    (18.0, 5.5),
    (13.0, 6.5),
    (9.0, 7.5),
];

/// One month's normal temperature as a function of elevation.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Climate {
    sea_level_c: f64,
    lapse_c_per_km: f64,
}

impl Climate {
    /// `None` unless `month` is between 1 and 12.
    pub fn for_month(month: u32) -> Option<Self> {
        let &(sea_level_c, lapse_c_per_km) = MONTHLY_NORMALS.get(month.checked_sub(1)? as usize)?;
        Some(Self {
            sea_level_c,
            lapse_c_per_km,
        })
    }

    pub(crate) fn estimate_temperature_c(self, elevation_m: f64) -> f64 {
        self.sea_level_c - self.lapse_c_per_km * elevation_m * 0.001
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn january_is_below_freezing_at_2000_m() {
        let january = Climate::for_month(1).unwrap();
        assert_eq!(january.estimate_temperature_c(2000.0), -9.0);
    }

    #[test]
    fn rejects_month_outside_1_to_12() {
        assert_eq!([0, 13].map(Climate::for_month), [None, None]);
    }
}
