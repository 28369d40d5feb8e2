/** Decides which stored invoice a row of a file stands for, so that no file bills twice. */
import type { ImportProblem } from '@portal/contract/imports';
import { groupBy } from '../platform/groupBy';
import type { InvoiceRecord } from './tables';

export interface Bill extends Pick<
  InvoiceRecord,
  'studentId' | 'kind' | 'amountTiyin' | 'dueDate' | 'reference' | 'referenceKey'
> {
  row: number;
  description?: string | null;
}

const slotOf = ({ studentId, kind, dueDate }: Bill | InvoiceRecord) =>
  `${studentId} ${kind} ${dueDate}`;

/** Rows that nothing tells apart are billed once, and the report says so. */
export function dropRepeats(listed: readonly Bill[]) {
  const firstRows = new Map<string, number>();
  const repeats: ImportProblem[] = [];
  const bills = listed.filter((bill) => {
    if (bill.referenceKey) return true;
    const key = `${slotOf(bill)} ${bill.amountTiyin} ${bill.description ?? ''}`;
    const first = firstRows.get(key);
    if (first === undefined) firstRows.set(key, bill.row);
    else
      repeats.push({ row: bill.row, cause: `repeats row ${first}; to bill both, give each an id` });
    return first === undefined;
  });
  return { bills, repeats };
}

type Rule = (bill: Bill, invoice: InvoiceRecord) => boolean;

// A new id is how the office bills again what it has voided.
const idsAllow: Rule = (bill, invoice) =>
  !bill.referenceKey || (!invoice.referenceKey && invoice.state !== 'void');
const sameAmount: Rule = (bill, invoice) => bill.amountTiyin === invoice.amountTiyin;
const sameDescription: Rule = (bill, { description }) => bill.description === description;
const descriptionsAllow: Rule = (bill, invoice) =>
  !bill.description || !invoice.description || sameDescription(bill, invoice);
const isCorrectable: Rule = (bill, invoice) =>
  !bill.referenceKey && !invoice.referenceKey && !invoice.automatic && invoice.state !== 'void';

/** Within one student, kind and due date, from the surest match to a corrected amount. */
const PASSES: readonly Rule[][] = [
  [idsAllow, sameAmount, sameDescription],
  [idsAllow, sameAmount, descriptionsAllow],
  [isCorrectable, descriptionsAllow],
];

export function matchBills(bills: readonly Bill[], stored: readonly InvoiceRecord[]) {
  const matches = new Map<Bill, InvoiceRecord>();
  const byReference = new Map(stored.map((invoice) => [invoice.referenceKey, invoice]));
  for (const bill of bills) {
    const named = bill.referenceKey && byReference.get(bill.referenceKey);
    if (named) matches.set(bill, named);
  }

  const taken = new Set(matches.values());
  const bySlot = groupBy(stored, slotOf);
  const unmatched = () => bills.filter((bill) => !matches.has(bill));
  const find = (bill: Bill, rules: readonly Rule[]) =>
    bySlot
      .get(slotOf(bill))
      ?.find((each) => !taken.has(each) && rules.every((rule) => rule(bill, each)));
  for (const rules of PASSES) {
    for (const bill of unmatched()) {
      const invoice = find(bill, rules);
      if (!invoice) continue;
      matches.set(bill, invoice);
      taken.add(invoice);
    }
  }
  // Only the description differs: it may be a second invoice, or the first one reworded.
  const doubtful = unmatched().filter((bill) => !bill.referenceKey && find(bill, [sameAmount]));
  return { matches, doubtful: new Set(doubtful) };
}
