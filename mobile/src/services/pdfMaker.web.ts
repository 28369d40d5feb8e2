import type { MakePdf } from '@/types/assignments';
import { A4, placeOnPage } from '@/utils/pageLayout';
import { fileShelf } from './fileShelf';

export const makePdf: MakePdf = async (pages) => {
  // The self-contained build: under Metro the package's entry fails to load its tslib.
  const { PDFDocument } = await import('pdf-lib/dist/pdf-lib.esm.min.js');
  const pdf = await PDFDocument.create();
  for (const page of pages) {
    const photo = await pdf.embedJpg(await (await fileShelf.formPartOf(page)).arrayBuffer());
    pdf.addPage([A4.width, A4.height]).drawImage(photo, placeOnPage(page));
  }
  return URL.createObjectURL(new Blob([new Uint8Array(await pdf.save())]));
};
