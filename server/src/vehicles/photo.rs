//! A vehicle's photo, visible to its owner only.

use axum::body::Bytes;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use entity::{vehicle, vehicle_photo};
use sea_orm::{ActiveModelTrait, ConnectionTrait, EntityTrait, IntoActiveModel, Set};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::jpeg::sanitize_jpeg;
use crate::auth::AuthenticatedUser;
use crate::extract::{Json, Path};
use crate::owned_records::{OwnedEntity, lock_owner};
use crate::problem::{ApiResult, ErrorCode, FieldErrorCode, Problem};
use crate::state::AppState;

const MAX_PHOTO_BYTES: usize = 2 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_photo, upload_photo, delete_photo))
        .layer(DefaultBodyLimit::max(
            MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
        ))
}

pub fn format_url(vehicle_id: Uuid, version: Uuid) -> String {
    format!("/vehicles/{vehicle_id}/photo?version={version}")
}

#[derive(ToSchema)]
struct PhotoInput {
    /// A JPEG of at most 2 MB and 1600 pixels on each side.
    #[schema(value_type = String, format = Binary, content_media_type = "image/jpeg")]
    photo: Bytes,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UploadedPhoto {
    photo_url: String,
}

/// Get a vehicle's photo
#[utoipa::path(get, path = "/vehicles/{id}/photo", tag = "records", security(("bearer" = [])),
    responses((status = OK, content_type = "image/jpeg")))]
async fn get_photo(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    require_vehicle(&state.database, user.id, id).await?;
    let photo = vehicle_photo::Entity::find_by_id(id)
        .one(&state.database)
        .await?
        .ok_or_else(|| Problem::not_found("photo"))?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((headers, photo.jpeg))
}

/// Replace a vehicle's photo; EXIF and other metadata are discarded
#[utoipa::path(post, path = "/vehicles/{id}/photo", tag = "records", security(("bearer" = [])),
    request_body(content = PhotoInput, content_type = "multipart/form-data"),
    responses((status = OK, body = UploadedPhoto)))]
async fn upload_photo(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<UploadedPhoto>> {
    let multipart = multipart
        .map_err(|error| Problem::new(ErrorCode::UnsupportedMediaType, error.body_text()))?;
    let PhotoInput { photo } = read_photo_input(multipart).await?;
    let jpeg = state
        .photo_pool
        .run_task(move || sanitize_jpeg(&photo))
        .await?
        .map_err(|error| Problem::new(ErrorCode::InvalidPhoto, error.to_string()))?;

    let version = Uuid::new_v4();
    replace_photo(&state, user.id, id, Some((version, jpeg))).await?;
    Ok(Json(UploadedPhoto {
        photo_url: format_url(id, version),
    }))
}

/// Delete a vehicle's photo
#[utoipa::path(delete, path = "/vehicles/{id}/photo", tag = "records", security(("bearer" = [])),
    responses((status = NO_CONTENT)))]
async fn delete_photo(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    match replace_photo(&state, user.id, id, None).await {
        Err(problem) if problem.code != ErrorCode::NotFound => Err(problem),
        _ => Ok(StatusCode::NO_CONTENT),
    }
}

async fn require_vehicle(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<vehicle::Model> {
    vehicle::Entity::find_owned(user_id, id)
        .one(connection)
        .await?
        .ok_or_else(|| Problem::not_found("vehicle"))
}

async fn replace_photo(
    state: &AppState,
    user_id: Uuid,
    vehicle_id: Uuid,
    version_and_jpeg: Option<(Uuid, Vec<u8>)>,
) -> ApiResult<()> {
    let (version, jpeg) = version_and_jpeg.unzip();
    let transaction = lock_owner(state, user_id).await?;
    let mut vehicle = require_vehicle(&transaction, user_id, vehicle_id)
        .await?
        .into_active_model();
    vehicle.photo_version = Set(version);
    vehicle.update(&transaction).await?;
    vehicle_photo::Entity::delete_by_id(vehicle_id)
        .exec(&transaction)
        .await?;
    if let Some(jpeg) = jpeg {
        let row = vehicle_photo::Model { vehicle_id, jpeg }.into_active_model();
        vehicle_photo::Entity::insert(row)
            .exec_without_returning(&transaction)
            .await?;
    }
    Ok(transaction.commit().await?)
}

async fn read_photo_input(mut multipart: Multipart) -> ApiResult<PhotoInput> {
    while let Some(field) = multipart.next_field().await? {
        if field.name() == Some("photo") {
            let photo = field.bytes().await?;
            if photo.len() > MAX_PHOTO_BYTES {
                return Err(create_size_problem());
            }
            return Ok(PhotoInput { photo });
        }
    }
    Err(Problem::invalid_field(
        "photo",
        FieldErrorCode::Required,
        "photo is required",
    ))
}

fn create_size_problem() -> Problem {
    let detail = format!("photo must have at most {MAX_PHOTO_BYTES} bytes");
    Problem::new(ErrorCode::PayloadTooLarge, detail)
}

impl From<MultipartError> for Problem {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => create_size_problem(),
            _ => Self::new(ErrorCode::MalformedRequest, error.body_text()),
        }
    }
}
