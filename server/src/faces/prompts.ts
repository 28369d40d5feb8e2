import { randomInt } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { POSES, type FacePrompt, type Pose } from '@portal/contract/faces';
import { MINUTE, toIso } from '@portal/contract/time';
import { newId } from '../platform/database/columns';
import type { Db } from '../platform/database/types';
import { conflict } from '../platform/errors';
import type { Portal } from '../platform/portal';
import { facePrompts } from './tables';

const PROMPT_LIFETIME = 2 * MINUTE;

export interface Asked {
  studentId: string;
  purpose: string;
}

const promptGone = () =>
  conflict('prompt_expired', 'That prompt has expired or was used. Ask for a new one.');

function randomPoses(): Pose[] {
  const left = [...POSES];
  return POSES.flatMap(() => left.splice(randomInt(left.length), 1));
}

const isPrompt = ({ studentId, purpose }: Asked, promptId: string) =>
  and(
    eq(facePrompts.studentId, studentId),
    eq(facePrompts.purpose, purpose),
    eq(facePrompts.promptId, promptId),
  );

/** An unanswered prompt keeps its poses, so that asking again cannot shop for a rehearsed order. */
export async function issuePrompt({ db, clock }: Portal, asked: Asked): Promise<FacePrompt> {
  const fresh = { promptId: newId(), expiresAt: toIso(clock.now() + PROMPT_LIFETIME) };
  const [prompt] = await db
    .insert(facePrompts)
    .values({ ...asked, ...fresh, poses: randomPoses() })
    .onConflictDoUpdate({ target: [facePrompts.studentId, facePrompts.purpose], set: fresh })
    .returning();
  return prompt as FacePrompt;
}

export async function posesOf({ db, clock }: Portal, asked: Asked, promptId: string) {
  const [prompt] = await db
    .select({ poses: facePrompts.poses })
    .from(facePrompts)
    .where(and(isPrompt(asked, promptId), gt(facePrompts.expiresAt, clock.iso())));
  if (!prompt) throw promptGone();
  return prompt.poses;
}

/** Only a verdict uses a prompt up, and only one verdict can. */
export async function spendPrompt(db: Db, asked: Asked, promptId: string): Promise<void> {
  const spent = await db.delete(facePrompts).where(isPrompt(asked, promptId)).returning();
  if (spent.length === 0) throw promptGone();
}
