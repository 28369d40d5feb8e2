import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColor } from '@/hooks/useColor';
import type { Tone } from '@/styles/tones';

export function Spinner({ tone = 'accent' }: Readonly<{ tone?: Tone }>) {
  const { t } = useTranslation();
  return <ActivityIndicator color={useColor(tone)} aria-label={t('common.loading')} />;
}
