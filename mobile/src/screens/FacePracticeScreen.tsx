import { useTranslation } from 'react-i18next';
import { FaceCheck } from '@/components/exams/FaceCheck';
import { Screen } from '@/components/Screen';
import { useCachedRead } from '@/hooks/useCachedRead';
import { practiceJudge } from '@/services/faceCheck';
import { examsRead } from '@/store/reads/exams';

export function FacePracticeScreen() {
  const { t } = useTranslation();
  const demo = Boolean(useCachedRead(examsRead).data?.demo);
  return (
    <Screen title={t('exams.face.title')} testID="face-practice-screen">
      <FaceCheck judge={practiceJudge} note={t('exams.practiceHint')} demo={demo} />
    </Screen>
  );
}
