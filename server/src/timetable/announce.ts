import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Holiday } from '@portal/contract/timetable';
import { attends, subjectsOfGroups, type Enrolment, type Subject } from '../academics';
import { notify, type Notice } from '../notifications';
import { chunks } from '../platform/chunks';
import type { Tx } from '../platform/database/types';
import { groupBy } from '../platform/groupBy';
import type { Portal } from '../platform/portal';
import { changeText, holidayText, summaryText } from './noticeTexts';
import type { StoredLesson } from './tables';

const STUDENTS_PER_TURN = 500;

export interface Change {
  kind: 'added' | 'changed' | 'removed';
  lesson: StoredLesson;
  before?: StoredLesson;
}

interface News {
  changes: readonly Change[];
  students: ReadonlyMap<string, Enrolment[]>;
  holiday?: Holiday['name'];
}

/** Gives each student one notification for the changes that are theirs. */
export async function announce(portal: Portal, tx: Tx, news: News): Promise<void> {
  if (news.changes.length === 0) return;
  const { utcOffset } = portal.clock;
  const today = portal.clock.today();
  const byGroup = groupBy(news.changes, ({ lesson }) => lesson.groupId);
  const subjects = new Map(
    (await subjectsOfGroups(tx, [...byGroup.keys()])).map((subject) => [subject.id, subject]),
  );
  const subjectOf = ({ subjectId }: StoredLesson) => subjects.get(subjectId) as Subject;

  /** A lesson that passes to another subgroup is gone for the one and new to the other. */
  function asSeenBy(enrolments: Enrolment[], change: Change): Change[] {
    const isTheirs = (lesson: StoredLesson) =>
      attends(enrolments, {
        subject: subjectOf(lesson),
        subgroup: lesson.subgroup,
        at: lesson.start,
      });
    const { lesson, before } = change;
    const [was, is] = [isTheirs(before ?? lesson), isTheirs(lesson)];
    if (was === is) return is ? [change] : [];
    return [is ? { kind: 'added', lesson } : { kind: 'removed', lesson: before ?? lesson }];
  }

  function noticeOf([first, ...others]: [Change, ...Change[]]) {
    const starts = [first, ...others].map(({ lesson }) => lesson.start).sort();
    const days = starts.map((start) => portal.clock.dayAt(start));
    const day = days.find((each) => each >= today) ?? today;
    const toDay = `/?day=${day}`;
    if (news.holiday) return { text: holidayText(news.holiday, days), targetRoute: toDay };
    if (others.length > 0) return { text: summaryText(days.length, day), targetRoute: toDay };
    return {
      text: changeText(first, subjectOf(first.lesson).name, utcOffset),
      targetRoute: first.kind === 'removed' ? toDay : `/?lesson=${first.lesson.id}`,
    };
  }

  const written = new Map<string, Pick<Notice, 'text' | 'targetRoute'>>();
  for (const students of chunks([...news.students], STUDENTS_PER_TURN)) {
    const notices = students.flatMap(([studentId, enrolments]) => {
      const [first, ...others] = [...new Set(enrolments.map(({ groupId }) => groupId))]
        .flatMap((groupId) => byGroup.get(groupId) ?? [])
        .flatMap((change) => asSeenBy(enrolments, change))
        .filter((change) => isNews(change));
      if (!first) return [];
      const key = [first, ...others].map(({ kind, lesson }) => kind + lesson.id).join();
      const notice = written.get(key) ?? noticeOf([first, ...others]);
      written.set(key, notice);
      return [{ ...notice, type: 'timetable', studentIds: [studentId] }];
    });
    await notify(portal, tx, notices);
    await nextTurn();
  }
}

/** A corrected type or semester sends nobody to another place. */
function isNews({ lesson, before }: Change): boolean {
  const telling = ['status', 'start', 'end', 'room', 'building', 'teacherName'] as const;
  return !before || telling.some((field) => before[field] !== lesson[field]);
}
