import { toFailure, toSuccess, type Result } from '@arba/domain';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

export interface IdentityProviderSettings {
  /** Shown on the sign-in button. */
  name: string;
  issuer: string;
  clientId: string;
}

export abstract class Settings {
  abstract databaseUrl: string;
  abstract databasePoolSize: number;
  /** The longest wait for a pooled connection, and for one statement with its locks. */
  abstract databaseTimeoutMs: number;
  abstract smtpUrl: string;
  abstract mailFrom: string;
  /** Receives reports, and is the contact on the privacy page. */
  abstract operatorEmail: string;
  /** The origin that users reach, without a trailing slash. */
  abstract publicUrl: string;
  abstract authSecret: string;
  abstract host: string;
  abstract port: number;
  /** The addresses and CIDR ranges whose X-Forwarded-For header is believed. */
  abstract trustedProxies: string[];
  abstract identityProvider: IdentityProviderSettings | null;
  /** The signed phone apps that may open this server's links. */
  abstract phoneApps: { appId: string; appleTeamId?: string; androidFingerprints: string[] };
  abstract logLevel: string;
}

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
  abort: true,
});

const mailboxSchema = z.string().regex(/\S+@\S+/, 'must hold an e-mail address');

const commaListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()));

const fingerprintListSchema = commaListSchema.pipe(
  z.array(
    z
      .string()
      .toUpperCase()
      .regex(
        /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
        'must be SHA-256 fingerprints, separated by commas',
      ),
  ),
);

const proxyListSchema = commaListSchema.pipe(
  z.array(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
      error: 'must be IP addresses or CIDR ranges, separated by commas',
    }),
  ),
);

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    DATABASE_POOL_SIZE: z.coerce.number('must be a whole number from 2').int().min(2).default(10),
    DATABASE_TIMEOUT_MS: z.coerce
      .number('must be a whole number from 100')
      .int()
      .min(100)
      .default(20_000),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: mailboxSchema,
    OPERATOR_EMAIL: mailboxSchema.optional(),
    PUBLIC_URL: httpUrlSchema.refine(
      (url) => new URL(url).pathname === '/',
      'must be an origin, without a path',
    ),
    AUTH_SECRET: z.string().min(32, 'must have 32 characters or more'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: proxyListSchema.default([]),
    OIDC_ISSUER: httpUrlSchema.optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_NAME: z.string().optional(),
    APP_ID: z.string().default('app.arba.padel'),
    APPLE_TEAM_ID: z.string().length(10, 'must have 10 characters').optional(),
    ANDROID_FINGERPRINTS: fingerprintListSchema.default([]),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((values) => values.OIDC_CLIENT_ID || !values.OIDC_ISSUER, { path: ['OIDC_CLIENT_ID'] })
  .refine((values) => values.OIDC_ISSUER || !values.OIDC_CLIENT_ID, { path: ['OIDC_ISSUER'] });

type Environment = z.output<typeof environmentSchema>;

/** The address in a mailbox such as `Arba <arba@example.com>`. */
function getMailboxAddress(mailbox: string): string {
  return addressparser(mailbox, { flatten: true })[0]?.address ?? mailbox;
}

function toIdentityProvider(values: Environment): IdentityProviderSettings | null {
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId, OIDC_NAME: name } = values;
  return issuer && clientId ? { issuer, clientId, name: name ?? new URL(issuer).hostname } : null;
}

/** On failure, the error names every variable that is missing or malformed, one per line. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Result<Settings, string> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const parsed = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!parsed.success) {
    const lines = parsed.error.issues.map((issue) => {
      const name = String(issue.path[0]);
      return `${name}: ${environment[name] ? issue.message : 'is not set'}`;
    });
    return toFailure(lines.join('\n'));
  }
  const values = parsed.data;
  return toSuccess({
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    databaseTimeoutMs: values.DATABASE_TIMEOUT_MS,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    operatorEmail: getMailboxAddress(values.OPERATOR_EMAIL ?? values.MAIL_FROM),
    publicUrl: new URL(values.PUBLIC_URL).origin,
    authSecret: values.AUTH_SECRET,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    identityProvider: toIdentityProvider(values),
    phoneApps: {
      appId: values.APP_ID,
      appleTeamId: values.APPLE_TEAM_ID,
      androidFingerprints: values.ANDROID_FINGERPRINTS,
    },
    logLevel: values.LOG_LEVEL,
  });
}
