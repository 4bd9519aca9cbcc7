mod elevation;
mod import;
mod properties;
mod routing;
mod snapping;
mod support;
mod tags;
