import type { ImportProblem } from '@portal/contract/imports';
import type { Day } from '@portal/contract/time';
import { ensureSubjects, subjectsOfGroups, subjectSpeller, type Subject } from '../../academics';
import type { ImportJob } from '../../imports';
import type { Tx } from '../../platform/database/types';
import { groupBy } from '../../platform/groupBy';
import type { Changes } from '../changes';
import { newLesson, revise, sameValues, statusOn } from '../revisions';
import type { StoredLesson } from '../tables';
import { refuseRenumbering, spareThePast } from './history';
import { listLessons, valuesOf, type Listed } from './listed';
import { lastImported, matchLessons } from './match';
import type { MissingLessons } from './missing';
import type { GroupPlan, Span } from './plan';
import { lessonsInReach, noveltyFinder } from './stored';

/** What the batches of one import share. */
export interface Run {
  tx: Tx;
  job: ImportJob;
  span: Span;
  sourceKind: string;
  changes: Changes;
  missing: MissingLessons;
  counts: { created: number; updated: number; unchanged: number };
  newSubjects: Subject[];
  skippedRows: ImportProblem[];
  isHoliday(instant: string): boolean;
  semesterOf(groupId: string, day: Day): number;
}

interface Pairing {
  listed: Listed;
  stored: StoredLesson | undefined;
  taught: { groupId: string; name: string; semester: number };
  semesterInferred: boolean;
}

async function pairWithStored(run: Run, plans: readonly GroupPlan[]): Promise<Pairing[]> {
  const { tx } = run;
  const now = run.job.portal.clock.iso();
  const groupIds = plans.map(({ id }) => id);
  const spell = await subjectSpeller(tx, groupIds);
  const lists = plans.map((plan) => ({
    plan,
    listed: listLessons(plan, (name) => spell(plan.id, name).key, run.skippedRows),
  }));
  const sourceIds = lists.flatMap(({ listed }) => listed.flatMap(({ sourceId }) => sourceId ?? []));
  const inReach = await lessonsInReach(tx, groupIds, run.span, sourceIds);
  const storedByGroup = groupBy(inReach, ({ groupId }) => groupId);
  const subjects = new Map((await subjectsOfGroups(tx, groupIds)).map((each) => [each.id, each]));
  const subjectOf = ({ subjectId }: StoredLesson) => subjects.get(subjectId) as Subject;

  return lists.flatMap(({ plan, listed: ofGroup }) => {
    const matching = matchLessons(
      ofGroup,
      storedByGroup.get(plan.id) ?? [],
      (lesson) => subjectOf(lesson).key,
      run.sourceKind,
    );
    if (run.sourceKind === 'csv') refuseRenumbering(matching, now);
    const {
      listed: compared,
      matches,
      unclaimed,
      spared,
    } = run.job.options.from
      ? { ...matching, spared: 0 }
      : spareThePast(matching, now, run.skippedRows);
    run.counts.unchanged += spared;
    unclaimed.forEach((lesson) => run.missing.note(lesson, plan.name, subjectOf(lesson).name));
    return compared.map((listed) => {
      const stored = matches.get(listed);
      const stated = listed.row.semester ?? listed.weekly?.semester;
      // A row that names no semester does not take a lesson out of the one that it has.
      const kept = stored && subjectOf(stored).key === listed.subjectKey ? stored : undefined;
      const semester =
        stated ?? (kept ? subjectOf(kept).semester : run.semesterOf(plan.id, listed.day));
      const taught = { groupId: plan.id, name: listed.row.subject, semester };
      return {
        listed,
        stored,
        taught,
        semesterInferred: !stated && (kept?.semesterInferred ?? true),
      };
    });
  });
}

/** An unchanged row leaves the office's edits standing; a changed one replaces all that it has. */
function update(
  run: Run,
  { listed, semesterInferred }: Pairing,
  stored: StoredLesson,
  subjectId: string,
) {
  const source = valuesOf(listed, lastImported(stored));
  const wanted = {
    subjectId,
    subgroup: listed.subgroup === undefined ? stored.subgroup : listed.subgroup,
    sourceId: listed.sourceId ?? stored.sourceId,
    sourceKind: listed.sourceId ? run.sourceKind : stored.sourceKind,
    semesterInferred,
  };
  const isSameRow = stored.source !== null && sameValues(source, stored.source);
  const fields = Object.keys(wanted) as (keyof typeof wanted)[];
  if (isSameRow && fields.every((field) => wanted[field] === stored[field])) return false;
  if (!isSameRow) {
    const status = statusOn(run.isHoliday(source.start), source.status);
    Object.assign(wanted, valuesOf(listed, stored), status, { source });
  }
  return run.changes.update(stored, revise(stored, wanted));
}

/** Compares some groups' rows with their stored lessons, and notes the changes. */
export async function compareBatch(run: Run, plans: readonly GroupPlan[]): Promise<void> {
  const { tx, counts } = run;
  const pairings = await pairWithStored(run, plans);
  const { subjectFor, created } = await ensureSubjects(
    tx,
    pairings.map(({ taught }) => taught),
  );
  run.newSubjects.push(...created);
  const growing = new Set(pairings.flatMap(({ stored, taught }) => (stored ? [] : taught.groupId)));
  const noveltyOf = await noveltyFinder(tx, [...growing], run.job.portal.clock.utcOffset);

  for (const pairing of pairings) {
    const { listed, stored, taught, semesterInferred } = pairing;
    const subjectId = subjectFor(taught).id;
    if (stored) {
      counts[update(run, pairing, stored, subjectId) ? 'updated' : 'unchanged']++;
      continue;
    }
    const source = valuesOf(listed);
    const novelty = noveltyOf(taught, listed.day);
    const status = statusOn(run.isHoliday(source.start), source.status);
    const lesson = newLesson({
      groupId: taught.groupId,
      subjectId,
      subgroup: listed.subgroup ?? null,
      sourceId: listed.sourceId,
      sourceKind: listed.sourceId && run.sourceKind,
      source,
      semesterInferred,
      change: novelty === 'added' && status.status === 'scheduled' ? 'added' : null,
      ...source,
      ...status,
    });
    run.changes.create(lesson, { quietly: novelty === 'first' });
    counts.created++;
  }
}
