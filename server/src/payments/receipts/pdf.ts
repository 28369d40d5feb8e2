import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import type { Receipt } from './content';

const MARGIN = 56;
const LABEL_WIDTH = 130;
const LINE_GAP = 9;
const COLOR = { text: '#24161A', muted: '#6B585D', brand: '#912338', line: '#E8DDE0' };

// The fonts built into PDF have neither Cyrillic nor the Uzbek ʻ.
function onest(weight: string) {
  const file = `@expo-google-fonts/onest/${weight}/Onest_${weight}.ttf`;
  // Parsing is most of a receipt's cost. PDFKit takes a parsed font, though its types say bytes.
  return parseFont(readFileSync(createRequire(import.meta.url).resolve(file))) as unknown as Buffer;
}
const REGULAR = onest('400Regular');
const BOLD = onest('700Bold');

export function drawReceipt(receipt: Receipt): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: receipt.locale,
    info: { Title: receipt.title, CreationDate: new Date(receipt.paidAt) },
  });
  pdf.registerFont('regular', REGULAR).registerFont('bold', BOLD);
  const right = pdf.page.width - MARGIN;

  pdf.font('bold').fontSize(16).fillColor(COLOR.text).text(receipt.title).moveDown(0.5);
  pdf.fontSize(28).fillColor(COLOR.brand).text(receipt.amount).moveDown(0.5);
  pdf.font('regular').fontSize(11);
  for (const [label, value] of receipt.lines) {
    pdf.moveTo(MARGIN, pdf.y).lineTo(right, pdf.y).stroke(COLOR.line);
    const top = pdf.y + LINE_GAP;
    pdf.fillColor(COLOR.muted).text(label, MARGIN, top, { width: LABEL_WIDTH });
    pdf.fillColor(COLOR.text).text(value, MARGIN + LABEL_WIDTH, top);
    pdf.y += LINE_GAP;
  }
  pdf.moveDown().fillColor(COLOR.muted).text(receipt.footer, MARGIN).end();
  return buffer(pdf);
}
