import type { AttendanceRecord, Excuse, SubjectAttendance } from '@portal/contract/attendance';
import type { Locale } from '@portal/contract/common';
import { formatDay, formatMoment } from '@portal/contract/dayNames';
import { nameKey } from '../imports';
import type { Unaddressed } from '../notifications';
import type { Portal } from '../platform/portal';
import type { Totals } from './totals';

const subjectRoute = ({ subjectId }: SubjectAttendance, semester: number) =>
  `/attendance-subject/${subjectId}?semester=${semester}`;

export function absenceNotice(
  { clock }: Portal,
  subject: SubjectAttendance,
  semester: number,
  { lessonId, start }: AttendanceRecord,
): Unaddressed {
  const lesson = (locale: Locale) =>
    `${subject.subjectName}, ${formatMoment(start, clock.utcOffset, locale)}`;
  return {
    type: 'absence',
    onceKey: `absence ${lessonId}`,
    targetRoute: subjectRoute(subject, semester),
    text: {
      en: { title: 'You were marked absent', body: `${lesson('en')}. You can give a reason.` },
      ru: { title: 'Отмечен пропуск', body: `${lesson('ru')}. Вы можете указать причину.` },
      uz: { title: 'Dars qoldirildi', body: `${lesson('uz')}. Sababini yuborishingiz mumkin.` },
    },
  };
}

export function subjectNotice(subject: SubjectAttendance, semester: number): Unaddressed {
  const { subjectName: name, unexcusedHours: hours, barredFromHours: limit, barred } = subject;
  return {
    type: 'attendance_limit',
    // By name, which stays the same in another group.
    onceKey: `${barred ? 'barred' : 'at risk'} ${semester} ${nameKey(name)}`,
    targetRoute: subjectRoute(subject, semester),
    text: {
      en: {
        title: barred ? 'Barred from the final' : 'Close to the absence limit',
        body: `${name}: ${hours} h unexcused. The final is barred from ${limit} h.`,
      },
      ru: {
        title: barred ? 'Нет допуска к итоговому контролю' : 'Лимит пропусков близко',
        body: `${name}: ${hours} ч без уважительной причины. Недопуск — с ${limit} ч.`,
      },
      uz: {
        title: barred ? 'Yakuniy nazoratga ruxsat yoʻq' : 'Dars qoldirish chegarasi yaqin',
        body: `${name}: ${hours} soat sababsiz. ${limit} soatdan boshlab yakuniyga qoʻyilmaydi.`,
      },
    },
  };
}

export function semesterNotice(totals: Totals, semester: number): Unaddressed {
  const { unexcusedHours: hours, limitHours: limit } = totals;
  const over = totals.standing === 'overLimit';
  return {
    type: 'attendance_limit',
    onceKey: `${over ? 'over' : 'near'} the limit of semester ${semester}`,
    targetRoute: '/attendance',
    text: {
      en: {
        title: over ? 'Over the semester’s absence limit' : 'Close to the semester’s absence limit',
        body: `${hours} h unexcused. More than ${limit} h is grounds for expulsion.`,
      },
      ru: {
        title: over ? 'Лимит пропусков за семестр превышен' : 'Лимит пропусков за семестр близко',
        body: `${hours} ч без уважительной причины. Более ${limit} ч — основание для отчисления.`,
      },
      uz: {
        title: over ? 'Semestr chegarasidan oshdingiz' : 'Semestr chegarasi yaqin',
        body: `${hours} soat sababsiz. ${limit} soatdan ortigʻi chetlashtirishga asos boʻladi.`,
      },
    },
  };
}

export function decisionNotice({ from, to, state, comment }: Excuse): Unaddressed {
  const accepted = state === 'accepted';
  const body = (locale: Locale) => {
    const days = [...new Set([from, to])].map((day) => formatDay(day, 'date', locale)).join(' – ');
    return comment ? `${days}: ${comment}` : days;
  };
  return {
    type: 'excuse_decided',
    targetRoute: '/excuses',
    text: {
      en: { title: `Your reason was ${state}`, body: body('en') },
      ru: { title: accepted ? 'Причина принята' : 'Причина отклонена', body: body('ru') },
      uz: { title: accepted ? 'Sabab qabul qilindi' : 'Sabab rad etildi', body: body('uz') },
    },
  };
}
