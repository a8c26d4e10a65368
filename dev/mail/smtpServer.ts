import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type HeaderLines } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headerLines: HeaderLines;
}

export interface InMemorySmtpServer {
  url: string;
  port: number;
  receivedMails: ReceivedMail[];
  /** The SMTP reply code with which each listed address is refused. */
  refusalCodes: Map<string, number>;
  stop(): Promise<void>;
}

interface SmtpServerOptions {
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
}

export function extractSignInCode(mail: ReceivedMail): string | undefined {
  return /^(\d{6}) is your Townlane code$/.exec(mail.subject)?.[1];
}

/** Accepts all mail on a loopback port and keeps it in memory. */
export async function startSmtpServer({
  port = 0,
  onMail,
}: SmtpServerOptions = {}): Promise<InMemorySmtpServer> {
  const receivedMails: ReceivedMail[] = [];
  const refusalCodes = new Map<string, number>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusalCodes.get(address);
      callback(
        responseCode
          ? Object.assign(new Error(`Recipient ${address} refused`), { responseCode })
          : null,
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((parsedMail) => {
        const mail: ReceivedMail = {
          to: session.envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          subject: parsedMail.subject ?? '',
          text: parsedMail.text ?? '',
          html: parsedMail.html || '',
          headerLines: parsedMail.headerLines,
        };
        receivedMails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));

  const socketServer = server.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');
  const boundPort = (socketServer.address() as AddressInfo).port;
  return {
    url: `smtp://127.0.0.1:${boundPort}`,
    port: boundPort,
    receivedMails,
    refusalCodes,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
