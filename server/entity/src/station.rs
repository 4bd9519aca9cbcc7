//! A public charging station. An import that omits the station clears `active`.

use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[sea_orm::model]
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "stations")]
pub struct Model {
    /// The source's identifier, such as `ŞRJ/1000`.
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: String,
    /// The `--source` of the import that last listed the station.
    pub source: String,
    pub name: String,
    pub operator: String,
    pub address: String,
    pub lat: f64,
    pub lng: f64,
    #[sea_orm(column_type = "JsonBinary")]
    pub connectors: Connectors,
    pub cached_at: DateTimeUtc,
    pub active: bool,
}

impl ActiveModelBehavior for ActiveModel {}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct Connectors(pub Vec<Connector>);

/// One socket.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Connector {
    #[serde(rename = "type")]
    pub connector_type: ConnectorType,
    pub power_kw: f64,
    pub is_dc: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub enum ConnectorType {
    #[serde(rename = "CCS")]
    Ccs,
    #[serde(rename = "CHAdeMO")]
    Chademo,
    Type2,
    Other,
}
