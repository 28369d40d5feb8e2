import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';

export const PASSWORD = 'correct-horse';
export const OFFICE_KEY = 'office-key-for-tests';

/** Calls a server over HTTP. Every call resolves with `{status, body, headers}`. */
export function clientOf(url, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const repliesJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    const reply = repliesJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, body: reply, headers: response.headers };
  }
  return {
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body, headers) => call('POST', path, body, headers),
    put: (path, body, headers) => call('PUT', path, body, headers),
    patch: (path, body, headers) => call('PATCH', path, body, headers),
    delete: (path) => call('DELETE', path),
    upload(path, name, content, method = 'POST') {
      const form = new FormData();
      form.set('file', new Blob([content]), name);
      return call(method, path, form);
    },
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const unique = (prefix) => `${prefix}-${randomUUID().slice(0, 8)}`;

/** What tests do as the office and as students, for API and browser tests alike. */
export function universityAt(url) {
  const office = clientOf(url, OFFICE_KEY);
  const anyone = clientOf(url);

  /** Takes a file's content, or rows to write as CSV. */
  function importFile(kind, content, query = '') {
    const columns = Array.isArray(content) && [...new Set(content.flatMap(Object.keys))];
    const file = columns ? Papa.unparse(content, { columns }) : content;
    return office.upload(`/office/imports/${kind}?${query}`, kind, file);
  }

  async function signIn(login, password = PASSWORD) {
    const session = await ok(anyone.post('/auth/login', { login, password }));
    return { ...clientOf(url, session.accessToken), ...session, ...session.student };
  }

  /** A new student, signed in; in a group of their own unless one is given. */
  async function addStudent(fields = {}) {
    const student = {
      studentNo: unique('s'),
      fullName: 'Aziza Karimova',
      faculty: 'Fizika',
      group: unique('g'),
      password: PASSWORD,
      ...fields,
    };
    await ok(importFile('students', [student]));
    return signIn(student.studentNo, student.password);
  }

  /** Imports lessons for a group, and returns its subjects by name. */
  async function addLessons(group, lessons) {
    const usual = {
      start: '10:00',
      end: '11:20',
      subject: 'Algebra',
      type: 'lecture',
      room: '408',
    };
    const rows = lessons.map((lesson) => ({ ...usual, teacher: 'N. Karimova', group, ...lesson }));
    await ok(importFile('timetable', rows, 'missing=keep'));
    const { subjects } = await ok(office.get(`/office/subjects?${new URLSearchParams({ group })}`));
    return Object.fromEntries(subjects.map((subject) => [subject.name, subject]));
  }

  return { url, office, anyone, importFile, signIn, addStudent, addLessons };
}
