import type { FaceResult } from '@vladmandic/human';
import sharp from 'sharp';
import { FRAME_SIDE } from '@portal/contract/faces';
import { CHIP_SIDE, chipTransform } from './align';
import { loadModels, tf } from './models';
import type { Sighting } from './sighting';

const MAX_PIXELS = 16_000_000;
/** A face this much narrower than the widest is a poster or a passer-by. */
const BACKGROUND_SHARE = 0.35;
const CHEEKS = [234, 454];

const { detector, describer } = await loadModels();

/** Upright and square, since the detector stretches any other shape. */
const pixelsOf = (picture: Uint8Array) =>
  sharp(picture, { limitInputPixels: MAX_PIXELS, autoOrient: true })
    .resize(FRAME_SIDE, FRAME_SIDE, { fit: 'contain' })
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer();

function widthOf({ mesh }: FaceResult): number {
  const [[x1, y1] = [0, 0], [x2, y2] = [0, 0]] = CHEEKS.map((point) => mesh[point]);
  return Math.hypot(x2 - x1, y2 - y1);
}

async function look(picture: Uint8Array): Promise<Sighting> {
  const pixels = await pixelsOf(picture).catch(() => undefined);
  if (!pixels) return { kind: 'unreadable' };
  const image = tf.tensor4d(new Float32Array(pixels), [1, FRAME_SIDE, FRAME_SIDE, 3]);
  try {
    const result = await detector.detect(image as never);
    if (result.error) throw new Error(result.error);
    const [face, next] = result.face.toSorted((a, b) => widthOf(b) - widthOf(a));
    if (!face?.rotation) return { kind: 'noFace' };
    if (next && widthOf(next) > widthOf(face) * BACKGROUND_SHARE) return { kind: 'multipleFaces' };
    const chip = tf.tidy(() => {
      const transform = [chipTransform(face.mesh)];
      const size: [number, number] = [CHIP_SIDE, CHIP_SIDE];
      return tf.image.transform(image, transform, 'bilinear', 'constant', 0, size);
    });
    const values = await describer
      .computeFaceDescriptor(chip as never)
      .finally(() => chip.dispose());
    return {
      kind: 'face',
      descriptor: [...(values as Float32Array)],
      turn: (-face.rotation.angle.yaw * 180) / Math.PI,
      widthPx: widthOf(face),
    };
  } finally {
    image.dispose();
  }
}

/** Stops at the first picture without exactly one face, which settles a check. */
export default async function lookAt(pictures: Uint8Array[]): Promise<Sighting[]> {
  const sightings: Sighting[] = [];
  for (const picture of pictures) {
    sightings.push(await look(picture));
    if (sightings.at(-1)?.kind !== 'face') break;
  }
  return sightings;
}
