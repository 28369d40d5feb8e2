import type { FaceVerdict, Pose } from '@portal/contract/faces';
import type { Face, Sighting } from './sighting';

/** A turned face is a poorer likeness, so it may lie this much further off. */
const TURNED_ALLOWANCE = 0.1;

interface Limits {
  maxDistance: number;
  minTurn: number;
}

export interface Judgement extends FaceVerdict {
  /** The office calibrates by these: the distance from the photo, and the lesser turn. */
  distance?: number;
  turnDegrees?: number;
}

const distanceBetween = (a: readonly number[], b: readonly number[]) =>
  Math.hypot(...a.map((value, index) => value - (b[index] ?? 0)));

export function judge(
  enrolled: readonly number[],
  poses: readonly Pose[],
  sightings: readonly Sighting[],
  { maxDistance, minTurn }: Limits,
): Judgement {
  const spoilt = sightings.find(({ kind }) => kind !== 'face');
  if (spoilt) {
    const outcome = spoilt.kind === 'multipleFaces' ? spoilt.kind : 'noFace';
    return { outcome, reason: null };
  }
  const faceWhen = (pose: Pose) => sightings[poses.indexOf(pose)] as Face;
  const [straight, left, right] = [faceWhen('straight'), faceWhen('left'), faceWhen('right')];
  const distance = distanceBetween(enrolled, straight.descriptor);
  const turnDegrees = Math.min(left.turn - straight.turn, straight.turn - right.turn);
  const isSamePerson = ({ descriptor }: Face) =>
    [enrolled, straight.descriptor].some(
      (known) => distanceBetween(known, descriptor) <= maxDistance + TURNED_ALLOWANCE,
    );

  if (distance > maxDistance || !isSamePerson(left) || !isSamePerson(right)) {
    return { outcome: 'fail', reason: 'otherPerson', distance, turnDegrees };
  }
  if (turnDegrees < minTurn) {
    return { outcome: 'fail', reason: 'wrongMovement', distance, turnDegrees };
  }
  return { outcome: 'pass', reason: null, distance, turnDegrees };
}
