import type { FaceFrames, FacePrompt } from '@portal/contract/faces';
import { PortalError } from '../platform/errors';
import { perPortal, type Portal } from '../platform/portal';
import { enrolledDescriptor, usableReference } from './photos';
import { lookAt } from './pool';
import { issuePrompt, posesOf, type Asked } from './prompts';
import { faceSettingsOf } from './settings';
import { judge, type Judgement } from './verdict';

export const PRACTICE = 'practice';

/** One check at a time for each student, so that nobody can fill the queue alone. */
const beingCheckedOf = perPortal(() => new Set<string>());

export async function askForFace(portal: Portal, asked: Asked): Promise<FacePrompt> {
  await usableReference(portal, asked.studentId);
  return issuePrompt(portal, asked);
}

/** Judges the frames and stores nothing. The caller spends the prompt with the verdict. */
export async function checkFace(
  portal: Portal,
  asked: Asked,
  { promptId, frames }: FaceFrames,
): Promise<Judgement> {
  const beingChecked = beingCheckedOf(portal);
  if (beingChecked.has(asked.studentId)) {
    const message = 'Your last face check is still under way.';
    throw new PortalError(429, 'face_check_under_way', message, { retryAfterSec: 2 });
  }
  beingChecked.add(asked.studentId);
  try {
    const poses = await posesOf(portal, asked, promptId);
    const enrolled = await enrolledDescriptor(portal, asked.studentId);
    const pictures = frames.map((frame) => Buffer.from(frame, 'base64'));
    const sightings = await lookAt(portal, pictures, { urgent: asked.purpose !== PRACTICE });
    if (sightings.some(({ kind }) => kind === 'unreadable')) {
      throw new PortalError(422, 'bad_frame', 'A frame is not a readable picture.');
    }
    return judge(enrolled, poses, sightings, faceSettingsOf(portal));
  } finally {
    beingChecked.delete(asked.studentId);
  }
}
