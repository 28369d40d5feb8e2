import { act, render, screen, within } from '@testing-library/react-native';
import { MINUTE, SECOND, toIso } from '@portal/contract/time';
import { AppText } from '@/components/AppText';
import { TodayAgenda } from '@/components/timetable/TodayAgenda';
import { i18n } from '@/locales';
import { clock } from '@/services/clock';
import { foreground } from '@/services/presence';
import { scheduleOf } from '@/utils/timetable/schedule';
import { at, lessonAt, TASHKENT, timetableOf } from './support/timetables';

jest.mock('@/components/attendance/LessonAttendance', () => ({ LessonAttendance: () => null }));
jest.mock('@/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/AppText').AppText),
}));

const cancelled = { status: 'cancelled' };
const containing = (text) => new RegExp(text);
const expectIn = (testId, text) =>
  expect(screen.getByTestId(testId)).toHaveTextContent(containing(text));
const wait = (time) => act(() => jest.advanceTimersByTime(time));

async function showToday(moment, lessons, fields) {
  jest.useFakeTimers({ now: at(moment) });
  await clock.restore();
  render(<TodayAgenda schedule={scheduleOf(timetableOf(lessons, fields), TASHKENT)} />);
}

beforeEach(() => i18n.changeLanguage('en'));
afterEach(() => jest.useRealTimers());

test('at 02:00, still yesterday in UTC, today is the new day', async () => {
  await showToday('2027-02-09 02:00', [lessonAt('2027-02-08 10:00'), lessonAt('2027-02-09 10:00')]);
  expectIn('next-card', 'Today, 10:00');
  expect(screen.getAllByTestId(/^timeline-/)).toHaveLength(1);
});

test('30 seconds left reads 1 min, and Now clears at the end exactly', async () => {
  await showToday('2027-02-09 11:19:30', [lessonAt('2027-02-09 10:00')]);
  expectIn('time-left', '^1 min left$');
  wait(30 * SECOND - 1);
  expectIn('now-card', 'Algebra');
  wait(1);
  expect(screen.queryByTestId('now-card')).toBeNull();
  expectIn('day-state', 'Lessons are over for today');
});

test('on Sunday evening Next is Monday’s first lesson, and at midnight it becomes today’s', async () => {
  await showToday('2027-02-14 18:00', [lessonAt('2027-02-15 10:00'), lessonAt('2027-02-15 08:30')]);
  expectIn('day-state', 'No lessons today');
  expectIn('next-card', 'Tomorrow, 08:30in 14 h 30 min');
  wait(6 * 60 * MINUTE);
  expectIn('next-card', 'Today, 08:30');
  expectIn('timeline', '08:30.*10:00');
});

test('on Tuesday evening, next Tuesday has its weekday and date', async () => {
  await showToday('2027-02-09 19:00', [lessonAt('2027-02-16 10:00')]);
  expectIn('next-card', 'Tuesday, 16 February, 10:00');
});

test('with nothing for 14 days, it says when lessons resume', async () => {
  await showToday('2027-02-09 09:00', [lessonAt('2027-02-23 10:00')]);
  expectIn('next-card', 'No upcoming lessonsLessons resume on Tuesday, 23 February');
});

test('Next and its countdown pass over a cancelled lesson, which is labelled', async () => {
  await showToday('2027-02-09 09:30', [
    lessonAt('2027-02-09 10:00', cancelled),
    lessonAt('2027-02-09 11:30'),
  ]);
  expectIn('next-card', 'Today, 11:30in 2 h');
  expect(screen.getAllByTestId('timeline-coming')[0]).toHaveTextContent(/10:00.*Cancelled/);
});

test('with the day’s last lesson cancelled, Next is on the next teaching day', async () => {
  await showToday('2027-02-09 12:00', [
    lessonAt('2027-02-09 13:30', cancelled),
    lessonAt('2027-02-11 08:30'),
  ]);
  expectIn('next-card', 'Thursday, 08:30');
});

test('Now shows the replacement of a cancelled lesson, and both lessons of a true clash', async () => {
  const inSlot = (subjectName, fields) => lessonAt('2027-02-09 10:00', { subjectName, ...fields });
  await showToday('2027-02-09 10:30', [inSlot('Algebra', cancelled), inSlot('Physics')]);
  expectIn('now-card', 'Physics');
  await showToday('2027-02-09 10:30', [inSlot('Algebra'), inSlot('Physics')]);
  expect(screen.getAllByTestId('now-card')).toHaveLength(2);
  expectIn('clash-banner', 'overlap');
});

test('an edited lesson is one row, with its old room and time', async () => {
  const previous = {
    room: '135',
    start: toIso(at('2027-02-09 08:30')),
    end: toIso(at('2027-02-09 09:50')),
  };
  await showToday('2027-02-09 08:00', [lessonAt('2027-02-09 13:30', { room: '212', previous })]);
  const row = within(screen.getByTestId('timeline')).getByTestId('timeline-coming');
  expect(row).toHaveTextContent(/13:30.*135 → 212.*Moved from 08:30–09:50.*Room changed/);
});

test('a break gives its length and the change of building', async () => {
  const next = lessonAt('2027-02-09 13:30', { room: '135', building: 'Block B' });
  await showToday('2027-02-09 13:00', [lessonAt('2027-02-09 11:30'), next]);
  expectIn('break-card', 'Break · 40 min.*Another building: 135, Block B30 min left');
});

test('a long break counts down in hours', async () => {
  await showToday('2027-02-09 13:50', [lessonAt('2027-02-09 10:00'), lessonAt('2027-02-09 18:00')]);
  expectIn('time-left', '^4 h 10 min left$');
});

test('a holiday is named in the student’s language', async () => {
  await i18n.changeLanguage('uz');
  const holidays = [{ date: '2027-03-22', name: { uz: 'Navroʻz', ru: 'Навруз', en: 'Navruz' } }];
  await showToday('2027-03-22 10:30', [lessonAt('2027-03-22 10:00', cancelled)], { holidays });
  expectIn('day-state', 'NavroʻzBugun dars yoʻq');
});

test('a day that has not loaded never reads as free', async () => {
  await showToday('2027-07-05 10:30', []);
  expectIn('day-state', 'have not loaded');
  expect(screen.queryByText(/No (upcoming )?lessons/)).toBeNull();
});

test('after an hour asleep, Today has moved on as soon as the app returns', async () => {
  await showToday('2027-02-09 10:30', [
    lessonAt('2027-02-09 10:00'),
    lessonAt('2027-02-09 11:30', { subjectName: 'Physics' }),
  ]);
  act(() => foreground.emit(false));
  jest.setSystemTime(at('2027-02-09 11:30'));
  act(() => foreground.emit(true));
  expectIn('now-card', 'Physics.*80 min left');
});

test('a tick of the clock redraws only the minutes left and the countdown', async () => {
  await showToday('2027-02-09 10:30', [lessonAt('2027-02-09 10:00'), lessonAt('2027-02-09 11:30')]);
  AppText.mockClear();
  wait(MINUTE);
  const redrawn = AppText.mock.calls.map(([{ testID, children }]) => testID ?? children);
  expect(redrawn).toEqual(['time-left', '49', 'countdown']);
});
