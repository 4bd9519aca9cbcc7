//! The format-independent result of parsing a station file.

use std::collections::{BTreeMap, HashSet};

use anyhow::{Result, anyhow};
use chrono::{DateTime, Utc};
use entity::station::{Connector, ConnectorType};
use geodesy::Coordinate;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::imports::text_file::normalize_text;

const MAX_ID_LENGTH: usize = 100;
const MAX_POWER_KW: f64 = 2000.0;

#[derive(Debug, PartialEq)]
pub struct StationRecord {
    pub id: String,
    pub name: String,
    pub operator: String,
    pub address: String,
    pub coordinate: Coordinate,
    pub connectors: Vec<Connector>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, thiserror::Error)]
pub enum SkipReason {
    #[error("private site")]
    Private,
    #[error("empty or overlong id")]
    InvalidId,
    #[error("repeated id")]
    DuplicateId,
    #[error("missing or invalid coordinates")]
    InvalidCoordinate,
    #[error("no usable connector")]
    NoConnector,
}

#[derive(Default)]
pub struct StationFile {
    pub stations: Vec<StationRecord>,
    pub skipped_ids: BTreeMap<SkipReason, Vec<String>>,
    /// Ids of stations that list a connector without a valid current type or power.
    pub ids_with_invalid_connector: Vec<String>,
    /// The date of the data, where the file states it.
    pub generated_at: Option<DateTime<Utc>>,
    accepted_ids: HashSet<String>,
}

/// A public station before validation. `None` stands for an unreadable value.
pub struct UncheckedStation {
    pub id: String,
    pub name: String,
    pub operator: String,
    pub address: String,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub connectors: Vec<Option<Connector>>,
}

impl StationFile {
    pub fn skip_station(&mut self, id: String, reason: SkipReason) {
        self.skipped_ids.entry(reason).or_default().push(id);
    }

    /// Adds `station`, or records why it is skipped.
    pub fn add_station(&mut self, station: UncheckedStation) {
        let id = normalize_text(&station.id);
        if id.is_empty() || id.chars().count() > MAX_ID_LENGTH {
            return self.skip_station(id, SkipReason::InvalidId);
        }
        // Registers use 0 for a missing coordinate.
        let coordinate = station
            .lat
            .zip(station.lng)
            .map(|(lat, lng)| Coordinate::new(lat, lng))
            .filter(|point| point.is_valid() && point.lat != 0.0 && point.lng != 0.0);
        let Some(coordinate) = coordinate else {
            return self.skip_station(id, SkipReason::InvalidCoordinate);
        };
        let connectors: Vec<Connector> = station.connectors.iter().flatten().copied().collect();
        if connectors.is_empty() {
            return self.skip_station(id, SkipReason::NoConnector);
        }
        if !self.accepted_ids.insert(id.clone()) {
            return self.skip_station(id, SkipReason::DuplicateId);
        }
        if connectors.len() < station.connectors.len() {
            self.ids_with_invalid_connector.push(id.clone());
        }
        let name = [&station.name, &station.address, &id]
            .map(|text| normalize_text(text))
            .into_iter()
            .find(|text| !text.is_empty());
        self.stations.push(StationRecord {
            id,
            name: name.unwrap_or_default(),
            operator: normalize_text(&station.operator),
            address: normalize_text(&station.address),
            coordinate,
            connectors,
        });
    }
}

/// Returns `None` unless `power_kw` is a plausible charging power.
pub fn create_connector(
    connector_type: ConnectorType,
    is_dc: bool,
    power_kw: f64,
) -> Option<Connector> {
    (power_kw > 0.0 && power_kw <= MAX_POWER_KW).then_some(Connector {
        connector_type,
        power_kw,
        is_dc,
    })
}

/// A number that the source writes as a JSON number or as a string.
#[derive(Default, Deserialize)]
pub struct JsonNumber(Value);

impl JsonNumber {
    pub fn to_f64(&self) -> Option<f64> {
        match &self.0 {
            Value::String(text) => text.trim().replace(',', ".").parse().ok(),
            value => value.as_f64(),
        }
    }
}

/// Deserialises each item. An error names the item's position and the field.
pub fn deserialize_items<T: DeserializeOwned>(items: Vec<Value>) -> Result<Vec<T>> {
    let results = items.into_iter().enumerate().map(|(index, item)| {
        serde_path_to_error::deserialize(item)
            .map_err(|error| anyhow!("station {} in the file: {error}", index + 1))
    });
    results.collect()
}
