//! An in-memory copy of the shared tables, which rankings and plans read.
//!
//! Each request compares the versions that triggers maintain in `data_versions` with those of the
//! copy, so a committed write shows in the next request on every replica.

mod chargers;
mod rankings;
mod reports;
mod stations;
mod tariffs;
mod vehicle_models;
mod versions;

use std::sync::{Arc, PoisonError, RwLock};

use entity::{station, status_report, tariff, vehicle_model};
use sea_orm::{DatabaseConnection, EntityName};
use stop_planner::ChargerIndex;
use tokio::sync::Mutex;

pub use rankings::Rankings;
pub use reports::{ReportIndex, StationStatus};
pub use stations::{ChargeKind, Station, StationIndex};
pub use tariffs::TariffIndex;
pub use vehicle_models::VehicleModelIndex;

use self::versions::{DataVersions, VersionReader};
use crate::clock::Clock;
use crate::problem::{ApiResult, Problem};
use crate::routing_data::RoutingData;

/// A part keeps its `Arc` for as long as its table is unchanged.
#[derive(Clone, Default)]
pub struct Snapshot {
    versions: DataVersions,
    pub stations: Arc<StationIndex>,
    pub tariffs: Arc<TariffIndex>,
    pub rankings: Arc<Rankings>,
    /// Empty without routing data.
    pub chargers: Arc<ChargerIndex>,
    pub vehicle_models: Arc<VehicleModelIndex>,
    pub reports: Arc<ReportIndex>,
}

pub struct SnapshotCache {
    database: DatabaseConnection,
    clock: Arc<dyn Clock>,
    routing_data: Option<Arc<RoutingData>>,
    version_reader: VersionReader,
    current: RwLock<Arc<Snapshot>>,
    /// Held during a reload, so that concurrent requests share it.
    reload_lock: Mutex<()>,
}

impl SnapshotCache {
    /// Without `routing_data`, no station counts as misplaced.
    pub fn new(
        database: DatabaseConnection,
        clock: Arc<dyn Clock>,
        routing_data: Option<Arc<RoutingData>>,
    ) -> Arc<Self> {
        Arc::new(Self {
            database,
            clock,
            routing_data,
            version_reader: VersionReader::default(),
            current: RwLock::default(),
            reload_lock: Mutex::default(),
        })
    }

    /// Returns a snapshot with every write committed before the call. Makes at most one query
    /// when nothing has changed.
    pub async fn get_current(self: &Arc<Self>) -> ApiResult<Arc<Snapshot>> {
        let versions = self.version_reader.read_versions(&self.database).await?;
        let cached = self.get_cached();
        if cached.versions == versions {
            return Ok(cached);
        }
        // A task of its own completes the reload even if this request is cancelled.
        let reload = tokio::spawn(self.clone().reload_snapshot(versions));
        reload.await.map_err(Problem::internal)?
    }

    /// The snapshot of the latest reload, which may lack later writes.
    pub fn get_cached(&self) -> Arc<Snapshot> {
        self.current
            .read()
            .unwrap_or_else(PoisonError::into_inner)
            .clone()
    }

    async fn reload_snapshot(self: Arc<Self>, required: DataVersions) -> ApiResult<Arc<Snapshot>> {
        let _guard = self.reload_lock.lock().await;
        let cached = self.get_cached();
        if cached.versions == required {
            return Ok(cached);
        }
        let snapshot = Arc::new(self.load_changed_parts(&cached).await?);
        *self.current.write().unwrap_or_else(PoisonError::into_inner) = snapshot.clone();
        Ok(snapshot)
    }

    async fn load_changed_parts(&self, cached: &Snapshot) -> ApiResult<Snapshot> {
        // Versions are read before rows, so a write in between causes one more reload, not a loss.
        let versions = self.version_reader.read_versions(&self.database).await?;
        let has_changed = |table: &str| versions.get(table) != cached.versions.get(table);
        let have_stations_changed = has_changed(station::Entity.table_name());
        let have_tariffs_changed = has_changed(tariff::Entity.table_name());

        let mut snapshot = cached.clone();
        if have_stations_changed {
            let stations = StationIndex::load(&self.database, self.routing_data.clone()).await?;
            snapshot.stations = Arc::new(stations);
        }
        if have_stations_changed && let Some(data) = self.routing_data.clone() {
            let stations = snapshot.stations.clone();
            let build_index = move || chargers::build_charger_index(&data.road_graph, &stations);
            let chargers = tokio::task::spawn_blocking(build_index);
            snapshot.chargers = Arc::new(chargers.await.map_err(Problem::internal)?);
        }
        if have_tariffs_changed {
            snapshot.tariffs = Arc::new(TariffIndex::load(&self.database).await?);
        }
        if have_stations_changed || have_tariffs_changed {
            let (stations, tariffs) = (snapshot.stations.clone(), snapshot.tariffs.clone());
            let rankings = tokio::task::spawn_blocking(move || Rankings::new(&stations, &tariffs));
            snapshot.rankings = Arc::new(rankings.await.map_err(Problem::internal)?);
        }
        if has_changed(vehicle_model::Entity.table_name()) {
            snapshot.vehicle_models = Arc::new(VehicleModelIndex::load(&self.database).await?);
        }
        if has_changed(status_report::Entity.table_name()) {
            snapshot.reports = Arc::new(ReportIndex::load(&self.database, self.clock.now()).await?);
        }
        snapshot.versions = versions;
        Ok(snapshot)
    }
}
