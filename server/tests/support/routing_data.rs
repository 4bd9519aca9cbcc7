use std::sync::Arc;

use elektrota_server::routing_data::RoutingData;
use geodesy::Coordinate;
use place_index::PlaceIndex;
use road_graph::{RoadAttributes, RoadClass, RoadGraphBuilder};

/// One kilometre of road and no places, for tests that need neither.
pub fn create_minimal_routing_data() -> Arc<RoutingData> {
    create_routing_data_with_places(PlaceIndex::default())
}

/// One kilometre of road, and `place_index`.
pub fn create_routing_data_with_places(place_index: PlaceIndex) -> Arc<RoutingData> {
    let mut builder = RoadGraphBuilder::default();
    builder.add_road(
        &[Coordinate::new(41.0, 29.0), Coordinate::new(41.009, 29.0)],
        RoadAttributes::new(RoadClass::Primary),
    );
    Arc::new(RoutingData {
        road_graph: builder.build().unwrap(),
        place_index,
    })
}
