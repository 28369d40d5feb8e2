import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { installBrowser } from './browser.mjs';
import { ROOT } from './run.mjs';

await import('./build.mjs');
installBrowser();
const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const args = [playwright, 'test', '--config', 'e2e', ...process.argv.slice(2)];
process.exitCode = spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit' }).status ?? 1;
