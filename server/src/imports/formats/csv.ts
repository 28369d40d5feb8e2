import Papa from 'papaparse';
import { UnreadableFile } from '../problems';
import { decodeText, type Reader } from './format';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARS = 20_000;

export const read: Reader = (bytes, { isHeader }) => {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new UnreadableFile({
      cause: 'the file is neither UTF-8 text nor an XLSX workbook; save it as CSV UTF-8 or XLSX',
    });
  }
  // Papa's own guess is misled by a title line, so take the one that reveals the most headers.
  const opening = text.slice(0, HEADER_SEARCH_CHARS);
  const scores = DELIMITERS.map(
    (delimiter) => Papa.parse<string[]>(opening, { delimiter }).data.flat().filter(isHeader).length,
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const [fault] = errors;
  if (fault) {
    const cause = 'a quotation mark is unclosed or misplaced';
    throw new UnreadableFile({ row: (fault.row ?? 0) + 1, cause });
  }
  return [{ rows: data }];
};
