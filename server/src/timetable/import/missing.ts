import { dayOf, timeOf } from '@portal/contract/time';
import type { ImportJob } from '../../imports';
import { PortalError } from '../../platform/errors';
import type { Changes } from '../changes';
import { revise, statusOn } from '../revisions';
import type { StoredLesson } from '../tables';
import type { Span } from './plan';

const MAX_LISTED = 500;

interface MissingLesson {
  date: string;
  start: string;
  group: string;
  subject: string;
  subgroup?: string;
  room: string;
  id: string;
}

/** The imported lessons that a file leaves out between its own first and last start. */
export class MissingLessons {
  private count = 0;
  private readonly listed: MissingLesson[] = [];

  constructor(
    private readonly job: ImportJob,
    private readonly span: Span,
    private readonly changes: Changes,
  ) {}

  /** Takes each stored lesson that no row matched. */
  note(lesson: StoredLesson, group: string, subject: string): void {
    const { source, id, room, subgroup } = lesson;
    const { first, last } = this.span;
    if (source?.status !== 'scheduled' || source.start < first || source.start > last) return;
    if (this.job.options.missing === 'cancel') {
      // Noted in its source too, so that the row's return restores it.
      const cancelled = statusOn(false, 'cancelled');
      const fields = { ...cancelled, source: { ...source, status: cancelled.status } };
      this.changes.update(lesson, revise(lesson, fields));
    }
    // The file and the office agree that it is not held.
    if (lesson.status === 'cancelled') return;
    if (++this.count > MAX_LISTED) return;
    const { utcOffset } = this.job.portal.clock;
    const at = Date.parse(source.start);
    const when = { date: dayOf(at, utcOffset), start: timeOf(at, utcOffset) };
    this.listed.push({ ...when, group, subject, ...(subgroup && { subgroup }), room, id });
  }

  get needsDecision(): boolean {
    return this.count > 0 && !this.job.options.missing;
  }

  /** Its part of the report; or the refusal, if the office has not said what to do. */
  report() {
    const { count, listed, job } = this;
    if (!this.needsDecision) {
      const [cancelled, kept] = job.options.missing === 'cancel' ? [count, 0] : [0, count];
      return { cancelled, kept, missingLessons: listed };
    }
    const { date, start, subject, group } = listed[0] as MissingLesson;
    throw new PortalError(
      409,
      'missing_lessons',
      `Nothing was imported: the file leaves out ${count} ${count > 1 ? 'lessons' : 'lesson'} imported earlier (${subject} of ${group} on ${date} at ${start}${count > 1 ? ' and others' : ''}). Send it again with --missing keep or --missing cancel.`,
      { missingCount: count, missingLessons: listed },
    );
  }
}
