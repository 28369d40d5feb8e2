import { or } from 'drizzle-orm';
import type { ImportProblem } from '@portal/contract/imports';
import { toTiyin } from '@portal/contract/money';
import { MAX_AMOUNT_UZS, type InvoiceState } from '@portal/contract/payments';
import { studentFinder } from '../academics';
import {
  COLUMN,
  compareRecords,
  defineImporter,
  distinctRows,
  nameKey,
  refuseOn,
  withKnownStudents,
} from '../imports';
import { newId } from '../platform/database/columns';
import { isAnyOf, writeRows } from '../platform/database/queries';
import { dropRepeats, matchBills, type Bill } from './matching';
import { announce } from './notices';
import { invoices, type InvoiceRecord } from './tables';

const FROZEN: Partial<Record<InvoiceState, string>> = {
  paid: 'the invoice is paid, so it cannot change',
  pending: 'the invoice is being paid, so it cannot change',
  void: 'the invoice is void; to bill again, give the row a new id',
};

const DOUBTFUL = 'differs from an invoice only in description; to bill it too, give it an id';

const sameTerms = (bill: Bill, stored: InvoiceRecord) =>
  bill.kind === stored.kind &&
  bill.amountTiyin === stored.amountTiyin &&
  bill.dueDate === stored.dueDate;

export const invoicesImport = defineImporter({
  kind: 'invoices',
  columns: {
    studentNo: COLUMN.studentNo,
    kind: {
      type: 'choice',
      aliases: ['type', 'tur', 'turi', 'toʻlov turi', 'вид', 'тип', 'вид оплаты', 'вид платежа'],
      choices: {
        tuition: [
          'contract',
          'kontrakt',
          'shartnoma',
          'kontrakt toʻlovi',
          'toʻlov-kontrakt',
          'контракт',
          'обучение',
          'оплата обучения',
        ],
        retake: ['qayta topshirish', 'qayta oʻqish', 'пересдача'],
      },
    },
    amountUzs: {
      type: 'integer',
      min: 1,
      max: MAX_AMOUNT_UZS,
      aliases: ['amount', 'sum', 'summa', 'summa soʻm', 'miqdor', 'сумма', 'сумма сум'],
    },
    dueDate: {
      type: 'day',
      aliases: ['due', 'muddat', 'muddati', 'toʻlov muddati', 'срок', 'срок оплаты', 'оплатить до'],
    },
    id: {
      type: 'identifier',
      optional: true,
      aliases: ['reference', 'invoice', 'invoice id', 'hisob raqami', 'номер счёта'],
    },
    description: {
      type: 'text',
      optional: true,
      aliases: ['izoh', 'tavsif', 'описание', 'назначение'],
    },
  },

  async store(tx, rows, { portal }) {
    const studentOf = await studentFinder(
      tx,
      rows.map(({ studentNo }) => studentNo),
    );
    const billed = withKnownStudents(rows, studentOf);
    const listed = billed.map(({ studentNo, student, amountUzs, id, ...row }): Bill => {
      const names = { reference: id ?? null, referenceKey: id ? nameKey(id) : null };
      return { ...row, ...names, studentId: student.id, amountTiyin: toTiyin(amountUzs) };
    });
    const { bills, repeats } = dropRepeats(
      distinctRows(listed, 'id', ({ referenceKey, row }) => JSON.stringify(referenceKey ?? row)),
    );

    const studentIds = [...new Set(bills.map(({ studentId }) => studentId))];
    const referenceKeys = bills.flatMap(({ referenceKey }) => referenceKey ?? []);
    const stored = await tx
      .select()
      .from(invoices)
      .where(
        or(isAnyOf(invoices.studentId, studentIds), isAnyOf(invoices.referenceKey, referenceKeys)),
      )
      .for('update');
    const { matches, doubtful } = matchBills(bills, stored);
    refuseOn(
      [...matches]
        .filter(([bill, invoice]) => bill.studentId !== invoice.studentId)
        .map(([{ row }]) => ({ row, column: 'id', cause: "names another student's invoice" })),
    );

    const skippedRows: ImportProblem[] = [...repeats];
    const withNewTerms = new Set<string>();
    const now = portal.clock.iso();
    const wanted = bills.flatMap((bill) => {
      const known = matches.get(bill);
      const differs = known && !sameTerms(bill, known);
      const cause = doubtful.has(bill) ? DOUBTFUL : differs && FROZEN[known.state];
      if (cause) {
        skippedRows.push({ row: bill.row, cause });
        return [];
      }
      if (differs) withNewTerms.add(known.id);
      return {
        id: known?.id ?? newId(),
        studentId: bill.studentId,
        kind: bill.kind,
        amountTiyin: bill.amountTiyin,
        dueDate: bill.dueDate,
        description: bill.description ?? known?.description ?? null,
        reference: known?.reference ?? bill.reference,
        referenceKey: known?.referenceKey ?? bill.referenceKey,
        createdAt: known?.createdAt ?? now,
      };
    });

    const byId = new Map(stored.map((invoice) => [invoice.id, invoice]));
    const { created, updated, changed, counts } = compareRecords(wanted, ({ id }) => byId.get(id));
    await writeRows(tx, invoices, changed, {
      onConflict: {
        key: ['id'],
        update: ['kind', 'amountTiyin', 'dueDate', 'description', 'reference', 'referenceKey'],
      },
    });
    await announce(portal, tx, 'issued', created);
    const rebilled = updated.filter(({ id }) => withNewTerms.has(id));
    await announce(portal, tx, 'changed', rebilled);
    return { ...counts, skippedRows };
  },
});
