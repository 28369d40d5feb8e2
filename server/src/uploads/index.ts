export { shareFiles } from './access';
export { AUDIO_TYPES, uploadsFeature, VIDEO_TYPES } from './routes';
export { keepFiles, releaseFiles, saveFile, uploadIdOf } from './store';
