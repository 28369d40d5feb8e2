import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

// Earlier builds leave chunks behind, which would be shipped.
rmSync(join(ROOT, 'server/dist/bin'), { recursive: true, force: true });
await import('./build.mjs');
