//! Address suggestions from OpenStreetMap names.
