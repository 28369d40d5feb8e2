import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalAttendance } from '../../src/attendance/totals';

const SEEDED = { seed: 4, numRuns: 300 };

const recordArbitrary = fc
  .record({
    status: fc.constantFrom('present', 'late', 'absent'),
    excused: fc.boolean(),
    hours: fc.integer({ min: 1, max: 4 }),
  })
  .map((record) => ({ ...record, excused: record.excused && record.status === 'absent' }));

const subjectsArbitrary = fc
  .array(
    fc.record({
      classroomHours: fc.option(fc.integer({ min: 1, max: 200 })),
      lessonHours: fc.integer({ min: 1, max: 4 }),
      records: fc.array(recordArbitrary, { maxLength: 40 }),
      unmarked: fc.array(fc.constant({ hours: 2 }), { maxLength: 2 }),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map((all) => all.map((each, id) => ({ ...each, subjectId: id, subjectName: `Fan ${id}` })));

const rulesArbitrary = fc.record({
  subjectPercent: fc.integer({ min: 1, max: 100 }),
  semesterHours: fc.integer({ min: 1, max: 120 }),
});

const always = (check) => fc.assert(fc.property(subjectsArbitrary, rulesArbitrary, check), SEEDED);
const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);
const first = (totals) => totals.subjects.find(({ subjectId }) => subjectId === 0);

function afterMissing(count, [subject, ...others], rules) {
  const absence = { status: 'absent', excused: false, hours: subject.lessonHours };
  const records = [...subject.records, ...Array(count).fill(absence)];
  return totalAttendance([{ ...subject, records }, ...others], rules);
}

test('any summary equals the sum of its rows', () =>
  always((subjects, rules) => {
    const totals = totalAttendance(subjects, rules);
    for (const { records, ...subject } of totals.subjects) {
      const absences = records.filter(({ status }) => status === 'absent');
      const excused = absences.filter((record) => record.excused);
      expect(subject.excusedHours).toBe(sum(excused, 'hours'));
      expect(subject.unexcusedHours).toBe(sum(absences, 'hours') - sum(excused, 'hours'));
      expect(subject.attendedHours).toBe(sum(records, 'hours') - sum(absences, 'hours'));
    }
    for (const field of ['attendedHours', 'excusedHours', 'unexcusedHours', 'timesLate']) {
      expect(totals[field]).toBe(sum(totals.subjects, field));
    }
  }));

test('a subject is barred exactly from its share of the classroom hours', () =>
  always((subjects, rules) => {
    for (const each of totalAttendance(subjects, rules).subjects) {
      const reached = 100 * each.unexcusedHours >= rules.subjectPercent * each.classroomHours;
      expect(each.barred).toBe(each.classroomHours !== null && reached);
      expect(each.lessonsCanMiss === null).toBe(each.classroomHours === null);
    }
  }));

test('missing lessonsCanMiss lessons breaks no limit, and one more breaks the one named', () =>
  always((subjects, rules) => {
    const { lessonsCanMiss, limitedBy } = first(totalAttendance(subjects, rules));
    if (lessonsCanMiss === null) return;
    const broken = (totals) => ({
      subject: first(totals).barred,
      semester: totals.standing === 'overLimit',
    });
    if (lessonsCanMiss > 0) {
      const atTheEdge = afterMissing(lessonsCanMiss, subjects, rules);
      expect(broken(atTheEdge)).toEqual({ subject: false, semester: false });
    }
    expect(broken(afterMissing(lessonsCanMiss + 1, subjects, rules))[limitedBy]).toBe(true);
  }));

test('the share attended is a whole percentage, and 100 only without absences', () =>
  always((subjects, rules) => {
    const totals = totalAttendance(subjects, rules);
    for (const each of [totals, ...totals.subjects]) {
      const missed = each.excusedHours + each.unexcusedHours;
      if (each.attendedPercent === null) expect(each.attendedHours).toBe(0);
      else {
        const exact = (100 * each.attendedHours) / (each.attendedHours + missed);
        expect(Math.abs(each.attendedPercent - exact)).toBeLessThan(1);
        expect(each.attendedPercent === 100).toBe(missed === 0);
      }
    }
  }));

test('barred subjects come first, then those at risk, whatever the order given', () =>
  always((subjects, rules) => {
    const totals = totalAttendance(subjects, rules);
    const ranks = totals.subjects.map(({ barred, atRisk }) => (barred ? 0 : atRisk ? 1 : 2));
    expect(ranks).toEqual([...ranks].sort());
    expect(totalAttendance([...subjects].reverse(), rules)).toEqual(totals);
  }));
