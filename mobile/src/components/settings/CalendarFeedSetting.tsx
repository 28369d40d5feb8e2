import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '@/hooks/useAction';
import { useCachedRead } from '@/hooks/useCachedRead';
import { request } from '@/services/session';
import { calendarFeedRead } from '@/store/reads/timetable';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { SettingCard } from './SettingCard';

export function CalendarFeedSetting() {
  const { t } = useTranslation();
  const feed = useCachedRead(calendarFeedRead);
  const [copiedUrl, setCopiedUrl] = useState<string>();
  const change = useAction(async (method: 'POST' | 'DELETE') => {
    await request({ method, path: calendarFeedRead.path }, z.unknown());
    await feed.refresh();
  });
  const url = feed.data?.url;
  return (
    <SettingCard title={t('settings.calendar.title')} hint={t('settings.calendar.hint')}>
      {url ? (
        <>
          <AppText size="caption" selectable testID="calendar-address">
            {url}
          </AppText>
          <Button
            variant="secondary"
            icon={copiedUrl === url ? 'checkmark' : 'copy-outline'}
            label={t(copiedUrl === url ? 'settings.calendar.copied' : 'settings.calendar.copy')}
            onPress={async () => (await setStringAsync(url)) && setCopiedUrl(url)}
          />
          <Button
            variant="danger"
            testID="revoke-calendar"
            label={t('settings.calendar.revoke')}
            busy={change.busy}
            onPress={() => change.run('DELETE')}
          />
        </>
      ) : (
        <Button
          variant="secondary"
          testID="create-calendar"
          label={t('settings.calendar.create')}
          // Creating would end an address that we have not heard of yet.
          disabled={!feed.data}
          busy={change.busy}
          onPress={() => change.run('POST')}
        />
      )}
      <ErrorBanner code={change.errorCode ?? (feed.data ? undefined : feed.errorCode)} />
    </SettingCard>
  );
}
