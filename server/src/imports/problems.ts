import type { ImportProblem } from '@portal/contract/imports';
import { PortalError } from '../platform/errors';

export const MAX_PROBLEMS_LISTED = 50;

export function describeProblem({ row, column, cause }: ImportProblem): string {
  const place = [row && `row ${row}`, column && `column "${column}"`].filter(Boolean).join(', ');
  return place ? `${place}: ${cause}` : cause;
}

/** Refuses the whole file, if there is any problem. */
export function refuseOn(problems: readonly ImportProblem[]): void {
  const [first] = problems;
  if (!first) return;
  const others = problems.length > 1 ? ' Other rows have problems too.' : '';
  throw new PortalError(
    422,
    'bad_file',
    `Nothing was imported: ${describeProblem(first)}.${others}`,
    { ...first, problems: problems.slice(0, MAX_PROBLEMS_LISTED) },
  );
}

/** Thrown by a reader for a file that it cannot go on with. */
export class UnreadableFile extends Error {
  constructor(readonly problem: ImportProblem) {
    super(problem.cause);
  }
}

/** Keeps the first of each set of identical rows, and refuses rows of one key that disagree. */
export function distinctRows<Row extends { row: number }>(
  rows: readonly Row[],
  column: string,
  keyOf: (row: Row) => string,
): Row[] {
  const firsts = new Map<string, Row>();
  const content = (row: Row) => JSON.stringify({ ...row, row: 0 });
  const problems: ImportProblem[] = [];
  for (const row of rows) {
    const key = keyOf(row);
    const first = firsts.get(key);
    if (!first) firsts.set(key, row);
    else if (content(first) !== content(row)) {
      problems.push({ row: row.row, column, cause: `repeats row ${first.row} with other values` });
    }
  }
  refuseOn(problems);
  return [...firsts.values()];
}

/** Each row with its student. A number that nobody has refuses the file. */
export function withKnownStudents<Row extends { row: number; studentNo: string }, Student>(
  rows: readonly Row[],
  studentOf: (studentNo: string) => Student | undefined,
): (Row & { student: Student })[] {
  const problems: ImportProblem[] = [];
  const known = rows.flatMap((row) => {
    const student = studentOf(row.studentNo);
    if (student) return { ...row, student };
    const cause = `no student has the number ${row.studentNo}`;
    problems.push({ row: row.row, column: 'studentNo', cause });
    return [];
  });
  refuseOn(problems);
  return known;
}
