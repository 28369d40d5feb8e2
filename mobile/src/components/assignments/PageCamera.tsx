import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { Failure } from '@/utils/failure';
import { Button } from '../Button';
import { CameraGate } from '../camera/CameraGate';
import { ErrorBanner } from '../ErrorBanner';

type PageCameraProps = Readonly<{ full: boolean; onPhoto: (uri: string) => Promise<void> }>;

function Viewfinder({ full, onPhoto }: PageCameraProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const shot = useAction(async () => {
    const photo = await camera.current?.takePictureAsync().catch(() => undefined);
    if (!photo) throw new Failure('camera_failed');
    await onPhoto(photo.uri);
  });
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-card bg-line">
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          facing="back"
          onCameraReady={() => setState((old) => (old === 'broken' ? old : 'ready'))}
          onMountError={() => setState('broken')}
        />
      </View>
      <ErrorBanner code={state === 'broken' ? 'camera_failed' : shot.errorCode} />
      <Button
        testID="shutter"
        icon="camera"
        label={t('assignments.takePhoto')}
        busy={shot.busy}
        disabled={full || state !== 'ready'}
        onPress={shot.run}
      />
    </>
  );
}

export default function PageCamera(props: PageCameraProps) {
  return (
    <CameraGate>
      <Viewfinder {...props} />
    </CameraGate>
  );
}
