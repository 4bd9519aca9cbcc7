//! Storage of records that belong to one driver. Every query here filters by the owner.

use chrono::NaiveDate;
use entity::{user, vehicle};
use sea_orm::sea_query::{LockType, OnConflict};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait,
    IntoActiveModel, Iterable, QueryFilter, QuerySelect, Select, TransactionTrait,
};
use uuid::Uuid;

use crate::problem::{ApiResult, ErrorCode, FieldErrorCode, Problem};
use crate::state::AppState;

/// A table with a client-generated `id` and an owner.
pub trait OwnedEntity: EntityTrait<Model: IntoActiveModel<Self::ActiveModel> + Sync> {
    const ID_COLUMN: Self::Column;
    const OWNER_COLUMN: Self::Column;
    /// Bounds the storage of one account and the size of a list response.
    const MAX_RECORDS_PER_OWNER: u64;

    fn find_by_owner(user_id: Uuid) -> Select<Self> {
        Self::find().filter(Self::OWNER_COLUMN.eq(user_id))
    }

    fn find_owned(user_id: Uuid, id: Uuid) -> Select<Self> {
        Self::find_by_owner(user_id).filter(Self::ID_COLUMN.eq(id))
    }
}

/// Begins a transaction that serialises the writes of one driver, across replicas.
pub async fn lock_owner(state: &AppState, user_id: Uuid) -> ApiResult<DatabaseTransaction> {
    let transaction = state.database.begin().await?;
    user::Entity::find_by_id(user_id)
        .lock(LockType::NoKeyUpdate)
        .one(&transaction)
        .await?
        .ok_or_else(Problem::unauthorized)?;
    Ok(transaction)
}

/// Inserts `row`, or updates the columns that it sets. Another driver's `id` gives 404.
pub async fn upsert_record<E: OwnedEntity>(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    row: E::ActiveModel,
) -> ApiResult<E::Model> {
    let update_own_row = OnConflict::column(E::ID_COLUMN)
        .update_columns(E::Column::iter().filter(|column| !row.is_not_set(*column)))
        .action_and_where(E::OWNER_COLUMN.eq(user_id))
        .to_owned();
    let insert = E::insert(row).on_conflict(update_own_row);
    let record = match insert.exec_with_returning(transaction).await {
        Err(DbErr::RecordNotInserted | DbErr::RecordNotFound(_)) => {
            return Err(Problem::not_found("record"));
        }
        result => result?,
    };

    let count_query = E::find_by_owner(user_id)
        .select_only()
        .column_as(E::ID_COLUMN.count(), "record_count");
    let record_count: Option<i64> = count_query.into_tuple().one(transaction).await?;
    if record_count.unwrap_or_default() as u64 > E::MAX_RECORDS_PER_OWNER {
        let limit = E::MAX_RECORDS_PER_OWNER;
        let detail = format!("an account can hold at most {limit} records of this type");
        return Err(Problem::new(ErrorCode::RecordLimitReached, detail));
    }
    Ok(record)
}

/// Saves a record that is attached to the driver's vehicle `vehicle_id`.
pub async fn save_vehicle_record<E: OwnedEntity>(
    state: &AppState,
    user_id: Uuid,
    vehicle_id: Uuid,
    row: E::ActiveModel,
) -> ApiResult<E::Model> {
    let transaction = lock_owner(state, user_id).await?;
    if vehicle::Entity::find_owned(user_id, vehicle_id)
        .one(&transaction)
        .await?
        .is_none()
    {
        let message = "vehicleId is not one of this account's vehicles";
        return Err(Problem::invalid_field(
            "vehicleId",
            FieldErrorCode::NotFound,
            message,
        ));
    }
    let record = upsert_record::<E>(&transaction, user_id, row).await?;
    transaction.commit().await?;
    Ok(record)
}

/// Deletes the driver's record `id`. A missing record, or another driver's, is left as it is.
pub async fn delete_record<E: OwnedEntity>(
    connection: &impl ConnectionTrait,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<()> {
    E::delete_many()
        .filter(E::ID_COLUMN.eq(id))
        .filter(E::OWNER_COLUMN.eq(user_id))
        .exec(connection)
        .await?;
    Ok(())
}

pub fn reject_future_date(state: &AppState, date: NaiveDate) -> ApiResult<()> {
    let today = state.clock.get_turkey_date();
    if date > today {
        let message = format!("date must not be after {today}, the current date in Türkiye");
        return Err(Problem::invalid_field(
            "date",
            FieldErrorCode::FutureDate,
            message,
        ));
    }
    Ok(())
}
