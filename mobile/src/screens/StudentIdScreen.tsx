import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { IdHolder } from '@/components/studentId/IdHolder';
import { LiveCode } from '@/components/studentId/loadableLiveCode';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useFullBrightness } from '@/hooks/useFullBrightness';
import { useClockTrust } from '@/hooks/useNow';
import { brightness } from '@/services/brightness';
import { studentIdRead } from '@/store/reads/studentId';

export function StudentIdScreen() {
  const { t } = useTranslation();
  const read = useCachedRead(studentIdRead);
  const card = read.data;
  const timeInDoubt = useClockTrust() === 'unconfirmed';
  useFullBrightness(card !== undefined);

  return (
    <Screen title={t('navigation.studentId')} read={read} testID="student-id-screen">
      {card && (
        <>
          {timeInDoubt && <Banner tone="warning" icon="time" text={t('studentId.timeInDoubt')} />}
          <IdHolder card={card} />
          <Card>
            <Suspense fallback={<Spinner />}>
              <LiveCode card={card} />
            </Suspense>
          </Card>
          <AppText size="small" tone="muted" className="text-center">
            {t(brightness.available ? 'studentId.hint' : 'studentId.brightenHint')}
          </AppText>
        </>
      )}
    </Screen>
  );
}
