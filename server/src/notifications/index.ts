export { notify, type Notice, type Unaddressed } from './notify';
export { notificationsFeature } from './routes';
export { excerpt, inEveryLanguage, translated } from './wording';
