//! Schema migrations of the Elektrota database.
