import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { IdCard } from '@portal/contract/studentId';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

const PHOTO_SIZE = { width: 96, height: 128 };

const Fact = ({ label, value }: Readonly<{ label: string; value: string }>) => (
  <View className="shrink">
    <AppText size="caption" tone="on-brand-muted">
      {label}
    </AppText>
    <AppText strong tone="on-brand">
      {value}
    </AppText>
  </View>
);

export function IdHolder({ card }: Readonly<{ card: IdCard }>) {
  const { t } = useTranslation();
  return (
    <Card variant="brand" testID="id-card">
      <AppText size="title" tone="on-brand">
        {card.fullName}
      </AppText>
      <View className="flex-row gap-4">
        <View
          accessible
          role="img"
          aria-label={t(card.photo ? 'studentId.photo' : 'studentId.noPhoto')}
          className="self-start overflow-hidden rounded-row border-2 border-on-brand bg-brand-shade"
        >
          {card.photo ? (
            <Image testID="id-photo" source={{ uri: card.photo }} style={PHOTO_SIZE} />
          ) : (
            <View style={PHOTO_SIZE} className="items-center justify-center">
              <Icon name="person" size={48} tone="on-brand-muted" />
            </View>
          )}
        </View>
        <View className="flex-1 justify-between gap-1">
          <Fact label={t('studentId.faculty')} value={card.faculty} />
          <Fact label={t('studentId.group')} value={card.group} />
          <Fact label={t('studentId.number')} value={card.studentNo} />
        </View>
      </View>
    </Card>
  );
}
