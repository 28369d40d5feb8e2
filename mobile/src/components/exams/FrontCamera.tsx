import { CameraView, type CameraCapturedPicture } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FRAME_SIDE } from '@portal/contract/faces';
import { shrinkPhoto } from '@/services/photoPicker';
import type { TakeFrame } from '@/types/exams';
import { Failure } from '@/utils/failure';
import { wait } from '@/utils/wait';
import { CameraGate } from '../camera/CameraGate';
import { ErrorBanner } from '../ErrorBanner';

// The preview is a mirror, but the picture is not: the server relies on that for left and right.
const SHOT = { shutterSound: false, quality: 0.8, imageType: 'jpg' } as const;
const SHOT_TRIES = 10;
const BETWEEN_TRIES_MS = 300;
/** Of the window's height, so that on a small phone the button under the preview stays in view. */
const PREVIEW_SHARE = 0.3;

type FrontCameraProps = Readonly<{
  /** Lays out the preview, once the camera is allowed. `takeFrame` is absent until it runs. */
  children: (preview: ReactNode, takeFrame: TakeFrame | undefined) => ReactNode;
}>;

export default function FrontCamera({ children }: FrontCameraProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const height = useWindowDimensions().height * PREVIEW_SHARE;
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  // A browser calls its camera ready before the first picture has arrived.
  async function shoot(triesLeft = SHOT_TRIES): Promise<CameraCapturedPicture | undefined> {
    const picture = await camera.current?.takePictureAsync(SHOT).catch(() => undefined);
    if (picture || !camera.current || triesLeft === 1) return picture;
    await wait(BETWEEN_TRIES_MS);
    return shoot(triesLeft - 1);
  }

  async function takeFrame() {
    const picture = await shoot();
    const frame = picture && (await shrinkPhoto(picture.uri, { side: FRAME_SIDE, base64: true }));
    if (!frame?.base64) throw new Failure('front_camera_failed');
    return frame.base64;
  }

  const preview = (
    <View
      role="img"
      aria-label={t('exams.face.preview')}
      className="self-center overflow-hidden rounded-card bg-line"
      style={{ height, aspectRatio: 4 / 5 }}
    >
      <CameraView
        ref={camera}
        facing="front"
        animateShutter={false}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setStatus((before) => (before === 'failed' ? before : 'ready'))}
        onMountError={() => setStatus('failed')}
      />
    </View>
  );
  return (
    <CameraGate>
      {status === 'failed' ? (
        <ErrorBanner code="front_camera_failed" onRetry={() => setStatus('starting')} />
      ) : (
        children(preview, status === 'ready' ? takeFrame : undefined)
      )}
    </CameraGate>
  );
}
