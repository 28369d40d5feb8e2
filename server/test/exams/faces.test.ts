import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '@portal/contract/time';
import { runPortal } from '../support/process';
import { NOW, ok, startUniversity } from '../support/server';
import { framesFor, PHOTO, POSED } from './portraits';

const uni = await startUniversity({
  env: { PORTAL_FACE_THREADS: '1', PORTAL_FACE_QUEUE: '4', PORTAL_LOG_LEVEL: 'silent' },
});

const enrol = ({ studentNo }, picture) =>
  uni.office.upload(`/office/students/${studentNo}/photo`, 'photo.jpg', picture);

async function enrolled(picture = PHOTO.own) {
  const student = await uni.addStudent();
  await ok(enrol(student, picture));
  return student;
}

async function practise(student, pictureFor) {
  const prompt = await ok(student.post('/face-practice/prompt'));
  return ok(student.post('/face-practice/check', framesFor(prompt, pictureFor)));
}

describe('the check, with the real models', () => {
  const opposite = { left: POSED.right, right: POSED.left, straight: POSED.straight };
  const strangerTurning = (pose) => (pose === 'straight' ? POSED.straight : PHOTO.stranger);

  test.each([
    ['the same person', PHOTO.own, undefined, 'pass', null],
    ['another person', PHOTO.stranger, undefined, 'fail', 'otherPerson'],
    ['another person doing the turns', PHOTO.own, strangerTurning, 'fail', 'otherPerson'],
    ['a still photo', PHOTO.own, () => PHOTO.own, 'fail', 'wrongMovement'],
    // The likeness is judged first, so she was recognised from the other photo.
    [
      'a still photo of another day',
      PHOTO.own,
      () => PHOTO.ownOnAnotherDay,
      'fail',
      'wrongMovement',
    ],
    ['turns to the wrong sides', PHOTO.own, (pose) => opposite[pose], 'fail', 'wrongMovement'],
    ['two faces', PHOTO.own, () => PHOTO.twoFaces, 'multipleFaces', null],
    ['a covered camera', PHOTO.own, () => PHOTO.black, 'noFace', null],
  ])('%s', async (_name, photo, pictureFor, outcome, reason) => {
    expect(await practise(await enrolled(photo), pictureFor)).toEqual({ outcome, reason });
  });

  test('a prompt is its student’s, for one verdict and two minutes', async () => {
    const [student, other] = [await enrolled(), await enrolled()];
    const send = (sender, prompt) =>
      sender.post(
        '/face-practice/check',
        framesFor(prompt, () => PHOTO.black),
      );
    const first = await ok(student.post('/face-practice/prompt'));
    const second = await ok(student.post('/face-practice/prompt'));
    expect(second.poses).toEqual(first.poses);
    expect((await send(student, first)).body.code).toBe('prompt_expired');
    expect((await send(other, second)).body.code).toBe('prompt_expired');
    await ok(send(student, second));
    expect((await send(student, second)).body.code).toBe('prompt_expired');

    const third = await ok(student.post('/face-practice/prompt'));
    uni.setTime(Date.parse(NOW) + 3 * MINUTE);
    expect((await send(student, third)).body.code).toBe('prompt_expired');
  });

  test('a broken frame or a full queue gives no verdict, and the prompt stays good', async () => {
    const students = [await enrolled(), await enrolled(), await enrolled()];
    const prompts = await Promise.all(students.map((it) => ok(it.post('/face-practice/prompt'))));
    const send = (index, pictureFor) =>
      students[index].post('/face-practice/check', framesFor(prompts[index], pictureFor));
    expect((await send(0, () => POSED.left.subarray(0, 900))).body.code).toBe('bad_frame');

    const replies = await Promise.all(students.map((_, index) => send(index)));
    const refused = replies.findIndex(({ status }) => status === 503);
    expect(replies[refused].body).toMatchObject({ code: 'face_check_busy', retryAfterSec: 5 });
    expect((await ok(send(refused))).outcome).toBe('pass');
  });
});

describe('photos', () => {
  test('a sideways photo is set upright, and only its student can read it', async () => {
    const [student, other] = [await uni.addStudent(), await uni.addStudent()];
    const sideways = await sharp(PHOTO.own).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
    const { photoUrl, usable } = await ok(enrol(student, sideways));
    expect(usable).toBe(true);
    expect((await ok(student.get('/me'))).photoUrl).toBe(photoUrl);
    expect((await sharp(await ok(student.get(photoUrl))).metadata()).exif).toBeUndefined();
    expect((await other.get(photoUrl)).status).toBe(404);
    expect((await practise(student)).outcome).toBe('pass');
  });

  test('the office is told of a photo with no usable face', async () => {
    const student = await uni.addStudent();
    const distant = await sharp(PHOTO.own).extend(900).jpeg().toBuffer();
    for (const [picture, problem] of [
      [PHOTO.black, 'noFace'],
      [PHOTO.twoFaces, 'multipleFaces'],
      [distant, expect.stringMatching(/faceTooSmall|noFace/)],
    ]) {
      expect(await ok(enrol(student, picture))).toMatchObject({ usable: false, problem });
    }
    expect((await student.post('/face-practice/prompt')).body.code).toBe('no_photo');
    for (const notAPhoto of ['<svg width="9" height="9"/>', PHOTO.own.subarray(0, 2000), '']) {
      expect((await enrol(student, notAPhoto)).status).toBe(415);
    }
  });

  test('`portal photos` uploads a folder and names each file that needs attention', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'portal-photos-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const [good, dark, twice] = await Promise.all([1, 2, 3].map(() => uni.addStudent()));
    const files = {
      [`${good.studentNo.toUpperCase()}.JPG`]: PHOTO.own,
      [`${dark.studentNo}.jpeg`]: PHOTO.black,
      [`${twice.studentNo}.jpg`]: PHOTO.own,
      [`${twice.studentNo}.png`]: PHOTO.stranger,
      'nobody.jpg': PHOTO.own,
      'Thumbs.db': '',
    };
    Object.entries(files).forEach(([name, content]) => writeFileSync(join(folder, name), content));

    const { code, output } = await runPortal(['photos', folder, '--url', uni.url]);
    expect(output).toContain('1 usable, 1 with no usable face, 3 not stored.');
    expect(output).toContain('nobody.jpg: No such student.');
    expect(output).toContain(`${dark.studentNo}.jpeg: Stored, but the face check cannot use`);
    expect(code).toBe(1);
    expect((await ok(good.get('/me'))).photoUrl).not.toBe('');
    expect((await ok(twice.get('/me'))).photoUrl).toBe('');
  });
});
