// What can be checked without Apple's or Google's tools: both bundles, and both native projects.
import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENV } from './buildWeb.mjs';
import { installLibraries } from './install.mjs';
import { ROOT, step } from './run.mjs';

const MAX_ANDROID_BYTES = 9_000_000;
const cwd = join(ROOT, 'mobile');
const inApp = { cwd, env: EXPO_ENV };
// Hermes ships no compiler for Linux on Arm.
const makesBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

installLibraries();
const flags = `--platform android --platform ios ${makesBytecode ? '' : '--no-bytecode'}`;
step('Exporting for Android and iOS', `npx expo export ${flags}`, inApp);

const projects = ['android', 'ios'].map((name) => join(cwd, name));
const temporary = projects.filter((project) => !existsSync(project));
step('Generating the native projects', 'npx expo prebuild --no-install', inApp);
temporary.forEach((project) => rmSync(project, { recursive: true }));

if (makesBytecode) {
  const bundles = join(cwd, 'dist/_expo/static/js/android');
  const bytes = readdirSync(bundles).reduce((sum, it) => sum + statSync(join(bundles, it)).size, 0);
  console.log(`Android bytecode: ${bytes} bytes, of ${MAX_ANDROID_BYTES} allowed.`);
  if (bytes > MAX_ANDROID_BYTES) process.exitCode = 1;
}
