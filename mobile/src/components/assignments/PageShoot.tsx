import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftEditor } from '@/hooks/useSubmissionDraft';
import { MAX_PAGES } from '@/services/pagePhotos';
import { Button } from '../Button';
import { ScreenFrame } from '../ScreenFrame';
import { Spinner } from '../Spinner';

const PageCamera = lazy(() => import('./PageCamera'));

type PageShootProps = Readonly<{ editor: DraftEditor; onDone: () => void }>;

/** The editor's camera, which stays open from page to page. */
export function PageShoot({ editor, onDone }: PageShootProps) {
  const { t } = useTranslation();
  const taken = editor.draft.pages.length;
  return (
    <ScreenFrame
      testID="page-camera"
      title={t('assignments.photograph')}
      subtitle={t('assignments.pagesTaken', { taken, max: MAX_PAGES })}
      onBack={onDone}
      footer={
        <Button
          testID="camera-done"
          variant="secondary"
          label={t('assignments.done')}
          onPress={onDone}
        />
      }
    >
      <View className="flex-1 gap-2.5 px-4 pb-3">
        <Suspense fallback={<Spinner tone="accent" />}>
          <PageCamera full={taken >= MAX_PAGES} onPhoto={editor.addPage} />
        </Suspense>
      </View>
    </ScreenFrame>
  );
}
