import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetting } from '@/hooks/useAppState';
import { changeSettings } from '@/services/preferences';
import { READER_THEMES } from '@/store/settings';
import { AppText } from '../AppText';
import { Chips } from '../Chips';
import { RoundButton } from '../RoundButton';
import { Scrubber } from './Scrubber';

const MIN_SIZE = 14;
const MAX_SIZE = 28;

const resize = (readerSize: number) => changeSettings({ readerSize });

export function ReaderControls({ theme }: Readonly<{ theme: (typeof READER_THEMES)[number] }>) {
  const { t } = useTranslation();
  const size = useSetting('readerSize');
  return (
    <>
      <AppText size="small" tone="muted" testID="reader-size">
        {t('study.reader.sizeIs', { size })}
      </AppText>
      <View className="flex-row items-center gap-1">
        <RoundButton
          testID="smaller-text"
          icon="remove"
          label={t('study.reader.smaller')}
          disabled={size <= MIN_SIZE}
          onPress={() => resize(size - 1)}
        />
        <Scrubber
          testID="size-slider"
          label={t('study.reader.size')}
          value={size}
          min={MIN_SIZE}
          max={MAX_SIZE}
          onValueChange={resize}
        />
        <RoundButton
          testID="larger-text"
          icon="add"
          label={t('study.reader.larger')}
          disabled={size >= MAX_SIZE}
          onPress={() => resize(size + 1)}
        />
      </View>
      <Chips
        testID="reader-theme"
        label={t('study.reader.theme')}
        options={READER_THEMES.map((value) => ({ value, label: t(`study.reader.${value}`) }))}
        value={theme}
        onChange={(readerTheme) => changeSettings({ readerTheme })}
      />
    </>
  );
}
