use axum::extract::State;
use chrono::{DateTime, Utc};
use geodesy::Coordinate;
use serde::{Deserialize, Serialize};
use station_ranking::{RankedStation, SEARCH_RADIUS_KM};
use text_folding::fold_text;
use utoipa::{IntoParams, ToSchema};

use super::view::StationView;
use crate::extract::{Json, Query};
use crate::problem::ApiResult;
use crate::snapshot::{ChargeKind, Snapshot, StationIndex};
use crate::state::AppState;

const NEARBY_STATION_COUNT: usize = 20;

#[derive(Deserialize, IntoParams)]
pub struct BestStationsQuery {
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[param(minimum = -180, maximum = 180)]
    lng: f64,
    /// The connector that a station needs, and the price that is scored.
    #[param(inline)]
    kind: ChargeKind,
}

#[derive(Deserialize, IntoParams)]
pub struct NearbyStationsQuery {
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[param(minimum = -180, maximum = 180)]
    lng: f64,
    /// Words that the name, operator or address must contain, ignoring case and diacritics.
    #[param(max_length = 200)]
    q: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StationSummary {
    #[serde(flatten)]
    station: StationView,
    /// Great-circle distance from the requested position.
    distance_km: f64,
    /// From 0 to 1, lowest first; null outside `rankedStations`.
    #[schema(required)]
    score: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BestStations {
    /// At most three, by score.
    ranked_stations: Vec<StationSummary>,
    /// At most ten without a price of the requested kind, by distance.
    unpriced_stations: Vec<StationSummary>,
    /// The date of the oldest listed station record; null when both lists are empty.
    #[schema(required)]
    station_data_updated_at: Option<DateTime<Utc>>,
}

/// Rank the stations within 25 km by distance and price
#[utoipa::path(
    get, path = "/stations/best", tag = "stations", params(BestStationsQuery),
    responses((status = OK, body = BestStations))
)]
pub async fn list_best_stations(
    State(state): State<AppState>,
    Query(query): Query<BestStationsQuery>,
) -> ApiResult<Json<BestStations>> {
    let snapshot = state.snapshots.get_current().await?;
    let (origin, now) = (Coordinate::new(query.lat, query.lng), state.clock.now());
    let index = snapshot.rankings.get_index(query.kind);
    let ranked = index.rank_priced_stations(origin);
    let unpriced = index.list_unpriced_stations(origin);
    Ok(Json(BestStations {
        ranked_stations: summarize_stations(&ranked, &snapshot, now),
        unpriced_stations: summarize_stations(&unpriced, &snapshot, now),
        station_data_updated_at: ranked
            .iter()
            .chain(&unpriced)
            .map(|entry| snapshot.stations[entry.station_index].cached_at)
            .min(),
    }))
}

/// List the 20 nearest stations: those within 25 km, or those that match `q` at any distance
#[utoipa::path(
    get, path = "/stations/nearby", tag = "stations", params(NearbyStationsQuery),
    responses((status = OK, body = Vec<StationSummary>))
)]
pub async fn list_nearby_stations(
    State(state): State<AppState>,
    Query(query): Query<NearbyStationsQuery>,
) -> ApiResult<Json<Vec<StationSummary>>> {
    let snapshot = state.snapshots.get_current().await?;
    let stations = snapshot.stations.clone();
    let nearest = state
        .routing_pool
        .run_task(move || find_nearest_stations(&stations, &query))
        .await?;
    Ok(Json(summarize_stations(
        &nearest,
        &snapshot,
        state.clock.now(),
    )))
}

fn find_nearest_stations(
    stations: &StationIndex,
    query: &NearbyStationsQuery,
) -> Vec<RankedStation> {
    let origin = Coordinate::new(query.lat, query.lng);
    let folded_query = fold_text(query.q.as_deref().unwrap_or_default());
    let words: Vec<&str> = folded_query.split_whitespace().collect();
    let measure_station = |station_index: usize| RankedStation {
        station_index,
        distance_km: origin.measure_distance_km(stations[station_index].coordinate),
        score: None,
    };
    let mut matches: Vec<RankedStation> = if words.is_empty() {
        stations
            .list_nearest(origin)
            .take(NEARBY_STATION_COUNT)
            .map(measure_station)
            .filter(|entry| entry.distance_km <= SEARCH_RADIUS_KM)
            .collect()
    } else {
        stations
            .iter()
            .enumerate()
            .filter(|(_, station)| words.iter().all(|word| station.search_text.contains(word)))
            .map(|(station_index, _)| measure_station(station_index))
            .collect()
    };
    matches.sort_by(|first, second| {
        first
            .distance_km
            .total_cmp(&second.distance_km)
            .then(first.station_index.cmp(&second.station_index))
    });
    matches.truncate(NEARBY_STATION_COUNT);
    matches
}

fn summarize_stations(
    entries: &[RankedStation],
    snapshot: &Snapshot,
    now: DateTime<Utc>,
) -> Vec<StationSummary> {
    let summaries = entries.iter().map(|entry| StationSummary {
        station: StationView::new(&snapshot.stations[entry.station_index], snapshot, now),
        distance_km: entry.distance_km,
        score: entry.score,
    });
    summaries.collect()
}
