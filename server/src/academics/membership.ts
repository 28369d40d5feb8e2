import { LRUCache } from 'lru-cache';
import { KeyedCache } from '../platform/keyedCache';
import { perPortal } from '../platform/portal';
import { digest } from '../platform/secrets';
import type { Enrolment } from './attends';
import { enrolmentLoader } from './enrolments';
import { STUDENTS_CHANGED } from './students';

const MAX_CACHED_STUDENTS = 300_000;
const MAX_SHARED_MEMBERSHIPS = 50_000;
const SIGNATURE_LENGTH = 20;

export interface Membership {
  /** Past and present. */
  enrolments: readonly Enrolment[];
  /** Every group that the student studies or has studied with. */
  groupIds: readonly string[];
  /** Equal for students who are enrolled alike, and so can share a reply. */
  signature: string;
}

/** Students' enrolments, kept in memory for reads. Never `get` one inside a transaction. */
export const memberships = perPortal(({ db, signals }) => {
  const ofStudents = new KeyedCache<Membership>({ max: MAX_CACHED_STUDENTS });
  const shared = new LRUCache<string, Membership>({ max: MAX_SHARED_MEMBERSHIPS });
  const loadEnrolments = enrolmentLoader(db);
  signals.on(STUDENTS_CHANGED, (studentIds) => ofStudents.drop(studentIds));

  async function load(studentId: string): Promise<Membership> {
    const enrolments = await loadEnrolments(studentId);
    const terms = enrolments.map((enrolment) => JSON.stringify(enrolment));
    const signature = digest(terms.sort().join()).slice(0, SIGNATURE_LENGTH);
    const groupIds = [...new Set(enrolments.map(({ groupId }) => groupId))].sort();
    const membership = shared.get(signature) ?? { enrolments, groupIds, signature };
    shared.set(signature, membership);
    return membership;
  }

  return {
    peek: (studentId: string) => ofStudents.peek(studentId),
    get: (studentId: string) => ofStudents.get(studentId, () => load(studentId)),
  };
});
