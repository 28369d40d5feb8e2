export { askForFace, checkFace } from './check';
export { enrolPhoto, hasUsablePhoto, storePhoto } from './photos';
export { FaceCheckBusy } from './pool';
export { spendPrompt } from './prompts';
export { facesFeature } from './routes';
