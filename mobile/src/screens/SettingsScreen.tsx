import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '@/components/LanguagePicker';
import { ListRow } from '@/components/ListRow';
import { LockSetting } from '@/components/lock/LockSetting';
import { Screen } from '@/components/Screen';
import { CalendarFeedSetting } from '@/components/settings/CalendarFeedSetting';
import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { SettingCard } from '@/components/settings/SettingCard';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { THEMES } from '@/store/settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen testID="settings-screen" title={t('navigation.settings')}>
      <SettingCard title={t('signIn.language')}>
        <LanguagePicker />
      </SettingCard>
      <ChoiceSetting
        name="theme"
        testID="theme"
        title={t('settings.theme')}
        values={THEMES}
        labelOf={(theme) => t(`settings.themes.${theme}`)}
      />
      <ReminderSettings />
      <CalendarFeedSetting />
      <LockSetting />
      <ListRow
        icon="key-outline"
        testID="change-password"
        title={t('settings.password.title')}
        onPress={() => router.push('/password')}
      />
      <SignOutButton />
    </Screen>
  );
}
