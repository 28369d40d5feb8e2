import {
  newPasswordSchema,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@portal/contract/accounts';
import { saveRoster, studentFinder } from '../academics';
import { COLUMN, defineImporter, distinctRows, nameKey, optional, refuseOn } from '../imports';
import { writeRows } from '../platform/database/queries';
import { issuePassword } from './passwords';
import { credentials } from './tables';

export const studentsImport = defineImporter({
  kind: 'students',
  columns: {
    studentNo: COLUMN.studentNo,
    fullName: {
      type: 'text',
      aliases: ['name', 'F.I.Sh.', 'F.I.O.', 'toʻliq ismi', 'ism familiya', 'Ф.И.О.', 'полное имя'],
    },
    faculty: { type: 'text', aliases: ['fakultet', 'fakulteti', 'факультет'] },
    group: COLUMN.group,
    subgroup: COLUMN.subgroup,
    semester: optional(COLUMN.semester),
    locale: {
      type: 'choice',
      optional: true,
      aliases: ['language', 'til', 'taʼlim tili', 'язык', 'язык обучения'],
      choices: {
        uz: ['uzbek', 'uzb', 'oʻzbek', 'oʻzbekcha', 'oʻzbek tili', 'узбекский', 'узб'],
        ru: ['russian', 'rus', 'ruscha', 'rus tili', 'русский', 'рус'],
        en: ['english', 'eng', 'ingliz', 'inglizcha', 'ingliz tili', 'английский', 'англ'],
      },
    },
    password: { type: 'verbatim', optional: true, aliases: ['parol', 'пароль'] },
    hemisId: { type: 'identifier', optional: true, aliases: [] },
  },

  /** Only new students get a password: an import never overwrites one. */
  async prepare(allRows, { portal, options, progress }) {
    const rows = distinctRows(allRows, 'studentNo', ({ studentNo }) => nameKey(studentNo));
    const storedAs = await studentFinder(
      portal.db,
      rows.map(({ studentNo }) => studentNo),
    );
    const newcomers = rows.filter(({ studentNo }) => !storedAs(studentNo));
    const cause = `a password needs ${PASSWORD_MIN_LENGTH} to ${PASSWORD_MAX_LENGTH} characters`;
    refuseOn(
      newcomers
        .filter(({ password }) => password && !newPasswordSchema.safeParse(password).success)
        .map(({ row }) => ({ row, column: 'password', cause })),
    );

    let done = 0;
    const accounts = await Promise.all(
      (options.dryRun ? [] : newcomers).map(async (row) => {
        const issued = await issuePassword(row.password);
        progress('hashing passwords', ++done, newcomers.length);
        return [row.studentNo, { ...row, ...issued }] as const;
      }),
    );
    return { rows, accounts: new Map(accounts) };
  },

  async store(tx, _rows, { portal }, { rows, accounts }) {
    const { counts, created } = await saveRoster(portal, tx, rows);
    const issued = created.flatMap(({ id, studentNo }) => {
      const account = accounts.get(studentNo);
      return account ? [{ ...account, studentId: id }] : [];
    });
    await writeRows(
      tx,
      credentials,
      issued.map(({ studentId, passwordHash }) => ({ studentId, passwordHash })),
    );
    const passwords = issued.flatMap(({ studentNo, fullName, group, generated }) =>
      generated ? [{ studentNo, fullName, group, password: generated }] : [],
    );
    return { ...counts, passwords };
  },
});
