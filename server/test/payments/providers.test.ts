import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR, MINUTE } from '@portal/contract/time';
import { signClickCall } from '../../src/payments/click/signatures';
import { encodePaymeLink } from '../../src/payments/payme/provider';
import {
  addInvoice,
  clickAt,
  officeView,
  payByBank,
  paymeAt,
  PROVIDER_ENV,
  startClickApi,
  stateOf,
} from '../support/providers';
import { ok, PASSWORD, startUniversity } from '../support/server';

const clickApi = await startClickApi();
const uni = await startUniversity({ env: { ...PROVIDER_ENV, PORTAL_CLICK_API_URL: clickApi.url } });
const student = await uni.addStudent();
const payme = paymeAt(uni);
const click = clickAt(uni);
const DECLINED = { error: -5017, error_note: 'Insufficient funds' };

let invoice;
beforeEach(async () => {
  invoice = await addInvoice(uni, student);
  clickApi.answer = { error_code: 0, error_note: 'Success' };
});

const wait = (time) => uni.setTime(uni.portal.clock.now() + time);
const pay = (provider) => student.post(`/invoices/${invoice.id}/pay`, { provider });
const paymentsOf = async (which = invoice) => (await officeView(uni, which)).payments;
const runReversals = () => uni.portal.jobs.run('reverse payments');
const reversalsOf = ({ fields }) =>
  clickApi.calls.filter(({ url }) => url.endsWith(`/${fields.click_paydoc_id}`));
const underReview = async () =>
  (await ok(uni.office.get('/office/payments?review=true'))).payments.filter(
    ({ invoiceId }) => invoiceId === invoice.id,
  );

/** Makes a call twice; the repeat must equal the first answer. */
async function twice(call) {
  const first = await call();
  expect(await call()).toEqual(first);
  return first;
}

async function paidByClick() {
  const attempt = click.attempt(invoice);
  await attempt.prepare();
  expect((await attempt.complete()).error).toBe(0);
  return attempt;
}

describe('Payme', () => {
  test('the checkout link', async () => {
    const values = { m: '0123456789abcdef01234567', 'ac.invoice_id': 42, a: 150000000, l: 'uz' };
    expect(encodePaymeLink(values)).toBe(
      'bT0wMTIzNDU2Nzg5YWJjZGVmMDEyMzQ1Njc7YWMuaW52b2ljZV9pZD00MjthPTE1MDAwMDAwMDtsPXV6',
    );
    const url = new URL((await ok(pay('payme'))).checkoutUrl);
    expect(url.origin).toBe('https://checkout.paycom.uz');
    expect(atob(url.pathname.slice(1))).toBe(
      `m=${values.m};ac.invoice_id=${invoice.id};a=150000000;l=uz;c=${uni.url}/payments/return/phone/uz/${invoice.id}`,
    );
  });

  test('sandbox scenario 1: create, then cancel', async () => {
    expect((await paymeAt(uni, 'wrong').attempt(invoice).create()).code).toBe(-32504);
    const attempt = payme.attempt(invoice);
    for (const call of [attempt.allow, attempt.create]) {
      expect((await call({ amount: 1000 })).code).toBe(-31001);
      expect(await call({ account: { invoice_id: 'nobody' } })).toEqual({
        code: -31050,
        data: 'invoice_id',
        message: { uz: expect.any(String), ru: expect.any(String), en: expect.any(String) },
      });
    }
    expect(await attempt.allow()).toEqual({ allow: true });
    const created = await twice(attempt.create);
    expect(created).toEqual({
      create_time: expect.any(Number),
      transaction: expect.any(String),
      state: 1,
    });
    const unset = { perform_time: 0, cancel_time: 0, reason: null };
    expect(await attempt.check()).toEqual({ ...unset, ...created });
    expect(await stateOf(uni, invoice)).toBe('pending');
    expect((await payme.attempt(invoice).create()).code).toBe(-31099);

    const cancelled = await twice(() => attempt.cancel(3));
    expect(cancelled).toMatchObject({ transaction: created.transaction, state: -1 });
    expect(cancelled.cancel_time).toBeGreaterThanOrEqual(created.create_time);
    expect(await attempt.check()).toEqual({ ...unset, ...created, ...cancelled, reason: 3 });
    expect((await attempt.create()).code).toBe(-31008);
    expect((await attempt.perform()).code).toBe(-31008);
    expect(await stateOf(uni, invoice)).toBe('failed');
    expect((await payme.attempt(invoice).create()).state).toBe(1);
  });

  test('sandbox scenario 2: create, perform, cancel', async () => {
    const attempt = payme.attempt(invoice);
    expect(await attempt.allow()).toEqual({ allow: true });
    const created = await twice(attempt.create);
    expect((await attempt.check()).state).toBe(1);
    expect((await payme.attempt(invoice).create()).code).toBe(-31099);

    const performed = await twice(attempt.perform);
    expect(performed).toMatchObject({ transaction: created.transaction, state: 2 });
    expect(await attempt.check()).toEqual({
      ...created,
      ...performed,
      cancel_time: 0,
      reason: null,
    });
    expect(await officeView(uni, invoice)).toMatchObject({ state: 'paid', provider: 'payme' });
    expect((await attempt.create()).code).toBe(-31008);
    expect((await payme.attempt(invoice).create()).code).toBe(-31099);
    expect((await pay('click')).body.code).toBe('already_paid');

    const refunded = await twice(() => attempt.cancel(5));
    expect(refunded.state).toBe(-2);
    expect(await attempt.check()).toEqual({ ...created, ...performed, ...refunded, reason: 5 });
    expect(await ok(student.get(`/invoices/${invoice.id}`))).toMatchObject({
      state: 'unpaid',
      receiptUrl: null,
      refunds: [{ provider: 'payme', amountUzs: 1_500_000, returnedAt: expect.any(String) }],
    });
  });

  test.each(['create', 'perform'])('%s after 12 hours cancels with reason 4', async (step) => {
    const attempt = payme.attempt(invoice);
    await attempt.create();
    wait(12 * HOUR + MINUTE);
    expect((await attempt[step]()).code).toBe(-31008);
    expect(await attempt.check()).toMatchObject({ state: -1, reason: 4 });
  });

  test('a timed-out or abandoned transaction gives way to a new one', async () => {
    const [stale, abandoned] = [payme.attempt(invoice), payme.attempt(invoice)];
    await stale.create({ time: uni.portal.clock.now() - 12 * HOUR + MINUTE });
    wait(2 * MINUTE);
    expect((await abandoned.create()).state).toBe(1);
    await ok(pay('payme'));
    const fresh = payme.attempt(invoice);
    expect((await fresh.create()).state).toBe(1);
    expect((await abandoned.perform()).code).toBe(-31008);
    expect(await stateOf(uni, invoice)).toBe('pending');
    expect((await fresh.perform()).state).toBe(2);
  });

  test('the statement lists every created transaction of a period, oldest first', async () => {
    const from = uni.portal.clock.now() - 5 * HOUR;
    const attempts = [];
    for (const offset of [2, 0, 3, -1]) {
      const attempt = payme.attempt(invoice, from + offset);
      await attempt.create();
      await attempt.cancel(2);
      attempts[offset] = attempt;
    }
    await payme.attempt(invoice, from + 1).create({ amount: 1 });
    const { transactions } = await payme.call('GetStatement', { from, to: from + 2 });
    expect(transactions.map(({ id }) => id)).toEqual([attempts[0].id, attempts[2].id]);
    expect(transactions[0]).toEqual({
      ...(await attempts[0].check()),
      id: attempts[0].id,
      time: from,
      amount: 150_000_000,
      account: { invoice_id: invoice.id },
      receivers: null,
    });
    expect(await payme.call('GetStatement', { from: 1, to: 2 })).toEqual({ transactions: [] });
    expect((await payme.call('GetStatement', { from: 2, to: 2 })).code).toBe(-31050);
    expect((await payme.call('GetStatement', { to: 2 })).code).toBe(-31050);
  });

  test('a malformed call gets its code, with HTTP 200', async () => {
    const codeOf = async (...call) => (await payme.send(...call)).error.code;
    expect(await codeOf(undefined, { method: 'GET' })).toBe(-32300);
    expect(await codeOf('{"id": 1,')).toBe(-32700);
    expect(await codeOf(`"${'x'.repeat(100_000)}"`)).toBe(-32700);
    expect(await codeOf('[]')).toBe(-32600);
    expect(await codeOf('{"id": 1, "method": "CheckTransaction"}')).toBe(-32600);
    expect((await payme.call('CheckTransaction', { id: 5 })).code).toBe(-32600);
    expect(await payme.call('toString', {})).toMatchObject({ code: -32601, data: 'toString' });
    const unknown = payme.attempt(invoice);
    for (const reply of [await unknown.check(), await unknown.perform(), await unknown.cancel(1)]) {
      expect(reply.code).toBe(-31003);
    }
    expect((await unknown.allow({ account: { invoice_id: 'a\0' } })).code).toBe(-31050);
    const anonymous = await uni.anyone.post('/payments/payme', { id: 9, method: 'x', params: {} });
    expect(anonymous).toMatchObject({ status: 200, body: { id: 9, error: { code: -32504 } } });
  });

  test('an amount beyond 32 bits of tiyin is paid exactly', async () => {
    const large = await addInvoice(uni, student, { amountUzs: 9_999_999_999 });
    const attempt = payme.attempt(large);
    expect((await attempt.create({ amount: 999_999_999_901 })).code).toBe(-31001);
    await attempt.create();
    await attempt.perform();
    expect(await paymentsOf(large)).toMatchObject([{ state: 'paid', amountUzs: 9_999_999_999 }]);
  });
});

describe('Click', () => {
  test.each([
    [{ action: '0', amount: '1500000' }, '5f7aafeb62a5553ffbfc3e004e4108f0'],
    [{ action: '0', amount: '1500000.00' }, '38f28e175fc1e7c141d4e4cf36590370'],
    [
      { action: '1', amount: '1500000.00', merchant_prepare_id: '5' },
      '6c4f0f94d6838615b6869b2e47b41e20',
    ],
  ])('the signature of %j', (fields, signature) => {
    const ids = { click_trans_id: '1001', service_id: '7', merchant_trans_id: '42' };
    const call = { ...ids, ...fields, sign_time: '2026-01-15 10:30:00' };
    expect(signClickCall(call, 'example')).toBe(signature);
  });

  test('the checkout link', async () => {
    const url = new URL((await ok(pay('click'))).checkoutUrl);
    expect(url.origin + url.pathname).toBe('https://my.click.uz/services/pay');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      service_id: '7',
      merchant_id: '11',
      merchant_user_id: '13',
      amount: '1500000.00',
      transaction_param: invoice.id,
      return_url: `${uni.url}/payments/return/phone/uz/${invoice.id}`,
    });
    const back = await (await fetch(url.searchParams.get('return_url'))).text();
    expect(back).toContain(`studentportal://invoice/${invoice.id}`);
    expect(await stateOf(uni, invoice)).toBe('pending');
  });

  test('certification tests 1 to 8', async () => {
    const attempt = click.attempt(invoice);
    const ids = { click_trans_id: attempt.fields.click_trans_id, merchant_trans_id: invoice.id };
    const success = { ...ids, error: 0, error_note: 'Success' };
    const forged = { sign_string: '0'.repeat(32) };
    expect(await attempt.prepare(forged)).toMatchObject({
      error: -1,
      error_note: 'SIGN CHECK FAILED!',
    });
    expect((await attempt.prepare({ merchant_trans_id: 'nobody' })).error).toBe(-5);
    const prepared = await twice(attempt.prepare);
    expect(prepared).toEqual({ ...success, merchant_prepare_id: expect.any(Number) });

    expect((await attempt.complete({ ...forged, ...DECLINED })).error).toBe(-1);
    expect((await attempt.complete({ amount: 300 })).error).toBe(-2);
    expect(await stateOf(uni, invoice)).toBe('pending');
    expect(await attempt.complete()).toEqual({
      ...success,
      merchant_confirm_id: expect.any(Number),
    });
    expect((await attempt.complete()).error).toBe(-4);
    expect((await click.attempt(invoice).prepare()).error).toBe(-4);
    expect((await attempt.complete(DECLINED)).error).toBe(-9);
    expect(await stateOf(uni, invoice)).toBe('paid');
    expect(await underReview()).toMatchObject([{ review: 'cancelled_after_payment' }]);
  });

  test('certification tests 9 to 11, in whole soum', async () => {
    const attempt = click.attempt(invoice);
    const amount = '1500000';
    expect((await attempt.prepare({ amount })).error).toBe(0);
    expect((await attempt.complete({ amount, merchant_prepare_id: 999999999 })).error).toBe(-6);
    expect((await attempt.complete({ amount })).error).toBe(0);
  });

  test('certification tests 12 to 15, and a new attempt after them', async () => {
    const attempt = click.attempt(invoice);
    expect((await attempt.prepare()).error).toBe(0);
    expect((await twice(() => attempt.complete(DECLINED))).error).toBe(-9);
    expect((await attempt.complete()).error).toBe(-9);
    expect(await officeView(uni, invoice)).toMatchObject({
      state: 'failed',
      payments: [{ state: 'cancelled', reason: -5017, note: 'Insufficient funds' }],
    });
    await paidByClick();
  });

  test('a malformed call gets its code, with HTTP 200', async () => {
    const attempt = click.attempt(invoice);
    const codeOf = async (changes) => (await attempt.prepare(changes)).error;
    expect(await codeOf({ sign_time: undefined })).toBe(-8);
    expect(await codeOf({ merchant_trans_id: 'a\0' })).toBe(-8);
    expect(await codeOf({ action: 2 })).toBe(-3);
    expect(await codeOf({ service_id: 8 })).toBe(-1);
    expect(await codeOf({ amount: '1500000.01' })).toBe(-2);
    expect((await attempt.complete()).error).toBe(-8);
    const file = await uni.anyone.upload('/payments/click/prepare', 'form', 'x');
    expect(file).toMatchObject({ status: 200, body: { error: -8 } });
    expect(await paymentsOf()).toEqual([]);
  });

  test("one invoice's attempt cannot pay another", async () => {
    const other = await addInvoice(uni, student);
    const attempt = click.attempt(invoice);
    await attempt.prepare();
    expect((await attempt.complete({ merchant_trans_id: other.id })).error).toBe(-6);
    expect(await stateOf(uni, other)).toBe('unpaid');
  });
});

describe('paid only once', () => {
  test("Click's second debit is recorded, reversed and listed", async () => {
    const second = click.attempt(invoice);
    await second.prepare();
    await ok(payByBank(uni, invoice));
    expect((await second.complete()).error).toBe(0);
    expect((await second.complete()).error).toBe(-4);
    const listed = { review: 'second_debit', surplus: true, studentNo: student.studentNo };
    expect(await underReview()).toMatchObject([{ ...listed, state: 'paid' }]);

    await Promise.all([runReversals(), runReversals()]);
    const [call, ...repeats] = reversalsOf(second);
    expect(repeats).toEqual([]);
    const path = `/v2/merchant/payment/reversal/7/${second.fields.click_paydoc_id}`;
    expect(call).toMatchObject({ method: 'DELETE', url: path });
    const seconds = call.auth.slice(-10);
    const digest = createHash('sha1').update(`${seconds}example`).digest('hex');
    expect(call.auth).toBe(`13:${digest}:${seconds}`);

    await expect.poll(underReview).toMatchObject([{ ...listed, state: 'refunded' }]);
    expect(await officeView(uni, invoice)).toMatchObject({ state: 'paid', provider: 'bank' });
    await ok(uni.office.post(`/office/payments/${(await underReview())[0].id}/reviewed`));
    expect(await underReview()).toEqual([]);
  });

  test('a reversal that fails is tried again later, and says why', async () => {
    const late = click.attempt(invoice);
    await late.prepare();
    await ok(uni.office.post(`/office/invoices/${invoice.id}/void`));
    clickApi.answer = undefined;
    expect((await late.complete()).error).toBe(0);
    await runReversals();
    await runReversals();
    await expect
      .poll(underReview)
      .toMatchObject([{ reversalError: expect.stringContaining('502') }]);
    expect(reversalsOf(late)).toHaveLength(1);

    clickApi.answer = { error_code: 0 };
    wait(2 * MINUTE);
    await runReversals();
    await expect.poll(underReview).toMatchObject([{ state: 'refunded', reversalError: null }]);
    expect(await stateOf(uni, invoice)).toBe('void');
  });

  test('Payme is refused the debit once the invoice is paid another way', async () => {
    const late = payme.attempt(invoice);
    await late.create();
    await paidByClick();
    expect((await late.perform()).code).toBe(-31008);
    expect((await late.cancel(3)).state).toBe(-1);
    expect(await officeView(uni, invoice)).toMatchObject({ state: 'paid', provider: 'click' });
  });

  test('when Payme, Click, their repeats and the bank race, one of them pays', async () => {
    const racer = await uni.addStudent();
    async function race(_, round) {
      const contested = await addInvoice(uni, racer);
      const [one, two, three] = [payme, click, click].map((each) => each.attempt(contested));
      const created = await Promise.all([one.create(), one.create(), two.prepare(), two.prepare()]);
      expect([created[0], created[2]]).toEqual([created[1], created[3]]);
      await three.prepare();
      const steps = [one.perform, two.complete, () => payByBank(uni, contested), three.complete];
      await Promise.all([...steps, ...steps].map((_, at) => steps[(at + round) % 4]()));

      const { state, provider, payments } = await officeView(uni, contested);
      expect(state).toBe('paid');
      const credited = payments.filter((each) => each.paidAt && !each.surplus);
      expect(credited).toMatchObject([{ provider, state: 'paid' }]);
      const surplus = payments.filter((each) => each.review === 'second_debit');
      expect(surplus).toHaveLength(provider === 'click' ? 1 : 2);
      expect((await one.check()).state).toBe(provider === 'payme' ? 2 : -1);
    }
    await Promise.all(Array.from({ length: 6 }, race));
    const { notifications } = await ok(racer.get('/notifications?locale=en'));
    expect(notifications.filter(({ title }) => title === 'Payment received')).toHaveLength(6);
  });

  test('of two Payme transactions created at once, one is refused', async () => {
    const replies = await Promise.all([1, 2].map(() => payme.attempt(invoice).create()));
    expect(replies.map(({ state, code }) => state ?? code).sort()).toEqual([-31099, 1]);
  });
});

describe('refunds by the office', () => {
  const refund = async (body) =>
    uni.office.post(`/office/payments/${(await paymentsOf())[0].id}/refund`, body);

  test('Click is asked once, and the invoice is owed again', async () => {
    const attempt = await paidByClick();
    expect(await ok(refund({ note: 'Left the university' }))).toMatchObject({
      state: 'refunded',
      note: 'Left the university',
    });
    await ok(refund());
    expect(reversalsOf(attempt)).toHaveLength(1);
    expect(await stateOf(uni, invoice)).toBe('unpaid');
    await paidByClick();
  });

  test('where Click refuses, the invoice stays paid until the money goes back another way', async () => {
    await paidByClick();
    clickApi.answer = { error_code: -16, error_note: 'Too old' };
    expect(await refund()).toMatchObject({
      status: 502,
      body: { code: 'reversal_failed', message: expect.stringContaining('-16 Too old') },
    });
    expect(await stateOf(uni, invoice)).toBe('paid');
    const returned = await ok(refund({ alreadyReturned: true }));
    expect(returned).toMatchObject({ state: 'refunded', reversalDueAt: null });
  });

  test("Payme's payments are refunded in its cabinet", async () => {
    const attempt = payme.attempt(invoice);
    await attempt.create();
    expect((await refund()).body.code).toBe('not_paid');
    await attempt.perform();
    expect((await refund({ alreadyReturned: true })).body.code).toBe('refund_in_cabinet');
  });
});

test('a checkout that nobody finishes stops being pending after 12 hours', async () => {
  await ok(pay('click'));
  await uni.portal.jobs.run('close stale checkouts');
  expect(await stateOf(uni, invoice)).toBe('pending');
  wait(13 * HOUR);
  await uni.portal.jobs.run('close stale checkouts');
  const signedInAgain = await uni.signIn(student.studentNo, PASSWORD);
  expect(await ok(signedInAgain.get(`/invoices/${invoice.id}`))).toMatchObject({
    state: 'unpaid',
    pendingSince: null,
  });
});
