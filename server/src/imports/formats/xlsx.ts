import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { UnreadableFile } from '../problems';
import type { Cell, Reader } from './format';

const MAX_UNPACKED_MB = 300;
const PIECE_BYTES = 16 * 1024;

/** Counts what really comes out, since a zip's own account of its sizes can lie. */
function refuseIfItUnpacksHuge(bytes: Uint8Array): void {
  let unpacked = 0;
  const zip = new Unzip((entry) => {
    entry.ondata = (_error, data) => (unpacked += data?.length ?? 0);
    entry.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    zip.push(bytes.subarray(at, at + PIECE_BYTES));
    if (unpacked > MAX_UNPACKED_MB * 1024 * 1024) {
      throw new UnreadableFile({ cause: `the workbook unpacks to over ${MAX_UNPACKED_MB} MB` });
    }
  }
}

export const read: Reader = async (bytes) => {
  try {
    refuseIfItUnpacksHuge(bytes);
    const sheets = await readXlsxFile(Buffer.from(bytes), { trim: false });
    return sheets.map(({ data }) => ({ rows: data as Cell[][] }));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile({ cause: 'the file is not a readable XLSX workbook' });
  }
};
