import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useLocalUri } from '@/hooks/useLocalUri';
import type { PagePhoto } from '@/types/assignments';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';

type PageRowProps = Readonly<{
  page: PagePhoto;
  number: number;
  isLast: boolean;
  disabled: boolean;
  onMove: (step: number) => void;
  onTurn: () => void;
  onRemove: () => void;
}>;

export function PageRow(props: PageRowProps) {
  const { page, number, isLast, disabled, onMove, onTurn, onRemove } = props;
  const { t } = useTranslation();
  const uri = useLocalUri(page);
  const controls = [
    { name: 'up', icon: 'arrow-up', onPress: () => onMove(-1), spent: number === 1 },
    { name: 'down', icon: 'arrow-down', onPress: () => onMove(1), spent: isLast },
    { name: 'turn', icon: 'refresh', onPress: onTurn, spent: false },
    { name: 'remove', icon: 'trash-outline', onPress: onRemove, spent: false },
  ] as const;
  return (
    <View
      testID="page-row"
      className="flex-row items-center gap-2 rounded-row border border-line bg-surface p-2"
    >
      <View aria-hidden className="h-24 w-18 overflow-hidden rounded-md bg-line">
        {uri ? <Image source={{ uri }} resizeMode="contain" className="flex-1" /> : null}
      </View>
      <View className="flex-1">
        <AppText strong className="pl-2.5">
          {t('assignments.page', { number })}
        </AppText>
        <View className="flex-row flex-wrap justify-between">
          {controls.map(({ name, spent, ...control }) => (
            <RoundButton
              {...control}
              key={name}
              testID={`page-${name}-${number}`}
              label={t(`assignments.pageActions.${name}`, { number })}
              disabled={disabled || spent}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
