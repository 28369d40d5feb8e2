import { router } from 'expo-router';
import { TABS } from '@/constants/navigation';

const OWN_ROUTE = /^\/(?!\/)/;
const TAB_PATHS = TABS.map(({ route }) => (route === 'index' ? '/' : `/${route}`));

/** Opens what a notification is about. A tab is returned to, so that tabs are never stacked. */
export function openTarget(route: string): void {
  if (!OWN_ROUTE.test(route)) return;
  if (!TAB_PATHS.includes(route.split('?')[0] ?? '')) router.push(route);
  else if (router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}
