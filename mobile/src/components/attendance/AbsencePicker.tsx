import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { LessonRow } from '@/utils/attendance/rows';
import { AppText } from '../AppText';
import { ChoiceRow } from '../ChoiceRow';

type AbsencePickerProps = Readonly<{
  absences: readonly LessonRow[];
  chosenId: string | undefined;
  onChoose: (lessonId: string) => void;
}>;

export function AbsencePicker({ absences, chosenId, onChoose }: AbsencePickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (absences.length === 0) {
    return <AppText tone="muted">{t('attendance.nothingToExplain')}</AppText>;
  }
  return (
    <View role="radiogroup" aria-label={t('attendance.scopes.lesson')} className="gap-2">
      {absences.map(({ lessonId, subjectName, start }) => (
        <ChoiceRow
          key={lessonId}
          role="radio"
          chosen={lessonId === chosenId}
          testID="absence-option"
          onPress={() => onChoose(lessonId)}
        >
          <AppText strong>{subjectName}</AppText>
          <AppText size="small" tone="muted">
            {format.dayTitle(format.dayOf(start))} · {format.time(start)}
          </AppText>
        </ChoiceRow>
      ))}
    </View>
  );
}
