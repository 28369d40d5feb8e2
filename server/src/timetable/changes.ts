import { getTableColumns } from 'drizzle-orm';
import { DAY, toIso } from '@portal/contract/time';
import { UPCOMING_DAYS, type Holiday } from '@portal/contract/timetable';
import { enrolmentsAroundGroups } from '../academics';
import { tellStudents } from '../live';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { defineEvent } from '../platform/events';
import type { Portal } from '../platform/portal';
import { announce, type Change } from './announce';
import { looksTheSame } from './revisions';
import { lessons, type StoredLesson } from './tables';
import { LESSONS_CHANGED } from './timetableCache';

/** A handler that throws keeps the lessons from being deleted. */
export const lessonsDeleting = defineEvent<{ lessonIds: string[] }>('lessons deleting');

const EVERY_FIELD = Object.keys(getTableColumns(lessons)) as (keyof StoredLesson)[];

/**
 * Every write to the timetable goes through one of these: `write` stores what has been noted, and
 * `publish` also refreshes the caches, tells open apps and makes one notification per student.
 */
export class Changes {
  private created: StoredLesson[] = [];
  private updated: StoredLesson[] = [];
  private deleted: string[] = [];
  private readonly groupIds = new Set<string>();
  private readonly news: Change[] = [];
  private readonly now: string;
  private readonly horizon: string;

  constructor(
    private readonly portal: Portal,
    private readonly tx: Tx,
  ) {
    this.now = portal.clock.iso();
    this.horizon = toIso(portal.clock.now() + UPCOMING_DAYS * DAY);
  }

  create(lesson: StoredLesson, { quietly = false } = {}): void {
    this.created.push(lesson);
    this.note({ lesson, kind: 'added' }, quietly);
  }

  /** Returns whether students will see a difference. */
  update(before: StoredLesson, lesson: StoredLesson, { quietly = false } = {}): boolean {
    this.updated.push(lesson);
    if (looksTheSame(before, lesson)) return false;
    this.note({ lesson, before, kind: 'changed' }, quietly);
    return true;
  }

  delete(lesson: StoredLesson): void {
    this.deleted.push(lesson.id);
    this.note({ lesson, kind: 'removed' }, false);
  }

  /** Forgets the writes that are waiting. */
  discard(): void {
    [this.created, this.updated, this.deleted] = [[], [], []];
  }

  async write(): Promise<void> {
    const { portal, tx, created, updated, deleted } = this;
    this.discard();
    await writeRows(tx, lessons, created);
    await writeRows(tx, lessons, updated, {
      onConflict: { key: ['id'], update: EVERY_FIELD.filter((field) => field !== 'id') },
    });
    if (deleted.length === 0) return;
    await portal.events.emit(tx, lessonsDeleting, { lessonIds: deleted });
    await tx.delete(lessons).where(isAnyOf(lessons.id, deleted));
  }

  /** `holiday` names the cause, when a new holiday is what cancels the lessons. */
  async publish(holiday?: Holiday['name']): Promise<void> {
    const { portal, tx } = this;
    await this.write();
    const groupIds = [...this.groupIds];
    if (groupIds.length === 0) return;
    // Before the apps are told, so that what they then read is new.
    await portal.signals.send(tx, LESSONS_CHANGED, groupIds);
    const students = await enrolmentsAroundGroups(tx, groupIds);
    await tellStudents(portal, tx, [...students.keys()], 'timetable', 'attendance');
    await announce(portal, tx, { changes: this.news, students, holiday });
  }

  private note(change: Change, quietly: boolean): void {
    this.groupIds.add(change.lesson.groupId);
    const isAhead = (lesson?: StoredLesson) =>
      lesson?.status === 'scheduled' && lesson.end > this.now && lesson.start <= this.horizon;
    if (!quietly && (isAhead(change.lesson) || isAhead(change.before))) this.news.push(change);
  }
}
