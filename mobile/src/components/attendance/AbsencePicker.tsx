import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { LessonRow } from '@/utils/attendance/rows';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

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
      {absences.map(({ lessonId, subjectName, start }) => {
        const chosen = lessonId === chosenId;
        return (
          <Pressable
            key={lessonId}
            role="radio"
            aria-checked={chosen}
            testID="absence-option"
            onPress={() => onChoose(lessonId)}
            className={`flex-row items-center gap-3 rounded-row border bg-surface px-4 py-2.5 active:opacity-70 ${chosen ? 'border-accent' : 'border-line'}`}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              tone={chosen ? 'accent' : 'muted'}
            />
            <View className="flex-1">
              <AppText strong>{subjectName}</AppText>
              <AppText size="small" tone="muted">
                {format.dayTitle(format.dayOf(start))} · {format.time(start)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
