/** Why a request failed. The app translates `code`; a status of 0 means that no reply came. */
export class Failure extends Error {
  constructor(
    readonly code: string,
    readonly status = 0,
    /** The whole error reply. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }

  /** Whether the same request may yet succeed. */
  get passing(): boolean {
    return this.status === 0 || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

export const codeOf = (error: unknown): string =>
  error instanceof Failure ? error.code : 'unknown';
