//! Variable-length rows stored in one allocation each, without a pointer per row.

use std::ops::Range;

use serde::{Deserialize, Serialize};

/// The end offset of each row in a shared buffer.
#[derive(Debug, Default, Serialize, Deserialize)]
struct RowOffsets(Vec<u32>);

impl RowOffsets {
    fn push_offset(&mut self, end_offset: usize) {
        self.0
            .push(u32::try_from(end_offset).expect("end_offset exceeds u32::MAX"));
    }

    fn get_start(&self, row: u32) -> usize {
        row.checked_sub(1)
            .map_or(0, |previous_row| self.0[previous_row as usize] as usize)
    }

    fn get_span(&self, rows: Range<u32>) -> Range<usize> {
        self.get_start(rows.start)..self.get_start(rows.end)
    }
}

/// Rows of ids.
#[derive(Debug, Default, Serialize, Deserialize)]
pub(crate) struct IdTable {
    offsets: RowOffsets,
    ids: Vec<u32>,
}

impl IdTable {
    pub fn push_row(&mut self, row: impl IntoIterator<Item = u32>) {
        self.ids.extend(row);
        self.offsets.push_offset(self.ids.len());
    }

    pub fn get_row(&self, row: u32) -> &[u32] {
        &self.ids[self.offsets.get_span(row..row + 1)]
    }

    /// The total number of ids in `rows`.
    pub fn count_ids(&self, rows: Range<u32>) -> usize {
        self.offsets.get_span(rows).len()
    }

    /// Replaces each id by `new_ids[id]`.
    pub fn remap_ids(&mut self, new_ids: &[u32]) {
        for id in &mut self.ids {
            *id = new_ids[*id as usize];
        }
    }
}

impl FromIterator<Vec<u32>> for IdTable {
    fn from_iter<Rows: IntoIterator<Item = Vec<u32>>>(rows: Rows) -> Self {
        let mut table = Self::default();
        for row in rows {
            table.push_row(row);
        }
        table
    }
}

/// Rows of text.
#[derive(Debug, Default, Serialize, Deserialize)]
pub(crate) struct StringTable {
    offsets: RowOffsets,
    text: String,
}

impl StringTable {
    pub fn push_row(&mut self, row: &str) {
        self.text.push_str(row);
        self.offsets.push_offset(self.text.len());
    }

    pub fn get_row(&self, row: u32) -> &str {
        &self.text[self.offsets.get_span(row..row + 1)]
    }

    pub fn count_rows(&self) -> u32 {
        self.offsets.0.len() as u32
    }

    /// The rows that start with `prefix`. The table must be sorted.
    pub fn find_prefix_range(&self, prefix: &str) -> Range<u32> {
        let start = self.find_partition_point(|row| row < prefix);
        let end = self.find_partition_point(|row| row < prefix || row.starts_with(prefix));
        start..end
    }

    fn find_partition_point(&self, is_before: impl Fn(&str) -> bool) -> u32 {
        let (mut low, mut high) = (0, self.count_rows());
        while low < high {
            let middle = low.midpoint(high);
            if is_before(self.get_row(middle)) {
                low = middle + 1;
            } else {
                high = middle;
            }
        }
        low
    }
}
