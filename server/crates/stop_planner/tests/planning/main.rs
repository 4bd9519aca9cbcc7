//! Plans on small road networks built in memory.

mod replay;
mod scenario;

mod conditions;
mod exhaustive_search;
mod nearby_chargers;
mod optimized_modes;
mod properties;
mod standard_mode;
