import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { Config } from '../config';

const SMTP_TIMEOUT_MS = 8_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

const smtpReplySchema = z.object({ command: z.string(), responseCode: z.number() });

/** Omits the reply's text, which can hold the recipient's address and would reach the log. */
export class SmtpReplyError extends Error {
  /** The mailbox is refused for good, so no retry can succeed. */
  readonly isRecipientRejected: boolean;

  constructor({ command, responseCode }: z.infer<typeof smtpReplySchema>) {
    super(`The SMTP server answered ${command} with ${responseCode}`);
    this.name = 'SmtpReplyError';
    this.isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  }
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.mailFrom }).catch((error: Error) => {
        const reply = smtpReplySchema.safeParse(error).data;
        throw reply ? new SmtpReplyError(reply) : error;
      });
    },
  };
}
