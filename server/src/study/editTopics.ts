import { eq, sql } from 'drizzle-orm';
import { studentsOfSubject, subjectById, type Subject } from '../academics';
import { tellStudents } from '../live';
import { newId } from '../platform/database/columns';
import { takeTurn, writeRows } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { found, invalid } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { questionsOfSet, saveQuestionSet } from '../quizzes';
import { releaseTopicFiles, replaceMaterials } from './editMaterials';
import { MAX_TOPICS, type TopicChange } from './schemas';
import { materials, topics, topicTests } from './tables';

type StoredTopic = typeof topics.$inferSelect;

export const topicsOfSubject = (db: Db, subjectId: string): Promise<StoredTopic[]> =>
  db.select().from(topics).where(eq(topics.subjectId, subjectId)).orderBy(topics.order, topics.id);

export const topicById = async (db: Db, id: string): Promise<StoredTopic> =>
  found(await db.select().from(topics).where(eq(topics.id, id)), 'topic');

/** Everything in a topic, right answers included. */
export async function wholeTopic(db: Db, id: string) {
  const [test] = await db.select().from(topicTests).where(eq(topicTests.topicId, id));
  return {
    ...(await topicById(db, id)),
    materials: await db
      .select()
      .from(materials)
      .where(eq(materials.topicId, id))
      .orderBy(materials.order),
    test: test ? { ...test, questions: await questionsOfSet(db, test.questionSetId) } : null,
  };
}

/** Lets `edit` rearrange a subject's topics, then numbers them from 1 and tells the students. */
async function editPath(
  portal: Portal,
  tx: Tx,
  subjectId: string,
  edit: (path: StoredTopic[]) => StoredTopic[],
) {
  await takeTurn(tx, `topics ${subjectId}`);
  const path = edit(await topicsOfSubject(tx, subjectId));
  if (path.length > MAX_TOPICS) throw invalid(`A subject has at most ${MAX_TOPICS} topics.`);
  await writeRows(
    tx,
    topics,
    path.map((topic, index) => ({ ...topic, order: index + 1 })),
    { onConflict: { key: ['id'], update: ['order', 'title'] } },
  );
  const studentIds = await studentsOfSubject(tx, subjectId, portal.clock.iso());
  await tellStudents(portal, tx, studentIds, 'study');
}

async function replaceTest(tx: Tx, topicId: string, test: TopicChange['test']) {
  await tx.delete(topicTests).where(eq(topicTests.topicId, topicId));
  if (!test) return;
  const { questions, ...rules } = test;
  const questionSetId = await saveQuestionSet(tx, questions);
  await tx
    .insert(topicTests)
    .values({ ...rules, topicId, questionSetId, questionCount: questions.length });
}

async function storeContent(tx: Tx, id: string, change: TopicChange) {
  if (change.materials) await replaceMaterials(tx, id, change.materials);
  if (change.test !== undefined) await replaceTest(tx, id, change.test);
  const topic = await wholeTopic(tx, id);
  // An empty topic would count as done for everyone.
  if (!topic.test && topic.materials.length === 0) {
    throw invalid('A topic needs a material or a test.');
  }
  return topic;
}

export async function addTopic(
  portal: Portal,
  tx: Tx,
  subjectId: string,
  given: TopicChange & { title: string },
) {
  await subjectById(tx, subjectId);
  const topic = { id: newId(), subjectId, title: given.title, order: 0 };
  await editPath(portal, tx, subjectId, (path) =>
    path.toSpliced((given.order ?? Infinity) - 1, 0, topic),
  );
  return storeContent(tx, topic.id, given);
}

export async function changeTopic(portal: Portal, tx: Tx, id: string, change: TopicChange) {
  await editPath(portal, tx, (await topicById(tx, id)).subjectId, (path) => {
    const index = path.findIndex((topic) => topic.id === id);
    const topic = found(index < 0 ? [] : path.splice(index, 1), 'topic');
    const place = change.order ? change.order - 1 : index;
    return path.toSpliced(place, 0, { ...topic, title: change.title ?? topic.title });
  });
  return storeContent(tx, id, change);
}

export async function removeTopic(portal: Portal, tx: Tx, id: string): Promise<void> {
  const { subjectId } = await topicById(tx, id);
  await editPath(portal, tx, subjectId, (path) => path.filter((topic) => topic.id !== id));
  await releaseTopicFiles(tx, id);
  await tx.delete(topics).where(eq(topics.id, id));
}

/** When two subjects become one, the path of the one that goes follows the other's. */
export async function joinPaths(tx: Tx, { from, into }: Record<'from' | 'into', Subject>) {
  const last = (await topicsOfSubject(tx, into.id)).at(-1)?.order ?? 0;
  await tx
    .update(topics)
    .set({ order: sql`${topics.order} + ${last}` })
    .where(eq(topics.subjectId, from.id));
}
