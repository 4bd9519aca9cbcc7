//! Road graph: OSM import, contraction hierarchy and snapping.
