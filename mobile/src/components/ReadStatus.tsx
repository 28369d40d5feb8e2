import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { Banner } from './Banner';
import { ErrorBanner } from './ErrorBanner';
import { Spinner } from './Spinner';

type ReadStatusProps = Readonly<{ read: CachedRead<unknown>; onBrand?: boolean }>;

/** What a read has to say beside its data: loading, why it failed, or how old the copy is. */
export function ReadStatus({ read, onBrand }: ReadStatusProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { data, staleSince, errorCode, refresh } = read;

  if (data === undefined) {
    if (errorCode) return <ErrorBanner code={errorCode} onRetry={refresh} />;
    return (
      <View testID="loading" className="py-12">
        <Spinner tone={onBrand ? 'on-brand' : 'accent'} />
      </View>
    );
  }
  if (staleSince === undefined) return null;
  const when =
    format.dayOf(staleSince) === today ? format.time(staleSince) : format.moment(staleSince);
  return (
    <Banner
      testID="offline-banner"
      tone="warning"
      icon="cloud-offline"
      onBrand={onBrand}
      text={t('common.lastUpdated', { when })}
    />
  );
}
