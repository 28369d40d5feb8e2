import { expect, test } from 'vitest';
import { subgroupName } from '../../src/academics';

test.each([
  ...['2', '02', 'II', '2-guruh', '2-kichik guruh', '2-chi guruhcha', 'Subgroup 2', 'Group 2'],
  ...['Подгруппа №2', '2-я подгруппа', '2 подгр.', '2 п/г', '2 гр.', '2-гуруҳ'],
])('"%s" is subgroup 2, so its students see its lessons', (written) => {
  expect(subgroupName(written)).toBe('2');
});

test.each(['', '-', 'Hammasi', 'Butun guruh', 'Вся группа'])('"%s" is everyone', (written) => {
  expect(subgroupName(written)).toBeNull();
});

test('other names stay apart', () => {
  expect(['a', 'B', '1a', '10'].map(subgroupName)).toEqual(['A', 'B', '1A', '10']);
});
