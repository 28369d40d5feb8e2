import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, test } from 'vitest';
import { HOUR } from '@portal/contract/time';
import { providerSettingsOf } from '../../src/payments';
import { addInvoice, clickAt, officeView, payByBank, paymeAt } from '../support/providers';
import { ok, startUniversity, unique } from '../support/server';

// No provider is set up here.
const uni = await startUniversity({ env: { PORTAL_UNIVERSITY_NAME: 'Toshkent universiteti' } });

const invoicesOf = async (student) => (await ok(student.get('/invoices'))).invoices;
const feedOf = async (student) => (await ok(student.get('/notifications?locale=en'))).notifications;

describe('invoices', () => {
  test('a student sees and hears of their own, and nobody else does', async () => {
    const [student, other] = [await uni.addStudent(), await uni.addStudent()];
    const { id } = await addInvoice(uni, student);
    expect(await invoicesOf(student)).toMatchObject([
      { id, kind: 'tuition', amountUzs: 1_500_000, dueDate: '2027-03-01', state: 'unpaid' },
    ]);
    expect(await feedOf(student)).toMatchObject([
      { body: 'Tuition: 1,500,000 UZS. Due 1 March', targetRoute: `/invoice/${id}` },
    ]);

    await ok(payByBank(uni, { id, amountUzs: 1_500_000 }));
    expect(await invoicesOf(other)).toEqual([]);
    for (const path of ['', '/receipt', '/receipt/link']) {
      expect((await other.get(`/invoices/${id}${path}`)).status).toBe(404);
    }
    expect((await other.post(`/invoices/${id}/pay`, { provider: 'payme' })).status).toBe(404);
  });

  test('a reference bills once, however often and fast it is sent', async () => {
    const student = await uni.addStudent();
    const reference = unique('K');
    await Promise.all([1, 2, 3].map(() => addInvoice(uni, student, { reference })));
    const listed = await ok(uni.office.get(`/office/invoices?reference=${reference}`));
    expect(listed.invoices).toMatchObject([{ studentNo: student.studentNo }]);
    await expect(addInvoice(uni, student, { reference, amountUzs: 5 })).rejects.toThrow(
      'reference_taken',
    );
  });

  test.each([0, -5, 10.5, 1e11, '100'])('the amount %j is refused', async (amountUzs) => {
    await expect(addInvoice(uni, { studentNo: '1' }, { amountUzs })).rejects.toThrow(
      /400.*amountUzs/,
    );
  });

  test('a void invoice leaves the list and cannot be paid', async () => {
    const student = await uni.addStudent();
    const invoice = await addInvoice(uni, student);
    await ok(uni.office.post(`/office/invoices/${invoice.id}/void`));
    await ok(uni.office.post(`/office/invoices/${invoice.id}/void`));
    expect(await invoicesOf(student)).toEqual([]);
    expect(await feedOf(student)).toMatchObject([{ title: 'Invoice cancelled' }, {}]);
    expect((await payByBank(uni, invoice)).body.code).toBe('invoice_void');
  });

  test('a bank transfer pays the whole invoice, once, and can be refunded', async () => {
    const invoice = await addInvoice(uni, await uni.addStudent());
    expect((await payByBank(uni, invoice, { amountUzs: 1 })).body.code).toBe('wrong_amount');
    expect((await payByBank(uni, invoice, { paidAt: '2028-01-01T00:00Z' })).status).toBe(400);
    const paid = await ok(payByBank(uni, invoice, { paidAt: '2027-02-01T09:00+05:00' }));
    expect(paid).toMatchObject({ state: 'paid', paidAt: '2027-02-01T04:00:00.000Z' });
    expect(await ok(payByBank(uni, invoice))).toEqual(paid);
    expect((await payByBank(uni, invoice, { documentNo: '78' })).body.code).toBe('already_paid');
    expect((await uni.office.post(`/office/invoices/${invoice.id}/void`)).status).toBe(409);

    await ok(uni.office.post(`/office/payments/${paid.payments[0].id}/refund`));
    expect((await payByBank(uni, invoice)).body.code).toBe('already_refunded');
    expect((await officeView(uni, invoice)).state).toBe('unpaid');
  });
});

describe('a provider without credentials', () => {
  test('is not offered, and its callbacks are refused', async () => {
    const student = await uni.addStudent();
    const invoice = await addInvoice(uni, student);
    expect((await ok(student.get(`/invoices/${invoice.id}`))).providers).toEqual([]);
    const refused = await student.post(`/invoices/${invoice.id}/pay`, { provider: 'click' });
    expect(refused.body.code).toBe('provider_unavailable');
    for (const key of ['', 'undefined']) {
      expect((await paymeAt(uni, key).attempt(invoice).create()).code).toBe(-32504);
      expect((await clickAt(uni, key).attempt(invoice).prepare()).error).toBe(-1);
    }
    expect((await uni.anyone.get('/sandbox/click')).status).toBe(404);
  });

  test('half of them stop the server from starting', () => {
    const portal = { config: { env: { PORTAL_PAYME_MERCHANT_ID: 'abc' } } };
    expect(() => providerSettingsOf(portal)).toThrow('PORTAL_PAYME_KEY: is missing');
  });
});

describe('receipts', () => {
  async function textOf(bytes) {
    const page = await (await getDocument({ data: new Uint8Array(bytes) }).promise).getPage(1);
    const { items } = await page.getTextContent();
    return items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' ');
  }

  test.each([
    ['uz', 'Gʻulomova Oʻgʻiloy Maʼrufovna', '1 500 000 soʻm'],
    ['ru', 'Щёлокова Анастасия Юрьевна', '1 500 000 сум'],
    ['en', 'Қўчқоров Ғайрат Ҳамидович', '1,500,000 UZS'],
  ])('one in %s prints %s', async (locale, fullName, amount) => {
    const student = await uni.addStudent({ fullName, locale });
    const invoice = await addInvoice(uni, student);
    expect((await student.get(`/invoices/${invoice.id}/receipt`)).status).toBe(404);
    await ok(payByBank(uni, invoice));
    const [{ receiptUrl }] = await invoicesOf(student);
    const text = await textOf(await ok(student.get(receiptUrl)));
    for (const part of [fullName, amount, 'Toshkent universiteti', '10:30']) {
      expect(text).toContain(part);
    }
  });

  test('a link opens one receipt, for a short while', async () => {
    const student = await uni.addStudent();
    const [first, second] = [await addInvoice(uni, student), await addInvoice(uni, student)];
    for (const invoice of [first, second]) await ok(payByBank(uni, invoice));
    const { url } = await ok(student.get(`/invoices/${first.id}/receipt/link`));
    expect((await uni.anyone.get(url)).headers.get('content-type')).toBe('application/pdf');
    expect((await uni.anyone.get(url.replace(first.id, second.id))).status).toBe(404);
    uni.setTime(uni.portal.clock.now() + HOUR);
    expect((await uni.anyone.get(url)).status).toBe(404);
  });
});

describe('the invoices import', () => {
  async function billedStudent() {
    const student = await uni.addStudent();
    const usual = { kind: 'tuition', amountUzs: 4_000_000, dueDate: '2027-03-01' };
    const send = (...rows) =>
      uni.importFile(
        'invoices',
        rows.map((row) => ({ studentNo: student.studentNo, ...usual, ...row })),
      );
    const amounts = async () => (await invoicesOf(student)).map((it) => it.amountUzs).sort();
    return { student, send, amounts };
  }

  test('the same file twice, even at once, bills and notifies once', async () => {
    const { student, send, amounts } = await billedStudent();
    const rows = [{}, { amountUzs: 1_000_000 }, { id: unique('K') }];
    const reports = await Promise.all([ok(send(...rows)), ok(send(...rows))]);
    expect(reports.map(({ created }) => created).sort()).toEqual([0, 3]);
    expect(await ok(send(...rows.toReversed()))).toMatchObject({ created: 0, unchanged: 3 });
    expect(await amounts()).toEqual([1_000_000, 4_000_000, 4_000_000]);
    expect(await feedOf(student)).toHaveLength(3);
  });

  test('adding or dropping the id column bills nothing more', async () => {
    const { send, amounts } = await billedStudent();
    await ok(send({}));
    expect(await ok(send({ id: unique('K') }))).toMatchObject({ created: 0, updated: 1 });
    expect(await ok(send({}))).toMatchObject({ created: 0, unchanged: 1 });
    expect(await amounts()).toEqual([4_000_000]);
  });

  test('a corrected amount changes an unpaid invoice, but no paid or void one', async () => {
    const { student, send, amounts } = await billedStudent();
    const named = { id: unique('K'), dueDate: '2027-06-01' };
    await ok(send({}, named));
    const corrected = await ok(send({ amountUzs: 5 }, { ...named, amountUzs: 6 }));
    expect(corrected).toMatchObject({ created: 0, updated: 2 });
    expect((await feedOf(student))[0].title).toBe('Invoice changed');

    const [first, second] = await invoicesOf(student);
    await ok(payByBank(uni, first));
    await ok(uni.office.post(`/office/invoices/${second.id}/void`));
    expect((await ok(send({ amountUzs: 5 }, { ...named, amountUzs: 6 }))).unchanged).toBe(2);
    expect((await ok(send({}, named))).skippedRows).toEqual([
      { row: 2, cause: expect.stringContaining('paid') },
      { row: 3, cause: expect.stringContaining('void') },
    ]);
    expect(await amounts()).toEqual([5]);
  });

  test('rows that nothing tells apart are billed once, and reported', async () => {
    const { send } = await billedStudent();
    expect(await ok(send({}, {}))).toMatchObject({
      created: 1,
      skippedRows: [{ row: 3, cause: expect.stringContaining('give each an id') }],
    });
  });

  test('a row that differs only in description needs an id to be billed', async () => {
    const { send, amounts } = await billedStudent();
    await ok(send({ description: 'Algebra' }));
    expect(await ok(send({ description: 'Fizika' }))).toMatchObject({ updated: 0, skipped: 1 });
    expect((await ok(send({ description: 'Fizika', id: unique('K') }))).created).toBe(1);
    expect(await amounts()).toHaveLength(2);
  });

  test('a void invoice is billed again only under a new id', async () => {
    const { student, send } = await billedStudent();
    await ok(send({}));
    await ok(uni.office.post(`/office/invoices/${(await invoicesOf(student))[0].id}/void`));
    expect((await ok(send({}))).created).toBe(0);
    expect((await ok(send({ id: unique('K') }))).created).toBe(1);
  });

  test('a file as a Russian spreadsheet saves it', async () => {
    const student = await uni.addStudent();
    const file = `Счета за весну\r\n\r\nНомер студента;Вид оплаты;Сумма;Срок оплаты\r\n${student.studentNo};Контракт;4 350 000,00;01.03.2027\r\n`;
    await ok(uni.importFile('invoices', file));
    expect(await invoicesOf(student)).toMatchObject([
      { kind: 'tuition', amountUzs: 4_350_000, dueDate: '2027-03-01' },
    ]);
  });

  test('a bad row names its cause, and nothing is stored', async () => {
    const { send, amounts } = await billedStudent();
    const id = unique('K');
    await ok((await billedStudent()).send({ id }));
    const cases = [
      ['studentNo', { studentNo: 'nobody' }],
      ['amountUzs', { amountUzs: '100,50' }],
      ['id', { id }],
    ];
    for (const [column, row] of cases) {
      expect(await send({}, row)).toMatchObject({ status: 422, body: { row: 3, column } });
    }
    expect(await amounts()).toEqual([]);
  });
});
