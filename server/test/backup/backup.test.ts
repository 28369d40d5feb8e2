import { cpSync, readdirSync, readFileSync, rmSync, statSync, truncateSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { ok, universityAt } from '../support/client';
import { runPortal, spawnServer } from '../support/process';
import { scratchFolder, scratchServer, scratchStorage } from '../support/scratch';
import { POSTGRES_URL } from '../support/storage';

const DEMO = ['--demo', '--now', '2027-02-09T10:30+05:00'];
const AWKWARD_TEXT = 'Oʻtkir "\\N" (a,b) {c} \\ \u2028 Ёқуб 🎓';
const PDF = '%PDF-1.4\nkept\n%%EOF';

let backup, student, file, refusalWhileRunning;

const portal = (command, folder, { dataDir, env }) =>
  runPortal([command, folder, '--data', dataDir], { env });

/** Every file of a backup, with each table's rows in one order. */
function contentOf(folder) {
  const read = (name, bytes) =>
    name.endsWith('.gz') ? gunzipSync(bytes).toString().split('\n').sort() : bytes.toString('hex');
  return Object.fromEntries(
    readdirSync(folder, { recursive: true })
      .filter((name) => statSync(join(folder, name)).isFile())
      .map((name) => [name, read(name, readFileSync(join(folder, name)))]),
  );
}

// The source is always embedded, so a run on PostgreSQL covers the move to it.
beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'portal-test-'));
  const source = { dataDir: join(folder, 'data') };
  backup = join(folder, 'backup');
  const server = await spawnServer([...DEMO, '--data', source.dataDir]);
  try {
    const uni = universityAt(server.url);
    student = await uni.addStudent();
    file = await ok(student.upload('/uploads', 'ariza.pdf', PDF));
    student = await uni.addStudent({ studentNo: student.studentNo, fullName: AWKWARD_TEXT });
    refusalWhileRunning = await portal('backup', backup, source);
  } finally {
    await server.stop();
  }
  expect(await portal('backup', backup, source)).toMatchObject({ code: 0 });
  return () => rm(folder, { recursive: true });
}, 300_000);

test('an embedded database in use is left alone, with advice', () => {
  expect(refusalWhileRunning.code).toBe(1);
  expect(refusalWhileRunning.output).toContain('Stop that server');
});

test('a restore carries every row, sequence and file, and the server goes on from there', async () => {
  const target = await scratchStorage();
  expect(await portal('restore', backup, target)).toMatchObject({ code: 0 });
  const second = scratchFolder();
  expect(await portal('backup', second, target)).toMatchObject({ code: 0 });
  expect(contentOf(second)).toEqual(contentOf(backup));

  const again = await portal('restore', backup, target);
  expect(again).toMatchObject({ code: 1, output: expect.stringContaining('already holds data') });

  const uni = await scratchServer(target, DEMO);
  const restored = await uni.signIn(student.studentNo);
  expect(restored.fullName).toBe(student.fullName);
  expect((await ok(restored.get(file.url))).toString()).toBe(PDF);

  if (POSTGRES_URL) {
    expect(await portal('backup', scratchFolder(), target)).toMatchObject({ code: 0 });
  }
});

test('a damaged backup restores nothing, and a whole one can follow it', async () => {
  const target = await scratchStorage();
  const damaged = scratchFolder();
  cpSync(backup, damaged, { recursive: true });
  const lessons = join(damaged, 'lessons.jsonl.gz');
  truncateSync(lessons, statSync(lessons).size - 20);
  expect((await portal('restore', damaged, target)).output).toContain('lessons is not whole');

  rmSync(join(damaged, 'media'), { recursive: true });
  expect((await portal('restore', damaged, target)).output).toContain('media folder is not whole');
  expect(await portal('restore', backup, target)).toMatchObject({ code: 0 });
});

test('a backup refuses a folder that no server has used, and never overwrites another', async () => {
  const unused = await portal('backup', scratchFolder(), { dataDir: scratchFolder() });
  expect(unused).toMatchObject({ code: 1, output: expect.stringContaining('No server has used') });
  const over = await portal('backup', backup, { dataDir: join(backup, '../data') });
  expect(over).toMatchObject({ code: 1, output: expect.stringContaining('is not empty') });
});
