import { instantAt, parseUtcOffset, toIso } from '@portal/contract/time';

export const TASHKENT = parseUtcOffset('+05:00');

/** '2027-02-09 10:00' in university time. */
export const at = (moment) => instantAt(...moment.split(' '), TASHKENT);

/** A lesson of 80 minutes, named after its start unless a name is given. */
export const lessonAt = (moment, fields = {}) => ({
  id: `${moment} ${fields.subjectName ?? ''}`,
  subjectId: 'subject',
  subjectName: 'Algebra',
  start: toIso(at(moment)),
  end: toIso(at(moment) + 80 * 60_000),
  room: '408',
  building: 'Main',
  teacherName: 'N. Karimova',
  type: 'lecture',
  status: 'scheduled',
  subgroup: null,
  ...fields,
});

export const timetableOf = (lessons, fields = {}) => ({
  from: '2027-02-01',
  to: '2027-06-30',
  lessons,
  holidays: [],
  ...fields,
});
