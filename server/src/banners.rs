//! House advertisements.

use axum::extract::State;
use axum::http::{StatusCode, Uri};
use entity::banner::{self, BannerTarget, Column};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::EditorUser;
use crate::extract::{Json, Path, require_text};
use crate::problem::{ApiResult, FieldErrorCode, Problem};
use crate::state::AppState;
use crate::upsert::upsert_rows;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_banners))
        .routes(routes!(put_banner, delete_banner))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Banner {
    id: Uuid,
    title_tr: String,
    title_en: String,
    body_tr: String,
    body_en: String,
    #[schema(required)]
    target: Option<BannerTarget>,
    #[schema(required)]
    link_url: Option<String>,
    active: bool,
}

impl From<banner::Model> for Banner {
    fn from(row: banner::Model) -> Self {
        Self {
            id: row.id,
            title_tr: row.title_tr,
            title_en: row.title_en,
            body_tr: row.body_tr,
            body_en: row.body_en,
            target: row.target,
            link_url: row.link_url,
            active: row.active,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BannerInput {
    #[schema(min_length = 1, max_length = 60)]
    title_tr: String,
    #[schema(min_length = 1, max_length = 60)]
    title_en: String,
    #[schema(max_length = 160)]
    body_tr: String,
    #[schema(max_length = 160)]
    body_en: String,
    target: Option<BannerTarget>,
    /// An `https` URL.
    #[schema(max_length = 500)]
    link_url: Option<String>,
    active: bool,
}

/// List the active banners, latest edit first; an editor also receives the inactive ones
#[utoipa::path(get, path = "/banners", tag = "banners", responses((status = OK, body = Vec<Banner>)))]
async fn list_banners(
    State(state): State<AppState>,
    editor: ApiResult<EditorUser>,
) -> ApiResult<Json<Vec<Banner>>> {
    let mut query = banner::Entity::find().order_by_desc(Column::UpdatedAt);
    if editor.is_err() {
        query = query.filter(Column::Active.eq(true));
    }
    let rows = query.all(&state.database).await?;
    Ok(Json(rows.into_iter().map(Banner::from).collect()))
}

/// Create or replace a banner
#[utoipa::path(
    put, path = "/banners/{id}", tag = "banners", security(("bearer" = [])),
    responses((status = OK, body = Banner))
)]
async fn put_banner(
    State(state): State<AppState>,
    _editor: EditorUser,
    Path(id): Path<Uuid>,
    Json(input): Json<BannerInput>,
) -> ApiResult<Json<Banner>> {
    let row = banner::Model {
        id,
        title_tr: require_text("titleTr", &input.title_tr)?,
        title_en: require_text("titleEn", &input.title_en)?,
        body_tr: input.body_tr.trim().to_owned(),
        body_en: input.body_en.trim().to_owned(),
        target: input.target,
        link_url: input
            .link_url
            .as_deref()
            .map(validate_link_url)
            .transpose()?,
        active: input.active,
        updated_at: state.clock.now(),
    };
    upsert_rows::<banner::Entity>(&state.database, std::slice::from_ref(&row)).await?;
    Ok(Json(row.into()))
}

/// Delete a banner
#[utoipa::path(
    delete, path = "/banners/{id}", tag = "banners", security(("bearer" = [])),
    responses((status = NO_CONTENT))
)]
async fn delete_banner(
    State(state): State<AppState>,
    _editor: EditorUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    banner::Entity::delete_by_id(id)
        .exec(&state.database)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

fn validate_link_url(text: &str) -> ApiResult<String> {
    let text = text.trim();
    match text.parse::<Uri>() {
        Ok(uri) if uri.scheme_str() == Some("https") => Ok(text.to_owned()),
        _ => Err(Problem::invalid_field(
            "linkUrl",
            FieldErrorCode::InvalidFormat,
            "linkUrl must be an https:// URL",
        )),
    }
}
