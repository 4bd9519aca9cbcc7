import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  /** The six-digit sign-in code, if the message has one. */
  code: string | undefined;
}

export interface SmtpSink {
  url: string;
  close(): void;
}

/** Starts an SMTP server on loopback that passes each message to `onMail` and delivers nothing. */
export async function startSmtpSink(onMail: (mail: ReceivedMail) => void): Promise<SmtpSink> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipient = session.envelope.rcptTo[0]?.address ?? '';
        onMail({ recipient, subject, text, code: /\b\d{6}\b/.exec(text)?.[0] });
        callback();
      }, callback);
    },
  });
  // A server that stops resets its pooled connections.
  sink.on('error', () => undefined);
  const server = sink.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => sink.close(),
  };
}
