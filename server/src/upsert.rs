//! Whole-row writes to the shared tables, used by editor routes and importers.

use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ActiveModelTrait, ConnectionTrait, DbErr, EntityTrait, IntoActiveModel, Iterable,
    PrimaryKeyToColumn, SqlErr,
};

use crate::problem::{FieldErrorCode, Problem};

/// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
pub const BATCH_SIZE: usize = 1000;

/// Inserts `rows`, replacing any stored row with the same primary key.
pub async fn upsert_rows<E>(
    connection: &impl ConnectionTrait,
    rows: &[E::Model],
) -> Result<(), DbErr>
where
    E: EntityTrait,
    E::Model: IntoActiveModel<E::ActiveModel>,
    E::ActiveModel: ActiveModelTrait<Entity = E> + Send,
{
    let key_columns = E::PrimaryKey::iter().map(PrimaryKeyToColumn::into_column);
    let value_columns =
        E::Column::iter().filter(|column| E::PrimaryKey::from_column(*column).is_none());
    let on_conflict = OnConflict::columns(key_columns)
        .update_columns(value_columns)
        .to_owned();
    for batch in rows.chunks(BATCH_SIZE) {
        let active_models: Vec<_> = batch
            .iter()
            .map(|row| row.clone().into_active_model())
            .collect();
        E::insert_many(active_models)
            .on_conflict(on_conflict.clone())
            .exec_without_returning(connection)
            .await?;
    }
    Ok(())
}

/// Reports a unique-constraint violation as a duplicate value of `field`.
pub fn map_duplicate_error(error: DbErr, field: &str) -> Problem {
    match error.sql_err() {
        Some(SqlErr::UniqueConstraintViolation(_)) => {
            let message = format!("another record has the same {field}");
            Problem::invalid_field(field, FieldErrorCode::Duplicate, message)
        }
        _ => error.into(),
    }
}
