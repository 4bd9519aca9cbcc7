use std::fs::read_to_string;

use serde_json::Value;
use tempfile::NamedTempFile;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::process::{Child, Command};

use super::{TestApp, wait_until};

/// `elektrota-server serve` as a child process, killed when the value is dropped.
pub struct ServerProcess {
    pub address: String,
    pub child: Child,
    log_file: NamedTempFile,
}

impl TestApp {
    /// A `serve` command with this app's database, secret and mail server.
    pub fn create_serve_command(&self) -> Command {
        let mut command = self.database.create_command(&["serve"]);
        command
            .env("JWT_SECRET", &self.state.config.jwt_secret)
            .env("SMTP_URL", &self.smtp.url)
            .env("MAIL_FROM", "no-reply@elektrota.test")
            .env("BIND_ADDRESS", "127.0.0.1:0");
        command
    }
}

impl ServerProcess {
    pub async fn start(command: &mut Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = command.stderr(log_file.reopen().unwrap()).spawn().unwrap();
        let find_address = || {
            let log = read_to_string(&log_file).unwrap();
            let (address, _) = log.split_once("listening on http://")?.1.split_once('\n')?;
            Some(address.to_owned())
        };
        wait_until(async || find_address().is_some()).await;
        Self {
            address: find_address().unwrap(),
            child,
            log_file,
        }
    }

    pub fn read_log(&self) -> String {
        read_to_string(&self.log_file).unwrap()
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    /// Sends `method_and_path` ("GET /me"), and returns the status and the body as JSON or null.
    pub async fn send_request(
        &self,
        method_and_path: &str,
        token: &str,
        body: Value,
    ) -> (u16, Value) {
        let body = body.to_string();
        let request = format!(
            "{method_and_path} HTTP/1.0\r\nAuthorization: Bearer {token}\r\n\
             Content-Type: application/json\r\nContent-Length: {}\r\n\r\n{body}",
            body.len()
        );
        let mut stream = TcpStream::connect(&self.address).await.unwrap();
        stream.write_all(request.as_bytes()).await.unwrap();
        let mut response = String::new();
        stream.read_to_string(&mut response).await.unwrap();

        let (head, body) = response.split_once("\r\n\r\n").unwrap();
        let status = head.split(' ').nth(1).unwrap().parse().unwrap();
        (status, serde_json::from_str(body).unwrap_or_default())
    }
}
