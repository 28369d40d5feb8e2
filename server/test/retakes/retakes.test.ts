import { expect, test } from 'vitest';
import { attachRetakeExam, paidRetakes } from '../../src/retakes';
import { officeView, payByBank } from '../support/providers';
import { ok, startUniversity } from '../support/server';

const uni = await startUniversity();

async function failingStudent() {
  const student = await uni.addStudent({ semester: 3 });
  const grade = { studentNo: student.studentNo, semester: 2 };
  const scores = [
    { ...grade, subject: 'Algebra', score: 59 },
    { ...grade, subject: 'Fizika', score: 60 },
  ];
  await ok(uni.importFile('grades', scores));
  const [failed, passed] = (await ok(student.get('/grades'))).grades;
  const apply = (subjectId = failed.subjectId) => student.post('/retakes', { subjectId });
  const standing = () => ok(student.get('/retakes'));
  return { student, failed, passed, apply, standing };
}

const decide = ({ id }, decision, fields) =>
  uni.office.post(`/office/retakes/${id}/decision`, { decision, ...fields });
const latestNotice = async (student) =>
  (await ok(student.get('/notifications?locale=en'))).notifications[0];

test('approval needs a fee; it then raises one invoice, and paying that marks it paid', async () => {
  const { student, failed, apply, standing } = await failingStudent();
  const application = await ok(apply());
  expect((await decide(application, 'approved')).body.code).toBe('fee_not_set');
  await ok(uni.office.put('/office/retake-fee', { amountUzs: 380_000, daysToPay: 10 }));
  expect((await standing()).feeUzs).toBe(380_000);

  await Promise.all([1, 2].map(() => ok(decide(application, 'approved'))));
  const { invoices } = await ok(student.get('/invoices'));
  expect(invoices).toMatchObject([
    { kind: 'retake', description: 'Algebra', amountUzs: 380_000, dueDate: '2027-02-19' },
  ]);
  expect(await latestNotice(student)).toMatchObject({
    title: 'Retake approved',
    body: 'Algebra. To pay: 380,000 UZS',
  });
  expect(await paidRetakes(uni.portal.db, failed.subjectId)).toEqual([]);

  const { payments } = await ok(payByBank(uni, invoices[0]));
  await uni.portal.transaction((tx) => attachRetakeExam(uni.portal, tx, [application.id], 'exam'));
  expect((await standing()).retakes).toMatchObject([{ state: 'paid', examId: 'exam' }]);
  expect(await paidRetakes(uni.portal.db, failed.subjectId)).toEqual([
    { id: application.id, studentId: student.id, examId: 'exam' },
  ]);

  await ok(uni.office.post(`/office/payments/${payments[0].id}/refund`));
  expect((await standing()).retakes).toMatchObject([{ state: 'approved', examId: null }]);
  expect(await paidRetakes(uni.portal.db, failed.subjectId)).toEqual([]);
});

test("only the student's own failed subject can be applied for, and once", async () => {
  const { failed, passed, apply, standing } = await failingStudent();
  const other = await failingStudent();
  expect((await standing()).eligible).toEqual([
    { subjectId: failed.subjectId, subjectName: 'Algebra', semester: 2, score: 59 },
  ]);
  for (const { subjectId } of [passed, other.failed]) {
    expect((await apply(subjectId)).body.code).toBe('not_failed');
  }
  const replies = await Promise.all([apply(), apply()]);
  expect(replies.map(({ body }) => body.state ?? body.code).sort()).toEqual([
    'already_applied',
    'submitted',
  ]);
  expect(await standing()).toMatchObject({ eligible: [], retakes: [{ subjectName: 'Algebra' }] });
  expect((await other.standing()).retakes).toEqual([]);
});

test('a rejected student can apply again only in another semester', async () => {
  const { student, apply } = await failingStudent();
  await ok(decide(await ok(apply()), 'rejected', { comment: 'Too many absences' }));
  expect((await latestNotice(student)).body).toBe('Algebra. Too many absences');
  expect((await apply()).body.code).toBe('already_applied');

  const { studentNo, fullName, faculty, group } = student;
  await ok(uni.importFile('students', [{ studentNo, fullName, faculty, group, semester: 4 }]));
  expect((await ok(apply())).state).toBe('submitted');
});

test('voiding the invoice hands the application back to the office', async () => {
  const { student, failed, apply } = await failingStudent();
  const application = await ok(apply());
  const { invoiceId } = await ok(decide(application, 'approved', { amountUzs: 99 }));
  expect((await decide(application, 'rejected')).body.code).toBe('already_approved');

  const row = { studentNo: student.studentNo, kind: 'retake', amountUzs: 5 };
  const { dueDate } = await officeView(uni, { id: invoiceId });
  expect((await ok(uni.importFile('invoices', [{ ...row, dueDate }]))).updated).toBe(0);

  await ok(uni.office.post(`/office/invoices/${invoiceId}/void`));
  const waiting = `/office/retakes?state=submitted&subjectId=${failed.subjectId}`;
  expect((await ok(uni.office.get(waiting))).retakes).toMatchObject([
    { id: application.id, studentNo: student.studentNo, invoiceId: null },
  ]);
  const waived = await ok(decide(application, 'approved', { amountUzs: 0 }));
  expect(waived).toMatchObject({ state: 'paid', invoiceId: null });
});
