import path from 'node:path';

import { z } from 'zod';

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  mediaDirectory: string;
  /** Has no trailing slash. */
  publicUrl: string;
  port: number;
  host: string;
  logLevel: string;
  /** Express's `trust proxy` setting: a hop count or a list of addresses and subnets. */
  trustProxy: number | string[];
  operatorName: string;
  operatorAddress: string | undefined;
  supportEmail: string | undefined;
  pushGatewayUrl: string | undefined;
  pushGatewayToken: string | undefined;
  /** The phone app's bundle identifier, which APNs takes as the topic. */
  appIdentifier: string;
  rateLimitMultiplier: number;
}

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustProxySchema = z.union(
  [
    z.string().regex(/^\d+$/).transform(Number),
    z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(z.array(proxyAddressSchema)),
  ],
  'must be a hop count or a comma-separated list of proxy addresses',
);

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string('must be an email address').includes('@', 'must be an email address'),
    AUTH_SECRET: z.string('must be set').min(32, 'must have at least 32 characters'),
    MEDIA_DIRECTORY: z.string('must be a directory path'),
    PUBLIC_URL: httpUrlSchema,
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('0.0.0.0'),
    LOG_LEVEL: z
      .enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'])
      .default('info'),
    TRUST_PROXY: trustProxySchema.optional(),
    OPERATOR_NAME: z.string().default('Townlane'),
    OPERATOR_ADDRESS: z.string().optional(),
    SUPPORT_EMAIL: z.email('must be an email address').optional(),
    PUSH_GATEWAY_URL: httpUrlSchema
      .refine((url) => !URL.parse(url)?.username, 'must hold no login; use PUSH_GATEWAY_TOKEN')
      .optional(),
    PUSH_GATEWAY_TOKEN: z.string().optional(),
    APP_IDENTIFIER: z.string().default('app.townlane.mobile'),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  })
  .refine(
    (variables) =>
      !variables.PUBLIC_URL.startsWith('https:') || variables.TRUST_PROXY !== undefined,
    { path: ['TRUST_PROXY'], error: 'is required when PUBLIC_URL is https' },
  );

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    port: variables.PORT,
    host: variables.HOST,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY ?? 0,
    operatorName: variables.OPERATOR_NAME,
    operatorAddress: variables.OPERATOR_ADDRESS,
    supportEmail: variables.SUPPORT_EMAIL,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    pushGatewayToken: variables.PUSH_GATEWAY_TOKEN,
    appIdentifier: variables.APP_IDENTIFIER,
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
  };
}
