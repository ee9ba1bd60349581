import envPaths from 'env-paths';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' });

function toggle(fallback: 'on' | 'off'): z.ZodType<boolean> {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(['on', 'off'], 'must be on or off'))
    .default(fallback)
    .transform((value) => value === 'on');
}

const environment = z.object({
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress
    .pipe(z.string().refine((url) => new URL(url).pathname === '/', 'must have no path after the host'))
    .optional(),
  DATA_DIR: z.string().default(() => envPaths('couples-household', { suffix: '' }).data),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_KEPT: z.coerce.number('must be a count of backups').int().min(0).default(14),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  RATE_LIMITS: toggle('on'),
  SIGN_UP: toggle('on'),
  SUPPORT_URL: webAddress.optional(),
  TRUSTED_PROXIES: z.coerce.number('must be a count of proxies').int().min(0).default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info']))
    .default('info'),
});

export type Storage = { kind: 'postgres'; url: string } | { kind: 'sqlite'; folder: string } | { kind: 'memory' };

/** An abstract class, so that it is also its own injection token. */
export abstract class Settings {
  abstract port: number;
  abstract host: string;
  abstract publicUrl: string;
  abstract storage: Storage;
  /** SQLite's daily backups. None are made when `kept` is 0. */
  abstract backups: { folder: string; kept: number };
  abstract rateLimits: boolean;
  abstract signUp: boolean;
  abstract supportUrl: string | undefined;
  abstract trustedProxies: number;
  abstract logLevel: string;
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  // Compose passes a variable that is not set as an empty one.
  const given = Object.entries(variables).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).origin,
    storage: env.DATABASE_URL
      ? { kind: 'postgres', url: env.DATABASE_URL }
      : { kind: 'sqlite', folder: resolve(env.DATA_DIR) },
    backups: { folder: resolve(env.BACKUP_DIR ?? `${resolve(env.DATA_DIR)}-backups`), kept: env.BACKUPS_KEPT },
    rateLimits: env.RATE_LIMITS,
    signUp: env.SIGN_UP,
    supportUrl: env.SUPPORT_URL,
    trustedProxies: env.TRUSTED_PROXIES,
    logLevel: env.LOG_LEVEL,
  };
}
