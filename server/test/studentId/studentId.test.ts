import sharp from 'sharp';
import { expect, test } from 'vitest';
import { idCodeAt } from '@portal/contract/idCode';
import { storePhoto } from '../../src/faces/photos';
import { NOW, ok, startUniversity } from '../support/server';

const uni = await startUniversity();
const START = Date.parse(NOW);
const cardOf = (student) => ok(student.get('/student-id'));
const verify = (code) => uni.office.post('/office/student-id/verify', { code });
const refusalOf = async (code) => (await verify(code)).body.code;

test('a code names its student during its minute, and is refused before and after', async () => {
  const student = await uni.addStudent();
  const card = await cardOf(student);
  const code = idCodeAt(card, START);
  expect(idCodeAt(card, START + 59_999)).toBe(code);
  expect(idCodeAt(card, START + 60_000)).not.toBe(code);

  uni.setTime(START + 60_000);
  const { studentNo, fullName, faculty, group } = student;
  expect(await ok(verify(`${code}\n`))).toEqual({
    studentNo,
    fullName,
    faculty,
    group,
    photoUrl: '',
  });
  uni.setTime(START + 75_000);
  expect(await refusalOf(code)).toBe('code_expired');
  expect(await refusalOf(idCodeAt(card, START + 3_600_000))).toBe('code_expired');
});

test("a code cannot be made fresh, or made for another student, without that student's key", async () => {
  const [own, other] = [await cardOf(await uni.addStudent()), await cardOf(await uni.addStudent())];
  const step = START / 60_000;
  const freshened = idCodeAt(own, START - 600_000).replace(`.${step - 10}.`, `.${step}.`);
  for (const code of [freshened, idCodeAt({ ...other, key: own.key }, START), 'hello', '']) {
    expect(await refusalOf(code)).toBe('code_invalid');
  }
});

test("a suspended student's code, and that of a phone signed out, are refused", async () => {
  const [suspended, robbed] = [await uni.addStudent(), await uni.addStudent()];
  const cards = [await cardOf(suspended), await cardOf(robbed)];
  await ok(
    uni.office.put(`/office/students/${suspended.studentNo}/suspension`, { suspended: true }),
  );
  await ok(uni.office.post(`/office/students/${robbed.studentNo}/password`, {}));
  expect(await refusalOf(idCodeAt(cards[0], START))).toBe('student_suspended');
  expect(await refusalOf(idCodeAt(cards[1], START))).toBe('code_revoked');
});

test('a student cannot verify codes', async () => {
  const student = await uni.addStudent();
  const code = idCodeAt(await cardOf(student), START);
  expect((await student.post('/office/student-id/verify', { code })).status).toBe(401);
});

test('the card carries the photo itself, and is sent again only when it changes', async () => {
  const student = await uni.addStudent();
  const { body, headers } = await student.get('/student-id');
  const ifChanged = { 'if-none-match': headers.get('etag') };
  expect(body.photo).toBeNull();
  expect((await student.get('/student-id', ifChanged)).status).toBe(304);

  const create = { width: 600, height: 800, channels: 3, background: 'teal' };
  await storePhoto(uni.portal, student.id, await sharp({ create }).jpeg().toBuffer());
  const { photo } = await ok(student.get('/student-id', ifChanged));
  const bytes = Buffer.from(photo.replace('data:image/jpeg;base64,', ''), 'base64');
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 270, height: 360 });
});
