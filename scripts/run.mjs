import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs one step of a script with its output shown, and ends the script if it fails. */
export function step(title, command, { cwd = ROOT, env = {} } = {}) {
  console.log(`\n▶ ${title}`);
  const options = { cwd, env: { ...process.env, ...env }, stdio: 'inherit', shell: true };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}

/** Hands the terminal to another Node program, and takes its exit code. */
export function runNode(args) {
  process.exitCode = spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit' }).status ?? 1;
}
