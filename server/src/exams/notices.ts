import { type Locale, type Translated } from '@portal/contract/common';
import { formatMoment } from '@portal/contract/dayNames';
import { inEveryLanguage, type Notice } from '../notifications';
import type { Portal } from '../platform/portal';
import type { StoredExam } from './tables';

const TITLES = {
  scheduled: { uz: 'Imtihon belgilandi', ru: 'Назначен экзамен', en: 'Exam scheduled' },
  changed: { uz: 'Imtihon oʻzgardi', ru: 'Экзамен изменён', en: 'Exam changed' },
  cancelled: { uz: 'Imtihon bekor qilindi', ru: 'Экзамен отменён', en: 'Exam cancelled' },
  result: { uz: 'Imtihon natijasi', ru: 'Результат экзамена', en: 'Exam result' },
  unlocked: { uz: 'Imtihon qayta ochildi', ru: 'Экзамен разблокирован', en: 'Exam unlocked' },
  voided: {
    uz: 'Imtihondagi urinishingiz bekor qilindi',
    ru: 'Ваша попытка на экзамене аннулирована',
    en: 'Your exam attempt was voided',
  },
  noPhoto: {
    uz: 'Onlayn imtihon uchun dekanatga suratingizni topshiring',
    ru: 'Для онлайн-экзамена сдайте фото в деканат',
    en: 'The office needs your photo for an online exam',
  },
} satisfies Record<string, Translated>;
export type News = keyof typeof TITLES;

const ONLINE: Translated = { uz: 'onlayn', ru: 'онлайн', en: 'online' };

export function noticeOf(
  { clock }: Portal,
  news: News,
  exam: StoredExam,
  subjectName: string,
  studentIds: readonly string[],
): Notice {
  const textIn = (locale: Locale) => {
    const when = formatMoment(exam.startsAt, clock.utcOffset, locale);
    const place = [exam.questionSetId && ONLINE[locale], exam.room];
    const body = [subjectName, !exam.mockUntil && when, ...place].filter(Boolean).join(' · ');
    return { title: TITLES[news][locale], body };
  };
  return {
    studentIds,
    type: 'exam',
    targetRoute: `/exam/${exam.id}`,
    text: inEveryLanguage(textIn),
    ...(news === 'noPhoto' && { onceKey: `no photo for ${exam.id}` }),
  };
}
