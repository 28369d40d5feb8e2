import type { Column } from '../columns';
import type { Cell } from '../formats/format';
import { nameKey, wordKey } from '../names';
import { BadCell } from './badCell';
import { dayOrderOf, readDay } from './days';
import { readNumber } from './numbers';
import { readIdentifier, readText, readVerbatim } from './texts';
import { readTime } from './times';

export { BadCell };
export type Value = string | number;

function choiceReader(choices: Record<string, readonly string[]>) {
  const keyOf = (word: string) => wordKey(word) || nameKey(word);
  const byWord = new Map(
    Object.entries(choices).flatMap(([choice, words]) =>
      [choice, ...words].map((word) => [keyOf(word), choice] as const),
    ),
  );
  return (cell: Cell) => {
    const choice = byWord.get(keyOf(readText(cell)));
    if (!choice) throw new BadCell(`is not one of: ${Object.keys(choices).join(', ')}`);
    return choice;
  };
}

function readerOf(column: Column, allCells: () => (Cell | undefined)[]): (cell: Cell) => Value {
  switch (column.type) {
    case 'text':
      return readText;
    case 'identifier':
      return readIdentifier;
    case 'verbatim':
      return readVerbatim;
    case 'time':
      return readTime;
    case 'integer':
    case 'number':
      return (cell) => readNumber(cell, column);
    case 'choice':
      return choiceReader(column.choices);
    case 'day': {
      const order = dayOrderOf(allCells());
      return (cell) => readDay(cell, order);
    }
  }
}

/** Reads a column's cells, each distinct one once: a timetable repeats a few values many times. */
export function cellReader(column: Column, allCells: () => (Cell | undefined)[]) {
  const read = readerOf(column, allCells);
  const known = new Map<Cell, Value>();
  return (cell: Cell): Value => {
    if (cell instanceof Date) return read(cell);
    const value = known.get(cell) ?? read(cell);
    known.set(cell, value);
    return value;
  };
}
