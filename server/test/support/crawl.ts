import { send } from './openapi';

const IDS_FOLLOWED_PER_PLACE = 2;

function* idsIn(value, place) {
  if (typeof value === 'string') {
    if (/(\.id|Ids?)$/.test(place) || value.startsWith('/uploads/')) yield [place, value];
    const [, screen, id] = place.endsWith('.targetRoute') ? value.split('/') : [];
    if (id) yield [`${place}/${screen}`, id];
  } else if (typeof value === 'object' && value) {
    for (const [key, part] of Object.entries(value)) {
      yield* idsIn(part, Array.isArray(value) ? place : `${place}.${key}`);
    }
  }
}

/** From both ends of a list, where its newest and its oldest records are. */
export const someOf = (ids, count = IDS_FOLLOWED_PER_PLACE) => [
  ...new Set([...ids.slice(0, count / 2), ...ids.slice(-count / 2)]),
];

/**
 * Reads all that a student can read, following the ids in each reply. Returns the replies, and
 * the ids by the place where they stood.
 */
export async function crawl(app, routes, token) {
  const reads = routes.filter(({ method, caller }) => method === 'GET' && caller === 'student');
  const replies = {};
  const places = new Map();
  const followed = new Set();

  async function read(route, id) {
    const { status, body } = await send(app, route, token, route.sample(id));
    if (status !== 200) return;
    replies[`${route.name} ${id}`] = body;
    for (const [place, found] of idsIn(body, route.path)) {
      places.set(place, [...new Set([...(places.get(place) ?? []), found])]);
    }
  }

  const takesId = (route) => route.path.includes('{');
  for (const route of reads.filter((route) => !takesId(route))) await read(route, '');
  // A Map's iterator also visits the places that are added on the way.
  for (const [, ids] of places) {
    for (const id of someOf(ids, 12).filter((id) => !followed.has(id))) {
      followed.add(id);
      for (const route of reads.filter(takesId)) await read(route, id);
    }
  }
  return { replies, places };
}
