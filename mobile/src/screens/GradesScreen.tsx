import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Grade } from '@portal/contract/grades';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { StatusBadge } from '@/components/StatusBadge';
import { SemesterChips } from '@/components/SemesterChips';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useFormat } from '@/hooks/useFormat';
import { gradesRead } from '@/store/reads/grades';
import { dotted } from '@/utils/dotted';

function Gpa({
  label,
  gpa,
  testID,
}: Readonly<{ label: string; gpa: number | null; testID: string }>) {
  const format = useFormat();
  return (
    <View className="min-w-28 flex-1">
      <AppText size="display" tone="on-brand" testID={testID}>
        {gpa === null ? '–' : format.number(gpa)}
      </AppText>
      <AppText size="small" tone="on-brand-muted">
        {label}
      </AppText>
    </View>
  );
}

function GradeRow({ subjectId, subjectName, score, credits, letter, failed }: Readonly<Grade>) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    t('grades.score', { score: format.number(score) }),
    credits !== null && t('grades.credits', { credits: format.number(credits) }),
  ];
  return (
    <ListRow
      testID={`grade-${subjectId}`}
      title={subjectName}
      detail={dotted(facts)}
      trailing={
        <View accessible role="img" aria-label={t('grades.grade', { letter })} className="px-2">
          <AppText size="title" tone={failed ? 'bad' : 'text'}>
            {letter}
          </AppText>
        </View>
      }
    >
      {failed && <StatusBadge label={t('grades.failed')} icon="close-circle" tone="bad" />}
    </ListRow>
  );
}

export function GradesScreen() {
  const { t } = useTranslation();
  const read = useCachedRead(gradesRead);
  const wanted = Number(useLocalSearchParams<{ semester?: string }>().semester);
  const { semesters = [], grades = [], gpa = null } = read.data ?? {};
  const shown = semesters.find(({ semester }) => semester === wanted) ?? semesters.at(-1);
  const listed = grades.filter(({ semester }) => semester === shown?.semester);

  return (
    <Screen title={t('grades.title')} read={read} testID="grades-screen">
      {read.data && !shown && (
        <EmptyState icon="ribbon-outline" title={t('grades.empty')} hint={t('grades.emptyHint')} />
      )}
      {shown && (
        <>
          <SemesterChips
            semesters={semesters.map(({ semester }) => semester)}
            value={shown.semester}
            onChange={(semester) => router.setParams({ semester })}
          />
          <Card variant="brand">
            <View className="flex-row flex-wrap gap-3">
              <Gpa testID="semester-gpa" label={t('grades.semesterGpa')} gpa={shown.gpa} />
              <Gpa testID="overall-gpa" label={t('grades.overallGpa')} gpa={gpa} />
            </View>
          </Card>
        </>
      )}
      {listed.map((grade) => (
        <GradeRow key={grade.subjectId} {...grade} />
      ))}
      {listed.some(({ failed }) => failed) && (
        <Button
          variant="secondary"
          label={t('grades.retakes')}
          onPress={() => router.push('/retakes')}
        />
      )}
    </Screen>
  );
}
