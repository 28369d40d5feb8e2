import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { foreground } from '@/services/presence';
import { ErrorBanner } from '../ErrorBanner';
import { Spinner } from '../Spinner';

/** Asks for the camera, and shows its children once it is allowed. A denial is explained. */
export function CameraGate({ children }: Readonly<{ children: ReactNode }>) {
  const [allowed, setAllowed] = useState<boolean>();
  const ask = useCallback(
    async () => setAllowed((await Camera.requestCameraPermissionsAsync()).granted),
    [],
  );
  useEffect(() => void ask(), [ask]);

  // Back from Settings. It only looks, since Android's own question also sends the app behind.
  useEffect(() => {
    if (allowed !== false) return undefined;
    return foreground.subscribe(async (inFront) => {
      if (inFront) setAllowed((await Camera.getCameraPermissionsAsync()).granted);
    });
  }, [allowed]);

  if (allowed) return children;
  if (allowed === false) return <ErrorBanner code="camera_denied" onRetry={ask} />;
  return (
    <View className="py-12">
      <Spinner tone="accent" />
    </View>
  );
}
