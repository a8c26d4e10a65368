import { createTransport } from 'nodemailer';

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

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.mailFrom });
    },
  };
}
