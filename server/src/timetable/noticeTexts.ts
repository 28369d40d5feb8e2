import type { Translated } from '@portal/contract/common';
import { formatDay, formatMoment } from '@portal/contract/dayNames';
import { timeOf, type Day } from '@portal/contract/time';
import { placeOf } from '@portal/contract/timetable';
import { inEveryLanguage } from '../notifications';
import type { Change } from './announce';
import type { LessonValues } from './tables';

const TITLES = {
  added: { uz: 'Dars qoʻshildi', ru: 'Добавлено занятие', en: 'Lesson added' },
  removed: { uz: 'Dars olib tashlandi', ru: 'Занятие снято', en: 'Lesson removed' },
  cancelled: { uz: 'Dars bekor qilindi', ru: 'Занятие отменено', en: 'Lesson cancelled' },
  restored: { uz: 'Dars tiklandi', ru: 'Занятие состоится', en: 'Lesson back on' },
  moved: { uz: 'Dars vaqti oʻzgardi', ru: 'Занятие перенесено', en: 'Lesson moved' },
  room: { uz: 'Xona oʻzgardi', ru: 'Другая аудитория', en: 'Room changed' },
  teacher: { uz: 'Oʻqituvchi oʻzgardi', ru: 'Другой преподаватель', en: 'Teacher changed' },
  summary: { uz: 'Dars jadvali oʻzgardi', ru: 'Расписание изменилось', en: 'Timetable changed' },
} satisfies Record<string, Translated>;

const LABELS = {
  place: { uz: 'Xona', ru: 'Аудитория', en: 'Room' },
  teacher: { uz: 'Oʻqituvchi', ru: 'Преподаватель', en: 'Teacher' },
} satisfies Record<string, Translated>;

function titleOf({ kind, lesson, before = lesson }: Change): Translated {
  if (kind !== 'changed') return TITLES[kind];
  if (lesson.status !== before.status) {
    return lesson.status === 'cancelled' ? TITLES.cancelled : TITLES.restored;
  }
  if (lesson.start !== before.start || lesson.end !== before.end) return TITLES.moved;
  return placeOf(lesson) === placeOf(before) ? TITLES.teacher : TITLES.room;
}

const fromTo = (old: string, now: string) => (old && old !== now ? `${old} → ${now || '—'}` : now);

export function changeText(change: Change, subjectName: string, utcOffset: number) {
  const { kind, lesson, before = lesson } = change;
  const isOff = kind === 'removed' || lesson.status === 'cancelled';
  return inEveryLanguage((locale) => {
    const when = ({ start, end }: LessonValues) =>
      `${formatMoment(start, utcOffset, locale)}–${timeOf(Date.parse(end), utcOffset)}`;
    const place = fromTo(placeOf(before), placeOf(lesson));
    const teacher = fromTo(before.teacherName, lesson.teacherName);
    const lines = [
      fromTo(when(before), when(lesson)),
      place && `${LABELS.place[locale]}: ${place}`,
      before.teacherName !== lesson.teacherName && `${LABELS.teacher[locale]}: ${teacher}`,
    ];
    return {
      title: `${titleOf(change)[locale]}: ${subjectName}`,
      body: isOff ? when(before) : lines.filter(Boolean).join('\n'),
    };
  });
}

export function summaryText(count: number, firstDay: Day) {
  const bodies: Translated<(day: string) => string> = {
    uz: (day) => `${count} ta dars oʻzgardi. Eng yaqini: ${day}.`,
    ru: (day) => `Изменено занятий: ${count}. Ближайшее: ${day}.`,
    en: (day) => `${count} lessons have changed. The first is on ${day}.`,
  };
  return inEveryLanguage((locale) => ({
    title: TITLES.summary[locale],
    body: bodies[locale](formatDay(firstDay, 'full', locale)),
  }));
}

/** `days` are those of the cancelled lessons, in order. */
export function holidayText(name: Translated, days: readonly Day[]) {
  const noLessons = { uz: 'Dars boʻlmaydi', ru: 'Занятий не будет', en: 'No lessons' };
  const ends = [...new Set([...days.slice(0, 1), ...days.slice(-1)])];
  return inEveryLanguage((locale) => ({
    title: name[locale],
    body: `${noLessons[locale]}: ${ends.map((day) => formatDay(day, 'date', locale)).join(' – ')}`,
  }));
}

export const cancelledLabel: Translated = TITLES.cancelled;
