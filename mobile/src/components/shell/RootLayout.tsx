import '@/styles/theme.css';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { useAppState } from '@/hooks/useAppState';
import { usePaperTheme } from '@/hooks/usePaperTheme';
import { useStackOptions } from '@/hooks/useStackOptions';
import { boot } from '@/services/boot';
import { startCrashReports } from '@/services/crashReports';
import { store } from '@/store';
import { FONTS } from '@/styles/fonts';

void SplashScreen.preventAutoHideAsync();
startCrashReports();
const booted = boot();

function Routes() {
  const signedIn = useAppState((state) => state.account.student !== null);
  const theme = usePaperTheme();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(student)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </PaperProvider>
  );
}

export function RootLayout() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [restored, setRestored] = useState(false);
  useEffect(() => void booted.finally(() => setRestored(true)), []);
  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <Provider store={store}>
      <Routes />
    </Provider>
  );
}
