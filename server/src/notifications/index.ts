export { notify, type Notice } from './notify';
export { notificationsFeature } from './routes';
export { excerpt, inEveryLanguage } from './wording';
