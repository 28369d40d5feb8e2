import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { POSES, type FaceVerdict } from '@portal/contract/faces';
import { useFaceCheck } from '@/hooks/useFaceCheck';
import { useFormat } from '@/hooks/useFormat';
import type { FaceJudge } from '@/services/faceCheck';
import type { TakeFrame } from '@/types/exams';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorBanner } from '../ErrorBanner';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { DemoPhoto } from './DemoPhoto';

const FrontCamera = lazy(() => import('./FrontCamera'));

const POSE_ICONS = { straight: 'scan', left: 'arrow-back', right: 'arrow-forward' } as const;

function Verdict({ outcome, reason }: Readonly<FaceVerdict>) {
  const { t } = useTranslation();
  const passed = outcome === 'pass';
  return (
    <Banner
      testID="face-verdict"
      tone={passed ? 'good' : 'bad'}
      icon={passed ? 'checkmark-circle' : 'close-circle'}
      text={t(`exams.face.verdict.${outcome === 'fail' ? (reason ?? 'otherPerson') : outcome}`)}
    />
  );
}

type FaceCheckProps = Readonly<{
  judge: FaceJudge;
  /** Under the button: the attempts left, for example. */
  note?: string;
  /** Offers the visitor to enrol their own face. */
  demo: boolean;
}>;

type StepsProps = FaceCheckProps & Readonly<{ preview: ReactNode; takeFrame?: TakeFrame }>;

function Steps({ judge, note, demo, preview, takeFrame }: StepsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { stage, start, busy, errorCode } = useFaceCheck(judge);
  const posing = stage.name === 'posing' ? stage : undefined;
  const verdict = stage.name === 'ready' && !busy && stage.verdict;
  const resting = stage.name === 'judging' ? 'judging' : 'ready';
  return (
    <>
      <Card testID="face-check">
        {verdict ? (
          <Verdict {...verdict} />
        ) : (
          <View
            aria-live="assertive"
            className="min-h-14 flex-row items-center justify-center gap-2"
          >
            {posing && <Icon name={POSE_ICONS[posing.pose]} size={28} tone="accent" />}
            <AppText size="heading" testID="face-prompt" className="shrink text-center">
              {t(posing ? `exams.face.pose.${posing.pose}` : `exams.face.${resting}`)}
            </AppText>
          </View>
        )}
        {preview}
        {stage.name === 'judging' && stage.delayCode && (
          <Banner
            tone="warning"
            icon="hourglass-outline"
            text={format.error(stage.delayCode)}
            detail={t('exams.face.resending')}
          />
        )}
        <ErrorBanner code={errorCode} />
        <Button
          testID="start-face-check"
          label={
            posing
              ? t('exams.face.step', { step: posing.step, total: POSES.length })
              : t('exams.face.start')
          }
          busy={busy}
          disabled={!takeFrame}
          onPress={() => takeFrame && start(takeFrame)}
        />
        {note ? (
          <AppText size="small" tone="muted" testID="face-note" className="text-center">
            {note}
          </AppText>
        ) : null}
      </Card>
      {demo && <DemoPhoto takeFrame={busy ? undefined : takeFrame} />}
    </>
  );
}

/** The camera, the server's prompt and its verdict: for practice, before an exam and during one. */
export function FaceCheck(props: FaceCheckProps) {
  return (
    <Suspense fallback={<Spinner />}>
      <FrontCamera>
        {(preview, takeFrame) => <Steps {...props} preview={preview} takeFrame={takeFrame} />}
      </FrontCamera>
    </Suspense>
  );
}
