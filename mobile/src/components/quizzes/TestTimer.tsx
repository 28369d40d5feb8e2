import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSecondsUntil } from '@/hooks/useNow';
import { TINT_CLASS } from '@/styles/tones';
import { countdown } from '@/utils/countdown';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const URGENT_SECONDS = 60;

export function TestTimer({ deadline }: Readonly<{ deadline: string }>) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(deadline);
  const tone = seconds <= URGENT_SECONDS ? 'bad' : 'accent';
  const time = countdown(seconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('quizzes.timeLeft', { time })}
      className={`flex-row items-center gap-1 rounded-full px-3 py-1.5 ${TINT_CLASS[tone]}`}
    >
      <Icon name="timer-outline" size={16} tone={tone} />
      <AppText strong tabular tone={tone} maxFontSizeMultiplier={1.5} testID="test-timer">
        {time}
      </AppText>
    </View>
  );
}
