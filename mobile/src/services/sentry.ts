import { init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { anonymousEvent } from '@/utils/anonymousEvent';

export { captureException } from '@sentry/react-native';

export function start(dsn: string): void {
  init({
    dsn,
    release: Constants.expoConfig?.version,
    dist: Platform.OS,
    // The native SDKs send their own events, with an installation id, past `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    maxBreadcrumbs: 0,
    integrations: (usual) => usual.filter(({ name }) => !/Session|Breadcrumbs/.test(name)),
    beforeSend: anonymousEvent,
  });
}
