import type * as Phone from './deviceLanguage';

// Expo's own also works out number formats, which holds up the launch.
export const deviceLanguage: typeof Phone.deviceLanguage = () => navigator.language.split('-')[0];
