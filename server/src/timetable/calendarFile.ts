import ical, { ICalEventStatus } from 'ical-generator';
import type { Locale, Translated } from '@portal/contract/common';
import { HOUR, SECOND } from '@portal/contract/time';
import { placeOf, type LessonType } from '@portal/contract/timetable';
import type { Entry } from './groupTimetable';
import { cancelledLabel } from './noticeTexts';

const CALENDAR_NAME: Translated = { uz: 'Dars jadvali', ru: 'Расписание', en: 'Timetable' };

const TYPE_NAMES: Record<LessonType, Translated> = {
  lecture: { uz: 'Maʼruza', ru: 'Лекция', en: 'Lecture' },
  practice: { uz: 'Amaliy mashgʻulot', ru: 'Практика', en: 'Practice' },
  lab: { uz: 'Laboratoriya', ru: 'Лабораторная', en: 'Lab' },
  seminar: { uz: 'Seminar', ru: 'Семинар', en: 'Seminar' },
  other: { uz: 'Dars', ru: 'Занятие', en: 'Lesson' },
  exam: { uz: 'Imtihon', ru: 'Экзамен', en: 'Exam' },
};

/** The lessons as an iCalendar file. It says nothing of whose they are. */
export function calendarFile(entries: readonly Entry[], locale: Locale, now: number): string {
  const events = entries.map(({ id, slot, pattern: { details, revision } }) => {
    const isCancelled = details.status === 'cancelled';
    const typeName = TYPE_NAMES[details.type][locale];
    // Some calendar programs ignore the status, so the title says it too.
    const prefix = isCancelled ? cancelledLabel[locale] : details.type === 'exam' && typeName;
    return {
      id: `${id}@university-portal`,
      sequence: revision,
      stamp: new Date(now),
      start: new Date(slot.startsAt),
      end: new Date(slot.endsAt),
      status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      summary: prefix ? `${prefix}: ${details.subjectName}` : details.subjectName,
      location: placeOf(details) || null,
      description: [typeName, details.teacherName].filter(Boolean).join('\n'),
    };
  });
  const calendar = ical({
    name: CALENDAR_NAME[locale],
    prodId: { company: 'University', product: 'Student Portal', language: locale },
    ttl: HOUR / SECOND,
    events,
  });
  return `${calendar.toString()}\r\n`;
}
