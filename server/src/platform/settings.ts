import { toFailure, toSuccess, type Result } from '@arba/domain';
import { z } from 'zod';

export abstract class Settings {
  abstract databaseUrl: string;
  abstract databasePoolSize: number;
  abstract smtpUrl: string;
  abstract mailFrom: string;
  /** The origin that users reach, without a trailing slash. */
  abstract publicUrl: string;
  abstract authSecret: string;
  abstract host: string;
  abstract port: number;
  abstract logLevel: string;
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S+@\S+/, 'must hold an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must be an origin, without a path'),
  AUTH_SECRET: z.string().min(32, 'must have 32 characters or more'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** On failure, the error names every variable that is missing or malformed, one per line. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Result<Settings, string> {
  const parsed = environmentSchema.safeParse(environment);
  if (!parsed.success) {
    const lines = parsed.error.issues.map((issue) => {
      const name = String(issue.path[0]);
      return `${name}: ${environment[name] === undefined ? 'is not set' : issue.message}`;
    });
    return toFailure(lines.join('\n'));
  }
  const values = parsed.data;
  return toSuccess({
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    authSecret: values.AUTH_SECRET,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
  });
}
