export interface Enrolment {
  groupId: string;
  subgroup: string | null;
  startsAt: string | null;
  endsAt: string | null;
  /** Null for membership of the whole group. */
  subject: { id: string; key: string; semester: number } | null;
}

/** Something taught: a subject, to one subgroup or (null) to all, at an instant. */
export interface Teaching {
  subject: { id: string; groupId: string; key: string; semester: number };
  subgroup: string | null;
  at: string;
}

export const isInForce = ({ startsAt, endsAt }: Enrolment, at: string): boolean =>
  (startsAt === null || startsAt <= at) && (endsAt === null || at < endsAt);

/**
 * The one rule for whose lesson or subject something is. An enrolment in a subject takes the
 * place of the own group's subject of that name and semester.
 */
export function attends(enrolments: readonly Enrolment[], teaching: Teaching): boolean {
  const { subject, subgroup, at } = teaching;
  const isSpecial = (each: Enrolment) =>
    each.subject?.key === subject.key && each.subject.semester === subject.semester;
  const hasSpecial = enrolments.some((each) => isSpecial(each) && isInForce(each, at));
  return enrolments.some(
    (each) =>
      (hasSpecial ? isSpecial(each) : each.subject === null) &&
      isInForce(each, at) &&
      each.groupId === subject.groupId &&
      (subgroup === null || each.subgroup === null || each.subgroup === subgroup),
  );
}
