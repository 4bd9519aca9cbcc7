//! Parallel passes over an OpenStreetMap PBF file.

use std::io::SeekFrom;
use std::path::Path;

use osmpbf::{BlobDecode, BlobReader, PrimitiveBlock};
use rayon::prelude::*;

#[derive(Debug, thiserror::Error)]
pub enum PbfError {
    #[error(transparent)]
    Io(#[from] std::io::Error),
    #[error("the file is truncated: it has {file_size} bytes, but a block ends at {block_end}")]
    Truncated { file_size: u64, block_end: u64 },
    #[error("the file is corrupt or not an OSM PBF file: {0}")]
    Corrupt(osmpbf::Error),
}

impl From<osmpbf::Error> for PbfError {
    fn from(error: osmpbf::Error) -> Self {
        Self::Corrupt(error)
    }
}

/// Receives the number of blocks read in the current pass, and the number in the file.
pub type ProgressListener<'a> = &'a (dyn Fn(u64, u64) + Sync);

pub struct PbfFile<'a> {
    path: &'a Path,
    block_count: u64,
    on_progress: ProgressListener<'a>,
}

impl<'a> PbfFile<'a> {
    /// Checks that the file's blocks add up to its size.
    pub fn open(path: &'a Path, on_progress: ProgressListener<'a>) -> Result<Self, PbfError> {
        let file_size = path.metadata()?.len();
        let mut reader = BlobReader::seekable_from_path(path)?;
        let (mut block_count, mut block_end) = (0, 0);
        while let Some(header) = reader.next_header_skip_blob() {
            header?;
            block_count += 1;
            block_end = reader.seek_raw(SeekFrom::Current(0))?;
        }
        if block_end != file_size {
            return Err(PbfError::Truncated {
                file_size,
                block_end,
            });
        }
        Ok(Self {
            path,
            block_count,
            on_progress,
        })
    }

    /// Applies `map_block` to each data block, and returns the results in file order.
    ///
    /// Each thread holds one decoded block in memory.
    pub fn map_blocks<T: Send>(
        &self,
        map_block: impl Fn(&PrimitiveBlock) -> T + Sync,
    ) -> Result<Vec<T>, PbfError> {
        let mut results: Vec<(u64, T)> = (1..)
            .zip(BlobReader::from_path(self.path)?)
            .inspect(|&(number, _)| (self.on_progress)(number, self.block_count))
            .par_bridge()
            .map(|(number, blob)| match blob?.decode()? {
                BlobDecode::OsmData(block) => Ok(Some((number, map_block(&block)))),
                BlobDecode::OsmHeader(_) | BlobDecode::Unknown(_) => Ok(None),
            })
            .filter_map(Result::transpose)
            .collect::<osmpbf::Result<_>>()?;
        results.sort_unstable_by_key(|&(number, _)| number);
        Ok(results.into_iter().map(|(_, result)| result).collect())
    }
}
