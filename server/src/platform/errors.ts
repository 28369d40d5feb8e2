/** A refusal that the caller can act on. Over HTTP it reads `{code, message, ...details}`. */
export class PortalError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Also the answer for another student's record, so that ids cannot be probed. */
export const notFound = (what: string) => new PortalError(404, 'not_found', `No such ${what}.`);

export const invalid = (message: string) => new PortalError(400, 'invalid_request', message);

export const conflict = (code: string, message: string) => new PortalError(409, code, message);

/** The one row that a query was expected to find. */
export function found<T>(rows: readonly T[], what: string): T {
  const [row] = rows;
  if (row === undefined) throw notFound(what);
  return row;
}
