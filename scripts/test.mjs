import { installLibraries } from './install.mjs';
import { sideBySide, step } from './run.mjs';

installLibraries();
// The longest come first.
await sideBySide({
  'server tests': 'npm run --silent test:server',
  'web build': 'node scripts/build.mjs --web-only',
  'app tests': 'npm run --silent test:app',
  types: 'npm run --silent types',
  lint: 'npm run --silent lint',
  format: 'npx prettier --check --cache .',
});
step('Browser tests', 'npm run --silent e2e');
