import { eq, sql } from 'drizzle-orm';
import { ownSubjects } from '../academics';
import { found, PortalError } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { pathsOf } from './path';
import { topicFiles, topics } from './tables';

const FORBIDDEN = 403;

const queriesOf = perPortal(({ db }) => ({
  topic: db
    .select({ subjectId: topics.subjectId })
    .from(topics)
    .where(eq(topics.id, sql.placeholder('id')))
    .prepare('topic_subject'),
  topicsWithFile: db
    .select({ id: topics.id, subjectId: topics.subjectId })
    .from(topicFiles)
    .innerJoin(topics, eq(topics.id, topicFiles.topicId))
    .where(eq(topicFiles.url, sql.placeholder('url')))
    .prepare('topics_with_file'),
}));

/** The subject with the student's path through it, or a 404 unless it is the student's. */
export async function ownPath(portal: Portal, studentId: string, subjectId: string) {
  const own = await ownSubjects(portal, studentId);
  const subject = found(
    own.filter(({ id }) => id === subjectId),
    'subject',
  );
  const paths = await pathsOf(portal, studentId, [subjectId]);
  return { subject, path: paths.get(subjectId) ?? [] };
}

/** The gate before a topic's materials and test. */
export async function requireOpenTopic(portal: Portal, studentId: string, topicId: string) {
  const { subjectId } = found(await queriesOf(portal).topic.execute({ id: topicId }), 'topic');
  const { subject, path } = await ownPath(portal, studentId, subjectId);
  const topic = found(
    path.filter(({ id }) => id === topicId),
    'topic',
  );
  if (topic.state === 'locked') {
    throw new PortalError(FORBIDDEN, 'topic_locked', 'Finish the topic before this one first.');
  }
  return { ...topic, subjectName: subject.name };
}

export async function isInOpenTopic(portal: Portal, studentId: string, url: string) {
  const users = await queriesOf(portal).topicsWithFile.execute({ url });
  if (users.length === 0) return false;
  const subjectIds = (await ownSubjects(portal, studentId))
    .map(({ id }) => id)
    .filter((id) => users.some(({ subjectId }) => subjectId === id));
  return [...(await pathsOf(portal, studentId, subjectIds)).values()]
    .flat()
    .some((topic) => topic.state !== 'locked' && users.some(({ id }) => id === topic.id));
}
