import type { Locale } from '@portal/contract/common';
import { formatDay } from '@portal/contract/dayNames';
import { PROVIDER_NAMES } from '@portal/contract/payments';
import { dayOf, timeOf } from '@portal/contract/time';
import type { StudentRecord } from '../../academics';
import type { Attempt } from '../ledger';
import { formatMoney, purposeOf } from '../wording';

const WORDS = {
  uz: {
    title: 'Toʻlov kvitansiyasi',
    payee: 'Oluvchi',
    student: 'Talaba',
    studentNo: 'Talaba raqami',
    faculty: 'Fakultet',
    purpose: 'Toʻlov maqsadi',
    invoice: 'Hisob',
    paidAt: 'Toʻlangan vaqt',
    channel: 'Toʻlov usuli',
    transaction: 'Toʻlov raqami',
    bank: 'Bank oʻtkazmasi',
    footer: 'Universitet toʻlovni qabul qildi. Bu hujjat fiskal chek emas.',
    demo: 'Namoyish: pul toʻlanmagan.',
  },
  ru: {
    title: 'Квитанция об оплате',
    payee: 'Получатель',
    student: 'Студент',
    studentNo: 'Номер студента',
    faculty: 'Факультет',
    purpose: 'Назначение',
    invoice: 'Счёт',
    paidAt: 'Время оплаты',
    channel: 'Способ оплаты',
    transaction: 'Номер платежа',
    bank: 'Банковский перевод',
    footer: 'Университет получил платёж. Этот документ не является фискальным чеком.',
    demo: 'Демонстрация: деньги не уплачены.',
  },
  en: {
    title: 'Payment receipt',
    payee: 'Paid to',
    student: 'Student',
    studentNo: 'Student number',
    faculty: 'Faculty',
    purpose: 'For',
    invoice: 'Invoice',
    paidAt: 'Paid on',
    channel: 'Paid by',
    transaction: 'Payment number',
    bank: 'Bank transfer',
    footer: 'The university has received this payment. This is not a fiscal receipt.',
    demo: 'Demo: no money was paid.',
  },
};

export interface Receipt {
  locale: Locale;
  title: string;
  amount: string;
  paidAt: string;
  lines: [label: string, value: string][];
  footer: string;
}

interface Issuer {
  name: string | undefined;
  utcOffset: number;
  demo: boolean;
}

export function receiptOf(
  { invoice, payment }: Attempt,
  student: StudentRecord,
  locale: Locale,
  { name, utcOffset, demo }: Issuer,
): Receipt {
  const words = WORDS[locale];
  const paidAt = payment.paidAt ?? payment.createdAt;
  const time = Date.parse(paidAt);
  const day = formatDay(dayOf(time, utcOffset), 'withYear', locale);
  const lines: Receipt['lines'] = [
    [words.payee, name ?? ''],
    [words.student, student.fullName],
    [words.studentNo, student.studentNo],
    [words.faculty, student.faculty],
    [words.purpose, purposeOf(invoice, locale)],
    [words.invoice, invoice.reference ?? invoice.id],
    [words.paidAt, `${day}, ${timeOf(time, utcOffset)}`],
    [words.channel, payment.provider === 'bank' ? words.bank : PROVIDER_NAMES[payment.provider]],
    [words.transaction, payment.documentNo ?? payment.externalId],
  ];
  return {
    locale,
    paidAt,
    title: `${words.title} №\u00A0${payment.id}`,
    amount: formatMoney(payment.amountTiyin, locale),
    lines: lines.filter(([, value]) => value),
    footer: demo ? words.demo : words.footer,
  };
}
