// Turns the OpenAPI document into requests, so that tests cover routes that they never name.

const SAMPLE_TEXTS = {
  'date-time': '2027-02-09T05:00:00Z',
  date: '2027-02-09',
  uri: 'https://example.org/',
  uuid: '00000000-0000-4000-8000-000000000000',
};
const PATTERN_GUESSES = ['1', '10:00', 'sample', '/9j/AAAA'];
const NAMES_A_RECORD = /^id$|^ids$|Ids?$|urls?$|^attachments?$|^files?$/i;
export const UNKNOWN_ID = 'noSuchRecord';

/** A small value that fits the schema. Fields that name a record name `id`. */
function sampleOf(schema, id, field = '') {
  const choice = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (choice) return sampleOf(choice, id, field);
  if ('const' in schema || schema.enum) return schema.const ?? schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => schema.required?.includes(name) || isWorthGiving(name, id))
          .map(([name, part]) => [name, sampleOf(part, id, name)]),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () => sampleOf(schema.items, id, field));
    case 'integer':
    case 'number':
      return Math.min(Math.max(schema.minimum ?? 1, 1), schema.maximum ?? Infinity);
    case 'boolean':
      return true;
    default:
      if (schema.format in SAMPLE_TEXTS) return SAMPLE_TEXTS[schema.format];
      if (schema.pattern || schema.allOf) {
        const rules = [schema, ...(schema.allOf ?? [])];
        return [id, ...PATTERN_GUESSES].find((it) =>
          rules.every(({ pattern }) => it.match(pattern)),
        );
      }
      return NAMES_A_RECORD.test(field) ? id : 'sample'.padEnd(schema.minLength ?? 0, 's');
  }
}

/** Of the optional fields: text, without which a message is empty, and any that can name `id`. */
function isWorthGiving(field, id) {
  const namesFile = !/ids?$/i.test(field);
  return field === 'text' || (NAMES_A_RECORD.test(field) && namesFile === id.startsWith('/'));
}

function parametersOf({ parameters = [] }, place) {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(here.map(({ name, schema }) => [name, schema])),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

function describeRoute(path, method, operation) {
  const [params, query] = ['path', 'query'].map((place) => parametersOf(operation, place));
  const body = operation.requestBody?.content['application/json']?.schema;
  return {
    name: `${method} ${path}`,
    method,
    path,
    /** 'student', 'office', or undefined for an open route. */
    caller: Object.keys(operation.security?.[0] ?? {})[0],
    schemas: { params, query, body },
    /** A request that passes validation, as far as the schema tells. */
    sample: (id = UNKNOWN_ID) => ({
      params: {
        ...sampleOf(params, id.replace('/uploads/', '')),
        ...('questionId' in params.properties && { questionId: '1' }),
      },
      query: sampleOf(query, id),
      body: body && sampleOf(body, id),
    }),
  };
}

export const routesOf = (document) =>
  Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      describeRoute(path, method.toUpperCase(), operation),
    ),
  );

/** `raw` is sent in place of the body, as it is. */
export async function send(app, route, token, { params, query, body, raw, type }) {
  const path = route.path.replace(/{(\w+)}/g, (_, name) => encode(params[name]));
  const payload = raw ?? JSON.stringify(body);
  const reply = await app.inject({
    method: route.method,
    url: `${path}?${new URLSearchParams(query)}`,
    payload,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload !== undefined && { 'content-type': type ?? 'application/json' }),
    },
  });
  const isJson = reply.headers['content-type']?.includes('json');
  return { status: reply.statusCode, body: isJson ? reply.json() : undefined };
}

const encode = (value) => encodeURIComponent(String(value).toWellFormed());
