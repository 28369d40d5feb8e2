import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Option, type Command } from 'commander';
import { FormData } from 'undici';
import type { ImportProgress, ImportReport } from '@portal/contract/imports';
import { printDetails, printReport } from './importReport';
import { connectAsOffice, Refusal, withServerOptions, type ServerOptions } from './officeClient';
import { savePasswords } from './passwordFile';

const PROGRESS_EVERY_MS = 1000;

type ImportFlags = ServerOptions & Record<string, string | boolean | undefined>;

async function sendFile(kind: string, file: string, { url, data, ...flags }: ImportFlags) {
  const form = new FormData();
  form.set('file', new Blob([await readFile(file)]), basename(file));
  const call = await connectAsOffice({ url, data });
  const progressId = randomUUID();
  const query = new URLSearchParams({ ...(flags as Record<string, string>), progressId });

  const showProgress = ({ stage, done, total }: ImportProgress) =>
    console.error(total > 0 ? `${stage}: ${done} of ${total}` : `${stage}…`);
  const timer = setInterval(() => {
    // There is none to show while the file is still on its way.
    call<ImportProgress>('GET', `/office/import-progress/${progressId}`).then(
      showProgress,
      () => {},
    );
  }, PROGRESS_EVERY_MS);
  try {
    const path = `/office/imports/${encodeURIComponent(kind)}?${query}`;
    const { passwords, ...report } = await call<ImportReport>('POST', path, form);
    printReport(report as ImportReport);
    if (Array.isArray(passwords)) savePasswords(passwords as object[]);
  } catch (error) {
    if (error instanceof Refusal) printDetails(error.reply, console.error);
    throw error;
  } finally {
    clearInterval(timer);
  }
}

export function addImportCommand(program: Command): void {
  withServerOptions(program.command('import <kind> <file>'))
    .description('send a file to a running server and print the report')
    .option('--group <name>', 'the group of a calendar, or of rows that name none')
    .addOption(
      new Option('--missing <action>', 'for lessons that the file leaves out').choices([
        'keep',
        'cancel',
      ]),
    )
    .option('--absences-only', 'the file lists only the absences of --groups, --from to --to')
    .option('--groups <names>', 'with --absences-only: groups, separated by commas')
    .option('--from <day>', 'the first day of absences or weekly rows, as YYYY-MM-DD')
    .option('--to <day>', 'their last day')
    .option('--dry-run', 'report what would change, and store nothing')
    .action(sendFile);
}
