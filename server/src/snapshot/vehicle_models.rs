use entity::vehicle_model::{Entity, Model};
use sea_orm::{DatabaseConnection, DbErr, EntityTrait};
use uuid::Uuid;

#[derive(Default)]
pub struct VehicleModelIndex {
    /// Sorted by `name_key`.
    rows: Vec<Model>,
}

impl VehicleModelIndex {
    pub(super) async fn load(database: &DatabaseConnection) -> Result<Self, DbErr> {
        let mut rows = Entity::find().all(database).await?;
        rows.sort_by(|first, second| first.name_key.cmp(&second.name_key));
        Ok(Self { rows })
    }

    /// Also finds an inactive model, which its owners still plan with.
    pub fn find_model(&self, id: Uuid) -> Option<&Model> {
        self.rows.iter().find(|row| row.id == id)
    }

    pub fn list_active(&self) -> impl Iterator<Item = &Model> {
        self.rows.iter().filter(|row| row.active)
    }
}
