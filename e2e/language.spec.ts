import { randomInt } from 'node:crypto';
import { addInvoice } from '../server/test/support/providers';
import { expect, ok, signIn, test } from './support/fixtures';

/** All of her data is in Cyrillic, so any Latin letter on a screen is the app's own. */
async function addRussianStudent(uni) {
  const group = `ФИЗ-${randomInt(1e9)}`;
  const student = await uni.addStudent({ fullName: 'Анна Ким', faculty: 'Физика', group });
  const lesson = { subject: 'Алгебра', teacher: 'Н. Каримова', start: '15:00', end: '16:20' };
  const dates = ['2027-02-04', '2027-02-09', '2027-02-16'];
  const subjects = await uni.addLessons(
    group,
    dates.map((date) => ({ ...lesson, date })),
  );
  const mark = { studentNo: student.studentNo, date: dates[0], start: '15:00', status: 'absent' };
  await ok(uni.importFile('attendance', [mark]));
  await ok(
    uni.office.post('/office/assignments', {
      subjectId: subjects['Алгебра'].id,
      title: 'Матрицы',
      brief: 'Решите задачи',
      deadline: '2027-02-20T18:00+05:00',
      maxScore: 10,
    }),
  );
  await addInvoice(uni, student);
  return student;
}

const TABS = [
  ['today', 'Сегодня', 'Вторник, 9 февраля'],
  ['subjects', 'Предметы', 'Алгебра'],
  ['assignments', 'Задания', '20 февраля, 18:00'],
  ['attendance', 'Посещения', '4 февраля'],
  ['more', 'Ещё', 'Настройки'],
];

async function expectRussian(screen, text) {
  await expect(screen).toContainText(text, { useInnerText: true });
  expect(await screen.innerText()).not.toMatch(/[a-z]/i);
}

test('acceptance 12: in Russian, all tabs and their dates are in Russian', async ({
  page,
  uni,
}) => {
  const screenWith = (text) => page.getByRole('main').filter({ hasText: text }).last();
  await signIn(page, uni, await addRussianStudent(uni));
  // Every tab is drawn in English first, so that one which fails to redraw is caught.
  for (const [name] of TABS) await page.getByTestId(`tab-${name}`).click();
  await expect(page.getByTestId('today-screen')).toContainText('Tuesday, 9 February');

  await page.getByTestId('more-settings').click();
  await page.getByTestId('language-ru').click();
  await page.getByRole('button', { name: 'Назад' }).click();

  for (const [name, label, text] of TABS) {
    const tab = page.getByTestId(`tab-${name}`);
    await tab.click();
    await expect(tab).toHaveAccessibleName(label);
    await expect(tab).toContainText(label);
    await expectRussian(screenWith(text), text);
  }

  await page.getByTestId('more-payments').click();
  await page.reload();
  await expectRussian(page.getByTestId('payments-screen'), 'Оплатить до 1 марта 2027');
});
