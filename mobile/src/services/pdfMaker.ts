import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { MakePdf } from '@/types/assignments';
import { A4, pagesAsHtml } from '@/utils/pageLayout';
import { fileShelf } from './fileShelf';

export const makePdf: MakePdf = async (pages) => {
  // The web view that prints cannot read the app's files, so the photos go inside the page.
  const photos = await Promise.all(
    pages.map(async (page) => ({
      ...page,
      base64: await new File(await fileShelf.uriOf(page)).base64(),
    })),
  );
  return (await printToFileAsync({ html: pagesAsHtml(photos), ...A4 })).uri;
};
