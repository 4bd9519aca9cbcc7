//! The routing data file: a signature, the format version, then one section for the road graph and
//! one for the place index. A section is its length, its CRC-32 and its bytes. Integers are
//! little-endian.

use std::fs::File;
use std::io::{self, Read, Seek, SeekFrom, Write};
use std::path::{Path, PathBuf};

use crc32fast::Hasher;
use place_index::PlaceIndex;
use road_graph::RoadGraph;

use super::RoutingData;

const SIGNATURE: [u8; 8] = *b"ELKROUTE";
const SECTION_HEADER_SIZE: i64 = (size_of::<u64>() + size_of::<u32>()) as i64;

/// Increment this whenever a serialized type of `road_graph` or `place_index` changes.
pub const FORMAT_VERSION: u32 = 4;

#[derive(Debug, thiserror::Error)]
#[error("cannot load routing data file {}: {reason}", path.display())]
pub struct FileError {
    path: PathBuf,
    reason: Reason,
}

#[derive(Debug, thiserror::Error)]
enum Reason {
    #[error("it is not a routing data file; run import-osm to create one")]
    Signature,
    #[error("format_version is {0}, expected {FORMAT_VERSION}; run import-osm again")]
    Version(u32),
    #[error("it is truncated; run import-osm again")]
    Truncated,
    #[error("it is damaged (checksum mismatch); run import-osm again")]
    Checksum,
    #[error("its content does not match its format_version ({0}); run import-osm again")]
    Decoding(io::Error),
    #[error(transparent)]
    Io(#[from] io::Error),
}

impl FileError {
    pub fn is_missing_file(&self) -> bool {
        matches!(&self.reason, Reason::Io(error) if error.kind() == io::ErrorKind::NotFound)
    }
}

impl RoutingData {
    pub fn load_file(path: &Path) -> Result<Self, FileError> {
        read_file(path).map_err(|reason| FileError {
            path: path.to_owned(),
            reason,
        })
    }

    /// Replaces `path` atomically: after a failure or a crash it holds its previous content.
    pub fn save_file(&self, path: &Path) -> io::Result<()> {
        let mut builder = tempfile::Builder::new();
        builder.prefix(".routing-data-");
        // A temporary file is private by default, but the server may run as another user.
        #[cfg(unix)]
        builder.permissions(std::os::unix::fs::PermissionsExt::from_mode(0o644));
        let mut file = builder.tempfile_in(get_parent_directory(path))?;

        file.write_all(&SIGNATURE)?;
        file.write_all(&FORMAT_VERSION.to_le_bytes())?;
        write_section(file.as_file_mut(), |writer| {
            self.road_graph.write_to(writer)
        })?;
        write_section(file.as_file_mut(), |writer| {
            writer.write_all(&self.place_index.to_bytes()?)
        })?;
        file.as_file().sync_all()?;
        file.persist(path)?;
        Ok(())
    }

    /// Creates the directory of `path` and checks that [`Self::save_file`] can write to it.
    pub fn prepare_directory(path: &Path) -> io::Result<()> {
        let directory = get_parent_directory(path);
        std::fs::create_dir_all(directory)?;
        tempfile::tempfile_in(directory).map(drop)
    }
}

fn get_parent_directory(path: &Path) -> &Path {
    path.parent()
        .filter(|parent| !parent.as_os_str().is_empty())
        .unwrap_or(Path::new("."))
}

fn write_section(
    file: &mut File,
    write_content: impl FnOnce(&mut dyn Write) -> io::Result<()>,
) -> io::Result<()> {
    let header_offset = file.stream_position()?;
    let content_offset = file.seek(SeekFrom::Current(SECTION_HEADER_SIZE))?;
    let mut writer = ChecksumWriter {
        file,
        hasher: Hasher::new(),
    };
    write_content(&mut writer)?;
    let checksum = writer.hasher.finalize();
    let end_offset = file.stream_position()?;

    file.seek(SeekFrom::Start(header_offset))?;
    file.write_all(&(end_offset - content_offset).to_le_bytes())?;
    file.write_all(&checksum.to_le_bytes())?;
    file.seek(SeekFrom::Start(end_offset)).map(drop)
}

struct ChecksumWriter<'a> {
    file: &'a mut File,
    hasher: Hasher,
}

impl Write for ChecksumWriter<'_> {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        let written_count = self.file.write(bytes)?;
        self.hasher.update(&bytes[..written_count]);
        Ok(written_count)
    }

    fn flush(&mut self) -> io::Result<()> {
        self.file.flush()
    }
}

fn read_file(path: &Path) -> Result<RoutingData, Reason> {
    let mut file = File::open(path)?;
    if read_array(&mut file)? != SIGNATURE {
        return Err(Reason::Signature);
    }
    let format_version = u32::from_le_bytes(read_array(&mut file)?);
    if format_version != FORMAT_VERSION {
        return Err(Reason::Version(format_version));
    }
    let road_graph = RoadGraph::from_bytes(read_section(&mut file)?).map_err(Reason::Decoding)?;
    let place_index =
        PlaceIndex::from_bytes(&read_section(&mut file)?).map_err(Reason::Decoding)?;
    Ok(RoutingData {
        road_graph,
        place_index,
    })
}

fn read_section(file: &mut File) -> Result<Vec<u8>, Reason> {
    let length = u64::from_le_bytes(read_array(file)?);
    let checksum = u32::from_le_bytes(read_array(file)?);
    let bytes = read_bytes(file, length)?;
    if crc32fast::hash(&bytes) != checksum {
        return Err(Reason::Checksum);
    }
    Ok(bytes)
}

fn read_array<const LENGTH: usize>(file: &mut File) -> Result<[u8; LENGTH], Reason> {
    let bytes = read_bytes(file, LENGTH as u64)?;
    Ok(bytes.try_into().expect("read_bytes checks the length"))
}

/// The buffer grows with the bytes read, so a damaged `length` cannot exhaust memory.
fn read_bytes(file: &mut File, length: u64) -> Result<Vec<u8>, Reason> {
    let mut bytes = Vec::new();
    if file.take(length).read_to_end(&mut bytes)? as u64 != length {
        return Err(Reason::Truncated);
    }
    Ok(bytes)
}
