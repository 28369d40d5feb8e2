import { eq } from 'drizzle-orm';
import { newId } from '../platform/database/columns';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Tx } from '../platform/database/types';
import { invalid } from '../platform/errors';
import { AUDIO_TYPES, keepFiles, releaseFiles, VIDEO_TYPES } from '../uploads';
import type { MaterialInput } from './schemas';
import { materials, topicFiles } from './tables';

/** As the target of a Markdown image, link or link definition. */
const STORED_FILE = /(?<=\]\(\s{0,9}<?|\]:\s{0,9}<?)\/uploads\/\w+/g;

const FILE_TYPES: Partial<Record<MaterialInput['kind'], readonly string[]>> = {
  pdf: ['application/pdf'],
  video: VIDEO_TYPES,
  // Sound alone in an MP4 or WebM container, as many recorders write it, is typed as video.
  audio: [...AUDIO_TYPES, ...VIDEO_TYPES],
};

const holderOf = (topicId: string) => `topic ${topicId}`;

export async function releaseTopicFiles(tx: Tx, topicId: string): Promise<void> {
  const held = await tx.delete(topicFiles).where(eq(topicFiles.topicId, topicId)).returning();
  await releaseFiles(
    tx,
    held.map(({ url }) => url),
    holderOf(topicId),
  );
}

/** Claims the stored files that a material uses, and returns their addresses. */
async function claimFiles(tx: Tx, topicId: string, material: MaterialInput): Promise<string[]> {
  if (material.kind === 'youtube') return [];
  const urls = material.kind === 'lecture' ? material.body.match(STORED_FILE) : [material.url];
  const files = await keepFiles(tx, null, urls ?? [], holderOf(topicId));
  const misfit = files.find(({ mime }) => FILE_TYPES[material.kind]?.includes(mime) === false);
  if (misfit) {
    throw invalid(
      `"${material.title}" is of the kind ${material.kind}, but its file is ${misfit.mime}.`,
    );
  }
  return files.map(({ url }) => url);
}

/** Replaces a topic's materials. One with a stored one's id, or kind and title, keeps its progress. */
export async function replaceMaterials(tx: Tx, topicId: string, given: readonly MaterialInput[]) {
  const { id, kind, title } = materials;
  const stored = await tx
    .select({ id, kind, title })
    .from(materials)
    .where(eq(materials.topicId, topicId))
    .orderBy(materials.order);
  const unclaimed = new Map(stored.map((material) => [material.id, material]));
  for (const material of given) {
    if (material.id && !unclaimed.delete(material.id)) {
      throw invalid(`"${material.title}" has an id that is repeated, or is not of this topic.`);
    }
  }

  await releaseTopicFiles(tx, topicId);
  const rows = [];
  const urls = new Set<string>();
  for (const [order, material] of given.entries()) {
    const namesake = [...unclaimed.values()].find(
      (each) => each.kind === material.kind && each.title === material.title,
    );
    const materialId = material.id ?? namesake?.id ?? newId();
    unclaimed.delete(materialId);
    const files = await claimFiles(tx, topicId, material);
    files.forEach((url) => urls.add(url));
    const address = FILE_TYPES[material.kind] && { url: files[0] as string };
    const blank = { url: '', body: '', durationSec: null };
    rows.push({ ...blank, ...material, ...address, id: materialId, topicId, order });
  }

  await tx.delete(materials).where(isAnyOf(materials.id, [...unclaimed.keys()]));
  await writeRows(tx, materials, rows, {
    onConflict: { key: ['id'], update: ['order', 'kind', 'title', 'url', 'body', 'durationSec'] },
  });
  await writeRows(
    tx,
    topicFiles,
    [...urls].map((url) => ({ topicId, url })),
  );
}
