import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Question } from '@portal/contract/quizzes';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

const CONTROLS = {
  single: { group: 'radiogroup', role: 'radio', on: 'radio-button-on', off: 'radio-button-off' },
  multiple: { group: 'group', role: 'checkbox', on: 'checkbox', off: 'square-outline' },
} as const;

type QuestionCardProps = Readonly<{
  question: Question;
  choice: readonly string[];
  onChoose: (optionId: string) => void;
}>;

export function QuestionCard({ question, choice, onChoose }: QuestionCardProps) {
  const { t } = useTranslation();
  const { group, role, on, off } = CONTROLS[question.kind];
  return (
    <Card>
      <AppText size="heading" testID="question-text">
        {question.text}
      </AppText>
      <AppText size="small" tone="muted">
        {t(`quizzes.choose.${question.kind}`)}
      </AppText>
      <View role={group} aria-label={question.text} className="gap-2">
        {question.options.map(({ id, text }) => {
          const chosen = choice.includes(id);
          return (
            <Pressable
              key={id}
              role={role}
              aria-checked={chosen}
              testID={`option-${id}`}
              onPress={() => onChoose(id)}
              className={`min-h-12 flex-row items-center gap-3 rounded-row border px-3 py-2.5 active:opacity-70 ${chosen ? 'border-accent bg-accent/10' : 'border-line'}`}
            >
              <Icon name={chosen ? on : off} size={22} tone={chosen ? 'accent' : 'muted'} />
              <AppText className="flex-1">{text}</AppText>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
