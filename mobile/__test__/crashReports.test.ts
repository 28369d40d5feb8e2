import { reportCrash, startCrashReports } from '@/services/crashReports';

// Loading the SDK starts a timer that never ends, which would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual('@sentry/react-native');
const { captureException, start } = jest.requireActual('@/services/sentry');

const PERSONAL = ['Madina', '240101', 'secret-token'];

// The real SDK, with the network beneath it replaced.
const sent = [];
const network = jest.fn(async (_url, { body }) => {
  sent.push(String(body));
  return new Response('{}');
});
globalThis.fetch = network;

async function settle() {
  await new Promise((resolve) => setTimeout(resolve));
  await Sentry.flush();
}

afterAll(async () => {
  await Sentry.close();
  jest.useRealTimers();
});

test('without a DSN nothing starts and nothing is sent', async () => {
  startCrashReports();
  reportCrash(new Error('Lost'));
  await settle();
  expect(Sentry.getClient()).toBeUndefined();
  expect(sent).toEqual([]);
});

test('an event tells where the code failed, and nothing about the student', async () => {
  start('https://key@sentry.invalid/1');
  Sentry.setUser({ id: '240101', username: 'Madina' });
  Sentry.setTag('student', '240101');
  Sentry.setContext('device', { name: "Madina's phone" });
  Sentry.addBreadcrumb({ message: 'GET /files/1?signature=secret-token' });
  const error = new TypeError('Cannot greet Madina');
  error.stack = [
    'TypeError: Cannot greet Madina',
    '    at greet (https://portal.invalid/app/entry.js?token=secret-token:12:34)',
    '    at https://portal.invalid/app/thread/240101:1:1',
  ].join('\n');
  captureException(Object.assign(error, { details: { studentNo: '240101' } }));
  await settle();

  expect(sent).toHaveLength(1);
  for (const text of PERSONAL) expect(sent[0]).not.toContain(text);
  const event = JSON.parse(sent[0].split('\n').at(-1));
  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe('TypeError');
  expect(stacktrace.frames.at(-1)).toMatchObject({ function: 'greet', lineno: 12 });
  expect(event.sdk.settings.infer_ip).toBe('never');
});

test('the app carries on silently when Sentry is out of reach', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  network.mockClear().mockRejectedValue(new TypeError('Network request failed'));
  captureException(new RangeError('Another'));
  await settle();
  expect(network).toHaveBeenCalledTimes(1);
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
