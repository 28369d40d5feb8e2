import type { MakePdf } from '@/types/assignments';
import { A4, placeOnPage } from '@/utils/pageLayout';
import { fileShelf } from './fileShelf';

export const makePdf: MakePdf = async (pages) => {
  const { PDFDocument } = await import('pdf-lib');
  const pdf = await PDFDocument.create();
  for (const page of pages) {
    const photo = await pdf.embedJpg(await (await fileShelf.formPartOf(page)).arrayBuffer());
    pdf.addPage([A4.width, A4.height]).drawImage(photo, placeOnPage(page));
  }
  return URL.createObjectURL(new Blob([new Uint8Array(await pdf.save())]));
};
