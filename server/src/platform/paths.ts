import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/bin both lie two folders below server/.
const inServerFolder = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = inServerFolder('migrations');
export const WEB_APP_FOLDER = inServerFolder('dist/web');

/** The bundle that the build makes of `<name>.worker.ts`. */
export const workerFile = (name: string): string => inServerFolder(`dist/bin/${name}.worker.js`);

export const embeddedFolder = (dataDir: string) => resolve(dataDir, 'db');
export const mediaFolder = (dataDir: string) => resolve(dataDir, 'media');
