// Installs the package outside the checkout and uses its demo. With --git it installs the last
// commit by its git address; otherwise, the tarball of `npm pack`.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT, step } from './run.mjs';

const folder = mkdtempSync(join(tmpdir(), 'portal-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

function install() {
  let source = `git+${pathToFileURL(ROOT)}`;
  if (!process.argv.includes('--git')) {
    step('Packing', `npm pack --loglevel warn --pack-destination "${folder}"`);
    source = `./${readdirSync(folder)[0]}`;
  }
  writeFileSync(join(folder, 'package.json'), '{}');
  step(`Installing ${source}`, `npm install --prefer-offline "${source}"`, { cwd: folder });
}

async function useDemo(output) {
  let printed = '';
  for await (const line of createInterface(output)) {
    printed += `${line}\n`;
    if (line.startsWith('Listening on')) break;
  }
  const [, login, password, url] = /Sign in: +(\S+) \/ (\S+).*Listening on (\S+)/s.exec(printed);
  async function read(path, options) {
    const response = await fetch(`${url}${path}`, options);
    assert.equal(response.status, 200, path);
    return response.text();
  }
  const script = /<script src="([^"]+)"/.exec(await read('/app/'))[1];
  assert.ok((await read(script)).length > 0);
  const session = await read('/auth/login', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ login, password }),
  });
  const headers = { authorization: `Bearer ${JSON.parse(session).accessToken}` };
  assert.ok(JSON.parse(await read('/timetable', { headers })).lessons.length > 0);
}

install();
const server = spawn(join(folder, 'node_modules/.bin/portal'), ['serve', '--demo', '--port', '0'], {
  cwd: folder,
  env: { ...process.env, DATABASE_URL: '' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exited = once(server, 'exit');
try {
  await useDemo(server.stdout);
  console.log('✓ The installed command serves the demo and its web app.');
} finally {
  server.kill();
  await exited;
}
