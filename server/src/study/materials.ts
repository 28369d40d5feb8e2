import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { NO_PROGRESS, type Material, type OpenMaterial } from '@portal/contract/study';
import { tellStudents } from '../live';
import { found } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { requireOpenTopic } from './access';
import { materialProgress, materials } from './tables';

type NewProgress = Omit<typeof materialProgress.$inferInsert, 'studentId' | 'materialId'>;

const queriesOf = perPortal(({ db }) => {
  const { body, ...summary } = getTableColumns(materials);
  const studentsProgress = and(
    eq(materialProgress.studentId, sql.placeholder('studentId')),
    eq(materialProgress.materialId, materials.id),
  );
  const summaries = () =>
    db
      .select({ ...summary, progress: materialProgress })
      .from(materials)
      .leftJoin(materialProgress, studentsProgress);
  const isTheOne = eq(materials.id, sql.placeholder('id'));
  return {
    ofTopic: summaries()
      .where(eq(materials.topicId, sql.placeholder('topicId')))
      .orderBy(materials.order)
      .prepare('materials_of_topic'),
    one: summaries().where(isTheOne).prepare('material'),
    body: db.select({ body }).from(materials).where(isTheOne).prepare('material_body'),
  };
});

type Row = Omit<Material, keyof typeof NO_PROGRESS> & { progress: NewProgress | null };
const asMaterial = ({ progress, ...material }: Row): Material => ({
  ...material,
  ...(progress ?? NO_PROGRESS),
});

export const materialsOfTopic = async (portal: Portal, studentId: string, topicId: string) =>
  (await queriesOf(portal).ofTopic.execute({ studentId, topicId })).map(asMaterial);

async function allowedMaterial(portal: Portal, studentId: string, id: string): Promise<Material> {
  const material = found(await queriesOf(portal).one.execute({ studentId, id }), 'material');
  await requireOpenTopic(portal, studentId, material.topicId);
  return asMaterial(material);
}

export async function openMaterial(
  portal: Portal,
  studentId: string,
  id: string,
): Promise<OpenMaterial> {
  const material = await allowedMaterial(portal, studentId, id);
  if (material.kind !== 'lecture') return { ...material, body: '' };
  return { ...material, ...found(await queriesOf(portal).body.execute({ id }), 'material') };
}

const newer = (column: PgColumn, given: unknown) =>
  sql`case when excluded.saved_at >= ${materialProgress.savedAt} then ${given} else ${column} end`;

/** The place saved last stands, whichever device reports last. A finish is never taken back. */
export async function saveProgress(
  portal: Portal,
  studentId: string,
  materialId: string,
  given: Partial<NewProgress>,
): Promise<Material> {
  const material = await allowedMaterial(portal, studentId, materialId);
  const now = portal.clock.iso();
  const savedAt = given.savedAt && given.savedAt < now ? given.savedAt : now;
  const values = { ...material, ...given, studentId, materialId, savedAt };
  return portal.transaction(async (tx) => {
    const [stored] = await tx
      .insert(materialProgress)
      .values(values)
      .onConflictDoUpdate({
        target: [materialProgress.studentId, materialProgress.materialId],
        set: {
          positionSec: newer(materialProgress.positionSec, values.positionSec),
          pagePos: newer(materialProgress.pagePos, values.pagePos),
          percent: newer(materialProgress.percent, values.percent),
          savedAt: newer(materialProgress.savedAt, savedAt),
          finished: sql`${materialProgress.finished} or excluded.finished`,
        },
      })
      .returning();
    if (values.finished && !material.finished) await tellStudents(portal, tx, [studentId], 'study');
    return { ...material, ...stored };
  });
}
