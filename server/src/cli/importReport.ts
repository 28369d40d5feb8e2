import { importProblemSchema, type ImportReport } from '@portal/contract/imports';
import { describeProblem } from '../imports';

const MAX_LINES_PER_LIST = 50;

const inWords = (field: string) => field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

function describeItem(item: unknown): string {
  const problem = importProblemSchema.safeParse(item).data;
  if (problem) return describeProblem(problem);
  return typeof item === 'object' && item ? Object.values(item).join('  ') : String(item);
}

/** Prints each list in a reply under its name. */
export function printDetails(reply: Record<string, unknown>, print: (line: string) => void): void {
  for (const [field, list] of Object.entries(reply)) {
    if (!Array.isArray(list) || list.length === 0) continue;
    print(`${inWords(field)}:`);
    list.slice(0, MAX_LINES_PER_LIST).forEach((item) => print(`  ${describeItem(item)}`));
    if (list.length > MAX_LINES_PER_LIST) print(`  and ${list.length - MAX_LINES_PER_LIST} more`);
  }
}

export function printReport({ created, updated, unchanged, skipped, ...rest }: ImportReport): void {
  const counts = Object.entries({ created, updated, unchanged, skipped, ...rest })
    .filter(([, value]) => typeof value === 'number')
    .map(([field, value]) => `${String(value)} ${inWords(field)}`);
  console.log(`${rest.dryRun ? 'Dry run, nothing stored: ' : ''}${counts.join(', ')}`);
  printDetails(rest, console.log);
}
