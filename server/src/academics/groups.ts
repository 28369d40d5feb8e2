import { nameKey } from '../imports';
import { newId } from '../platform/database/columns';
import { isAnyOf, writeRows } from '../platform/database/queries';
import type { Db, Tx } from '../platform/database/types';
import { groups } from './tables';

/** The ids of the groups with these names, by each name as given. Unknown ones are absent. */
export async function findGroups(db: Db, names: Iterable<string>): Promise<Map<string, string>> {
  const distinct = [...new Set(names)];
  const rows = await db
    .select()
    .from(groups)
    .where(isAnyOf(groups.key, distinct.map(nameKey)));
  const idByKey = new Map(rows.map(({ key, id }) => [key, id]));
  return new Map(
    distinct.flatMap((name) => {
      const id = idByKey.get(nameKey(name));
      return id ? [[name, id]] : [];
    }),
  );
}

/** Creates the groups that are new, and returns the lookup from any of the names to its id. */
export async function ensureGroups(tx: Tx, names: Iterable<string>) {
  const distinct = [...new Set(names)];
  const rows = distinct.map((name) => ({ id: newId(), name, key: nameKey(name) }));
  await writeRows(tx, groups, rows, { onConflict: { key: ['key'], update: [] } });
  const ids = await findGroups(tx, distinct);
  return (name: string) => ids.get(name) as string;
}

/** The same for a file's rows, with the new groups' names for its report. */
export async function ensureListedGroups(tx: Tx, rows: readonly { group: string }[]) {
  const names = [...new Set(rows.map(({ group }) => group))];
  const known = await findGroups(tx, names);
  const groupIdOf = await ensureGroups(tx, names);
  const groupIds = [...new Set(names.map(groupIdOf))];
  return { groupIdOf, groupIds, newGroups: names.filter((name) => !known.has(name)) };
}

/** A comma inside brackets is part of a name, as in "138-22 BTM (rus, kechki)". */
const SEPARATOR = /[,;+](?![^(]*\))/;

export const groupNamesIn = (list: string): string[] =>
  list.split(SEPARATOR).flatMap((name) => name.trim() || []);

const SUBGROUP_WORDS =
  /(sub-?)?group|(kichik |pod)?guruh(cha)?|(кичик )?гуруҳ(ча)?|(под)?гр(уппа|\.)|подгр|п\/гр?|№/g;
const WHOLE_GROUP = /^(all|whole|hamma(si)?|barcha(si)?|butun|umumiy|все|вся)?$/;
const NUMBERED = /^0*(\d+)(?:-?(?:я|ая|chi|inchi|nchi))?$/;
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv'];

/** "2", "II", "2-guruh" and "2-я подгруппа" are one subgroup. Null stands for the whole group. */
export function subgroupName(text: string | null | undefined): string | null {
  const name = nameKey(text ?? '')
    .replace(SUBGROUP_WORDS, '')
    .replace(/^[\s-]+|[\s-]+$/g, '');
  if (WHOLE_GROUP.test(name)) return null;
  if (ROMAN_NUMERALS.includes(name)) return String(ROMAN_NUMERALS.indexOf(name) + 1);
  return name.replace(NUMBERED, '$1').toUpperCase();
}
