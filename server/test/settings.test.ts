import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const SOURCE = join(import.meta.dirname, '../src');
const MANUAL = join(import.meta.dirname, '../../docs/deploying.md');

const settingsIn = (path) => readFileSync(path, 'utf8').match(/\bPORTAL_[A-Z0-9_]+/g) ?? [];

test('the manual lists exactly the settings that the server reads', () => {
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) => file.endsWith('.ts'));
  const read = files.flatMap((file) => settingsIn(join(SOURCE, file)));
  expect(new Set(settingsIn(MANUAL))).toEqual(new Set(read));
});
