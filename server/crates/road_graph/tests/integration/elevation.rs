use geodesy::{Coordinate, KM_PER_DEGREE};
use road_graph::{
    BuildError, ElevationError, ElevationGrid, Path, RoadAttributes, Span, Structure, Terrain,
};

use crate::support::*;

const HEADER: &str =
    "BYTEORDER I\nNROWS 2\nNCOLS 2\nNBITS 16\nULXMAP 30\nULYMAP 41\nXDIM 1\nYDIM 1\nNODATA -9999";
const GRID_CENTRE: Coordinate = Coordinate::new(40.5, 30.5);

fn create_grid(heights_m: [i16; 4]) -> ElevationGrid {
    ElevationGrid::parse(HEADER, heights_m.map(i16::to_le_bytes).as_flattened()).unwrap()
}

/// A 60 km road to the east whose middle 10 km have `structure`, over terrain given by `east_km`.
fn drive_over_terrain(structure: Structure, calculate_height_m: fn(f64) -> f64) -> Path {
    let terrain = |point: Coordinate| Some(calculate_height_m(point.lng * KM_PER_DEGREE) as f32);
    let builder = create_builder(&[
        (&[(0.0, 0.0), (25.0, 0.0)], TWO_WAY),
        (
            &[(25.0, 0.0), (35.0, 0.0)],
            RoadAttributes {
                structure,
                ..TWO_WAY
            },
        ),
        (&[(35.0, 0.0), (60.0, 0.0)], TWO_WAY),
    ]);
    find_path(
        &builder.build_with_terrain(&terrain).unwrap(),
        (0.0, 0.0),
        (60.0, 0.0),
    )
}

fn find_summit_m(path: &Path) -> f64 {
    path.spans()
        .iter()
        .map(Span::end_elevation_m)
        .fold(f64::MIN, f64::max)
}

fn calculate_ridge_height_m(east_km: f64) -> f64 {
    100.0 + (1000.0 - (east_km - 30.0).abs() * 200.0).max(0.0)
}

#[test]
fn keeps_the_summit_of_a_long_climb() {
    let path = drive_over_terrain(Structure::Ground, |km| 1500.0 - (km - 30.0).abs() * 50.0);

    assert_close(find_summit_m(&path), 1500.0, 100.0);
}

#[test]
fn removes_most_climbing_over_rough_terrain() {
    // Ridges 100 m high and 4 km apart add up to 1,500 m.
    let path = drive_over_terrain(Structure::Ground, |km| {
        500.0 + 50.0 * (km * std::f64::consts::FRAC_PI_2).cos()
    });

    let ascent_m: f64 = path
        .spans()
        .iter()
        .map(|span| (span.end_elevation_m() - span.start_elevation_m()).max(0.0))
        .sum();
    assert!(ascent_m < 500.0, "ascent_m is {ascent_m}");
}

#[test]
fn road_on_the_ground_climbs_a_ridge() {
    let path = drive_over_terrain(Structure::Ground, calculate_ridge_height_m);

    assert!(find_summit_m(&path) > 700.0);
}

#[test]
fn tunnel_stays_level_under_a_ridge() {
    let path = drive_over_terrain(Structure::Tunnel, calculate_ridge_height_m);

    assert_close(find_summit_m(&path), 100.0, 1.0);
}

#[test]
fn bridge_stays_level_over_a_valley() {
    let path = drive_over_terrain(Structure::Bridge, |km| {
        1200.0 - calculate_ridge_height_m(km)
    });

    for span in path.spans() {
        assert_close(span.end_elevation_m(), 1100.0, 1.0);
    }
}

#[test]
fn rejects_terrain_that_covers_no_road() {
    let builder = create_builder(&[(&[(0.0, 0.0), (5.0, 0.0)], TWO_WAY)]);

    let result = builder.build_with_terrain(&create_grid([0; 4]));

    assert_eq!(result.err(), Some(BuildError::TerrainOutsideRoads));
}

#[test]
fn grid_interpolates_between_cell_centres() {
    let grid = create_grid([0, 400, 1000, 1400]);

    assert_eq!(
        grid.sample_elevation_m(Coordinate::new(40.5, 30.25)),
        Some(600.0)
    );
}

/// Parses cells of 300 m in big-endian order, and samples the centre.
fn sample_big_endian_grid(header: &str) -> Option<f32> {
    let cells = [300_i16; 4].map(i16::to_be_bytes);
    let grid = ElevationGrid::parse(header, cells.as_flattened()).unwrap();
    grid.sample_elevation_m(GRID_CENTRE)
}

#[test]
fn grid_reads_big_endian_cells() {
    for byte_order in ["ORDER M", "ORDER MOTOROLA", "ORDER msbfirst"] {
        let header = HEADER.replace("ORDER I", byte_order);

        assert_eq!(sample_big_endian_grid(&header), Some(300.0), "{byte_order}");
    }
}

#[test]
fn grid_reads_first_field_after_byte_order_mark() {
    let header = format!("\u{feff}{}", HEADER.replace("ORDER I", "ORDER M"));

    assert_eq!(sample_big_endian_grid(&header), Some(300.0));
}

#[test]
fn grid_reads_header_with_carriage_returns() {
    let header = HEADER.replace("ORDER I", "ORDER M").replace('\n', "\r");

    assert_eq!(sample_big_endian_grid(&header), Some(300.0));
}

#[test]
fn grid_has_no_height_beside_a_void() {
    assert_eq!(
        create_grid([100, 100, -9999, 100]).sample_elevation_m(GRID_CENTRE),
        None
    );
}

#[test]
fn grid_counts_the_sea_floor_as_sea_level() {
    assert_eq!(
        create_grid([-800; 4]).sample_elevation_m(GRID_CENTRE),
        Some(0.0)
    );
}

#[test]
fn rejects_truncated_grid() {
    let result = ElevationGrid::parse(HEADER, &[0; 6]);

    assert!(matches!(
        result,
        Err(ElevationError::SizeMismatch {
            actual: 6,
            expected: 8
        })
    ));
}

#[test]
fn rejects_header_without_cell_size() {
    let result = ElevationGrid::parse(&HEADER.replace("XDIM 1", ""), &[0; 8]);

    assert!(matches!(result, Err(ElevationError::InvalidField("XDIM"))));
}
