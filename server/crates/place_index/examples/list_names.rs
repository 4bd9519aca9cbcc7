//! Prints the names that the index takes from a PBF file, one a line, in ranking order.

use std::error::Error;
use std::io::{BufWriter, Write, stdout};
use std::path::Path;

use pbf_reader::PbfFile;

fn main() -> Result<(), Box<dyn Error>> {
    let path = std::env::args_os().nth(1).ok_or("usage: list_names FILE")?;
    let index = place_index::import_places(&PbfFile::open(Path::new(&path), &|_, _| ())?)?;
    let mut output = BufWriter::new(stdout().lock());
    for place in index.list_places() {
        writeln!(output, "{}", place.name.replace('\n', " "))?;
    }
    Ok(output.flush()?)
}
