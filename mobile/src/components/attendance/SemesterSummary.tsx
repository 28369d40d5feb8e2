import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Attendance } from '@portal/contract/attendance';
import { excusedAndLate } from '@/utils/attendance/wording';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';

const RING_SIZE = 92;

export function SemesterSummary({ attendance }: Readonly<{ attendance: Attendance }>) {
  const { t } = useTranslation();
  const { unexcusedHours: hours, limitHours: limit, attendedPercent, standing } = attendance;
  const hasMarks = attendance.subjects.some(({ records }) => records.length > 0);
  const details = excusedAndLate(t, attendance).join('\n');
  return (
    <Card variant="brand" testID="attendance-summary" className="gap-3">
      <View className="flex-row flex-wrap items-center gap-4">
        <ProgressRing
          onBrand
          size={RING_SIZE}
          percent={attendedPercent}
          label={t('attendance.attended')}
        />
        <View className="min-w-36 flex-1 gap-0.5">
          <AppText size="title" tone="on-brand">
            {hasMarks ? t('attendance.unexcusedTotal', { hours }) : t('attendance.noMarks')}
          </AppText>
          <AppText size="small" tone="on-brand-muted">
            {hasMarks ? t('attendance.ofAllowed', { limit }) : t('attendance.allowed', { limit })}
          </AppText>
          {details ? (
            <AppText size="small" tone="on-brand-muted">
              {details}
            </AppText>
          ) : null}
        </View>
      </View>
      {standing !== 'clear' && (
        <Banner
          onBrand
          tone="warning"
          icon="warning"
          testID="semester-standing"
          text={t(`attendance.standings.${standing}`)}
        />
      )}
    </Card>
  );
}
