import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@portal/contract/time';

export const DEFAULT_PORT = 3000;
const DEMO_FRESH_FOR = 7 * DAY;

export const defaultDataDir = (demo: boolean) => (demo ? 'portal-demo' : 'portal-data');

/** The demo is made around one day. Once that is far off, its folder is set aside for a new one. */
export function renewDemoFolder(now: number): void {
  const folder = defaultDataDir(true);
  const stamp = join(folder, 'made-around');
  if (existsSync(stamp)) {
    if (Math.abs(now - Number(readFileSync(stamp, 'utf8'))) < DEMO_FRESH_FOR) return;
    const aside = `${folder}-${Date.now()}`;
    renameSync(folder, aside);
    console.log(`The demo of another week was moved to ${aside}.`);
  }
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(stamp, String(now));
}
