export { common } from './common';
export { navigation } from './navigation';
export { signIn } from './signIn';
export { timetable } from './timetable';
