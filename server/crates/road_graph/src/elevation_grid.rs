//! Terrain heights in the ESRI BIL format: one band of 16-bit metres over WGS 84 degrees.

use std::collections::HashMap;
use std::path::{Path, PathBuf};
use std::str::FromStr;

use geodesy::Coordinate;

use crate::Terrain;

/// SRTM's marker of a void, assumed when the header has no `NODATA`.
const DEFAULT_NO_DATA_VALUE: f32 = -32768.0;

#[derive(Debug, thiserror::Error)]
pub enum ElevationError {
    #[error("cannot read {}", path.display())]
    Read {
        path: PathBuf,
        source: std::io::Error,
    },
    #[error("the header has no valid {0}")]
    InvalidField(&'static str),
    #[error("the header must describe one band of 16-bit integers (NBANDS 1, NBITS 16)")]
    UnsupportedFormat,
    #[error("the grid has {actual} bytes, but NROWS and NCOLS require {expected}")]
    SizeMismatch { actual: usize, expected: usize },
}

pub struct ElevationGrid {
    /// Row by row from the north-west corner.
    heights_m: Vec<i16>,
    row_count: usize,
    column_count: usize,
    /// The centre of the north-west cell.
    origin: Coordinate,
    cell_height_deg: f64,
    cell_width_deg: f64,
    no_data_value: f32,
}

struct Header(HashMap<String, String>);

impl Header {
    fn parse(text: &str) -> Self {
        let text = text.trim_start_matches('\u{feff}').to_ascii_uppercase();
        let fields = text
            .split(['\r', '\n'])
            .filter_map(|line| line.trim().split_once(char::is_whitespace))
            .map(|(key, value)| (key.to_owned(), value.trim().to_owned()));
        Self(fields.collect())
    }

    fn parse_field<T: FromStr>(&self, key: &'static str) -> Result<T, ElevationError> {
        self.0
            .get(key)
            .and_then(|value| value.parse().ok())
            .ok_or(ElevationError::InvalidField(key))
    }
}

impl ElevationGrid {
    /// Reads the `.bil` file at `path` and the `.hdr` file beside it.
    pub fn read(path: &Path) -> Result<Self, ElevationError> {
        let read_file = |path: PathBuf| {
            std::fs::read(&path).map_err(|source| ElevationError::Read { path, source })
        };
        let cells = read_file(path.to_owned())?;
        let header = read_file(path.with_extension("hdr"))?;
        Self::parse(&String::from_utf8_lossy(&header), &cells)
    }

    pub fn parse(header: &str, cells: &[u8]) -> Result<Self, ElevationError> {
        let header = Header::parse(header);
        let band_count: u8 = header.parse_field("NBANDS").unwrap_or(1);
        if band_count != 1 || header.parse_field::<u8>("NBITS")? != 16 {
            return Err(ElevationError::UnsupportedFormat);
        }
        let row_count: usize = header.parse_field("NROWS")?;
        let column_count: usize = header.parse_field("NCOLS")?;
        let expected = row_count
            .saturating_mul(column_count)
            .saturating_mul(size_of::<i16>());
        if cells.len() != expected {
            let actual = cells.len();
            return Err(ElevationError::SizeMismatch { actual, expected });
        }
        let decode_cell = match header.parse_field::<String>("BYTEORDER") {
            // `M` is also written `MOTOROLA` and `MSBFIRST`.
            Ok(byte_order) if byte_order.starts_with('M') => i16::from_be_bytes,
            _ => i16::from_le_bytes,
        };
        Ok(Self {
            heights_m: cells
                .as_chunks()
                .0
                .iter()
                .map(|&cell| decode_cell(cell))
                .collect(),
            row_count,
            column_count,
            origin: Coordinate::new(header.parse_field("ULYMAP")?, header.parse_field("ULXMAP")?),
            cell_height_deg: header.parse_field("YDIM")?,
            cell_width_deg: header.parse_field("XDIM")?,
            no_data_value: header
                .parse_field("NODATA")
                .unwrap_or(DEFAULT_NO_DATA_VALUE),
        })
    }

    fn get_height_m(&self, row: usize, column: usize) -> Option<f32> {
        let height_m = f32::from(self.heights_m[row * self.column_count + column]);
        // A coastal cell can hold the depth of the sea, and no road in Türkiye is below sea level.
        (height_m != self.no_data_value).then_some(height_m.max(0.0))
    }
}

impl Terrain for ElevationGrid {
    /// Bilinear interpolation between the four surrounding cell centres.
    fn sample_elevation_m(&self, coordinate: Coordinate) -> Option<f32> {
        let row = (self.origin.lat - coordinate.lat) / self.cell_height_deg;
        let column = (coordinate.lng - self.origin.lng) / self.cell_width_deg;
        let is_inside = (0.0..self.row_count as f64 - 1.0).contains(&row)
            && (0.0..self.column_count as f64 - 1.0).contains(&column);
        if !is_inside {
            return None;
        }
        let interpolate_row = |row_index| {
            let west_m = self.get_height_m(row_index, column as usize)?;
            let east_m = self.get_height_m(row_index, column as usize + 1)?;
            Some(west_m + (east_m - west_m) * column.fract() as f32)
        };
        let north_m = interpolate_row(row as usize)?;
        let south_m = interpolate_row(row as usize + 1)?;
        Some(north_m + (south_m - north_m) * row.fract() as f32)
    }
}
