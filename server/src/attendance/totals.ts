import type { Attendance, AttendanceSums, SubjectAttendance } from '@portal/contract/attendance';
import type { Rules } from './rules';

/** A student with this share of the semester's limit is near it. */
const NEAR_LIMIT_SHARE = 0.8;

export type SubjectRows = Pick<
  SubjectAttendance,
  'subjectId' | 'subjectName' | 'formerSubjectIds' | 'classroomHours' | 'records' | 'unmarked'
> & {
  /** What missing one more of its lessons would cost. */
  lessonHours: number;
};

function sumsOf(subjects: readonly SubjectRows[]): AttendanceSums {
  let [attendedHours, excusedHours, unexcusedHours, timesLate] = [0, 0, 0, 0];
  for (const { records } of subjects) {
    for (const { status, excused, hours } of records) {
      if (status !== 'absent') attendedHours += hours;
      else if (excused) excusedHours += hours;
      else unexcusedHours += hours;
      if (status === 'late') timesLate++;
    }
  }
  const missedHours = excusedHours + unexcusedHours;
  // Where only absences have been entered, 0% would be a falsehood.
  const measurable =
    attendedHours > 0 || (missedHours > 0 && subjects.every(({ unmarked }) => !unmarked.length));
  const percent = Math.round((100 * attendedHours) / (attendedHours + missedHours));
  return {
    attendedHours,
    excusedHours,
    unexcusedHours,
    timesLate,
    attendedPercent: measurable ? Math.min(percent, missedHours > 0 ? 99 : 100) : null,
  };
}

function standingOf(unexcusedHours: number, limit: number): Attendance['standing'] {
  if (unexcusedHours >= limit) return unexcusedHours > limit ? 'overLimit' : 'atLimit';
  return unexcusedHours >= NEAR_LIMIT_SHARE * limit ? 'nearLimit' : 'clear';
}

function totalSubject(rows: SubjectRows, semesterHoursLeft: number, rules: Rules) {
  const { lessonHours, ...subject } = rows;
  const sums = sumsOf([rows]);
  // Hours are whole, so a quarter of 30 hours is reached at 8.
  const barredFromHours = subject.classroomHours
    ? Math.ceil((subject.classroomHours * rules.subjectPercent) / 100)
    : null;
  const known = { ...subject, ...sums, barredFromHours };
  if (barredFromHours === null) {
    return { ...known, barred: false, atRisk: false, lessonsCanMiss: null, limitedBy: null };
  }
  const lessonsWithin = (hours: number) => Math.max(0, Math.floor(hours / lessonHours));
  const bySubject = lessonsWithin(barredFromHours - 1 - sums.unexcusedHours);
  const bySemester = lessonsWithin(semesterHoursLeft);
  const lessonsCanMiss = Math.min(bySubject, bySemester);
  const limitedBy = bySemester < bySubject ? ('semester' as const) : ('subject' as const);
  const barred = sums.unexcusedHours >= barredFromHours;
  // A short subject allows a single absence from the start, which is no cause for alarm.
  const untouched = sums.unexcusedHours === 0 && limitedBy === 'subject';
  const atRisk = !barred && lessonsCanMiss <= (untouched ? 0 : 1);
  return { ...known, barred, atRisk, lessonsCanMiss, limitedBy };
}

const shareOfLimit = ({ unexcusedHours, barredFromHours }: SubjectAttendance) =>
  barredFromHours ? unexcusedHours / barredFromHours : 0;

const mostAtRiskFirst = (a: SubjectAttendance, b: SubjectAttendance) =>
  Number(b.barred) - Number(a.barred) ||
  Number(b.atRisk) - Number(a.atRisk) ||
  shareOfLimit(b) - shareOfLimit(a) ||
  b.unexcusedHours - a.unexcusedHours ||
  b.excusedHours - a.excusedHours ||
  a.subjectName.localeCompare(b.subjectName);

/** Every total and limit of a semester, from its rows. Nothing else adds up hours. */
export function totalAttendance(rows: readonly SubjectRows[], rules: Rules) {
  const sums = sumsOf(rows);
  const hoursLeft = rules.semesterHours - sums.unexcusedHours;
  const subjects: SubjectAttendance[] = rows.map((each) => totalSubject(each, hoursLeft, rules));
  return {
    ...sums,
    limitHours: rules.semesterHours,
    standing: standingOf(sums.unexcusedHours, rules.semesterHours),
    subjects: subjects.sort(mostAtRiskFirst),
  };
}
export type Totals = ReturnType<typeof totalAttendance>;
