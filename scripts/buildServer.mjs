import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

/** Bundles the `portal` command and each worker, with `contract` inside and libraries outside. */
export default async function buildServer() {
  const { build } = await import('esbuild');
  const source = join(ROOT, 'server/src');
  const outdir = join(ROOT, 'server/dist/bin');
  const workers = readdirSync(source, { recursive: true }).filter((file) =>
    file.endsWith('.worker.ts'),
  );
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await build({
    entryPoints: ['cli/portal.ts', ...workers].map((file) => join(source, file)),
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
