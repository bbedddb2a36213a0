import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  close: () => Promise<void>;
}

/** A local SMTP server that keeps what it receives in memory. Port 0 picks a free port. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 200,
    onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.push(
          ...recipients.map((recipient) => ({ recipient, subject, text, html: html || '' })),
        );
        done();
      }, done);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
