import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Whether the screen is a tab: it then has no back button, and clears the tab bar. */
  tab?: boolean;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** In place of going back; null hides the button. */
  onBack?: (() => void) | null;
}

/** A screen opened by a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function ScreenHeader({
  title,
  subtitle,
  tab,
  action,
  onBack = goBack,
}: Readonly<HeaderProps>) {
  const { t } = useTranslation();
  return (
    <View className="min-h-18 flex-row items-center gap-2 px-4 pt-3 pb-2">
      {!tab && onBack && (
        <View className="-ml-3">
          <RoundButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
            testID="back-button"
          />
        </View>
      )}
      <View className="flex-1">
        <AppText size="title" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="small" tone="muted" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}
