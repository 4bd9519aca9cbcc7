use std::collections::HashMap;

use rust_decimal::prelude::ToPrimitive;
use station_ranking::{Candidate, RankingIndex};

use super::{ChargeKind, StationIndex, TariffIndex};

/// The ranking index of each charge kind. A `station_index` is an index in the `StationIndex`.
#[derive(Default)]
pub struct Rankings {
    ac: RankingIndex,
    dc: RankingIndex,
}

impl Rankings {
    pub(super) fn new(stations: &StationIndex, tariffs: &TariffIndex) -> Self {
        let operator_indexes: HashMap<&str, usize> = stations
            .list_operators()
            .map(|(key, _)| key)
            .zip(0..)
            .collect();
        let build_index = |kind| {
            let candidates = stations
                .iter()
                .enumerate()
                .filter(|(_, station)| station.get_max_power_kw(kind).is_some())
                .map(|(station_index, station)| Candidate {
                    station_index,
                    operator_index: operator_indexes[station.operator_key.as_str()],
                    coordinate: station.coordinate,
                    price_try_per_kwh: tariffs
                        .find_station_price(station, kind)
                        .and_then(|price| price.to_f64()),
                });
            RankingIndex::new(candidates.collect())
        };
        Self {
            ac: build_index(ChargeKind::Ac),
            dc: build_index(ChargeKind::Dc),
        }
    }

    pub fn get_index(&self, kind: ChargeKind) -> &RankingIndex {
        match kind {
            ChargeKind::Ac => &self.ac,
            ChargeKind::Dc => &self.dc,
        }
    }
}
