import { createRequire } from 'node:module';
import { installBrowser } from './browser.mjs';
import { runNode } from './run.mjs';

await import('./build.mjs');
installBrowser();
const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
runNode([playwright, 'test', '--config', 'e2e', ...process.argv.slice(2)]);
