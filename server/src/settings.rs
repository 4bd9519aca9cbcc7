//! The driver's settings. An account without a row has the defaults.

use axum::extract::State;
use entity::settings::{self, Language};
use rust_decimal::Decimal;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ConnectionTrait, EntityTrait, Iterable, Set};
use serde::{Deserialize, Serialize};
use serde_json::{Map, Value, json};
use utoipa::openapi::{RefOr, Schema};
use utoipa::{PartialSchema, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::extract::{Json, deserialize_value};
use crate::owned_records::lock_owner;
use crate::problem::{ApiResult, FieldErrorCode, Problem};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_settings, put_settings))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Settings {
    #[schema(required, minimum = 0.01, maximum = 1000)]
    pub petrol_price_try_per_l: Option<Decimal>,
    #[schema(minimum = 1, maximum = 30, default = json!(Settings::default().petrol_l_per_100_km))]
    pub petrol_l_per_100_km: Decimal,
    #[schema(minimum = 0.5, maximum = 1, default = json!(Settings::default().range_factor))]
    pub range_factor: Decimal,
    #[schema(minimum = 0, maximum = 50, default = json!(Settings::default().arrival_reserve_pct))]
    pub arrival_reserve_pct: i32,
    /// Above `arrivalReservePct`.
    #[schema(minimum = 50, maximum = 100, default = json!(Settings::default().charge_to_pct))]
    pub charge_to_pct: i32,
    pub language: Language,
}

impl Default for Settings {
    fn default() -> Self {
        Self {
            petrol_price_try_per_l: None,
            petrol_l_per_100_km: Decimal::new(7, 0),
            range_factor: Decimal::new(85, 2),
            arrival_reserve_pct: 10,
            charge_to_pct: 80,
            language: Language::Tr,
        }
    }
}

impl Settings {
    pub fn into_row(self, user_id: Uuid) -> settings::ActiveModel {
        settings::ActiveModel {
            user_id: Set(user_id),
            petrol_price_try_per_l: Set(self.petrol_price_try_per_l),
            petrol_l_per_100_km: Set(self.petrol_l_per_100_km),
            range_factor: Set(self.range_factor),
            arrival_reserve_pct: Set(self.arrival_reserve_pct),
            charge_to_pct: Set(self.charge_to_pct),
            language: Set(self.language),
        }
    }
}

impl From<settings::Model> for Settings {
    fn from(row: settings::Model) -> Self {
        Self {
            petrol_price_try_per_l: row.petrol_price_try_per_l,
            petrol_l_per_100_km: row.petrol_l_per_100_km,
            range_factor: row.range_factor,
            arrival_reserve_pct: row.arrival_reserve_pct,
            charge_to_pct: row.charge_to_pct,
            language: row.language,
        }
    }
}

/// Any subset of the properties of `Settings`.
#[derive(Deserialize)]
struct SettingsInput(Map<String, Value>);

impl PartialSchema for SettingsInput {
    fn schema() -> RefOr<Schema> {
        let mut schema = Settings::schema();
        if let RefOr::T(Schema::Object(object)) = &mut schema {
            object.required.clear();
        }
        schema
    }
}

impl ToSchema for SettingsInput {
    fn schemas(schemas: &mut Vec<(String, RefOr<Schema>)>) {
        Settings::schemas(schemas);
    }
}

impl SettingsInput {
    fn apply_to(self, stored: Settings) -> ApiResult<Settings> {
        let mut merged = json!(stored);
        for (name, value) in self.0 {
            merged[name] = value;
        }
        let settings: Settings = deserialize_value(merged)?;
        if settings.charge_to_pct <= settings.arrival_reserve_pct {
            let message = "chargeToPct must be above arrivalReservePct";
            return Err(Problem::invalid_field(
                "chargeToPct",
                FieldErrorCode::TooSmall,
                message,
            ));
        }
        Ok(settings)
    }
}

pub async fn load_settings(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
) -> ApiResult<Settings> {
    let row = settings::Entity::find_by_id(user_id)
        .one(connection)
        .await?;
    Ok(row.map(Settings::from).unwrap_or_default())
}

/// Get the settings
#[utoipa::path(get, path = "/settings", tag = "accounts", security(("bearer" = [])),
    responses((status = OK, body = Settings)))]
async fn get_settings(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
) -> ApiResult<Json<Settings>> {
    load_settings(&state.database, user.id).await.map(Json)
}

/// Update the settings; an omitted property keeps its stored value
#[utoipa::path(put, path = "/settings", tag = "accounts", security(("bearer" = [])),
    responses((status = OK, body = Settings)))]
async fn put_settings(
    State(state): State<AppState>,
    AuthenticatedUser(user): AuthenticatedUser,
    Json(input): Json<SettingsInput>,
) -> ApiResult<Json<Settings>> {
    let replace_row = OnConflict::column(settings::Column::UserId)
        .update_columns(settings::Column::iter())
        .to_owned();
    let transaction = lock_owner(&state, user.id).await?;
    let updated = input.apply_to(load_settings(&transaction, user.id).await?)?;
    let row = settings::Entity::insert(updated.into_row(user.id))
        .on_conflict(replace_row)
        .exec_with_returning(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(Json(row.into()))
}
