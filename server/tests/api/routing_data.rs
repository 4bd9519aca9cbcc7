//! The routing data file, through the commands that write and read it.

use std::path::{Path, PathBuf};
use std::process::{Command, Output};

use elektrota_server::routing_data::{FORMAT_VERSION, RoutingData};
use geodesy::Coordinate;
use tempfile::TempDir;

use crate::support::create_minimal_routing_data;

const SERVER_BINARY: &str = env!("CARGO_BIN_EXE_elektrota-server");
const SAMPLE_PBF_PATH: &str = "../dev/sample-data/turkey.osm.pbf";
const VERSION_OFFSET: usize = 8;

/// A directory with a valid routing data file from an earlier import.
struct Installation {
    directory: TempDir,
    data_path: PathBuf,
    previous_bytes: Vec<u8>,
}

impl Installation {
    fn create() -> Self {
        let directory = TempDir::new().unwrap();
        let data_path = directory.path().join("routing-data.bin");
        create_minimal_routing_data().save_file(&data_path).unwrap();
        Self {
            previous_bytes: std::fs::read(&data_path).unwrap(),
            directory,
            data_path,
        }
    }

    fn run_command(&self, command: &mut Command) -> Output {
        command
            .env("ROUTING_DATA_PATH", &self.data_path)
            .output()
            .unwrap()
    }

    fn import_pbf(&self, pbf_bytes: &[u8]) -> Output {
        let pbf_path = self.directory.path().join("input.osm.pbf");
        std::fs::write(&pbf_path, pbf_bytes).unwrap();
        self.run_command(Command::new(SERVER_BINARY).arg("import-osm").arg(pbf_path))
    }

    /// `serve` loads the routing data before it connects to anything.
    fn serve_modified_file(&self, modify: impl FnOnce(&mut Vec<u8>)) -> Output {
        let mut bytes = self.previous_bytes.clone();
        modify(&mut bytes);
        std::fs::write(&self.data_path, bytes).unwrap();
        self.run_command(Command::new(SERVER_BINARY).args([
            "serve",
            "--database-url=unused",
            "--jwt-secret=unused",
            "--smtp-url=unused",
            "--mail-from=no-reply@elektrota.test",
        ]))
    }

    #[track_caller]
    fn assert_data_unchanged(&self) {
        assert!(std::fs::read(&self.data_path).unwrap() == self.previous_bytes);
    }
}

fn read_sample_pbf() -> Vec<u8> {
    std::fs::read(SAMPLE_PBF_PATH).unwrap()
}

#[track_caller]
fn assert_failure(output: &Output, expected_file_name: &str, expected_reason: &str) {
    let message = String::from_utf8_lossy(&output.stderr);
    assert_eq!(output.status.code(), Some(1), "{message}");
    assert!(message.contains(expected_file_name), "{message}");
    assert!(message.contains(expected_reason), "{message}");
}

#[test]
fn import_replaces_the_previous_file() {
    let installation = Installation::create();

    let output = installation.import_pbf(&read_sample_pbf());

    assert!(output.status.success());
    let data = RoutingData::load_file(&installation.data_path).unwrap();
    let ankara = Coordinate::new(39.92, 32.85);
    assert!(data.road_graph.snap_to_road(ankara, 15.0).is_some());
    assert!(data.place_index.count_places() > 81);
}

#[test]
fn truncated_pbf_leaves_the_previous_file() {
    let installation = Installation::create();
    let pbf_bytes = read_sample_pbf();

    let output = installation.import_pbf(&pbf_bytes[..pbf_bytes.len() - 100]);

    assert_failure(&output, "input.osm.pbf", "truncated");
    installation.assert_data_unchanged();
}

#[test]
fn corrupt_pbf_leaves_the_previous_file() {
    let installation = Installation::create();
    let mut pbf_bytes = read_sample_pbf();
    let middle_index = pbf_bytes.len() / 2;
    pbf_bytes[middle_index] ^= 0xff;

    let output = installation.import_pbf(&pbf_bytes);

    assert_failure(&output, "input.osm.pbf", "corrupt");
    installation.assert_data_unchanged();
}

#[test]
fn empty_pbf_leaves_the_previous_file() {
    let installation = Installation::create();

    let output = installation.import_pbf(&[]);

    assert_failure(&output, "input.osm.pbf", "no connected roads");
    installation.assert_data_unchanged();
}

#[test]
fn import_rejects_xml_extract() {
    let output = Installation::create().import_pbf(b"<?xml version='1.0'?><osm version='0.6'/>");

    assert_failure(&output, "input.osm.pbf", "not an OSM PBF file");
}

#[test]
fn import_names_missing_elevation_file() {
    let arguments = ["import-osm", SAMPLE_PBF_PATH, "--elevation", "missing.bil"];

    let output = Installation::create().run_command(Command::new(SERVER_BINARY).args(arguments));

    assert_failure(&output, "missing.bil", "cannot use elevation grid");
}

#[cfg(unix)]
#[test]
fn import_killed_while_writing_leaves_the_previous_file() {
    let installation = Installation::create();
    // The kernel sends SIGXFSZ, which ends the process, when its output passes the size limit.
    let script = r#"ulimit -c 0 && ulimit -f 8 && exec "$0" import-osm "$1""#;

    let output = installation.run_command(Command::new("sh").args([
        "-c",
        script,
        SERVER_BINARY,
        SAMPLE_PBF_PATH,
    ]));

    assert_eq!(output.status.code(), None, "a signal ends the import");
    installation.assert_data_unchanged();
}

#[test]
fn serve_refuses_damaged_file() {
    let output = Installation::create().serve_modified_file(|bytes| bytes[40] ^= 1);

    assert_failure(&output, "routing-data.bin", "checksum mismatch");
}

#[test]
fn serve_refuses_truncated_file() {
    let output = Installation::create().serve_modified_file(|bytes| bytes.truncate(40));

    assert_failure(&output, "routing-data.bin", "truncated");
}

#[test]
fn serve_refuses_older_format() {
    let output = Installation::create().serve_modified_file(|bytes| bytes[VERSION_OFFSET] = 0);

    let expected = format!("format_version is 0, expected {FORMAT_VERSION}");
    assert_failure(&output, "routing-data.bin", &expected);
}

#[test]
fn serve_refuses_pbf_as_routing_data() {
    let output = Installation::create().serve_modified_file(|bytes| *bytes = read_sample_pbf());

    assert_failure(&output, "routing-data.bin", "not a routing data file");
}

#[test]
fn distinguishes_missing_file_from_unusable_file() {
    let error = RoutingData::load_file(Path::new("missing.bin"))
        .err()
        .unwrap();

    assert!(error.is_missing_file());
}
