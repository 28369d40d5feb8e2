import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';

const LARGEST_SHOWN = 99;

type CountBadgeProps = Readonly<{ count: number; onBrand?: boolean }>;

export function CountBadge({ count, onBrand }: CountBadgeProps) {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <View
      role="img"
      aria-label={t('navigation.unread', { count })}
      className={`min-w-5 items-center rounded-full px-1.5 py-0.5 ${onBrand ? 'bg-on-brand' : 'bg-brand'}`}
    >
      <AppText
        size="caption"
        strong
        tone={onBrand ? 'brand' : 'on-brand'}
        maxFontSizeMultiplier={1.3}
      >
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}
