import { ImageManipulator } from 'expo-image-manipulator';
import { MAX_FILE_BYTES } from '@portal/contract/uploads';
import type { PagePhoto } from '@/types/assignments';
import { fileShelf } from './fileShelf';
import { shrinkPhoto } from './photoPicker';

export const MAX_PAGES = 20;
/** One page's share is left over for the PDF's own structure. */
const MAX_PAGE_BYTES = MAX_FILE_BYTES / (MAX_PAGES + 1);
const SHRINK_STEP = 0.85;

/** Stores a photo as a page, small enough that a full set of them makes a PDF within the limit. */
export async function keepPage(
  studentId: string,
  photoUri: string,
  side?: number,
): Promise<PagePhoto> {
  const { uri, width, height } = await shrinkPhoto(photoUri, { side });
  const file = await fileShelf.keep(studentId, { uri, name: 'page.jpg', mime: 'image/jpeg' });
  if (file.sizeBytes <= MAX_PAGE_BYTES) return { ...file, width, height };
  await fileShelf.remove(file);
  return keepPage(studentId, photoUri, Math.max(width, height) * SHRINK_STEP);
}

/** A copy, a quarter turn clockwise. A phone held flat over a page cannot tell which way is up. */
export async function turnPage(studentId: string, page: PagePhoto): Promise<PagePhoto> {
  const turned = await ImageManipulator.manipulate(await fileShelf.uriOf(page))
    .rotate(90)
    .renderAsync();
  return keepPage(studentId, (await turned.saveAsync()).uri);
}
