import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OpenMaterial, Progress } from '@portal/contract/study';
import type { SavedPlace } from '@/hooks/useProgress';
import { dotted } from '@/utils/dotted';
import { ErrorBanner } from '../ErrorBanner';
import { ScreenFrame, type FrameProps } from '../ScreenFrame';
import { Spinner } from '../Spinner';

export type ViewerProps = Readonly<{ material: OpenMaterial; place: SavedPlace }>;

/** "Finished", "40% done", or nothing for a material that has not been begun. */
export function useProgressText({ finished, percent }: Progress): string | undefined {
  const { t } = useTranslation();
  if (finished) return t('study.finished');
  return percent > 0 ? t('study.percentDone', { percent }) : undefined;
}

export const Loading = () => (
  <View testID="loading" className="py-12">
    <Spinner />
  </View>
);

type MaterialFrameProps = ViewerProps &
  Readonly<Pick<FrameProps, 'action' | 'footer'> & { children: ReactNode }>;

/** The screen around a viewer, whose library is loaded only when it is needed. */
export function MaterialFrame({ material, place, children, ...frame }: MaterialFrameProps) {
  const { t } = useTranslation();
  const subtitle = [t(`study.kind.${material.kind}`), useProgressText(place.progress)];
  return (
    <ScreenFrame
      {...frame}
      testID="material-screen"
      title={material.title}
      subtitle={dotted(subtitle)}
    >
      <View className="px-4">
        <ErrorBanner code={place.errorCode} />
      </View>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </ScreenFrame>
  );
}
