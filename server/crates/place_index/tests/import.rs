//! Imports `fixtures/boundaries.osm.pbf`, whose text source is `fixtures/boundaries.opl`.

use std::path::Path;

use geodesy::Coordinate;
use pbf_reader::PbfFile;
use place_index::{Place, PlaceIndex, PlaceKind, import_places};

fn import_fixture() -> PlaceIndex {
    let path = Path::new(env!("CARGO_MANIFEST_DIR")).join("tests/fixtures/boundaries.osm.pbf");
    import_places(&PbfFile::open(&path, &|_, _| {}).unwrap()).unwrap()
}

#[track_caller]
fn find_only_place<'index>(index: &'index PlaceIndex, query: &str) -> Place<'index> {
    let places = index.search_places(query, None, 8);
    assert_eq!(places.len(), 1, "{places:?}");
    places[0]
}

#[test]
fn takes_district_and_province_from_boundaries() {
    assert_eq!(
        find_only_place(&import_fixture(), "yuvacik").description,
        "Başiskele, Kocaeli"
    );
}

#[test]
fn assigns_town_by_boundary_although_another_seat_is_nearer() {
    let index = import_fixture();
    let kartepe = find_only_place(&index, "kartepe").coordinate;
    assert!(
        index
            .measure_province_distance_km("Kocaeli", kartepe)
            .unwrap()
            < 0.001
    );
    assert!(
        index
            .measure_province_distance_km("Sakarya", kartepe)
            .unwrap()
            > 10.0
    );
}

#[test]
fn excludes_enclave_from_surrounding_province() {
    let index = import_fixture();
    let sakarya = find_only_place(&index, "sakarya").coordinate;
    assert!(
        index
            .measure_province_distance_km("Kocaeli", sakarya)
            .unwrap()
            > 10.0
    );
}

#[test]
fn takes_province_from_tag_outside_boundaries() {
    assert_eq!(
        find_only_place(&import_fixture(), "bolu").description,
        "Bolu"
    );
}

#[test]
fn locates_province_without_namesake_city_at_its_seat() {
    let index = import_fixture();
    let province = find_only_place(&index, "kocaeli");
    assert_eq!(province.kind, PlaceKind::Province);
    assert_eq!(province.coordinate, Coordinate::new(40.2, 29.3));
}

#[test]
fn ignores_incomplete_boundary() {
    assert_eq!(import_fixture().search_places("duzce", None, 8), []);
}

#[test]
fn indexes_street_of_two_ways_once() {
    let index = import_fixture();
    assert_eq!(
        find_only_place(&index, "inonu").description,
        "İzmit, Kocaeli"
    );
}

#[test]
fn ignores_footway() {
    assert_eq!(import_fixture().search_places("patika", None, 8), []);
}

#[test]
fn indexes_point_of_interest_mapped_as_way() {
    assert_eq!(
        find_only_place(&import_fixture(), "carsi").kind,
        PlaceKind::PointOfInterest
    );
}

#[test]
fn indexes_airport_mapped_as_relation() {
    assert_eq!(
        find_only_place(&import_fixture(), "cengiz").kind,
        PlaceKind::Airport
    );
}
