import { addInvoice, payByBank } from '../server/test/support/providers';
import { expect, expectAccessible, ok, signIn, test } from './support/fixtures';

async function openCheckout(page, provider) {
  const opened = page.waitForEvent('popup');
  await page.getByTestId(`pay-${provider}`).click();
  return opened;
}

/** Presses a button of the sandbox, and sees it return to the app by closing its window. */
async function finishCheckout(checkout, button) {
  const closed = checkout.waitForEvent('close');
  await checkout.getByTestId(button).press('Enter', { noWaitAfter: true });
  await closed;
}

for (const [provider, name] of Object.entries({ payme: 'Payme', click: 'Click' })) {
  test(`acceptance 10: tuition is paid through ${name}'s sandbox`, async ({ page, uni }) => {
    const student = await uni.addStudent();
    await addInvoice(uni, student);
    await signIn(page, uni, student, '/payments');
    await expect(page.getByTestId('balance')).toContainText('1,500,000 UZS');
    await expectAccessible(page);
    await page.getByTestId('invoice-row').click();
    const state = page.getByTestId('invoice-state');
    await expect(state).toContainText('Unpaid');

    const checkout = await openCheckout(page, provider);
    await expect(checkout.getByRole('heading', { name: `${name} sandbox` })).toBeVisible();
    await expect(state).toContainText('Pending');
    await expectAccessible(page);
    await finishCheckout(checkout, 'sandbox-pay');
    await expect(state).toContainText('Paid');
    await expect(page.getByTestId(`pay-${provider}`)).toBeHidden();

    const requested = page.context().waitForEvent('request', (it) => /\/receipts\//.test(it.url()));
    await page.getByTestId('open-receipt').click();
    const receipt = await page.request.get((await requested).url());
    expect((await receipt.body()).subarray(0, 5).toString()).toBe('%PDF-');
    await page.getByTestId('invoice-screen').getByTestId('back-button').click();
    await expect(page.getByTestId('receipt-row')).toContainText(name);
    await expect(page.getByText('Nothing to pay')).toBeVisible();
  });
}

test('a declined card and an abandoned checkout can be tried again', async ({ page, uni }) => {
  const student = await uni.addStudent();
  const invoice = await addInvoice(uni, student);
  // With no socket to tell it, the app has to find out by asking.
  await page.routeWebSocket(/\/events$/, () => {});
  await signIn(page, uni, student, `/invoice/${invoice.id}`);
  const state = page.getByTestId('invoice-state');

  await finishCheckout(await openCheckout(page, 'payme'), 'sandbox-decline');
  await expect(state).toContainText('Payment failed');
  await finishCheckout(await openCheckout(page, 'click'), 'sandbox-leave');
  await expect(state).toContainText('Pending');
  await expect(page.getByTestId('check-again')).toBeHidden();

  // The same invoice, as it reads 16 minutes after its checkout opened.
  await page.route(`${uni.url}/invoices/${invoice.id}`, async (route) => {
    const response = await route.fetch({
      headers: { authorization: `Bearer ${student.accessToken}` },
    });
    const json = await response.json();
    json.pendingSince &&= new Date(Date.parse(json.pendingSince) - 16 * 60_000).toISOString();
    await route.fulfill({ response, json });
  });
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByText(/Checked at \d\d:\d\d/)).toBeVisible();
  await ok(payByBank(uni, invoice));
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(state).toContainText('Paid');
});

test('a retake goes from application to paid', async ({ page, uni }) => {
  const student = await uni.addStudent();
  const grade = { studentNo: student.studentNo, semester: 1 };
  await ok(
    uni.importFile('grades', [
      { ...grade, subject: 'Algebra', score: 41 },
      { ...grade, subject: 'Fizika', score: 88 },
    ]),
  );
  await signIn(page, uni, student, '/retakes');
  await expect(page.getByTestId('failed-subject')).toHaveText(/Algebra/);
  await page.getByTestId('retake-apply').click();
  await page.getByTestId('retake-note').fill('I was ill');
  await expectAccessible(page);
  await page.getByTestId('retake-send').click();
  const state = page.getByTestId('retake-state');
  await expect(state).toContainText('Under review');
  await expect(page.getByTestId('failed-subject')).toBeHidden();

  const [{ id, note }] = (await ok(student.get('/retakes'))).retakes;
  expect(note).toBe('I was ill');
  await ok(uni.office.post(`/office/retakes/${id}/decision`, { decision: 'approved' }));
  await page.getByTestId('retake-pay').click();
  await finishCheckout(await openCheckout(page, 'click'), 'sandbox-pay');
  await page.getByTestId('invoice-screen').getByTestId('back-button').click();
  await expect(state).toContainText('Paid');
});
