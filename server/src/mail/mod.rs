//! Plain-text mail over SMTP.

pub mod templates;

use std::time::Duration;

use anyhow::anyhow;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::Semaphore;

use crate::config::Config;

/// Keeps requests that wait for a slow mail server from using up `MAX_CONCURRENT_REQUESTS`.
const MAX_CONCURRENT_SENDS: usize = 32;

pub struct Mail {
    subject: String,
    body: String,
}

#[derive(Debug, thiserror::Error)]
pub enum MailError {
    /// A retry would fail in the same way.
    #[error("message rejected: {0}")]
    Rejected(String),
    #[error("mail server unavailable: {0}")]
    Unavailable(String),
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    timeout: Duration,
    send_permits: Semaphore,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .map_err(|_| anyhow!("SMTP_URL is not a valid smtp:// or smtps:// URL"))?;
        Ok(Self {
            transport: builder.build(),
            sender: config.mail_from.clone(),
            timeout: Duration::from_millis(config.smtp_timeout_ms),
            send_permits: Semaphore::new(MAX_CONCURRENT_SENDS),
        })
    }

    /// Sends `mail`, and logs the cause of a failure.
    pub async fn send_mail(&self, recipient: Address, mail: Mail) -> Result<(), MailError> {
        let result = self.submit_message(recipient, mail).await;
        result.inspect_err(|error| tracing::warn!(%error, "cannot send mail"))
    }

    async fn submit_message(&self, recipient: Address, mail: Mail) -> Result<(), MailError> {
        let _permit = self.send_permits.try_acquire().map_err(|_| {
            MailError::Unavailable(format!("{MAX_CONCURRENT_SENDS} messages are in progress"))
        })?;
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .message_id(None)
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)
            .map_err(|error| MailError::Rejected(error.to_string()))?;

        // lettre's own timeout covers only connecting.
        let result = tokio::time::timeout(self.timeout, self.transport.send(message))
            .await
            .map_err(|_| MailError::Unavailable(format!("no reply in {:?}", self.timeout)))?;
        result
            .map(drop)
            .map_err(|error| match error.status().map(u16::from) {
                // Reply texts are left out, because they often repeat the recipient's address.
                Some(code @ 550..=559) => MailError::Rejected(format!("SMTP reply {code}")),
                Some(code) => MailError::Unavailable(format!("SMTP reply {code}")),
                None => MailError::Unavailable(error.to_string()),
            })
    }
}
