import { createStore, get, set } from 'idb-keyval';
import type { LoadLectureImage } from '@/types/study';
import { Failure } from '@/utils/failure';
import { linkToFile } from './uploads';

const shelf = createStore('lecture-images', 'images');
const objectUrls = new Map<string, string>();

async function download(url: string): Promise<Blob> {
  const response = await fetch(await linkToFile(url));
  if (!response.ok) throw new Failure('not_found', response.status);
  const image = await response.blob();
  // With no room to keep it, it can still be shown.
  await set(url, image, shelf).catch(() => {});
  return image;
}

export const loadLectureImage: LoadLectureImage = async (url) => {
  const uri =
    objectUrls.get(url) ??
    URL.createObjectURL((await get<Blob>(url, shelf)) ?? (await download(url)));
  objectUrls.set(url, uri);
  return { uri };
};
