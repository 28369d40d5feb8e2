import type { Locale, Translated } from '@portal/contract/common';
import { formatDay } from '@portal/contract/dayNames';
import { tellStudents } from '../live';
import { inEveryLanguage, notify } from '../notifications';
import type { Tx } from '../platform/database/types';
import type { Portal } from '../platform/portal';
import type { InvoiceRecord } from './tables';
import { formatMoney, purposeOf } from './wording';

const TITLES = {
  issued: { uz: 'Yangi hisob', ru: 'Новый счёт', en: 'New invoice' },
  changed: { uz: 'Hisob oʻzgardi', ru: 'Счёт изменён', en: 'Invoice changed' },
  paid: { uz: 'Toʻlov qabul qilindi', ru: 'Оплата получена', en: 'Payment received' },
  voided: { uz: 'Hisob bekor qilindi', ru: 'Счёт отменён', en: 'Invoice cancelled' },
  refunded: { uz: 'Toʻlov qaytarildi', ru: 'Платёж возвращён', en: 'Payment returned' },
  surplus: {
    uz: 'Ortiqcha toʻlov qaytariladi',
    ru: 'Лишний платёж будет возвращён',
    en: 'An extra payment will be returned',
  },
} satisfies Record<string, Translated>;
type News = keyof typeof TITLES;

const DUE: Translated = { uz: 'Muddati:', ru: 'Оплатить до', en: 'Due' };

type Subject = Pick<
  InvoiceRecord,
  'id' | 'studentId' | 'kind' | 'description' | 'amountTiyin' | 'dueDate'
>;

function textOf(news: News, invoice: Subject) {
  const inLanguage = (locale: Locale) => {
    const what = `${purposeOf(invoice, locale)}: ${formatMoney(invoice.amountTiyin, locale)}`;
    const asksForMoney = news === 'issued' || news === 'changed';
    const due = asksForMoney && `${DUE[locale]} ${formatDay(invoice.dueDate, 'date', locale)}`;
    return { title: TITLES[news][locale], body: due ? `${what}. ${due}` : what };
  };
  return inEveryLanguage(inLanguage);
}

/** Tells each invoice's student the news, in the feed and on any open screen. */
export async function announce(portal: Portal, tx: Tx, news: News, about: readonly Subject[]) {
  // A term's invoices share a few wordings, and formatting a date is slow.
  const texts = new Map<string, ReturnType<typeof textOf>>();
  const notices = about.map((invoice) => {
    const key = [invoice.kind, invoice.amountTiyin, invoice.dueDate, invoice.description].join();
    const text = texts.get(key) ?? textOf(news, invoice);
    texts.set(key, text);
    const targetRoute = `/invoice/${invoice.id}`;
    return { studentIds: [invoice.studentId], type: 'invoice', text, targetRoute };
  });
  await notify(portal, tx, notices);
  await tellStudents(portal, tx, [...new Set(about.map((each) => each.studentId))], 'invoices');
}
