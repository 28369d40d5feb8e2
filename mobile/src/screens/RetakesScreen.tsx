import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { FailedSubjectCard } from '@/components/retakes/FailedSubjectCard';
import { RetakeCard } from '@/components/retakes/RetakeCard';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { useCachedRead } from '@/hooks/useCachedRead';
import { retakesRead } from '@/store/reads/retakes';

export function RetakesScreen() {
  const { t } = useTranslation();
  const read = useCachedRead(retakesRead);
  const { eligible = [], retakes = [], feeUzs = null } = read.data ?? {};

  return (
    <Screen testID="retakes-screen" title={t('navigation.retakes')} read={read}>
      {read.data && eligible.length + retakes.length === 0 && (
        <EmptyState
          icon="checkmark-circle"
          title={t('retakes.none')}
          hint={t('retakes.noneHint')}
        />
      )}
      {eligible.length > 0 && <SectionTitle>{t('retakes.failedSubjects')}</SectionTitle>}
      {eligible.map((subject) => (
        <FailedSubjectCard key={subject.subjectId} subject={subject} feeUzs={feeUzs} />
      ))}
      {retakes.length > 0 && <SectionTitle>{t('retakes.applications')}</SectionTitle>}
      {retakes.map((retake) => (
        <RetakeCard key={retake.id} retake={retake} />
      ))}
    </Screen>
  );
}
