use std::collections::BTreeMap;

use entity::tariff::{Entity, Model};
use rust_decimal::Decimal;
use sea_orm::{DatabaseConnection, DbErr, EntityTrait};

use super::{ChargeKind, Station};

#[derive(Default)]
pub struct TariffIndex {
    rows_by_operator_key: BTreeMap<String, Model>,
}

impl TariffIndex {
    pub(super) async fn load(database: &DatabaseConnection) -> Result<Self, DbErr> {
        let rows = Entity::find().all(database).await?;
        let entries = rows.into_iter().map(|row| (row.operator_key.clone(), row));
        Ok(Self {
            rows_by_operator_key: entries.collect(),
        })
    }

    /// Iterates in the order of `operator_key`.
    pub fn iter(&self) -> impl Iterator<Item = &Model> {
        self.rows_by_operator_key.values()
    }

    pub fn find_tariff(&self, operator_key: &str) -> Option<&Model> {
        self.rows_by_operator_key.get(operator_key)
    }

    /// The price in TRY/kWh at the station's most powerful connector of `kind`. `None` without such
    /// a connector or such a price.
    pub fn find_station_price(&self, station: &Station, kind: ChargeKind) -> Option<Decimal> {
        let power_kw = station.get_max_power_kw(kind)?;
        let tariff = self.find_tariff(&station.operator_key)?;
        match (kind, tariff.high_power_threshold_kw) {
            (ChargeKind::Ac, _) => tariff.ac_try_per_kwh,
            (ChargeKind::Dc, Some(threshold_kw)) if power_kw >= f64::from(threshold_kw) => {
                tariff.high_power_dc_try_per_kwh
            }
            (ChargeKind::Dc, _) => tariff.dc_try_per_kwh,
        }
    }
}
