type Sentry = typeof import('./sentry');

let sentry: Promise<Sentry | undefined> | undefined;

/** Without a DSN, Sentry is not even bundled. With one, it loads after the app has started. */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    sentry ??= import('./sentry')
      .then((loaded) => (loaded.start(dsn), loaded))
      .catch(() => undefined);
  }
}

/** For an error that the app caught and cannot explain. */
export function reportCrash(error: unknown): void {
  void sentry?.then((loaded) => loaded?.captureException(error));
}
