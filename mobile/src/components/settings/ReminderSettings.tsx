import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { HOUR, MINUTE } from '@portal/contract/time';
import { useFormat } from '@/hooks/useFormat';
import { alarms } from '@/services/alarms';
import { foreground } from '@/services/presence';
import { askForAlarms, syncAlarms } from '@/services/reminders';
import type { AlarmPermission } from '@/types/push';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ChoiceSetting } from './ChoiceSetting';

const LESSON_LEADS = [null, 5, 10, 15, 30];
const DEADLINE_LEADS = [3, 12, 24, 48, 72];

function PermissionNotice() {
  const { t } = useTranslation();
  const [permission, setPermission] = useState<AlarmPermission>();
  const check = useCallback(() => void alarms.permission().then(setPermission), []);
  useEffect(() => {
    check();
    return foreground.subscribe(check);
  }, [check]);

  const { openExactAlarmSettings } = alarms;
  const notice = (text: string, open?: () => unknown, label: string = t('common.openSettings')) => (
    <Banner tone="info" icon="notifications-outline" text={text}>
      {open && <Button variant="secondary" label={label} onPress={open} />}
    </Banner>
  );
  if (permission === 'unavailable') return notice(t('settings.unavailable'));
  if (permission === 'undetermined') {
    return notice(t('settings.denied'), () => askForAlarms().finally(check), t('settings.allow'));
  }
  if (permission === 'denied') return notice(t('settings.denied'), () => Linking.openSettings());
  if (permission !== 'granted' || !openExactAlarmSettings) return null;
  // No library here can read this permission, so the offer always stands.
  return notice(t('settings.exactAlarms'), () =>
    openExactAlarmSettings().then(() => syncAlarms(true)),
  );
}

export function ReminderSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <ChoiceSetting
        name="lessonReminderMinutes"
        testID="lesson-reminder"
        title={t('settings.lessonReminders')}
        values={LESSON_LEADS}
        labelOf={(minutes) => (minutes ? format.duration(minutes * MINUTE) : t('settings.off'))}
      />
      <ChoiceSetting
        name="reminderLeadHours"
        testID="deadline-reminder"
        title={t('settings.deadlineReminders')}
        hint={t('settings.deadlineHint')}
        values={DEADLINE_LEADS}
        labelOf={(hours) => format.duration(hours * HOUR)}
      />
      <PermissionNotice />
    </>
  );
}
