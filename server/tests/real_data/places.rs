use place_index::{Place, PlaceIndex, PlaceKind};

use crate::fixtures::{get_national_routing_data, import_city_extract, read_provinces};

#[track_caller]
fn find_best_place<'index>(index: &'index PlaceIndex, query: &str) -> Place<'index> {
    let places = index.search_places(query, None, 8);
    *places
        .first()
        .unwrap_or_else(|| panic!("no result for query {query:?}"))
}

#[test]
fn ignores_case_and_diacritics() {
    let index = &get_national_routing_data().place_index;
    for (query, expected_name) in [
        ("istanbul", "İstanbul"),
        ("ISTANBUL", "İstanbul"),
        ("ıstanbul", "İstanbul"),
        ("igdir", "Iğdır"),
        ("sanliurfa", "Şanlıurfa"),
    ] {
        let place = find_best_place(index, query);
        assert_eq!((place.name, place.kind), (expected_name, PlaceKind::City));
    }
}

#[test]
fn ranks_kadikoy_district_before_villages() {
    let index = &get_national_routing_data().place_index;

    let places = index.search_places("kadikoy", None, 30);

    assert_eq!(
        (places[0].kind, places[0].description),
        (PlaceKind::Town, "İstanbul")
    );
    assert!(places.iter().any(|place| place.kind == PlaceKind::Village));
}

#[test]
fn ranks_each_province_seat_first_for_its_name() {
    let index = &get_national_routing_data().place_index;
    for province in read_provinces() {
        let place = find_best_place(index, &province.name);
        let distance_km = place.coordinate.measure_distance_km(province.get_seat());
        assert!(distance_km < 5.0, "{}: {place:?}", province.name);
    }
}

#[test]
fn derives_district_and_province_of_point_of_interest() {
    let index = &get_national_routing_data().place_index;

    let place = find_best_place(index, "migros bodrum");

    assert!(place.description.ends_with("Bodrum, Muğla"), "{place:?}");
}

#[test]
fn assigns_anamur_to_mersin_although_karaman_is_nearer() {
    let index = &get_national_routing_data().place_index;
    let anamur = find_best_place(index, "anamur").coordinate;

    assert!(
        index
            .measure_province_distance_km("MERSİN", anamur)
            .unwrap()
            < 0.001
    );
    assert!(
        index
            .measure_province_distance_km("KARAMAN", anamur)
            .unwrap()
            > 50.0
    );
}

#[test]
fn finds_streets_of_city_extracts() {
    for (extract_name, query, expected_name) in [
        ("istanbul_kadikoy", "bagdat cad", "Bağdat Caddesi"),
        ("ankara_kizilay", "ataturk blv", "Atatürk Bulvarı"),
        ("leipzig", "lutzner str", "Lützner Straße"),
        ("monaco", "princesse grace av", "Avenue Princesse Grace"),
    ] {
        let index = import_city_extract(extract_name).place_index;
        let place = find_best_place(&index, query);
        assert_eq!((place.name, place.kind), (expected_name, PlaceKind::Street));
    }
}

#[test]
fn lists_street_of_many_ways_once() {
    let index = import_city_extract("ankara_kizilay").place_index;

    let streets = index
        .list_places()
        .filter(|place| place.kind == PlaceKind::Street);

    assert_eq!(
        streets
            .filter(|street| street.name == "Atatürk Bulvarı")
            .count(),
        1
    );
}
