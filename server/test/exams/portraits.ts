import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

// The photos belong to the face library, so they are read from it and never copied here.
const SAMPLES = join(
  dirname(createRequire(import.meta.url).resolve('@vladmandic/face-api')),
  '../demo',
);
const SIDE = 480;
const RAW = { raw: { width: SIDE, height: SIDE, channels: 3 } };

const crop = (file, x, y, side) =>
  sharp(join(SAMPLES, file))
    .extract({ left: x - side / 2, top: y - side / 2, width: side, height: side })
    .resize(SIDE);

/** Turns a flat portrait as if it were a head: the nearer to the nose, the further a pixel moves. */
async function turned(picture, shift) {
  const flat = await picture.raw().toBuffer();
  const pixels = Buffer.alloc(flat.length);
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++) {
      const [across, down] = [(x - shift) / SIDE - 0.5, y / SIDE - 0.5];
      const depth = Math.exp(-((across / 0.2) ** 2) - (down / 0.5) ** 2);
      const from = (y * SIDE + Math.round(x - shift * depth)) * 3;
      flat.copy(pixels, (y * SIDE + x) * 3, from, from + 3);
    }
  }
  return sharp(pixels, RAW);
}

const jpeg = (picture) => picture.jpeg().toBuffer();
const lookingRight = () => crop('sample3.jpg', 1140, 350, 400);

/** One person in the three poses, all made from a photo in which her head is turned. */
export const POSED = {
  right: await jpeg(await turned(lookingRight(), -13)),
  left: await jpeg((await turned(lookingRight(), -13)).flop()),
  straight: await jpeg(await turned(lookingRight(), 45)),
};

export const PHOTO = {
  own: await jpeg(lookingRight()),
  ownOnAnotherDay: await jpeg(crop('sample1.jpg', 1540, 350, 460)),
  stranger: await jpeg(crop('sample5.jpg', 488, 1060, 400)),
  twoFaces: await jpeg(crop('sample6.jpg', 1410, 400, 660)),
  black: await jpeg(sharp(Buffer.alloc(SIDE * SIDE * 3), RAW)),
};

/** The body of a check: `pictureFor` gives the frame of each prompted pose. */
export const framesFor = ({ promptId, poses }, pictureFor = (pose) => POSED[pose]) => ({
  promptId,
  frames: poses.map((pose) => pictureFor(pose).toString('base64')),
});
