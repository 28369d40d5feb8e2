import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { createInterface } from 'node:readline';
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

/** Runs a command with its title before each line of output, and resolves with its success. */
async function runLabelled(title, command) {
  const start = Date.now();
  console.log(`▶ ${title}`);
  const child = spawn(command, { cwd: ROOT, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', (line) => line && console.log(`[${title}] ${line}`));
  }
  const [code] = await once(child, 'close');
  console.log(`${code === 0 ? '✓' : '✗'} ${title} (${Math.round((Date.now() - start) / 1000)} s)`);
  return code === 0;
}

/** Runs `{title: command}` steps, one for each core, and ends the script if any of them failed. */
export async function sideBySide(steps) {
  const waiting = Object.entries(steps);
  const failed = [];
  async function work() {
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      if (!(await runLabelled(...next))) failed.push(next[0]);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, work));
  if (failed.length === 0) return;
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exit(1);
}
