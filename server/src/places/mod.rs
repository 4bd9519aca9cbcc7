//! Address suggestions.

use axum::extract::State;
use geodesy::Coordinate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::extract::{Json, Query};
use crate::problem::{ApiResult, FieldErrorCode, Problem};
use crate::state::AppState;

const SUGGESTION_LIMIT: usize = 8;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_places))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PlaceQuery {
    /// Words or word prefixes of a name and, optionally, of its district and province. Case and
    /// diacritics are ignored.
    #[param(max_length = 200)]
    q: String,
    /// With `lng`, orders places of equal rank by their distance from this position.
    #[param(minimum = -90, maximum = 90)]
    lat: Option<f64>,
    #[param(minimum = -180, maximum = 180)]
    lng: Option<f64>,
}

impl PlaceQuery {
    fn get_bias(&self) -> ApiResult<Option<Coordinate>> {
        let missing_field = match (self.lat, self.lng) {
            (Some(lat), Some(lng)) => return Ok(Some(Coordinate::new(lat, lng))),
            (None, None) => return Ok(None),
            (None, Some(_)) => "lat",
            (Some(_), None) => "lng",
        };
        let message = "lat and lng must be given together";
        Err(Problem::invalid_field(
            missing_field,
            FieldErrorCode::Required,
            message,
        ))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum PlaceKind {
    City,
    Province,
    Town,
    District,
    Airport,
    Neighbourhood,
    Village,
    Street,
    PointOfInterest,
}

impl From<place_index::PlaceKind> for PlaceKind {
    fn from(kind: place_index::PlaceKind) -> Self {
        match kind {
            place_index::PlaceKind::City => Self::City,
            place_index::PlaceKind::Province => Self::Province,
            place_index::PlaceKind::Town => Self::Town,
            place_index::PlaceKind::District => Self::District,
            place_index::PlaceKind::Airport => Self::Airport,
            place_index::PlaceKind::Neighbourhood => Self::Neighbourhood,
            place_index::PlaceKind::Village => Self::Village,
            place_index::PlaceKind::Street => Self::Street,
            place_index::PlaceKind::PointOfInterest => Self::PointOfInterest,
        }
    }
}

#[derive(Serialize, ToSchema)]
struct Place {
    name: String,
    /// The enclosing areas, smallest first. Empty when unknown.
    #[schema(example = "Caferağa, Kadıköy, İstanbul")]
    description: String,
    lat: f64,
    lng: f64,
    kind: PlaceKind,
}

impl From<place_index::Place<'_>> for Place {
    fn from(place: place_index::Place<'_>) -> Self {
        Self {
            name: place.name.to_owned(),
            description: place.description.to_owned(),
            lat: place.coordinate.lat,
            lng: place.coordinate.lng,
            kind: place.kind.into(),
        }
    }
}

/// Suggest up to eight places, larger ones first
#[utoipa::path(
    get,
    path = "/places",
    tag = "routing",
    params(PlaceQuery),
    responses((status = OK, body = Vec<Place>)),
)]
async fn search_places(
    State(state): State<AppState>,
    Query(query): Query<PlaceQuery>,
) -> ApiResult<Json<Vec<Place>>> {
    let index = &state.require_routing_data()?.place_index;
    // A typical search takes microseconds, so it runs inline instead of queueing behind routing.
    let places = index.search_places(&query.q, query.get_bias()?, SUGGESTION_LIMIT);
    Ok(Json(places.into_iter().map(Place::from).collect()))
}
