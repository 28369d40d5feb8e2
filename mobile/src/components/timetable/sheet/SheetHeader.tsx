import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { closeSheet } from '@/hooks/useTimetableSheet';
import { AppText } from '../../AppText';
import { RoundButton } from '../../RoundButton';

type SheetHeaderProps = Readonly<{ title: string; subtitle?: string; leading?: ReactNode }>;

export function SheetHeader({ title, subtitle, leading }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-2">
      {leading}
      <View className="min-h-11 flex-1 justify-center" aria-live="polite">
        <AppText
          size="title"
          tone="on-brand"
          role="heading"
          testID="sheet-title"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="small" tone="on-brand-muted" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <RoundButton
        variant="onBrand"
        icon="close"
        label={t('common.close')}
        onPress={closeSheet}
        testID="close-sheet"
      />
    </View>
  );
}
