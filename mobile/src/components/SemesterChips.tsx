import { useTranslation } from 'react-i18next';
import { Chips } from './Chips';

type SemesterChipsProps = Readonly<{
  semesters: readonly number[];
  value: number;
  onChange: (semester: number) => void;
}>;

export function SemesterChips({ semesters, ...choice }: SemesterChipsProps) {
  const { t } = useTranslation();
  return (
    <Chips
      {...choice}
      testID="semester"
      label={t('study.semester')}
      options={semesters.map((value) => ({
        value,
        label: t('common.semester', { number: value }),
      }))}
    />
  );
}
