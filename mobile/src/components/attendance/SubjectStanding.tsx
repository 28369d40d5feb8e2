import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SubjectAttendance } from '@portal/contract/attendance';
import { allowanceText, hoursText } from '@/utils/attendance/wording';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

const WARNING_SHARE = 0.5;

/** How much of a subject's limit is used, as a bar and in words. */
export function SubjectStanding({ subject }: Readonly<{ subject: SubjectAttendance }>) {
  const { t } = useTranslation();
  const { unexcusedHours, barredFromHours, barred, atRisk } = subject;
  const share = barredFromHours ? unexcusedHours / barredFromHours : undefined;
  const alarming = barred || atRisk;
  return (
    <>
      {share !== undefined && (
        <ProgressBar
          share={share}
          label={t('attendance.limitUsed')}
          tone={alarming ? 'bad' : share >= WARNING_SHARE ? 'warning' : 'good'}
        />
      )}
      <View className="gap-0.5">
        <AppText size="small" strong={alarming} tone={alarming ? 'bad' : 'text'}>
          {allowanceText(t, subject)}
        </AppText>
        <AppText size="small" tone="muted">
          {hoursText(t, subject)}
        </AppText>
      </View>
    </>
  );
}
