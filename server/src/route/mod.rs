//! Trip planning over HTTP. The rules are in the `stop_planner` crate.

mod directory;
mod planner_pool;
mod presenter;
mod query;
mod response;

use std::sync::Arc;

use axum::extract::State;
use entity::vehicle_model;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

pub use planner_pool::PlannerPool;

use self::directory::RequestDirectory;
use self::presenter::{PlanPresenter, round_to_tenth};
use self::query::{RangeQuery, RouteQuery};
use self::response::RoutePlan;
use crate::extract::{Json, Query};
use crate::problem::{ApiResult, ErrorCode, FieldErrorCode, Problem};
use crate::snapshot::Snapshot;
use crate::state::{AppContext, AppState};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(plan_route))
        .routes(routes!(estimate_route_range))
}

/// Plans a trip with its charging stops.
///
/// Answers 404 `route_not_found` if an endpoint is more than 15 km from a road.
#[utoipa::path(
    get,
    path = "/route",
    tag = "route",
    params(RouteQuery),
    responses((status = OK, description = "The plan", body = RoutePlan))
)]
async fn plan_route(
    State(state): State<AppState>,
    Query(query): Query<RouteQuery>,
) -> ApiResult<Json<RoutePlan>> {
    let query = Arc::new(query);
    // The cached snapshot is nearly always current, so planning overlaps the query that checks it.
    let cached = state.snapshots.get_cached();
    let (plan, current) = tokio::join!(
        plan_on_worker(&state, cached.clone(), query.clone()),
        state.snapshots.get_current(),
    );
    let current = current?;
    if Arc::ptr_eq(&cached, &current) {
        plan.map(Json)
    } else {
        plan_on_worker(&state, current, query).await.map(Json)
    }
}

async fn plan_on_worker(
    state: &AppState,
    snapshot: Arc<Snapshot>,
    query: Arc<RouteQuery>,
) -> ApiResult<RoutePlan> {
    let worker_state = state.clone();
    let task = move || compute_plan(&worker_state, &snapshot, &query);
    state.routing_pool.run_task(task).await?
}

fn compute_plan(
    state: &AppContext,
    snapshot: &Snapshot,
    query: &RouteQuery,
) -> ApiResult<RoutePlan> {
    let graph = &state.require_routing_data()?.road_graph;
    let model = require_model(snapshot, query.model_id)?;
    let request = query.to_plan_request(model, state.clock.as_ref())?;
    let directory = RequestDirectory::new(snapshot, query, state.clock.now());
    let plan = state
        .planners
        .run_with_planner(graph, |planner| {
            planner.plan_trip(graph, &snapshot.chargers, &directory, &request)
        })
        .map_err(|error| Problem::new(ErrorCode::RouteNotFound, error.to_string()))?;
    let presenter = PlanPresenter {
        stations: &snapshot.stations,
        request: &request,
        mode: query.mode.unwrap_or_default(),
        has_elevation: graph.has_elevation(),
    };
    Ok(presenter.present_plan(plan))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RouteRange {
    /// From 100 to 0 %.
    range_km: f64,
}

/// Estimates a model's range on a level motorway.
///
/// With `speedKmh` or `temperatureC`, it is the lower of the physical model's and the flat factor's.
#[utoipa::path(
    get,
    path = "/route/range",
    tag = "route",
    params(RangeQuery),
    responses((status = OK, description = "The range", body = RouteRange))
)]
async fn estimate_route_range(
    State(state): State<AppState>,
    Query(query): Query<RangeQuery>,
) -> ApiResult<Json<RouteRange>> {
    let snapshot = state.snapshots.get_current().await?;
    let model = require_model(&snapshot, query.model_id)?;
    Ok(Json(RouteRange {
        range_km: round_to_tenth(query.estimate_range_km(model)),
    }))
}

fn require_model(snapshot: &Snapshot, model_id: Uuid) -> ApiResult<&vehicle_model::Model> {
    snapshot.vehicle_models.find_model(model_id).ok_or_else(|| {
        let message = format!("modelId {model_id} is not in the catalogue");
        Problem::invalid_field("modelId", FieldErrorCode::NotFound, message)
    })
}
