import type { Submission } from '@portal/contract/assignments';
import type { Locale, Translated } from '@portal/contract/common';
import { formatMoment } from '@portal/contract/dayNames';
import { excerpt, inEveryLanguage, type Unaddressed } from '../notifications';
import type { AssignmentRow } from './tables';

const TITLES = {
  assignment_set: { uz: 'Yangi vazifa', ru: 'Новое задание', en: 'New assignment' },
  assignment_moved: { uz: 'Muddat oʻzgardi', ru: 'Срок изменён', en: 'Deadline changed' },
  assignment_feedback: { uz: 'Ish tekshirildi', ru: 'Работа проверена', en: 'Work reviewed' },
} satisfies Record<string, Translated>;
const DUE: Translated = { uz: 'Muddat:', ru: 'Срок:', en: 'Due' };
const SCORE: Translated = { uz: 'Ball:', ru: 'Баллы:', en: 'Score:' };

const about = (
  type: keyof typeof TITLES,
  { id, title }: AssignmentRow,
  body: (locale: Locale) => string,
): Unaddressed => ({
  type,
  targetRoute: `/assignment/${id}`,
  text: inEveryLanguage((locale) => ({
    title: `${TITLES[type][locale]}: ${title}`,
    body: body(locale),
  })),
});

export const deadlineNotice = (
  type: 'assignment_set' | 'assignment_moved',
  assignment: AssignmentRow,
  subjectName: string,
  utcOffset: number,
): Unaddressed =>
  about(
    type,
    assignment,
    (locale) =>
      `${subjectName}. ${DUE[locale]} ${formatMoment(assignment.deadline, utcOffset, locale)}`,
  );

export const feedbackNotice = (assignment: AssignmentRow, { score, feedback }: Submission) =>
  about('assignment_feedback', assignment, (locale) => {
    const scored = score === null ? '' : `${SCORE[locale]} ${score} / ${assignment.maxScore}.`;
    return `${scored} ${excerpt(feedback ?? '')}`.trim();
  });
