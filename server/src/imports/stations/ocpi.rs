//! OCPI 2.2.1 locations.

use anyhow::{Result, bail};
use entity::station::{Connector, ConnectorType};
use serde::Deserialize;
use serde_json::Value;

use super::record::{
    JsonNumber, SkipReason, StationFile, UncheckedStation, create_connector, deserialize_items,
};

const SUCCESS_STATUS_CODES: std::ops::Range<u64> = 1000..2000;
/// OCPI specifies the line-to-neutral voltage (230 V). A value above this one is line-to-line.
const MAX_PHASE_VOLTAGE: f64 = 300.0;

#[derive(Deserialize)]
struct Location {
    country_code: String,
    party_id: String,
    id: String,
    publish: bool,
    name: Option<String>,
    address: String,
    city: String,
    state: Option<String>,
    coordinates: GeoLocation,
    evses: Option<Vec<Evse>>,
    operator: Option<BusinessDetails>,
}

#[derive(Deserialize)]
struct GeoLocation {
    latitude: JsonNumber,
    longitude: JsonNumber,
}

#[derive(Deserialize)]
struct BusinessDetails {
    name: String,
}

#[derive(Deserialize)]
struct Evse {
    status: String,
    connectors: Vec<OcpiConnector>,
}

#[derive(Deserialize)]
struct OcpiConnector {
    standard: String,
    power_type: String,
    #[serde(default)]
    max_voltage: JsonNumber,
    #[serde(default)]
    max_amperage: JsonNumber,
    /// In watts.
    #[serde(default)]
    max_electric_power: JsonNumber,
}

/// Parses one location, an array of them, or a response envelope around either.
/// `default_operator` applies to locations without an `operator`.
pub fn parse_stations(document: Value, default_operator: &str) -> Result<StationFile> {
    let items = match unwrap_envelope(document)? {
        Value::Array(items) => items,
        location => vec![location],
    };
    let mut file = StationFile::default();
    for location in deserialize_items::<Location>(items)? {
        let id = format!(
            "{}/{}/{}",
            location.country_code, location.party_id, location.id
        );
        if location.publish {
            file.add_station(convert_location(id, location, default_operator));
        } else {
            file.skip_station(id, SkipReason::Private);
        }
    }
    Ok(file)
}

fn unwrap_envelope(mut document: Value) -> Result<Value> {
    if let Some(code) = document["status_code"].as_u64()
        && !SUCCESS_STATUS_CODES.contains(&code)
    {
        let message = &document["status_message"];
        bail!("the OCPI response is an error: status_code {code}, status_message {message}");
    }
    Ok(document
        .get_mut("data")
        .map(Value::take)
        .unwrap_or(document))
}

fn convert_location(id: String, location: Location, default_operator: &str) -> UncheckedStation {
    let connectors = location
        .evses
        .iter()
        .flatten()
        .filter(|evse| !matches!(evse.status.as_str(), "PLANNED" | "REMOVED"))
        .flat_map(|evse| evse.connectors.iter().map(convert_connector))
        .collect();
    // The province ends the address, as in EPDK's register.
    let address = match &location.state {
        Some(state) => format!("{} {} / {state}", location.address, location.city),
        None => format!("{} / {}", location.address, location.city),
    };
    let name = location.name.filter(|name| !name.trim().is_empty());
    UncheckedStation {
        id,
        name: name.unwrap_or(location.address),
        operator: location
            .operator
            .map_or(default_operator.to_owned(), |details| details.name),
        address,
        lat: location.coordinates.latitude.to_f64(),
        lng: location.coordinates.longitude.to_f64(),
        connectors,
    }
}

fn convert_connector(connector: &OcpiConnector) -> Option<Connector> {
    let connector_type = match connector.standard.as_str() {
        "IEC_62196_T2_COMBO" => ConnectorType::Ccs,
        "CHADEMO" => ConnectorType::Chademo,
        "IEC_62196_T2" => ConnectorType::Type2,
        _ => ConnectorType::Other,
    };
    let stated_power_w = connector
        .max_electric_power
        .to_f64()
        .filter(|watts| *watts > 0.0);
    let power_w = stated_power_w.or_else(|| calculate_power_w(connector))?;
    let power_kw = (power_w / 100.0).round() / 10.0;
    create_connector(connector_type, connector.power_type == "DC", power_kw)
}

fn calculate_power_w(connector: &OcpiConnector) -> Option<f64> {
    let voltage = connector.max_voltage.to_f64()?;
    let phase_factor = match connector.power_type.as_str() {
        "DC" | "AC_1_PHASE" => 1.0,
        "AC_2_PHASE" | "AC_2_PHASE_SPLIT" => 2.0,
        "AC_3_PHASE" if voltage > MAX_PHASE_VOLTAGE => 3.0_f64.sqrt(),
        "AC_3_PHASE" => 3.0,
        _ => return None,
    };
    Some(phase_factor * voltage * connector.max_amperage.to_f64()?)
}
