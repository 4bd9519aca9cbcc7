//! The graph's binary form. Indexes that are quick to rebuild are not stored.

use std::io::{self, BufWriter, Write};

use postcard::SerializerError;
use postcard::ser_flavors::Flavor;
use serde::de::DeserializeOwned;

use crate::RoadGraph;

impl RoadGraph {
    /// Streams the bytes, because those of a full extract take hundreds of megabytes.
    pub fn write_to(&self, writer: &mut dyn Write) -> io::Result<()> {
        let stored = (
            &self.topology,
            &self.chains,
            &self.hierarchy,
            self.has_elevation(),
        );
        let output = StreamOutput(BufWriter::new(writer));
        postcard::serialize_with_flavor(&stored, output).map_err(|error| match error {
            SerializerError::PushError(cause) | SerializerError::FinalizeError(cause) => cause,
            other => io::Error::other(other),
        })
    }

    /// The caller verifies the integrity of `bytes`: indexes in them are not range-checked.
    pub fn from_bytes(mut bytes: Vec<u8>) -> io::Result<Self> {
        let (topology, chains) = take_value(&mut bytes)?;
        let (hierarchy, has_elevation) = take_value(&mut bytes)?;
        Ok(Self::from_parts(topology, chains, hierarchy, has_elevation))
    }
}

/// Decodes a value from the front of `bytes` and frees what it has read, to limit peak memory.
fn take_value<T: DeserializeOwned>(bytes: &mut Vec<u8>) -> io::Result<T> {
    let (value, remaining_bytes) = postcard::take_from_bytes(bytes).map_err(io::Error::other)?;
    let read_count = bytes.len() - remaining_bytes.len();
    bytes.drain(..read_count);
    bytes.shrink_to_fit();
    Ok(value)
}

/// Adapts a writer to `postcard`, which has no support for `std::io`.
struct StreamOutput<W>(W);

impl<W: Write> Flavor for StreamOutput<W> {
    type Output = ();
    type PushError = io::Error;
    type FinalizeError = io::Error;

    fn try_extend(&mut self, bytes: &[u8]) -> io::Result<()> {
        self.0.write_all(bytes)
    }

    fn try_push(&mut self, byte: u8) -> io::Result<()> {
        self.0.write_all(&[byte])
    }

    fn finalize(mut self) -> io::Result<()> {
        self.0.flush()
    }
}
