import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { FloatingTabBar } from './FloatingTabBar';

// As on a phone. A browser would otherwise lay out and paint every tab behind the chosen one.
if (Platform.OS === 'web') enableScreens();

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    />
  );
}
