use std::io::Write;

use tempfile::NamedTempFile;
use tokio::process::Command;

use super::{TestApp, TestDatabase};

/// The standard output of a command that succeeded, or the standard error of one that failed.
pub type CommandResult = Result<String, String>;

impl TestDatabase {
    /// The server's binary, set to this database. Dropping the child kills it.
    pub fn create_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_elektrota-server"));
        command
            .args(arguments)
            .env_clear()
            .env("DATABASE_URL", &self.url)
            .kill_on_drop(true);
        command
    }
}

impl TestApp {
    pub async fn run_command(&self, arguments: &[&str]) -> CommandResult {
        let output = self
            .database
            .create_command(arguments)
            .output()
            .await
            .unwrap();
        if output.status.success() {
            Ok(String::from_utf8(output.stdout).unwrap())
        } else {
            Err(String::from_utf8(output.stderr).unwrap())
        }
    }

    /// Runs a command whose last argument is a file with `content`.
    pub async fn run_import(&self, arguments: &[&str], content: impl AsRef<[u8]>) -> CommandResult {
        let file = write_temporary_file(content);
        self.run_command(&[arguments, &[file.path().to_str().unwrap()]].concat())
            .await
    }
}

pub fn write_temporary_file(content: impl AsRef<[u8]>) -> NamedTempFile {
    let mut file = NamedTempFile::new().unwrap();
    file.write_all(content.as_ref()).unwrap();
    file
}

#[track_caller]
pub fn assert_contains(text: &str, expected_part: &str) {
    assert!(
        text.contains(expected_part),
        "expected {expected_part:?} in {text:?}"
    );
}
