import { writeFileSync } from 'node:fs';
import Papa from 'papaparse';

/** Writes issued passwords to a new file that only its owner can read, and says where. */
export function savePasswords(passwords: readonly object[]): void {
  if (passwords.length === 0) return;
  const file = `passwords-${new Date().toISOString().replace(/[:.]/g, '-')}.csv`;
  // The byte-order mark makes Excel read the names as UTF-8.
  const text = `\uFEFF${Papa.unparse([...passwords], { escapeFormulae: true })}\r\n`;
  writeFileSync(file, text, { mode: 0o600, flag: 'wx', flush: true });
  console.log(`Wrote ${passwords.length} new passwords to ${file}. Hand them out, then delete it.`);
}
