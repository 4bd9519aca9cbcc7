//! EPDK's register of charging stations.

use anyhow::{Context, Result, bail};
use entity::station::{Connector, ConnectorType};
use serde::Deserialize;
use serde_json::Value;
use text_folding::fold_text;

use super::record::{
    JsonNumber, SkipReason, StationFile, UncheckedStation, create_connector, deserialize_items,
};
use crate::title_case::format_title_case;

#[derive(Deserialize)]
struct EpdkStation {
    #[serde(rename = "sarjIstasyonuNo")]
    id: String,
    #[serde(rename = "sarjIstasyonuAdi")]
    name: Option<String>,
    #[serde(rename = "marka")]
    brand: Option<String>,
    #[serde(rename = "sarjAgiIsletmecisiUnvan")]
    licensee: Option<String>,
    #[serde(rename = "adres")]
    address: Option<String>,
    #[serde(rename = "enlem", default)]
    lat: JsonNumber,
    #[serde(rename = "boylam", default)]
    lng: JsonNumber,
    #[serde(rename = "hizmetSekli")]
    access: String,
    #[serde(rename = "soketler")]
    sockets: Option<Vec<EpdkSocket>>,
}

#[derive(Deserialize)]
struct EpdkSocket {
    #[serde(rename = "soketTipi")]
    current_type: Option<String>,
    #[serde(rename = "soketTuru")]
    standard: Option<String>,
    #[serde(rename = "soketGucu", default)]
    power_kw: JsonNumber,
}

/// Parses the service's response, or its `data` array alone.
pub fn parse_stations(mut document: Value) -> Result<StationFile> {
    let mut file = StationFile::default();
    if let Some(generated_at) = document.get("generatedAt") {
        file.generated_at = Option::deserialize(generated_at)
            .with_context(|| format!("generatedAt {generated_at} is not an RFC 3339 time"))?;
    }
    let Value::Array(items) = document
        .get_mut("data")
        .map(Value::take)
        .unwrap_or(document)
    else {
        bail!("expected an EPDK response with a \"data\" array; check --format");
    };
    for station in deserialize_items::<EpdkStation>(items)? {
        match fold_text(&station.access).as_str() {
            "halka_acik" => file.add_station(convert_station(station)),
            "ozel" => file.skip_station(station.id, SkipReason::Private),
            _ => bail!(
                "station {}: hizmetSekli is {:?}, expected HALKA_ACIK or OZEL",
                station.id,
                station.access
            ),
        }
    }
    Ok(file)
}

fn convert_station(station: EpdkStation) -> UncheckedStation {
    let brand = station.brand.filter(|brand| !brand.trim().is_empty());
    UncheckedStation {
        id: station.id,
        name: format_title_case(&station.name.unwrap_or_default()),
        operator: brand.or(station.licensee).unwrap_or_default(),
        address: format_title_case(&station.address.unwrap_or_default()),
        lat: station.lat.to_f64(),
        lng: station.lng.to_f64(),
        connectors: station
            .sockets
            .iter()
            .flatten()
            .map(convert_socket)
            .collect(),
    }
}

fn convert_socket(socket: &EpdkSocket) -> Option<Connector> {
    let is_dc = match fold_text(socket.current_type.as_deref()?).as_str() {
        "dc" => true,
        "ac" => false,
        _ => return None,
    };
    let connector_type = match socket.standard.as_deref().map(fold_text).as_deref() {
        Some("dc_ccs") => ConnectorType::Ccs,
        Some("dc_chademo") => ConnectorType::Chademo,
        Some("ac_type2") => ConnectorType::Type2,
        _ => ConnectorType::Other,
    };
    create_connector(connector_type, is_dc, socket.power_kw.to_f64()?)
}
