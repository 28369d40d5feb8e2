import readXlsxFile from 'read-excel-file/node';
import { UnreadableFile } from '../problems';
import type { Cell, Reader } from './format';
import { refuseIfHuge } from './xlsxLimits';

export const read: Reader = async (bytes) => {
  try {
    refuseIfHuge(bytes);
    const sheets = await readXlsxFile(Buffer.from(bytes), { trim: false });
    return sheets.map(({ data }) => ({ rows: data as Cell[][] }));
  } catch (error) {
    if (error instanceof UnreadableFile) throw error;
    throw new UnreadableFile({ cause: 'the file is not a readable XLSX workbook' });
  }
};
