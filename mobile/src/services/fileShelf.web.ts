import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileShelf, LocalFile } from '@/types/device';
import { newId } from './newId';

async function blobOf({ key }: LocalFile): Promise<Blob> {
  const blob = await get<Blob>(key);
  if (!blob) throw new Error('The file is gone.');
  return blob;
}

export const fileShelf: FileShelf = {
  async keep(studentId, { uri, name, mime }) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    const key = `${studentId}/${newId()}`;
    await set(key, new Blob([bytes], { type: mime }));
    return { key, name, mime, sizeBytes: bytes.byteLength };
  },
  uriOf: async (file) => URL.createObjectURL(await blobOf(file)),
  formPartOf: blobOf,
  remove: ({ key }) => del(key),
  async clear(studentId) {
    await delMany((await keys<string>()).filter((key) => key.startsWith(`${studentId}/`)));
  },
};
