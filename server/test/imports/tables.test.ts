import { constants, deflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { COLUMN } from '../../src/imports/columns';
import { nameKey } from '../../src/imports/names';
import { firstProblem, read } from './reading';

const DEFLATE = 8;
const METHOD_OFFSET = 8;
const HEADER = 'date,start,end,subject,room';
const LESSON = { date: '2027-02-09', start: '08:30', end: '09:50', subject: 'Fizika', room: '408' };
const withDate = (...dates) =>
  [HEADER, ...dates.map((date) => `"${date}",08:30,09:50,Fizika,408`)].join('\n');
const withStart = (start) => `${HEADER}\n2027-02-09,"${start}",09:50,Fizika,408`;

const workbook = (...sheets) =>
  writeXlsxFile(sheets.map((data, index) => ({ data, sheet: `Sheet ${index + 1}` }))).toBuffer();
const formatted = (value, format) => ({ value, format });

async function expectTheLesson(content) {
  const { rows, problems } = await read(content);
  expect(problems).toEqual([]);
  expect(rows).toMatchObject([LESSON]);
}

describe('a file as an office saves it reads like a clean one', () => {
  const CELLS = '2027-02-09,08:30,09:50,Fizika,408';
  test.each(
    Object.entries({
      semicolons: `${HEADER}\n${CELLS}`.replaceAll(',', ';'),
      tabs: `${HEADER}\n${CELLS}`.replaceAll(',', '\t'),
      'a BOM and CRLF': `\uFEFF${HEADER}\r\n${CELLS}\r\n`,
      'a title with commas over semicolons': `Jadval, 2027, fevral\n\n${`${HEADER}\n${CELLS}`.replaceAll(',', ';')}`,
      'empty rows': `,,,,\n${HEADER}\n\n , ,,,\n${CELLS}\n,,,,\n\n`,
      'a header repeated on each page': `${HEADER}\n${CELLS}\n${HEADER}`,
      'Uzbek headers': `Sana,Boshlanish vaqti,Tugash vaqti,FAN NOMI,Xona\n${CELLS}`,
      'Russian headers': ` Дата ,Время начала,Окончание,Дисциплина,Ауд.\n${CELLS}`,
      'stray spaces': `${HEADER}\n 2027-02-09 , 8:30,09:50 ,\u00A0Fizika\u200B, 408`,
    }),
  )('%s', (_, content) => expectTheLesson(content));

  test.each([
    ...['09.02.2027', '9.2.27', '2027/02/09', '20270209', '46427', '2027-02-09 00:00:00'],
    ...['9 fevral 2027', '9 февраля 2027 г.', '2027-yil 9-fevral', 'Feb 9, 2027'],
  ])('the date %s', (date) => expectTheLesson(withDate(date)));

  test.each(['8:30', '8.30', '8-30', '08:30:00', '8:30 AM', '0,354166667'])('the time %s', (time) =>
    expectTheLesson(withStart(time)),
  );

  test('slashes follow the order that the column proves', async () => {
    const dates = async (...cells) => (await read(withDate(...cells))).rows.map(({ date }) => date);
    expect(await dates('09/02/2027', '16/02/2027')).toEqual(['2027-02-09', '2027-02-16']);
    expect(await dates('2/9/2027', '2/16/2027')).toEqual(['2027-02-09', '2027-02-16']);
  });

  test("Excel's own dates, times and numbers, under a title", () =>
    workbook([
      ['Dars jadvali'],
      [],
      HEADER.split(','),
      [
        formatted(new Date('2027-02-09'), 'dd.mm.yyyy'),
        8.3,
        formatted(590 / 1440, 'hh:mm'),
        'Fizika',
        408,
      ],
    ]).then(expectTheLesson));

  test('every sheet with the columns is read, and the others are listed', async () => {
    const sheet = [HEADER.split(','), Object.values(LESSON)];
    const { rows, skipped } = await read(await workbook([['Izoh']], sheet, sheet));
    expect(rows).toMatchObject([LESSON, LESSON]);
    expect(skipped).toEqual([{ cause: "sheet 1 lacks this table's columns" }]);
  });

  test.each(['250001', '250001.0', '250 001', '250,001', '250,001.00', '250\u00A0001,00'])(
    'the student number %s',
    async (number) => {
      const { rows } = await read(`login\n"${number}"`, {
        columns: { studentNo: COLUMN.studentNo },
      });
      expect(rows).toEqual([{ row: 2, studentNo: '250001' }]);
    },
  );

  test('every apostrophe names the same thing', () => {
    const keys = [..."ʻʼ‘’'`"].map((mark) => nameKey(`O${mark}zbek tili`));
    expect(new Set(keys)).toEqual(new Set(["o'zbek tili"]));
  });

  test('a column that is not understood is listed', async () => {
    const { ignoredColumns } = await read(`${HEADER},Xnoa\n${CELLS},1`);
    expect(ignoredColumns).toEqual(['Xnoa']);
  });
});

describe('a file that cannot be read for certain is refused with its cause', () => {
  test.each([
    [withDate('09/02/2027'), 'date', /ambiguous/],
    [withDate('09/02/2027', '16/02/2027', '02/17/2027'), 'date', /ambiguous/],
    [withDate('30.02.2027'), 'date', /not a day of the calendar/],
    [withDate(''), 'date', /empty/],
    [withStart('25:00'), 'start', /not a time/],
    [`${HEADER}\n2027-02-09,8:30,9:50,\u200B,1`, 'subject', /is empty/],
    [`${HEADER}\n2027-02-09,8:30,9:50,${'x'.repeat(501)},1`, 'subject', /over 500 characters/],
    [`${HEADER}\n2027-02-09,8:30,9:50,Fizika,"3,15221E+11"`, 'room', /lost its digits/],
    [`${HEADER}\n2027-02-09,8:30,9:50,Fizika, kimyo,408`, undefined, /more cells than the header/],
    [`${HEADER}\n2027-02-09,8:30,9:50,"Fizika,408`, undefined, /quotation mark/],
  ])('case %#', async (content, column, cause) => {
    const problem = await firstProblem(content);
    expect(problem).toMatchObject({ row: 2, cause: expect.stringMatching(cause) });
    expect(problem.column).toBe(column);
  });

  test.each(['250.001', 'NaN', '#N/A', '#ССЫЛКА!', '3.15221E+11'])(
    'the student number %s',
    async (number) => {
      const problem = await firstProblem(`login\n${number}`, {
        columns: { studentNo: COLUMN.studentNo },
      });
      expect(problem).toMatchObject({ row: 2, cause: expect.stringContaining(number) });
    },
  );

  const CYRILLIC_A = 0xc0 - 'А'.charCodeAt(0);
  const windows1251 = (text) =>
    Buffer.from([...text].map((letter) => letter.charCodeAt(0) + (letter > 'z' ? CYRILLIC_A : 0)));
  const XLS = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]);

  test.each([
    ['a grid', 'Vaqt;Dushanba;Seshanba;Chorshanba\n8:30;Fizika;Kimyo;', /grid of weekdays/],
    ['a missing column', 'date,start,end\n', /no column for subject/],
    ['a column twice', `${HEADER},Xona\n`, /both mean room/],
    ['nothing', '', /empty/],
    ['Windows-1251 headers', windows1251('Дата;Начало;Конец;Предмет\n'), /CSV UTF-8/],
    [
      'Windows-1251 values',
      windows1251(withDate('9.2.27').replace('Fizika', 'Физика')),
      /CSV UTF-8/,
    ],
    ['UTF-16', Buffer.from(`\uFEFF${withDate('9.2.27')}`, 'utf16le'), /CSV UTF-8/],
    ['an old .xls', XLS, /save it as CSV UTF-8 or XLSX/],
    ['another kind of zip', zipSync({ 'a.txt': new Uint8Array(9) }), /not a readable XLSX/],
  ])('%s', async (_, content, cause) => {
    expect((await firstProblem(content)).cause).toMatch(cause);
  });

  test('a room that Excel turned into a date', async () => {
    const cells = ['9.2.27', '8:30', '9:50', 'Fizika', formatted(new Date('2027-03-02'), 'd-mmm')];
    const problem = await firstProblem(await workbook([HEADER.split(','), cells]));
    expect(problem).toMatchObject({ column: 'room', cause: expect.stringMatching(/as text/) });
  });

  test('a workbook that unpacks huge', async () => {
    // One deflated megabyte, repeated, under a header that claims a small size.
    const megabyte = deflateRawSync(Buffer.alloc(2 ** 20), { finishFlush: constants.Z_FULL_FLUSH });
    const data = Buffer.concat([...Array(301).fill(megabyte), deflateRawSync('')]);
    const bomb = Buffer.from(zipSync({ 'xl/sharedStrings.xml': data }, { level: 0 }));
    bomb.writeUInt16LE(DEFLATE, METHOD_OFFSET);
    expect((await firstProblem(bomb)).cause).toBe('the workbook unpacks to over 300 MB');
  });

  test('a workbook with a value in its far corner', async () => {
    const sheet = Buffer.from('<sheetData><row><c r="XFD1048576"><v>1</v></c></row></sheetData>');
    const { cause } = await firstProblem(zipSync({ 'xl/worksheets/sheet1.xml': sheet }));
    expect(cause).toMatch(/reach column XFD and row 1048576/);
  });

  test('too many rows', async () => {
    const columns = { a: { type: 'text', aliases: [] } };
    const problem = await firstProblem(`a\n${'1\n'.repeat(500_001)}`, { columns });
    expect(problem.cause).toMatch(/over 500000 rows/);
  });

  test('only the first fifty problems are gathered', async () => {
    expect((await read(withDate(...Array(200).fill('x')))).problems).toHaveLength(50);
  });
});
