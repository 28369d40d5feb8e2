import { z } from 'zod';
import { DEFAULT_UTC_OFFSET, parseUtcOffset, UTC_OFFSET_PATTERN } from '@portal/contract/time';

export type Environment = Record<string, string | undefined>;

export interface Config {
  dataDir: string;
  demo: boolean;
  web: boolean;
  /** Where the clock starts; unset, it is the machine's. */
  startAt?: number;
  env: Environment;
}

/** Reads settings by their schema. Each feature declares its own; an empty value counts as unset. */
export function readSettings<Shape extends z.ZodRawShape>(env: Environment, shape: Shape) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Bad setting. ${faults.join('; ')}`);
}

export function readPlatformSettings(env: Environment) {
  const settings = readSettings(env, {
    DATABASE_URL: z.string().optional(),
    PORTAL_UTC_OFFSET: z
      .string()
      .regex(UTC_OFFSET_PATTERN, 'write it like +05:00')
      .default(DEFAULT_UTC_OFFSET),
    PORTAL_PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    PORTAL_TRUST_PROXY: z.string().default('loopback'),
    PORTAL_LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  });
  return {
    databaseUrl: settings.DATABASE_URL,
    utcOffsetText: settings.PORTAL_UTC_OFFSET,
    utcOffset: parseUtcOffset(settings.PORTAL_UTC_OFFSET),
    publicUrl: settings.PORTAL_PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: settings.PORTAL_TRUST_PROXY,
    logLevel: settings.PORTAL_LOG_LEVEL,
  };
}
export type PlatformSettings = ReturnType<typeof readPlatformSettings>;
