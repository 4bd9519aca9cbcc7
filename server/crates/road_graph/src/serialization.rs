//! The graph's binary form. Indexes that are quick to rebuild are not stored.

use std::io::{self, BufWriter, Write};

use postcard::SerializerError;
use postcard::ser_flavors::Flavor;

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
    pub fn from_bytes(bytes: &[u8]) -> io::Result<Self> {
        let (topology, chains, hierarchy, has_elevation) =
            postcard::from_bytes_exact(bytes).map_err(io::Error::other)?;
        Ok(Self::assemble(topology, chains, hierarchy, has_elevation))
    }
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
