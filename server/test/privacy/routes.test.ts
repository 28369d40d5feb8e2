import { describe, expect, test, vi } from 'vitest';
import { DEMO_PASSWORD, DEMO_STUDENTS } from '../../src/demo/university';
import { OFFICE_KEY } from '../support/client';
import { crawl, someOf } from '../support/crawl';
import { routesOf, send, UNKNOWN_ID } from '../support/openapi';
import { ok, startUniversity } from '../support/server';

/** A route joins this list only if it checks its caller in some other way, or needs none. */
const OPEN_ROUTES = [
  'GET /calendars/{token}/timetable.ics',
  'GET /files/{id}',
  'GET /health',
  'GET /payments/return/{client}/{locale}/{id}',
  'GET /receipts/{id}',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /payments/click/complete',
  'POST /payments/click/prepare',
  'POST /payments/payme',
];

/** A classmate may learn that these exist, though they are still locked for her. */
const GROUP_CONTENT = /materials/;

const uni = await startUniversity({ demo: true, env: { PORTAL_WRITES_PER_MINUTE: '1000000' } });
const routes = routesOf(await ok(uni.anyone.get('/openapi.json')));
const routesFor = (wanted) => routes.filter(({ caller }) => caller === wanted);
const call = (route, token, id) => send(uni.app, route, token, route.sample(id));

const [owner, , classmate] = await Promise.all(
  DEMO_STUDENTS.slice(0, 3).map(({ studentNo }) => uni.signIn(studentNo, DEMO_PASSWORD)),
);
const outsider = await uni.addStudent();

// The demo leaves its tests to be taken, and an attempt is a record too.
const { places } = await crawl(uni.app, routes, owner.accessToken);
for (const topicId of places.get('/subjects/{id}.topics.id')) {
  await owner.post(`/topics/${topicId}/attempts`);
}

async function admittedBy(guarded, token) {
  const admitted = [];
  for (const route of guarded) {
    if ((await call(route, token)).status !== 401) admitted.push(route.name);
  }
  return admitted;
}

describe('who may call', () => {
  test('only the listed routes are open', () => {
    expect(
      routesFor(undefined)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(OPEN_ROUTES);
  });

  test.each([undefined, 'made-up'])('no other route takes the token %s', async (token) => {
    expect(await admittedBy([...routesFor('student'), ...routesFor('office')], token)).toEqual([]);
  });

  test("no office route takes a student's token, and no student route the office key", async () => {
    const officeRoutes = routes.filter(({ path }) => path.startsWith('/office/'));
    expect(officeRoutes).toEqual(routesFor('office'));
    expect(await admittedBy(officeRoutes, owner.accessToken)).toEqual([]);
    expect(await admittedBy(routesFor('student'), OFFICE_KEY)).toEqual([]);
    expect(await admittedBy(routesFor('student'), owner.refreshToken)).toEqual([]);
  });
});

describe("another student's records", () => {
  const namingRoutes = routesFor('student').filter((route) =>
    [UNKNOWN_ID, `/uploads/${UNKNOWN_ID}`].some((id) =>
      JSON.stringify(route.sample(id)).includes(UNKNOWN_ID),
    ),
  );
  const madeUpLike = (id) =>
    id.replace(/[^/]+$/, (end) => (/^\d+$/.test(end) ? '987654' : UNKNOWN_ID));
  const outcome = ({ status, body }) => `${status} ${body?.code}`;
  const forMadeUp = {};
  async function tellsApart(route, { accessToken }, id) {
    const key = `${route.name} ${accessToken} ${madeUpLike(id)}`;
    forMadeUp[key] ??= outcome(await call(route, accessToken, madeUpLike(id)));
    return outcome(await call(route, accessToken, id)) !== forMadeUp[key];
  }
  const seenBy = ({ accessToken }) => crawl(uni.app, routes, accessToken);

  test('look like records that do not exist, and stay unchanged', async () => {
    // Some replies hold the time.
    vi.spyOn(uni.portal.clock, 'now').mockReturnValue(uni.portal.clock.now());
    const before = await seenBy(owner);
    const leaks = [];
    for (const other of [outsider, classmate]) {
      const shared = new Set([...(await seenBy(other)).places.values()].flat());
      const personal = [...before.places]
        .filter(([place]) => other === outsider || !GROUP_CONTENT.test(place))
        .flatMap(([, ids]) => someOf(ids.filter((id) => !shared.has(id))));
      expect(personal).toContain(owner.id);
      for (const route of namingRoutes) {
        for (const id of new Set(personal)) {
          if (await tellsApart(route, other, id)) leaks.push(`${other.studentNo} ${route.name}`);
        }
      }
    }
    expect(leaks).toEqual([]);
    expect((await seenBy(owner)).replies).toEqual(before.replies);
  });

  test('were really tried: the demo has a record for every route that takes an id', async () => {
    const ids = new Set([...(await seenBy(owner)).places.values()].flatMap((all) => someOf(all)));
    const untried = [];
    for (const route of namingRoutes.filter(({ path }) => path.includes('{'))) {
      let reached = false;
      for (const id of ids) reached ||= await tellsApart(route, owner, id);
      if (!reached) untried.push(route.name);
    }
    expect(untried).toEqual([]);
  });
});
