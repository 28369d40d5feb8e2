import { pino, type Logger } from 'pino';

export type Log = Logger;

/** An error's message can quote a query's values, so only its kind, code and place are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    at: frames?.slice(0, 8).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** `debug` is for development: it prints errors whole, with whatever data they quote. */
export const createLog = (level: string): Log =>
  pino({ level, serializers: level === 'debug' ? {} : { err: describeError } }, process.stderr);
