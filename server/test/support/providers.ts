/** Payme and Click as their documents describe them, sharing no code with the server. */
import { createHash, randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { ok } from './client';

export const PROVIDER_ENV = {
  PORTAL_PAYME_MERCHANT_ID: '0123456789abcdef01234567',
  PORTAL_PAYME_KEY: 'payme-key-for-tests',
  PORTAL_CLICK_SERVICE_ID: '7',
  PORTAL_CLICK_MERCHANT_ID: '11',
  PORTAL_CLICK_MERCHANT_USER_ID: '13',
  PORTAL_CLICK_SECRET: 'example',
  // Nothing listens there, and no test may reach the real Click.
  PORTAL_CLICK_API_URL: 'http://127.0.0.1:1',
};

export const addInvoice = (uni, { studentNo }, fields = {}) =>
  ok(
    uni.office.post('/office/invoices', {
      studentNo,
      kind: 'tuition',
      amountUzs: 1_500_000,
      dueDate: '2027-03-01',
      ...fields,
    }),
  );

export const officeView = (uni, { id }) => ok(uni.office.get(`/office/invoices/${id}`));
export const stateOf = async (uni, invoice) => (await officeView(uni, invoice)).state;

export const payByBank = (uni, { id, amountUzs }, fields = {}) =>
  uni.office.post(`/office/invoices/${id}/bank-payment`, {
    documentNo: '77',
    amountUzs,
    ...fields,
  });

async function repliedOk(response) {
  if (response.status !== 200) throw new Error(`A callback got HTTP ${response.status}.`);
  return response.json();
}

export function paymeAt(uni, key = PROVIDER_ENV.PORTAL_PAYME_KEY) {
  const send = (body, options = {}) =>
    fetch(`${uni.url}/payments/payme`, {
      method: 'POST',
      body,
      headers: {
        authorization: `Basic ${btoa(`Paycom:${key}`)}`,
        'content-type': 'text/json; charset=UTF-8',
      },
      ...options,
    }).then(repliedOk);

  /** Resolves with the result, or else the error. */
  async function call(method, params) {
    const { result, error } = await send(JSON.stringify({ id: 1, method, params }));
    return result ?? error;
  }

  function attempt(invoice, time = uni.portal.clock.now()) {
    const id = randomBytes(12).toString('hex');
    const order = { amount: invoice.amountUzs * 100, account: { invoice_id: invoice.id } };
    return {
      id,
      allow: (changes) => call('CheckPerformTransaction', { ...order, ...changes }),
      create: (changes) => call('CreateTransaction', { id, time, ...order, ...changes }),
      perform: () => call('PerformTransaction', { id }),
      cancel: (reason) => call('CancelTransaction', { id, reason }),
      check: () => call('CheckTransaction', { id }),
    };
  }
  return { send, call, attempt };
}

const SIGNED = [
  ...['click_trans_id', 'service_id', 'secret', 'merchant_trans_id', 'merchant_prepare_id'],
  ...['amount', 'action', 'sign_time'],
];

export function clickAt(uni, secret = PROVIDER_ENV.PORTAL_CLICK_SECRET) {
  /** A field that is undefined is left out. */
  function send(step, fields) {
    const signed = SIGNED.map((name) => ({ ...fields, secret })[name] ?? '').join('');
    const all = { sign_string: createHash('md5').update(signed).digest('hex'), ...fields };
    const body = new URLSearchParams(Object.entries(all).filter(([, it]) => it !== undefined));
    return fetch(`${uni.url}/payments/click/${step}`, { method: 'POST', body }).then(repliedOk);
  }

  function attempt(invoice) {
    const fields = {
      click_trans_id: randomInt(1e12),
      click_paydoc_id: randomInt(1e12),
      service_id: 7,
      merchant_trans_id: invoice.id,
      amount: `${invoice.amountUzs}.00`,
      error: 0,
      error_note: 'Success',
      sign_time: '2026-01-15 10:30:00',
    };
    let prepareId;
    return {
      fields,
      async prepare(changes) {
        const reply = await send('prepare', { ...fields, action: 0, ...changes });
        prepareId = reply.merchant_prepare_id ?? prepareId;
        return reply;
      },
      complete: (changes) =>
        send('complete', { ...fields, action: 1, merchant_prepare_id: prepareId, ...changes }),
    };
  }
  return { send, attempt };
}

/** Click's merchant API on loopback. It keeps its `calls`, and gives each the current `answer`. */
export async function startClickApi() {
  const api = { calls: [], answer: { error_code: 0, error_note: 'Success' } };
  const server = createServer(({ method, url, headers }, response) => {
    api.calls.push({ method, url, auth: headers.auth });
    response.writeHead(api.answer ? 200 : 502).end(JSON.stringify(api.answer));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(api, { url: `http://127.0.0.1:${server.address().port}/v2/merchant` });
}
