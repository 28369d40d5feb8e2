import buildServer from './buildServer.mjs';
import { installLibraries } from './install.mjs';

installLibraries();
await buildServer();
await import('../server/dist/bin/portal.js');
