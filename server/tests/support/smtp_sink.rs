use std::io;
use std::sync::{Arc, Mutex};

use quoted_printable::ParseMode;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// How the sink treats a message.
#[derive(Clone, Copy, Default)]
pub enum SmtpMode {
    #[default]
    Accept,
    RejectRecipient,
    Disconnect,
    /// Never replies.
    Stall,
}

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub headers: String,
    pub body: String,
}

/// An SMTP server on a loopback port that keeps what it receives.
pub struct SmtpSink {
    pub url: String,
    mode: Mutex<SmtpMode>,
    mails: Mutex<Vec<ReceivedMail>>,
    attempt_count: Mutex<usize>,
}

impl SmtpSink {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Arc::new(Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            mode: Mutex::default(),
            mails: Mutex::default(),
            attempt_count: Mutex::default(),
        });
        let accepting_sink = sink.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(accepting_sink.clone().serve_client(stream));
            }
        });
        sink
    }

    pub fn set_mode(&self, mode: SmtpMode) {
        *self.mode.lock().unwrap() = mode;
    }

    pub fn get_mails(&self) -> Vec<ReceivedMail> {
        self.mails.lock().unwrap().clone()
    }

    /// The number of messages that clients have begun to send.
    pub fn get_attempt_count(&self) -> usize {
        *self.attempt_count.lock().unwrap()
    }

    /// The six-digit code in the latest mail.
    pub fn get_latest_code(&self) -> String {
        let body = self.get_mails().pop().expect("no mail was received").body;
        let mut numbers = body.split(|c: char| !c.is_ascii_digit());
        numbers.find(|number| number.len() == 6).unwrap().to_owned()
    }

    async fn serve_client(self: Arc<Self>, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut recipient = String::new();
        writer.write_all(b"220 sink\r\n").await?;
        while let Some(line) = lines.next_line().await? {
            let mut reply = "250 OK\r\n";
            if let Some(address) = line.strip_prefix("RCPT TO:") {
                recipient = address.trim_matches(['<', '>']).to_owned();
                *self.attempt_count.lock().unwrap() += 1;
                let mode = *self.mode.lock().unwrap();
                match mode {
                    SmtpMode::Accept => {}
                    SmtpMode::RejectRecipient => reply = "550 No such mailbox\r\n",
                    SmtpMode::Disconnect => break,
                    SmtpMode::Stall => std::future::pending().await,
                }
            } else if line == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\r\n");
                }
                self.mails
                    .lock()
                    .unwrap()
                    .push(parse_mail(&recipient, &message));
            }
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}

fn parse_mail(recipient: &str, message: &str) -> ReceivedMail {
    let (headers, body) = message.split_once("\r\n\r\n").unwrap();
    let body = quoted_printable::decode(body, ParseMode::Robust).unwrap();
    ReceivedMail {
        recipient: recipient.to_owned(),
        headers: headers.to_owned(),
        body: String::from_utf8(body).unwrap(),
    }
}
