use axum::extract::State;
use sea_orm::ConnectionTrait;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::extract::Json;
use crate::problem::ApiResult;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    /// Version of the server.
    version: &'static str,
}

/// Check that the database and the routing data are ready
#[utoipa::path(get, path = "/health", tag = "operations", responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.require_routing_data()?;
    state.database.execute_unprepared("SELECT 1").await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
