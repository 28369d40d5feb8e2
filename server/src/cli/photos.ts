import { readdir, readFile } from 'node:fs/promises';
import { extname, join, parse } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import type { Command } from 'commander';
import pLimit from 'p-limit';
import { FormData } from 'undici';
import type { EnrolledPhoto } from '@portal/contract/faces';
import { SECOND } from '@portal/contract/time';
import { groupBy } from '../platform/groupBy';
import { connectAsOffice, Refusal, withServerOptions, type ServerOptions } from './officeClient';

const ENDINGS = ['.jpg', '.jpeg', '.png', '.webp'];
const SYSTEM_FILES = /^(\.|thumbs\.db$|desktop\.ini$)/i;
const UPLOADS_AT_ONCE = 4;
const PROGRESS_EVERY = 200;

type Call = Awaited<ReturnType<typeof connectAsOffice>>;
type Outcome = { kind: 'usable' | 'unusable' | 'refused'; message: string };

const studentNoOf = (file: string) => parse(file).name.trim();
const refused = (message: string): Outcome => ({ kind: 'refused', message });

async function sendPhoto(call: Call, path: string): Promise<Outcome> {
  const form = new FormData();
  form.set('file', new Blob([await readFile(path)]), 'photo');
  const route = `/office/students/${encodeURIComponent(studentNoOf(path))}/photo`;
  for (;;) {
    try {
      const { usable, message } = await call<EnrolledPhoto>('POST', route, form);
      return { kind: usable ? 'usable' : 'unusable', message };
    } catch (error) {
      if (!(error instanceof Refusal) || error.reply.code === 'unauthorized') throw error;
      if (error.reply.code !== 'face_check_busy') return refused(error.message);
      await wait(Number(error.reply.retryAfterSec) * SECOND);
    }
  }
}

async function sendFolder(folder: string, options: ServerOptions) {
  const files = (await readdir(folder, { withFileTypes: true }))
    .filter((entry) => !entry.isDirectory() && !SYSTEM_FILES.test(entry.name))
    .map(({ name }) => name)
    .sort();
  const isPhoto = (file: string) => ENDINGS.includes(extname(file).toLowerCase());
  const keyOf = (file: string) => studentNoOf(file).toLowerCase();
  const byStudent = groupBy(files.filter(isPhoto), keyOf);
  if (byStudent.size === 0) throw new Error(`${folder} holds no ${ENDINGS.join(', ')} files.`);
  const call = await connectAsOffice(options);

  async function outcomeOf(file: string): Promise<Outcome> {
    if (!isPhoto(file)) return refused(`Not one of ${ENDINGS.join(', ')}.`);
    const twin = byStudent.get(keyOf(file))?.find((other) => other !== file);
    return twin ? refused(`${twin} names the same student.`) : sendPhoto(call, join(folder, file));
  }

  const counts = { usable: 0, unusable: 0, refused: 0 };
  let done = 0;
  async function tally(file: string) {
    const { kind, message } = await outcomeOf(file);
    counts[kind] += 1;
    if (kind !== 'usable') console.log(`${file}: ${message}`);
    if (++done % PROGRESS_EVERY === 0) console.error(`${done} of ${files.length}`);
  }
  const limit = pLimit(UPLOADS_AT_ONCE);
  await Promise.all(files.map((file) => limit(tally, file)));
  console.log(
    `${counts.usable} usable, ${counts.unusable} with no usable face, ${counts.refused} not stored.`,
  );
  if (counts.usable < files.length) process.exitCode = 1;
}

export function addPhotosCommand(program: Command): void {
  withServerOptions(program.command('photos <folder>'))
    .description('upload student photos, each named by student number, such as 240101.jpg')
    .action(sendFolder);
}
