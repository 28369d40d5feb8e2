import { z } from 'zod';
import { idSchema, instantSchema } from './common';

/** Left and right are the student's own. */
export const POSES = ['straight', 'left', 'right'] as const;
export type Pose = (typeof POSES)[number];

/** The app scales a frame down to this many pixels on its longer side. */
export const FRAME_SIDE = 640;
const MAX_FRAME_CHARACTERS = 320_000;

export const facePromptSchema = z.object({
  promptId: idSchema,
  poses: z.array(z.enum(POSES)),
  expiresAt: instantSchema,
});
export type FacePrompt = z.infer<typeof facePromptSchema>;

/** A JPEG from the front camera, in base64, not mirrored. */
export const frameSchema = z
  .base64()
  .max(MAX_FRAME_CHARACTERS)
  .startsWith('/9j/', 'must be a JPEG');

export const faceFramesSchema = z.object({
  promptId: idSchema,
  /** One for each pose, in the prompt's order. */
  frames: z.array(frameSchema).length(POSES.length),
});
export type FaceFrames = z.infer<typeof faceFramesSchema>;

export const faceVerdictSchema = z.object({
  outcome: z.enum(['pass', 'fail', 'noFace', 'multipleFaces']),
  /** Why the outcome is `fail`. */
  reason: z.enum(['otherPerson', 'wrongMovement']).nullable(),
});
export type FaceVerdict = z.infer<typeof faceVerdictSchema>;

export const PHOTO_PROBLEMS = ['noFace', 'multipleFaces', 'faceTooSmall'] as const;
export type PhotoProblem = (typeof PHOTO_PROBLEMS)[number];

export const enrolledPhotoSchema = z.object({
  photoUrl: z.string(),
  /** Whether the face check can compare with it. */
  usable: z.boolean(),
  problem: z.enum(PHOTO_PROBLEMS).nullable(),
  message: z.string(),
});
export type EnrolledPhoto = z.infer<typeof enrolledPhotoSchema>;
