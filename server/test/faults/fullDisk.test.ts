import { existsSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { uploads } from '../../src/uploads/tables';
import { scratchFolder } from '../support/scratch';
import { ok, startUniversity } from '../support/server';

const FULL_DEVICE = '/dev/full';
const uni = await startUniversity({ env: { PORTAL_LOG_LEVEL: 'silent' } });

test.runIf(existsSync(FULL_DEVICE))(
  'a full media disk gives a clear error, keeps nothing, and uploads work once there is room',
  async () => {
    const student = await uni.addStudent();
    const pdf = Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.alloc(3_000_000, 'x')]);
    // The kernel answers every write to this device as it does on a full disk.
    const onFullDisk = join(scratchFolder(), 'file');
    symlinkSync(FULL_DEVICE, onFullDisk);
    const pathOf = vi.spyOn(uni.portal.files, 'pathOf').mockReturnValue(onFullDisk);

    const refused = await student.upload('/uploads', 'work.pdf', pdf);
    expect(refused).toMatchObject({ status: 507, body: { code: 'storage_full' } });
    expect(existsSync(onFullDisk)).toBe(false);
    expect(await uni.portal.db.select().from(uploads)).toEqual([]);
    expect((await student.get('/timetable')).status).toBe(200);

    pathOf.mockRestore();
    const stored = await ok(student.upload('/uploads', 'work.pdf', pdf));
    expect((await ok(student.get(stored.url))).equals(pdf)).toBe(true);
  },
);
