import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join, sep } from 'node:path';
import type * as Tf from '@tensorflow/tfjs';
import type * as FaceApi from '@vladmandic/face-api';
import type { Human } from '@vladmandic/human';

const require = createRequire(import.meta.url);
const distOf = (library: string) => dirname(require.resolve(library));
const DISK = 'disk://';
const OFF = { enabled: false };

export const tf = require('@tensorflow/tfjs') as typeof Tf;

/** Node's fetch reads no files, so the detector's models get a scheme of their own. */
function readModelsFrom(folder: string) {
  const read = (name: string) => readFile(join(folder, basename(name)));
  const load = async (url: string) =>
    tf.io.getModelArtifactsForJSON(JSON.parse(String(await read(url))), async (manifest) => {
      const parts = await Promise.all(manifest.flatMap(({ paths }) => paths).map(read));
      return [tf.io.getWeightSpecs(manifest), new Uint8Array(Buffer.concat(parts)).buffer];
    });
  tf.io.registerLoadRouter(
    (url) => (String(url).startsWith(DISK) ? { load: () => load(String(url)) } : null) as never,
  );
}

/** Everything is read from the installed packages; nothing is downloaded. */
export async function loadModels() {
  const humanDist = distOf('@vladmandic/human');
  const faceApiDist = distOf('@vladmandic/face-api');
  const human = require(join(humanDist, 'human.node-wasm.js')) as { Human: typeof Human };
  const faceApi = require(join(faceApiDist, 'face-api.node-wasm.js')) as typeof FaceApi;

  readModelsFrom(join(humanDist, '../models'));
  const detector = new human.Human({
    backend: 'wasm',
    wasmPath: distOf('@tensorflow/tfjs-backend-wasm') + sep,
    modelBasePath: DISK,
    debug: false,
    warmup: 'none',
    // Frames come from different students: nothing may carry over from one to the next.
    cacheSensitivity: 0,
    face: {
      detector: { rotation: true, maxDetected: 4, minConfidence: 0.4 },
      iris: OFF,
      emotion: OFF,
      description: OFF,
    },
    filter: OFF,
    body: OFF,
    hand: OFF,
    gesture: OFF,
  });
  await detector.load();
  // The library only logs a model that fails to load, and would then find no face in any frame.
  const missing = detector.models.stats().modelStats.filter(({ loaded }) => !loaded);
  if (missing.length > 0) throw new Error(`A face model did not load: ${missing[0]?.name}.`);

  const describer = faceApi.nets.faceRecognitionNet;
  await describer.loadFromDisk(join(faceApiDist, '../model'));
  return { detector, describer };
}
