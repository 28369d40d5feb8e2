import { expect, test } from 'vitest';
import { ok, startUniversity } from '../support/server';
import { addInvoice, clickAt, paymeAt, PROVIDER_ENV, stateOf } from '../support/providers';

// Real credentials are set, as on a developer's machine, and must count for nothing.
const uni = await startUniversity({ demo: true, env: PROVIDER_ENV });

const press = (checkoutUrl, card) =>
  fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ card }), redirect: 'manual' });

async function openCheckout(provider) {
  const student = await uni.addStudent();
  const invoice = await addInvoice(uni, student);
  const { checkoutUrl } = await ok(student.post(`/invoices/${invoice.id}/pay`, { provider }));
  return { student, invoice, checkoutUrl };
}

test('the demo student has something to pay, a receipt, a paid retake and one to apply for', async () => {
  const student = await uni.signIn('240101', 'demo-parol');
  const { invoices } = await ok(student.get('/invoices'));
  expect(invoices.map(({ kind, state }) => `${kind} ${state}`)).toEqual([
    'tuition paid',
    'retake paid',
    'tuition unpaid',
  ]);
  expect((await student.get(invoices[0].receiptUrl)).status).toBe(200);
  expect(await ok(student.get('/retakes'))).toMatchObject({
    retakes: [{ subjectName: 'Umumiy kimyo', state: 'paid' }],
    eligible: [{ subjectName: 'Muhandislik grafikasi' }],
  });
});

test.each(['payme', 'click'])('the %s sandbox declines, pays, then refuses', async (provider) => {
  const { invoice, checkoutUrl } = await openCheckout(provider);
  expect(checkoutUrl.startsWith(`${uni.url}/sandbox/${provider}`)).toBe(true);
  expect(await (await fetch(checkoutUrl)).text()).toContain('This is a demo');

  await press(checkoutUrl, 'declined');
  expect(await stateOf(uni, invoice)).toBe('failed');
  const paid = await press(checkoutUrl, 'works');
  expect(paid.headers.get('location')).toBe(`${uni.url}/payments/return/phone/uz/${invoice.id}`);
  expect(await stateOf(uni, invoice)).toBe('paid');
  expect(await (await press(checkoutUrl, 'works')).text()).toContain('The server refused');
});

test('a Click refund goes to the sandbox', async () => {
  const { invoice, checkoutUrl } = await openCheckout('click');
  await press(checkoutUrl, 'works');
  const { payments } = await ok(uni.office.get(`/office/invoices/${invoice.id}`));
  const refunded = await ok(uni.office.post(`/office/payments/${payments[0].id}/refund`));
  expect(refunded.state).toBe('refunded');
});

test('callbacks signed with the real credentials are refused', async () => {
  const { invoice } = await openCheckout('payme');
  expect((await paymeAt(uni).attempt(invoice).create()).code).toBe(-32504);
  expect((await clickAt(uni).attempt(invoice).prepare()).error).toBe(-1);
});

test('the sandbox shows a link as text, and leads nowhere else', async () => {
  const url = new URL((await openCheckout('click')).checkoutUrl);
  url.searchParams.set('transaction_param', '<script>alert(1)</script>');
  expect(await (await fetch(url)).text()).toContain('&lt;script&gt;alert(1)');
  url.searchParams.set('return_url', 'javascript:alert(1)');
  expect((await fetch(url)).status).toBe(400);
});
