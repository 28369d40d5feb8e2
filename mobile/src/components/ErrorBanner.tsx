import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from './Banner';
import { Button } from './Button';

type ErrorBannerProps = Readonly<{ code: string | undefined; onRetry?: () => unknown }>;

/** Draws nothing without a code. */
export function ErrorBanner({ code, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!code) return null;
  // A browser has no settings that a page may open.
  const canOpenSettings = code === 'camera_denied' && 'openSettings' in Linking;
  return (
    <Banner testID="error-banner" tone="bad" icon="alert-circle" text={format.error(code)}>
      {canOpenSettings && (
        <Button
          variant="secondary"
          label={t('common.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      {onRetry && <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />}
    </Banner>
  );
}
