import { inflateRawSync } from 'node:zlib';
import { Unzip, UnzipPassThrough } from 'fflate';
import { UnreadableFile } from '../problems';

const MAX_UNPACKED_MB = 300;
const MAX_CELLS = 25_000_000;
const DEFLATE = 8;
const PIECE_BYTES = 64 * 1024;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]{1,3})(\d+)["'][^<>/]*>/g;

/** Leaves the inflating to zlib, which is quicker and can stop at a size. */
class StillDeflated extends UnzipPassThrough {
  static override compression = DEFLATE;
}

function packedEntries(bytes: Uint8Array) {
  const entries: { deflated: boolean; pieces: Uint8Array[] }[] = [];
  const zip = new Unzip((entry) => {
    const pieces: Uint8Array[] = [];
    entries.push({ deflated: entry.compression === DEFLATE, pieces });
    entry.ondata = (error, data) => {
      if (error) throw error;
      pieces.push(data);
    };
    entry.start();
  });
  zip.register(StillDeflated);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    zip.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
  }
  return entries;
}

/** The reader fills in every blank up to the farthest value, which one stray cell can make huge. */
function extentOf(xml: string) {
  let column = '';
  let row = 0;
  for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL)) {
    if ((letters.length - column.length || Number(letters > column)) > 0) column = letters;
    row = Math.max(row, Number(digits));
  }
  const width = [...column].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { column, row, cells: width * row };
}

/** Counts what really comes out, since a zip's own account of its sizes can lie. */
export function refuseIfHuge(bytes: Uint8Array): void {
  let room = MAX_UNPACKED_MB * 1024 * 1024;
  let cells = 0;
  for (const { deflated, pieces } of packedEntries(bytes)) {
    let content = Buffer.concat(pieces);
    try {
      if (deflated && content.length > 0) {
        content = inflateRawSync(content, { maxOutputLength: Math.max(1, room) });
      }
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      throw new UnreadableFile({ cause: `the workbook unpacks to over ${MAX_UNPACKED_MB} MB` });
    }
    room -= content.length;
    const { column, row, ...extent } = extentOf(content.toString('latin1'));
    if ((cells += extent.cells) > MAX_CELLS) {
      const cause = `a sheet's values reach column ${column} and row ${row}; clear the stray cells or split the file`;
      throw new UnreadableFile({ cause });
    }
  }
}
