//! Station search, details and status reports.

mod detail;
mod reports;
mod search;
mod view;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search::list_best_stations))
        .routes(routes!(search::list_nearby_stations))
        .routes(routes!(detail::get_station))
        .routes(routes!(reports::create_status_report))
}
