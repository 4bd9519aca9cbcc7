use road_graph::{Direction, RoadAttributes, RoadClass, Structure};

/// `tags` is a space-separated list of `key=value`.
fn parse_tags(tags: &str) -> Option<RoadAttributes> {
    RoadAttributes::from_osm_tags(tags.split(' ').map(|tag| tag.split_once('=').unwrap()))
}

#[test]
fn maxspeed_lowers_the_default_speed() {
    for (maxspeed, expected_kmh) in [
        ("70", 70.0),
        ("70 km/h", 70.0),
        ("50 mph", 80.4672),
        ("TR:urban", 50.0),
        ("TR:rural", 90.0),
        ("DE:zone30", 30.0),
        ("90;80", 80.0),
        ("140", 120.0),
    ] {
        let road = RoadAttributes::from_osm_tags([("highway", "motorway"), ("maxspeed", maxspeed)]);

        assert_eq!(road.unwrap().speed_kmh, expected_kmh, "{maxspeed}");
    }
}

#[test]
fn unusable_maxspeed_leaves_the_default_speed() {
    let default_kmh = parse_tags("highway=secondary").unwrap().speed_kmh;
    assert_eq!(default_kmh, 55.0);
    for maxspeed in [
        "0", "", "none", "signals", "NaN", "inf", "1e99", "9999", "şehir", ";",
    ] {
        let road = parse_tags(&format!("highway=secondary maxspeed={maxspeed}"));

        assert_eq!(road.unwrap().speed_kmh, default_kmh, "{maxspeed}");
    }
}

#[test]
fn reads_explicit_and_implied_direction() {
    for (tags, expected) in [
        ("highway=primary", Direction::Both),
        ("highway=primary oneway=yes", Direction::Forward),
        ("highway=primary oneway=-1", Direction::Backward),
        ("highway=primary junction=roundabout", Direction::Forward),
        ("highway=motorway", Direction::Forward),
        ("highway=motorway oneway=no", Direction::Both),
    ] {
        assert_eq!(parse_tags(tags).unwrap().direction, expected, "{tags}");
    }
}

#[test]
fn excludes_ways_closed_to_cars() {
    for tags in [
        "highway=footway",
        "highway=track",
        "highway=construction",
        "highway=service area=yes",
        "highway=service service=emergency_access",
        "highway=residential access=private",
        "highway=primary access=yes motor_vehicle=no",
        "highway=unclassified vehicle=agricultural;forestry",
        "highway=primary oneway=reversible",
        "route=ferry",
        "route=ferry motor_vehicle=yes motorcar=no",
    ] {
        assert_eq!(parse_tags(tags), None, "{tags}");
    }
}

#[test]
fn includes_ways_open_to_cars() {
    for (tags, expected) in [
        ("highway=service access=customers", RoadClass::Service),
        (
            "highway=residential motor_vehicle=destination",
            RoadClass::Residential,
        ),
        ("highway=trunk access=no motorcar=yes", RoadClass::Trunk),
        ("route=ferry motor_vehicle=yes", RoadClass::Ferry),
    ] {
        assert_eq!(parse_tags(tags).unwrap().class, expected, "{tags}");
    }
}

#[test]
fn reads_ferry_duration() {
    for (duration, expected_min) in [
        ("45", Some(45.0)),
        ("01:00", Some(60.0)),
        ("1:10:30", Some(70.5)),
        ("00:00", None),
        ("soon", None),
    ] {
        let ferry = parse_tags(&format!("route=ferry motorcar=yes duration={duration}"));

        assert_eq!(ferry.unwrap().duration_min, expected_min, "{duration}");
    }
}

#[test]
fn reads_bridges_and_tunnels() {
    for (tags, expected) in [
        ("highway=trunk tunnel=yes", Structure::Tunnel),
        ("highway=trunk bridge=viaduct", Structure::Bridge),
        ("highway=trunk bridge=no", Structure::Ground),
        ("highway=service tunnel=building_passage", Structure::Ground),
    ] {
        assert_eq!(parse_tags(tags).unwrap().structure, expected, "{tags}");
    }
}
