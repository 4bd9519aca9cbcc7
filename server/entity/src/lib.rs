//! SeaORM entities of the Elektrota database.
