use geodesy::Coordinate;
use place_index::{PlaceIndex, PlaceIndexBuilder, PlaceInput, PlaceKind};

const ISTANBUL: Coordinate = Coordinate::new(41.01, 28.95);
const KADIKOY: Coordinate = Coordinate::new(40.99, 29.03);
const MALTEPE: Coordinate = Coordinate::new(40.93, 29.13);
const ANKARA: Coordinate = Coordinate::new(39.92, 32.85);

fn build_index(places: impl IntoIterator<Item = PlaceInput>) -> PlaceIndex {
    let mut builder = PlaceIndexBuilder::default();
    for place in places {
        builder.add_place(place);
    }
    builder.build()
}

fn build_national_index() -> PlaceIndex {
    let create_city = |name, lat, lng, population| {
        PlaceInput::new(name, PlaceKind::City, Coordinate::new(lat, lng))
            .with_province(name)
            .with_population(population)
    };
    build_index([
        PlaceInput::new("Kadıköy", PlaceKind::Village, Coordinate::new(40.78, 26.77))
            .with_district("Keşan")
            .with_province("Edirne")
            .with_population(400),
        PlaceInput::new("Kadıköy", PlaceKind::Town, KADIKOY).with_province("İstanbul"),
        PlaceInput::new("Maltepe", PlaceKind::Town, MALTEPE).with_province("İstanbul"),
        PlaceInput::new(
            "Moda",
            PlaceKind::Neighbourhood,
            Coordinate::new(40.98, 29.0),
        ),
        PlaceInput::new("Bağdat Caddesi", PlaceKind::Street, KADIKOY),
        PlaceInput::new("Bağdat Caddesi", PlaceKind::Street, MALTEPE),
        PlaceInput::new("McDonald's", PlaceKind::PointOfInterest, KADIKOY),
        create_city("Iğdır", 39.92, 44.04, 100_000),
        create_city("Şanlıurfa", 37.17, 38.79, 450_000),
        create_city("İstanbul", ISTANBUL.lat, ISTANBUL.lng, 15_000_000),
    ])
}

/// Each result as `name: description`.
fn search_labels(index: &PlaceIndex, query: &str) -> Vec<String> {
    let places = index.search_places(query, None, 8).into_iter();
    places
        .map(|place| format!("{}: {}", place.name, place.description))
        .collect()
}

#[test]
fn ignores_case_and_diacritics() {
    let index = build_national_index();
    for (query, expected_name) in [
        ("istanbul", "İstanbul"),
        ("ISTANBUL", "İstanbul"),
        ("ıstanbul", "İstanbul"),
        ("igdir", "Iğdır"),
        ("sanliurfa", "Şanlıurfa"),
    ] {
        assert_eq!(index.search_places(query, None, 1)[0].name, expected_name);
    }
}

#[test]
fn ranks_district_before_village() {
    assert_eq!(
        search_labels(&build_national_index(), "kadikoy"),
        ["Kadıköy: İstanbul", "Kadıköy: Keşan, Edirne"]
    );
}

#[test]
fn ranks_one_letter_matches_by_population() {
    assert_eq!(
        search_labels(&build_national_index(), "i"),
        ["İstanbul: İstanbul", "Iğdır: Iğdır"]
    );
}

#[test]
fn filters_by_district_in_any_word_order() {
    let index = build_national_index();
    for query in ["bagdat cad kadikoy", "Kadıköy, Bağdat", "ba ka"] {
        assert_eq!(
            search_labels(&index, query),
            ["Bağdat Caddesi: Kadıköy, İstanbul"],
            "{query}"
        );
    }
}

#[test]
fn excludes_places_that_match_by_description_only() {
    assert_eq!(
        search_labels(&build_national_index(), "maltepe istanbul"),
        ["Maltepe: İstanbul"]
    );
}

#[test]
fn accepts_abbreviation_and_house_number() {
    assert_eq!(
        search_labels(&build_national_index(), "Bağdat Cd. No:12 Maltepe"),
        ["Bağdat Caddesi: Maltepe, İstanbul"]
    );
}

#[test]
fn accepts_neighbourhood_suffix_missing_from_name() {
    assert_eq!(
        search_labels(&build_national_index(), "moda mahallesi"),
        ["Moda: Kadıköy, İstanbul"]
    );
}

#[test]
fn ignores_apostrophes() {
    assert_eq!(
        search_labels(&build_national_index(), "mcdonalds"),
        ["McDonald's: Kadıköy, İstanbul"]
    );
}

#[test]
fn returns_nothing_without_a_matching_word() {
    let index = build_national_index();
    for query in ["", " ,.% ", "zzz", "bagdat zzz"] {
        assert!(index.search_places(query, None, 8).is_empty(), "{query}");
    }
}

#[test]
fn searches_empty_index() {
    assert!(build_index([]).search_places("a", None, 8).is_empty());
}

#[test]
fn ranks_exact_name_before_larger_prefix_match() {
    let index = build_index([
        PlaceInput::new("Çayırova", PlaceKind::Town, ISTANBUL).with_population(150_000),
        PlaceInput::new("Çay", PlaceKind::Town, ANKARA).with_population(30_000),
    ]);
    assert_eq!(index.search_places("cay", None, 1)[0].name, "Çay");
}

#[test]
fn orders_equal_places_by_distance_from_bias() {
    let index = build_index(
        [ANKARA, ISTANBUL, MALTEPE]
            .map(|coordinate| PlaceInput::new("Migros", PlaceKind::PointOfInterest, coordinate)),
    );
    let places = index.search_places("migros", Some(KADIKOY), 2);
    let coordinates: Vec<_> = places.iter().map(|place| place.coordinate).collect();
    assert_eq!(coordinates, [ISTANBUL, MALTEPE]);
}

#[test]
fn ranks_distant_city_before_nearby_street() {
    let index = build_index([
        PlaceInput::new("Ankara Caddesi", PlaceKind::Street, KADIKOY),
        PlaceInput::new("Ankara", PlaceKind::City, ANKARA),
    ]);
    assert_eq!(
        index.search_places("ank", Some(KADIKOY), 1)[0].name,
        "Ankara"
    );
}

#[test]
fn merges_chain_of_ways_into_its_middle() {
    let index =
        build_index([29.0, 29.02, 29.04].map(|lng| {
            PlaceInput::new("Sahil Yolu", PlaceKind::Street, Coordinate::new(41.0, lng))
        }));
    let longitudes: Vec<_> = index
        .list_places()
        .map(|street| street.coordinate.lng)
        .collect();
    assert_eq!(longitudes, [29.02]);
}

#[test]
fn describes_namesake_streets_by_their_villages() {
    let (west, east) = (Coordinate::new(37.05, 27.3), Coordinate::new(37.05, 27.5));
    let index = build_index([
        PlaceInput::new("Bodrum", PlaceKind::Town, Coordinate::new(37.04, 27.43))
            .with_province("Muğla"),
        PlaceInput::new("Dereköy", PlaceKind::Village, west),
        PlaceInput::new("Kızılağaç", PlaceKind::Village, east),
        PlaceInput::new("Okul Sokak", PlaceKind::Street, west),
        PlaceInput::new("Okul Sokak", PlaceKind::Street, east),
    ]);
    assert_eq!(
        search_labels(&index, "okul"),
        [
            "Okul Sokak: Dereköy, Bodrum, Muğla",
            "Okul Sokak: Kızılağaç, Bodrum, Muğla"
        ]
    );
}

#[test]
fn measures_province_distance_to_tagged_town() {
    let anamur = Coordinate::new(36.08, 32.84);
    let index = build_index([
        PlaceInput::new("Mersin", PlaceKind::City, Coordinate::new(36.81, 34.64))
            .with_province("Mersin"),
        PlaceInput::new("Anamur", PlaceKind::Town, anamur).with_province("Mersin"),
    ]);
    assert_eq!(
        index.measure_province_distance_km("MERSİN", anamur),
        Some(0.0)
    );
}

#[test]
fn excludes_untagged_town_from_province_of_nearest_seat() {
    let index = build_index([
        PlaceInput::new("İstanbul", PlaceKind::City, ISTANBUL).with_province("İstanbul"),
        PlaceInput::new("Maltepe", PlaceKind::Town, MALTEPE),
    ]);
    assert_eq!(
        index.measure_province_distance_km("İstanbul", MALTEPE),
        Some(MALTEPE.measure_distance_km(ISTANBUL))
    );
}

#[test]
fn has_no_distance_to_unknown_province() {
    assert_eq!(
        build_national_index().measure_province_distance_km("Lefkoşa", ANKARA),
        None
    );
}

#[test]
fn ranks_name_match_before_description_match() {
    let index = build_index([
        PlaceInput::new("Atatürk", PlaceKind::Neighbourhood, KADIKOY),
        PlaceInput::new("Gül Caddesi", PlaceKind::Street, KADIKOY),
        PlaceInput::new("Atatürk Caddesi", PlaceKind::Street, ANKARA),
    ]);
    let places = index.search_places("ataturk cad", Some(KADIKOY), 1);
    assert_eq!(places[0].name, "Atatürk Caddesi");
}

#[test]
fn ranks_district_before_point_of_interest_named_after_it() {
    let index = build_index([
        PlaceInput::new(
            "İstanbul Kadıköy Lisesi",
            PlaceKind::PointOfInterest,
            KADIKOY,
        ),
        PlaceInput::new("Kadıköy", PlaceKind::Town, KADIKOY).with_province("İstanbul"),
    ]);
    assert_eq!(
        index.search_places("kadikoy istanbul", None, 1)[0].name,
        "Kadıköy"
    );
}

#[test]
fn merges_village_with_namesake_neighbourhood() {
    let index = build_index(
        [PlaceKind::Village, PlaceKind::Neighbourhood]
            .map(|kind| PlaceInput::new("Side", kind, ANKARA)),
    );
    assert_eq!(index.count_places(), 1);
}
