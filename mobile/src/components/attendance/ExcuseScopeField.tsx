import { useTranslation } from 'react-i18next';
import type { ExcuseScopeChoice } from '@/hooks/useExcuseScope';
import { Chips } from '../Chips';
import { AbsencePicker } from './AbsencePicker';
import { RangePicker } from './RangePicker';

const KINDS = ['lesson', 'days'] as const;

export function ExcuseScopeField({ choice }: Readonly<{ choice: ExcuseScopeChoice }>) {
  const { t } = useTranslation();
  return (
    <>
      <Chips
        testID="scope"
        label={t('attendance.whatMissed')}
        options={KINDS.map((value) => ({ value, label: t(`attendance.scopes.${value}`) }))}
        value={choice.kind}
        onChange={choice.setKind}
      />
      {choice.kind === 'lesson' ? (
        <AbsencePicker
          absences={choice.absences}
          chosenId={choice.lessonId}
          onChoose={choice.setLessonId}
        />
      ) : (
        <RangePicker
          range={choice.range}
          absenceDays={choice.absenceDays}
          onChange={choice.setRange}
        />
      )}
    </>
  );
}
