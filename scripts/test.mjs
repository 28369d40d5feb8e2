import { installLibraries } from './install.mjs';
import { step } from './run.mjs';

installLibraries();
step('Lint', 'npm run --silent lint');
step('Format', 'npx prettier --check --cache .');
step('Types', 'npm run --silent types');
step('Server and contract tests', 'npm run --silent test:server');
step('App tests', 'npm run --silent test:app');
step('Browser tests', 'npm run --silent e2e');
