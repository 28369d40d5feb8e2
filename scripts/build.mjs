import buildServer from './buildServer.mjs';
import { buildWeb } from './buildWeb.mjs';
import { installLibraries } from './install.mjs';

installLibraries();
await buildServer();
buildWeb();
