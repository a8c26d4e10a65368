import type { Pool } from 'pg';
import { pino, type Logger } from 'pino';

import type { Config } from './config';
import { createPool } from './db/pool';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createPushSender, type PushSender } from './push/pushSender';

export type Clock = () => Date;

export interface Dependencies {
  config: Config;
  pool: Pool;
  mailer: Mailer;
  /** Null without a push gateway. */
  pushSender: PushSender | null;
  logger: Logger;
  clock: Clock;
}

/** Omits an error's other properties: pg and body-parser attach row values and request bodies. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createDependencies(config: Config, clock: Clock = () => new Date()): Dependencies {
  const logger = pino({ level: config.logLevel, serializers: { err: serializeError } });
  return {
    config,
    pool: createPool(config, logger),
    mailer: createSmtpMailer(config),
    pushSender: createPushSender(config),
    logger,
    clock,
  };
}
