//! What the planner asks about a charger. A charger's id is its index in the `StationIndex`.

use std::cell::OnceCell;

use chrono::{DateTime, Utc};
use stop_planner::{Availability, ChargerDirectory};
use text_folding::fold_text;

use super::query::RouteQuery;
use crate::snapshot::{ChargeKind, Snapshot, StationStatus};

/// Statuses, prices and the driver's exclusions at the time of one request.
pub(super) struct RequestDirectory<'a> {
    snapshot: &'a Snapshot,
    now: DateTime<Utc>,
    excluded_station_ids: &'a [String],
    excluded_operator_keys: Vec<String>,
    highest_price_try_per_kwh: OnceCell<f64>,
}

impl<'a> RequestDirectory<'a> {
    pub fn new(snapshot: &'a Snapshot, query: &'a RouteQuery, now: DateTime<Utc>) -> Self {
        Self {
            snapshot,
            now,
            excluded_station_ids: &query.exclude_station_id,
            excluded_operator_keys: query
                .exclude_operator
                .iter()
                .map(|name| fold_text(name))
                .collect(),
            highest_price_try_per_kwh: OnceCell::new(),
        }
    }
}

impl ChargerDirectory for RequestDirectory<'_> {
    fn get_availability(&self, charger_id: usize) -> Availability {
        let station = &self.snapshot.stations[charger_id];
        if self.excluded_station_ids.contains(&station.id)
            || self.excluded_operator_keys.contains(&station.operator_key)
        {
            Availability::Excluded
        } else if self.snapshot.reports.get_status(&station.id, self.now) == StationStatus::Faulty {
            Availability::Faulty
        } else {
            Availability::Usable
        }
    }

    fn get_price_try_per_kwh(&self, charger_id: usize) -> Option<f64> {
        let station = &self.snapshot.stations[charger_id];
        let price = self
            .snapshot
            .tariffs
            .find_station_price(station, ChargeKind::Dc)?;
        Some(price.as_f64())
    }

    fn get_highest_price_try_per_kwh(&self) -> f64 {
        *self.highest_price_try_per_kwh.get_or_init(|| {
            self.snapshot
                .tariffs
                .iter()
                .flat_map(|tariff| [tariff.dc_try_per_kwh, tariff.high_power_dc_try_per_kwh])
                .flatten()
                .max()
                .map_or(0.0, |price| price.as_f64())
        })
    }
}
