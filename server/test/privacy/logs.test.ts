import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { OFFICE_KEY } from '../support/client';
import { ok, PASSWORD, startUniversity } from '../support/server';

const uni = await startUniversity({ env: { PORTAL_LOG_LEVEL: '' } });

test('the log says where a request failed, and holds no secret or personal data', async () => {
  const lines = [];
  vi.spyOn(process.stderr, 'write').mockImplementation((line) => Boolean(lines.push(line)));
  const student = await uni.addStudent({ studentNo: 'S-777123', fullName: 'Zulfiya Maxfiyeva' });
  const feed = await ok(student.post('/calendar-feed'));
  await uni.anyone.post('/auth/login', { login: student.studentNo, password: 'wrong-guess' });

  // Failed queries are the danger, since their errors quote their values.
  await uni.portal.db.execute(sql`alter table students rename to gone`);
  const row = { studentNo: 'S-777124', fullName: 'Bobur Sirojov', faculty: 'F', group: 'G' };
  const failures = [
    await uni.anyone.post('/auth/login', { login: student.studentNo, password: PASSWORD }),
    await student.get('/me'),
    await uni.office.get(`/office/students/${student.studentNo}`),
    await uni.importFile('students', [row]),
  ];
  expect(failures.map(({ status }) => status)).toEqual([500, 500, 500, 500]);
  await fetch(feed.url);

  const log = lines.join('');
  expect(log).toContain('"route":"/auth/login"');
  const told = log + JSON.stringify(failures.map(({ body }) => body));
  const secrets = [PASSWORD, 'wrong-guess', OFFICE_KEY, student.accessToken, feed.url.slice(-20)];
  for (const kept of [
    ...secrets,
    student.id,
    student.studentNo,
    row.studentNo,
    'Maxfiyeva',
    'Sirojov',
  ]) {
    expect(told).not.toContain(kept);
  }
});
