import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runPortal } from '../support/process';
import { ok, PASSWORD, startUniversity, unique } from '../support/server';

const uni = await startUniversity();
const row = (fields) => ({
  studentNo: unique('s'),
  fullName: 'Oʻktam Gʻaniyev',
  faculty: 'Fizika',
  group: 'F-1',
  ...fields,
});

test('a student without a password gets a random one, and no import overwrites it', async () => {
  const student = row();
  const [{ password }] = (await ok(uni.importFile('students', [student]))).passwords;
  const again = await ok(uni.importFile('students', [{ ...student, password: 'another-one' }]));
  expect(again).toMatchObject({ created: 0, updated: 0, unchanged: 1, passwords: [] });
  expect((await uni.signIn(student.studentNo, password)).fullName).toBe(student.fullName);
});

test('a dry run reports, and stores nothing', async () => {
  const student = row();
  expect(await ok(uni.importFile('students', [student], 'dryRun=true'))).toMatchObject({
    created: 1,
  });
  expect((await uni.office.get(`/office/students/${student.studentNo}`)).status).toBe(404);
});

test('one bad row refuses the file, naming row, column and cause', async () => {
  const good = row();
  const { status, body } = await uni.importFile('students', [good, row({ semester: 'third' })]);
  expect(status).toBe(422);
  expect(body).toMatchObject({ row: 3, column: 'semester', cause: '"third" is not a number' });
  expect((await uni.office.get(`/office/students/${good.studentNo}`)).status).toBe(404);
});

test('two different students with one number are refused', async () => {
  const first = row();
  const { body } = await uni.importFile('students', [first, { ...first, fullName: 'Other' }]);
  expect(body.cause).toBe('repeats row 2 with other values');
});

test("the student's own choice of language outlives an import", async () => {
  const fields = row({ locale: 'uz', password: PASSWORD });
  const student = await uni.addStudent(fields);
  await ok(student.patch('/me', { locale: 'en' }));
  expect(await ok(uni.importFile('students', [fields]))).toMatchObject({ unchanged: 1 });
  expect((await student.get('/me')).body.locale).toBe('en');
});

test('only passwords never used are reissued', async () => {
  const group = unique('g');
  const [used, unused] = [await uni.addStudent({ group }), row({ group })];
  await ok(uni.importFile('students', [unused]));
  const { passwords } = await ok(uni.office.post(`/office/passwords/reissue?group=${group}`));
  expect(passwords.map(({ studentNo }) => studentNo)).toEqual([unused.studentNo]);
  await uni.signIn(unused.studentNo, passwords[0].password);
  await uni.signIn(used.studentNo);
});

test('portal import writes the passwords to a file, where a formula stays text', async () => {
  const cwd = mkdtempSync(join(tmpdir(), 'portal-cli-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  writeFileSync(join(cwd, 'list.csv'), 'Talabalar\n\nLogin;F.I.Sh.;Факультет;GURUH\n77;=1+1;F;G\n');
  const run = await runPortal(['import', 'students', 'list.csv', '--url', uni.url], { cwd });
  expect(run).toMatchObject({ code: 0, output: expect.stringContaining('1 created') });
  const file = readdirSync(cwd).find((name) => name.startsWith('passwords-'));
  const [, name, , password] = readFileSync(join(cwd, file), 'utf8').split('\r\n')[1].split(',');
  expect(name).toBe(`"'=1+1"`);
  await uni.signIn('77', password);
});
