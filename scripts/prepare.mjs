// npm runs `prepare` on every install in a checkout, where a build would only waste a minute. An
// install from git skips `prepack` and does need one; only then is the package its own source.
if (process.env.npm_package_resolved === process.cwd()) await import('./prepack.mjs');
