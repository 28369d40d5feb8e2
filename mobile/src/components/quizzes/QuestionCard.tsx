import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Question } from '@portal/contract/quizzes';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';

const ROLES = {
  single: { group: 'radiogroup', option: 'radio' },
  multiple: { group: 'group', option: 'checkbox' },
} as const;

type QuestionCardProps = Readonly<{
  question: Question;
  choice: readonly string[];
  onChoose: (optionId: string) => void;
}>;

export function QuestionCard({ question, choice, onChoose }: QuestionCardProps) {
  const { t } = useTranslation();
  const { group, option } = ROLES[question.kind];
  return (
    <Card>
      <AppText size="heading" testID="question-text">
        {question.text}
      </AppText>
      <AppText size="small" tone="muted">
        {t(`quizzes.choose.${question.kind}`)}
      </AppText>
      <View role={group} aria-label={question.text} className="gap-2">
        {question.options.map(({ id, text }) => (
          <ChoiceRow
            key={id}
            role={option}
            chosen={choice.includes(id)}
            testID={`option-${id}`}
            onPress={() => onChoose(id)}
          >
            <AppText>{text}</AppText>
          </ChoiceRow>
        ))}
      </View>
    </Card>
  );
}
