use std::collections::HashMap;
use std::path::PathBuf;
use std::sync::{Arc, LazyLock};

use elektrota_server::routing_data::RoutingData;
use geodesy::Coordinate;
use indicatif::ProgressBar;
use serde::Deserialize;
use serde::de::DeserializeOwned;

#[derive(Clone, Debug, Deserialize)]
pub struct Province {
    pub plate: u8,
    pub name: String,
    lat: f64,
    lon: f64,
}

impl Province {
    pub fn get_seat(&self) -> Coordinate {
        Coordinate::new(self.lat, self.lon)
    }
}

/// Two province seats and the official (KGM) road distance between them.
#[derive(Clone, Debug)]
pub struct ReferenceTrip {
    pub from: Province,
    pub to: Province,
    pub distance_km: f64,
}

pub fn get_data_path(relative_path: &str) -> PathBuf {
    let directory = std::env::var_os("ELEKTROTA_DATA_DIRECTORY")
        .expect("ELEKTROTA_DATA_DIRECTORY must name the real data directory");
    PathBuf::from(directory).join(relative_path)
}

/// The national file with elevation, imported once for all tests.
pub fn get_national_routing_data() -> Arc<RoutingData> {
    static DATA: LazyLock<Arc<RoutingData>> = LazyLock::new(|| {
        let pbf_path = get_data_path("turkey.osm.pbf");
        let elevation_path = get_data_path("elevation/turkey_elevation.bil");
        let data =
            RoutingData::import_pbf(&pbf_path, Some(&elevation_path), &ProgressBar::hidden());
        Arc::new(data.unwrap())
    });
    DATA.clone()
}

/// Imports `osm/{name}.osm.pbf`.
pub fn import_city_extract(name: &str) -> RoutingData {
    let pbf_path = get_data_path(&format!("osm/{name}.osm.pbf"));
    RoutingData::import_pbf(&pbf_path, None, &ProgressBar::hidden()).unwrap()
}

pub fn read_provinces() -> Vec<Province> {
    read_csv("reference/provinces.csv")
}

pub fn read_reference_trips() -> Vec<ReferenceTrip> {
    let provinces: HashMap<u8, Province> = read_provinces()
        .into_iter()
        .map(|province| (province.plate, province))
        .collect();
    read_csv::<(u8, u8, f64)>("reference/kgm-distances.csv")
        .into_iter()
        .map(|(from_plate, to_plate, distance_km)| ReferenceTrip {
            from: provinces[&from_plate].clone(),
            to: provinces[&to_plate].clone(),
            distance_km,
        })
        .collect()
}

pub fn calculate_median(mut values: Vec<f64>) -> f64 {
    values.sort_by(f64::total_cmp);
    values[values.len() / 2]
}

fn read_csv<Row: DeserializeOwned>(relative_path: &str) -> Vec<Row> {
    let mut reader = csv::Reader::from_path(get_data_path(relative_path)).unwrap();
    reader.deserialize().map(Result::unwrap).collect()
}
