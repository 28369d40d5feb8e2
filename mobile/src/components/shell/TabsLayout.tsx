import { Tabs } from 'expo-router/js-tabs';
import { FloatingTabBar } from './FloatingTabBar';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    />
  );
}
