import { existsSync } from 'node:fs';
import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { DAY } from '@portal/contract/time';
import { MAX_FILE_BYTES } from '@portal/contract/uploads';
import { keepFiles, uploadIdOf } from '../../src/uploads';
import { NOW, ok, startUniversity } from '../support/server';

const uni = await startUniversity();
const pdfOfSize = (size) => Buffer.concat([Buffer.from('%PDF-1.4\n')], size);
const PDF = pdfOfSize(2000);

test('a file keeps its Uzbek or Cyrillic name and its bytes', async () => {
  const student = await uni.addStudent();
  const name = 'Maʼlumotnoma — справка.pdf';
  const file = await ok(student.upload('/uploads', name, PDF));
  expect(file).toEqual({ name, url: expect.any(String), mime: 'application/pdf', sizeBytes: 2000 });
  const { body, headers } = await student.get(file.url);
  expect(body).toEqual(PDF);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain(encodeURIComponent('справка'));
});

test('the content decides the type', async () => {
  const student = await uni.addStudent();
  expect((await student.upload('/uploads', 'a.pdf', '<script>')).status).toBe(415);
  expect((await student.upload('/uploads', 'a.pdf', '')).status).toBe(415);
  expect((await student.upload('/uploads', 'a.html', PDF)).body.name).toBe('a.html.pdf');
});

test('20 MB is taken, and a byte more is refused', async () => {
  const student = await uni.addStudent();
  await ok(student.upload('/uploads', 'a.pdf', pdfOfSize(MAX_FILE_BYTES)));
  for (const size of [MAX_FILE_BYTES + 1, 25 * 1024 * 1024]) {
    const { status, body } = await student.upload('/uploads', 'a.pdf', pdfOfSize(size));
    expect([status, body.code]).toEqual([413, 'file_too_large']);
  }
});

test('only the owner and the office can read or claim a file', async () => {
  const [owner, other] = [await uni.addStudent(), await uni.addStudent()];
  const { url } = await ok(owner.upload('/uploads', 'a.pdf', PDF));
  const replies = [other.get(url), other.get(`${url}/link`), uni.anyone.get(url)];
  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([404, 404, 401]);
  await ok(uni.office.get(`/office${url}`));
  const claim = uni.portal.transaction((tx) => keepFiles(tx, other.id, [url]));
  await expect(claim).rejects.toMatchObject({ code: 'unknown_file' });
});

test('a link serves byte ranges without a token, until it expires', async () => {
  const student = await uni.addStudent();
  const file = await ok(student.upload('/uploads', 'a.pdf', PDF));
  const { url } = await ok(student.get(`${file.url}/link`));
  const part = await uni.anyone.get(url, { range: 'bytes=1-3' });
  expect([part.status, part.body.toString()]).toEqual([206, 'PDF']);
  expect((await uni.anyone.get(url.replace('until=1', 'until=2'))).status).toBe(404);
  uni.setTime(Date.parse(NOW) + DAY);
  expect((await uni.anyone.get(url)).status).toBe(404);
});

test('abandoned uploads are removed after a week, and claimed ones stay', async () => {
  const student = await uni.addStudent();
  const upload = () => ok(student.upload('/uploads', 'a.pdf', PDF));
  const [claimed, abandoned] = [await upload(), await upload()];
  await uni.portal.transaction((tx) => keepFiles(tx, student.id, [claimed.url]));
  uni.setTime(Date.parse(NOW) + 8 * DAY);
  await uni.portal.jobs.run('remove abandoned files');
  const onDisk = ({ url }) => existsSync(uni.portal.files.pathOf(uploadIdOf(url)));
  expect([onDisk(claimed), onDisk(abandoned)]).toEqual([true, false]);
});

test('a database that goes away during an upload is an outage, not a bad form', async () => {
  const student = await uni.addStudent();
  const shutdown = Object.assign(new Error('terminating connection'), { code: '57P01' });
  vi.spyOn(uni.portal.db, 'update').mockImplementationOnce(() => {
    throw new DrizzleQueryError('update', [], shutdown);
  });
  const reply = await student.upload('/uploads', 'a.pdf', '%PDF-1.4\n');
  expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
});
