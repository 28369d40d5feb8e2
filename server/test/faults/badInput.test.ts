import { expect, test } from 'vitest';
import { DEMO_PASSWORD, DEMO_STUDENT } from '../../src/demo/university';
import { OFFICE_KEY } from '../support/client';
import { crawl, someOf } from '../support/crawl';
import { routesOf, send } from '../support/openapi';
import { ok, startUniversity } from '../support/server';

const DEPTH = 100_000;
const MALFORMED_BODIES = {
  'cut short': { raw: '{"a": [1, ' },
  'not an object': { raw: '"text"' },
  oversized: { raw: JSON.stringify({ text: 'x'.repeat(3_000_000) }) },
  'nested arrays': { raw: '['.repeat(DEPTH) + ']'.repeat(DEPTH) },
  'a poisoned prototype': { raw: '{"__proto__": {"a": 1}}' },
  'of another type': { raw: '<a/>', type: 'application/xml' },
  'a broken form': { raw: '--a\r\nbroken', type: 'multipart/form-data; boundary=a' },
  'a form with no boundary': { raw: 'broken', type: 'multipart/form-data' },
};
const NESTED = '{"a":'.repeat(DEPTH) + '1' + '}'.repeat(DEPTH);
const ODD_VALUES = [
  ...[null, true, [], {}, [null], -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...['', ' ', 'a\0b', '\ud800', "'; --%_\\", 'x'.repeat(5000), '9'.repeat(30), '__proto__'],
  ...['0000-00-00', '2027-02-30', '1970-01-01', '2199-12-31T23:59:59-23:59', 'NESTED'],
];

const uni = await startUniversity({ demo: true, env: { PORTAL_WRITES_PER_MINUTE: '1000000' } });
const routes = routesOf(await ok(uni.anyone.get('/openapi.json')));
const student = await uni.signIn(DEMO_STUDENT.studentNo, DEMO_PASSWORD);
const { places } = await crawl(uni.app, routes, student.accessToken);
const realIds = new Set([...places.values()].flatMap((ids) => someOf(ids)));
const call = (route, request) =>
  send(uni.app, route, route.caller === 'office' ? OFFICE_KEY : student.accessToken, request);

/** A request about a real record where there is one, so that it gets past the look-up. */
async function deepestSample(route) {
  if (route.method === 'DELETE' || !route.path.includes('{')) return route.sample();
  const unknown = await call(route, route.sample());
  for (const id of realIds) {
    if ((await call(route, route.sample(id))).status !== unknown.status) return route.sample(id);
  }
  return route.sample();
}

/** The value with each field in turn, at any depth, given or not, replaced by `odd`. */
function* spoiled(value, schema, odd) {
  if (Array.isArray(value)) {
    for (const item of [odd, ...spoiled(value[0], schema.items ?? {}, odd)]) yield [item];
  } else if (typeof value === 'object' && value) {
    for (const field of Object.keys({ ...value, ...schema.properties })) {
      for (const part of [odd, ...spoiled(value[field], schema.properties?.[field] ?? {}, odd)]) {
        yield { ...value, [field]: part };
      }
    }
  }
}

function* oddRequests(route, sample) {
  for (const odd of ODD_VALUES) {
    for (const part of ['params', 'query']) {
      if (typeof odd === 'object') continue;
      for (const value of spoiled(sample[part], route.schemas[part], odd)) {
        yield { ...sample, [part]: value };
      }
    }
    for (const body of spoiled(sample.body, route.schemas.body, odd)) {
      yield { ...sample, raw: JSON.stringify(body).replace('"NESTED"', NESTED) };
    }
  }
}

test.each(routes)('$name refuses bad input, and never fails on it', async (route) => {
  const sample = await deepestSample(route);
  for (const [kind, body] of Object.entries(route.method === 'GET' ? {} : MALFORMED_BODIES)) {
    const reply = await call(route, { ...sample, ...body });
    expect(reply.status, kind).toBeLessThan(500);
    if (route.schemas.body) {
      expect(reply.status, kind).toBeGreaterThanOrEqual(400);
      expect(reply.body, kind).toMatchObject({ code: expect.any(String) });
    }
  }
  for (const request of [sample, { ...sample, raw: 'null' }, ...oddRequests(route, sample)]) {
    const { status } = await call(route, request);
    expect(status, JSON.stringify(request).slice(0, 500)).toBeLessThan(500);
  }
});
