import { installBrowser } from './browser.mjs';
import { runNode } from './run.mjs';

await import('./build.mjs');
installBrowser();
runNode(['--import', 'tsx', 'e2e/support/makeFixtures.ts']);
