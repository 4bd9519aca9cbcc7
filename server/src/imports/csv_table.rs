//! Reads a CSV file, as spreadsheets save it, into the API's input types, so that a file and an
//! editor's form have the same limits.

use std::collections::HashMap;
use std::path::Path;

use anyhow::{Result, bail, ensure};
use csv::{ReaderBuilder, StringRecord, Trim};
use serde::de::DeserializeOwned;
use serde_json::{Map, Value, json};
use text_folding::fold_text;
use utoipa::ToSchema;

use super::cell_values::{parse_date, parse_decimal, parse_integer};
use super::text_file::{normalize_text, read_text_file};
use crate::extract::validate_against_schema;
use crate::problem::{ApiResult, FieldError, FieldErrorCode};

const DELIMITERS: [u8; 3] = *b",;\t";
/// A line with this many known column names is the header; earlier lines are titles.
const MIN_HEADER_MATCHES: usize = 2;
const MAX_REPORTED_ERRORS: usize = 20;

#[derive(Clone, Copy)]
pub enum CellType {
    Text,
    /// An enum value, in any case.
    Keyword,
    Integer,
    /// An integer with an optional percent sign, which Turkish writes first.
    Percent,
    Decimal,
    Date,
}

pub struct TableFormat<Input, Row> {
    /// JSON property names of `Input`, which are also the headers.
    pub columns: &'static [(&'static str, CellType)],
    /// Columns that the header may lack.
    pub optional_columns: &'static [&'static str],
    pub build_row: fn(Input) -> ApiResult<Row>,
    /// The column that identifies a row in messages, and the key that must be unique in the file.
    pub key_column: &'static str,
    pub get_key: fn(&Row) -> &str,
}

pub struct Table<Row> {
    /// Line numbers and their rows.
    pub rows: Vec<(u64, Row)>,
    pub ignored_columns: Vec<String>,
}

impl<Input: DeserializeOwned + ToSchema + 'static, Row> TableFormat<Input, Row> {
    /// Returns every row, or an error that lists each invalid value by line and column.
    pub fn read_table(&self, path: &Path) -> Result<Table<Row>> {
        // Excel for Mac ends lines with a lone CR, which the reader would not count.
        let text = read_text_file(path)?
            .replace("\r\n", "\n")
            .replace('\r', "\n");
        let (header, records) = self.split_records(&text)?;
        self.check_header(&header)?;
        ensure!(!records.is_empty(), "the file has no rows below its header");

        let mut rows = Vec::new();
        let mut messages = Vec::new();
        let mut lines_by_key = HashMap::new();
        for record in records {
            let line = get_line_number(&text, &record);
            let result = self.parse_record(&header, &record).and_then(|row| {
                match lines_by_key.insert((self.get_key)(&row).to_owned(), line) {
                    None => Ok(row),
                    Some(earlier) => Err(create_errors(
                        self.key_column,
                        format!("repeats line {earlier}"),
                    )),
                }
            });
            match result {
                Ok(row) => rows.push((line, row)),
                Err(errors) => messages.extend(errors.iter().map(|error| {
                    format!("line {line}, column {}: {}", error.field, error.message)
                })),
            }
        }
        ensure!(
            messages.is_empty(),
            "nothing was written; invalid values: {}\n{}",
            messages.len(),
            messages[..messages.len().min(MAX_REPORTED_ERRORS)].join("\n")
        );
        let is_ignored = |name: &&str| !name.is_empty() && self.find_column(name).is_none();
        let ignored_columns = header.iter().filter(is_ignored).map(String::from).collect();
        Ok(Table {
            rows,
            ignored_columns,
        })
    }

    fn find_column(&self, header_cell: &str) -> Option<(&'static str, CellType)> {
        let folded = fold_text(header_cell).replace([' ', '_', '-'], "");
        self.columns
            .iter()
            .copied()
            .find(|(name, _)| name.eq_ignore_ascii_case(&folded))
    }

    /// Returns the header and the non-empty records below it.
    fn split_records(&self, text: &str) -> Result<(StringRecord, Vec<StringRecord>)> {
        for delimiter in DELIMITERS {
            let records: Vec<StringRecord> = ReaderBuilder::new()
                .delimiter(delimiter)
                .has_headers(false)
                .flexible(true)
                .trim(Trim::All)
                .from_reader(text.as_bytes())
                .records()
                .collect::<Result<_, _>>()?;
            let mut records = records.into_iter();
            if let Some(header) = records.find(|record| self.is_header(record)) {
                let rows = records.filter(|record| !record.as_slice().is_empty());
                return Ok((header, rows.collect()));
            }
        }
        let names: Vec<&str> = self.columns.iter().map(|(name, _)| *name).collect();
        bail!(
            "the file has no header line; expected the columns {}",
            names.join(", ")
        )
    }

    /// The known column of each cell of `record` that names one.
    fn list_column_names(&self, record: &StringRecord) -> Vec<&'static str> {
        let columns = record.iter().filter_map(|cell| self.find_column(cell));
        columns.map(|(name, _)| name).collect()
    }

    fn is_header(&self, record: &StringRecord) -> bool {
        self.list_column_names(record).len() >= MIN_HEADER_MATCHES
    }

    fn check_header(&self, header: &StringRecord) -> Result<()> {
        let header_names = self.list_column_names(header);
        for (name, _) in self.columns {
            let match_count = header_names.iter().filter(|entry| *entry == name).count();
            ensure!(
                match_count > 0 || self.optional_columns.contains(name),
                "the header lacks column {name}"
            );
            ensure!(match_count <= 1, "the header repeats column {name}");
        }
        Ok(())
    }

    fn parse_record(
        &self,
        header: &StringRecord,
        record: &StringRecord,
    ) -> Result<Row, Vec<FieldError>> {
        let mut object = Map::new();
        let mut errors = Vec::new();
        for (index, cell) in record
            .iter()
            .enumerate()
            .filter(|(_, cell)| !cell.is_empty())
        {
            let Some(header_cell) = header.get(index).filter(|name| !name.is_empty()) else {
                let message =
                    format!("{cell:?} has no header; quote a value that contains the delimiter");
                return Err(create_errors(&(index + 1).to_string(), message));
            };
            let Some((name, cell_type)) = self.find_column(header_cell) else {
                continue;
            };
            match parse_cell(cell, cell_type) {
                Ok(value) => {
                    object.insert(name.to_owned(), value);
                }
                Err(error) => errors.extend(create_errors(name, error.to_string())),
            }
        }
        if !errors.is_empty() {
            return Err(errors);
        }
        let value = Value::Object(object);
        validate_against_schema::<Input>(&value)?;
        let input = serde_path_to_error::deserialize(value)
            .map_err(|error| create_errors(&error.path().to_string(), error.inner().to_string()))?;
        (self.build_row)(input).map_err(|problem| problem.errors)
    }
}

fn parse_cell(cell: &str, cell_type: CellType) -> Result<Value> {
    Ok(match cell_type {
        CellType::Text => {
            // An unclosed quote makes the reader join the following rows into this cell.
            ensure!(
                !cell.contains('\n'),
                "the value spans several lines; check its quotes"
            );
            json!(normalize_text(cell))
        }
        CellType::Keyword => json!(fold_text(cell)),
        CellType::Integer => json!(parse_integer(cell)?),
        CellType::Percent => json!(parse_integer(cell.trim_matches('%'))?),
        CellType::Decimal => json!(parse_decimal(cell)?),
        CellType::Date => json!(parse_date(cell)?),
    })
}

/// The reader positions a record before the blank lines that precede it.
fn get_line_number(text: &str, record: &StringRecord) -> u64 {
    record.position().map_or(0, |position| {
        let remainder = &text.as_bytes()[position.byte() as usize..];
        position.line() + remainder.iter().take_while(|byte| **byte == b'\n').count() as u64
    })
}

fn create_errors(column: &str, message: String) -> Vec<FieldError> {
    vec![FieldError::new(
        column,
        FieldErrorCode::InvalidFormat,
        message,
    )]
}
