import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist';
// Loaded beside the library, which then needs no worker file served from an address of its own.
import 'pdfjs-dist/build/pdf.worker.min.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import type { PdfPagesProps } from '@/types/study';
import { Loading } from './MaterialFrame';

/** Sharp on a dense screen, and when the browser zooms in. */
const DRAWN_WIDTH = 1600;

async function drawPage(pdf: PDFDocumentProxy, number: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: DRAWN_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height, role: 'img' });
  canvas.style.cssText = 'display: block; width: 100%';
  await page.render({
    canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D,
    viewport,
  }).promise;
  const { items } = await page.getTextContent();
  const words = items.map((item) => ('str' in item ? item.str : '')).join(' ');
  canvas.ariaLabel = words.trim() || String(number);
  return canvas;
}

export default function PdfPages({ link, page, onPage, onError }: PdfPagesProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const holder = useRef<HTMLDivElement>(null);
  const shown = useEffectEvent(onPage);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    const loading = getDocument({ url: link, isEvalSupported: false });
    loading.promise.then(setPdf, () => loading.destroyed || failed());
    return () => void loading.destroy();
  }, [link]);

  useEffect(() => {
    if (!pdf) return undefined;
    let wanted = true;
    const number = Math.min(page, pdf.numPages);
    drawPage(pdf, number).then(
      (canvas) => {
        if (!wanted) return;
        holder.current?.replaceChildren(canvas);
        holder.current?.scrollIntoView();
        shown(number, pdf.numPages);
      },
      () => wanted && failed(),
    );
    return () => void (wanted = false);
  }, [pdf, page]);

  return (
    <ScrollView tabIndex={0} contentContainerClassName="px-4 pb-4">
      {!pdf && <Loading />}
      <div ref={holder} data-testid="pdf-page" />
    </ScrollView>
  );
}
