import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Question } from '@portal/contract/quizzes';
import type { AnswerState } from '@/hooks/useTestAnswers';
import { TINT_CLASS } from '@/styles/tones';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export const ANSWER_LOOKS = {
  unanswered: { icon: 'ellipse-outline', tone: 'muted' },
  saving: { icon: 'cloud-upload-outline', tone: 'warning' },
  saved: { icon: 'checkmark-circle', tone: 'good' },
} as const;

type QuestionMapProps = Readonly<{
  questions: readonly Question[];
  current: number;
  stateOf: (questionId: string) => AnswerState;
  onPick: (index: number) => void;
}>;

/** Every question's number and state, to jump between them. */
export function QuestionMap({ questions, current, stateOf, onPick }: QuestionMapProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {questions.map(({ id }, index) => {
        const state = stateOf(id);
        const { icon, tone } = ANSWER_LOOKS[state];
        const name = t('quizzes.questionOf', { number: index + 1, total: questions.length });
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={`${name}: ${t(`quizzes.answer.${state}`)}`}
            testID={`question-${index + 1}`}
            onPress={() => onPick(index)}
            className={`min-h-12 min-w-11 items-center justify-center rounded-button border-2 active:opacity-70 ${TINT_CLASS[tone]} ${index === current ? 'border-accent' : 'border-transparent'}`}
          >
            <AppText size="small" strong tabular>
              {index + 1}
            </AppText>
            <Icon name={icon} size={13} tone={tone} />
          </Pressable>
        );
      })}
    </View>
  );
}
