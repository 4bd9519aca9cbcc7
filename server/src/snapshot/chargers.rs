use entity::station::ConnectorType;
use road_graph::RoadGraph;
use stop_planner::{Charger, ChargerIndex};

use super::{Station, StationIndex};

/// Snaps every station with a CCS connector to the roads. A charger's id is its index in
/// `stations`.
pub(super) fn build_charger_index(graph: &RoadGraph, stations: &StationIndex) -> ChargerIndex {
    let chargers = stations.iter().enumerate().filter_map(|(id, station)| {
        Some(Charger {
            id,
            coordinate: station.coordinate,
            power_kw: station.get_max_ccs_power_kw()?,
            operator_key: station.operator_key.clone(),
            is_residential: station.is_residential,
        })
    });
    ChargerIndex::build(graph, chargers)
}

impl Station {
    /// The power of each CCS connector that states one.
    pub fn list_ccs_powers_kw(&self) -> impl Iterator<Item = f64> {
        self.connectors
            .iter()
            .filter(|connector| connector.is_dc && connector.connector_type == ConnectorType::Ccs)
            .map(|connector| connector.power_kw)
            .filter(|&power_kw| power_kw > 0.0)
    }

    pub fn get_max_ccs_power_kw(&self) -> Option<f64> {
        self.list_ccs_powers_kw().reduce(f64::max)
    }
}
