import { i18n } from '@/locales';
import { extendRange } from '@/utils/attendance/range';
import { allowanceText, hoursText, reasonText } from '@/utils/attendance/wording';

const t = i18n.getFixedT('en');
const TODAY = '2027-02-09';

test.each([
  [{ lessonsCanMiss: 5, limitedBy: 'subject' }, 'You can miss 5 more lessons.'],
  [{ lessonsCanMiss: 0, limitedBy: 'subject' }, 'One more missed lesson bars you'],
  [
    { lessonsCanMiss: 1, limitedBy: 'semester' },
    '1 more lesson: the semester’s limit is the nearer',
  ],
  [{ lessonsCanMiss: 0, limitedBy: 'semester' }, 'the semester’s limit is used up'],
  [{ lessonsCanMiss: 0, barred: true, barredFromHours: 15 }, 'barred from the final'],
  [{ lessonsCanMiss: null }, 'has not entered this subject’s hours'],
])('the allowance %j is put in words', (subject, words) => {
  expect(allowanceText(t, subject)).toContain(words);
});

test('a subject without marks does not claim that there are no absences', () => {
  const subject = { records: [], unexcusedHours: 0, excusedHours: 0, classroomHours: 60 };
  expect(hoursText(t, subject)).toBe('No marks yet');
});

test('a category is translated, and free text is shown as written', () => {
  expect(reasonText(i18n.getFixedT('ru'), 'illness', 'Gripp')).toBe('Болезнь · Gripp');
  expect(reasonText(t, undefined, 'Kasallik')).toBe('Illness');
  expect(reasonText(t, undefined, '{{count}} <b>')).toBe('{{count}} <b>');
});

test('two taps make a range in either order, and a third or a distant one starts afresh', () => {
  const tap = (...days) => days.reduce((range, day) => extendRange(range, day, TODAY), undefined);
  expect(tap('2027-02-08', '2027-02-03')).toEqual({ from: '2027-02-03', to: '2027-02-08' });
  expect(tap('2027-02-03', '2027-02-08', TODAY)).toEqual({ from: TODAY, to: TODAY });
  expect(tap('2026-09-01', TODAY)).toEqual({ from: TODAY, to: TODAY });
});
