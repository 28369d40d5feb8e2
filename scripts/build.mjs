import buildServer from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { installLibraries } from './install.mjs';

installLibraries();
if (!process.argv.includes('--web-only')) await buildServer();
await buildWeb();
