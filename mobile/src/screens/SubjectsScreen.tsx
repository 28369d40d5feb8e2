import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ProgressRing } from '@/components/ProgressRing';
import { Screen } from '@/components/Screen';
import { SemesterChips } from '@/components/SemesterChips';
import { useCachedRead } from '@/hooks/useCachedRead';
import { subjectsRead } from '@/store/reads/study';

export function SubjectsScreen() {
  const { t } = useTranslation();
  const current = useCachedRead(subjectsRead());
  const [chosen, setChosen] = useState<number>();
  const wantsOther = chosen !== undefined && chosen !== current.data?.semester;
  const other = useCachedRead(wantsOther ? subjectsRead(chosen) : null);
  const read = wantsOther ? other : current;

  return (
    <Screen tab title={t('study.subjects')} read={read} testID="subjects-screen">
      {current.data && current.data.semesters.length > 1 && (
        <SemesterChips
          semesters={current.data.semesters}
          value={chosen ?? current.data.semester}
          onChange={setChosen}
        />
      )}
      {read.data?.subjects.length === 0 && (
        <EmptyState
          icon="book-outline"
          title={t('study.noSubjects')}
          hint={t('study.noSubjectsHint')}
        />
      )}
      {read.data?.subjects.map(({ id, name, mastery, doneCount, topicCount }) => (
        <ListRow
          key={id}
          testID={`subject-${id}`}
          title={name}
          detail={
            topicCount > 0 ? t('study.topicsDone', { doneCount, topicCount }) : t('study.noTopics')
          }
          leading={
            <ProgressRing percent={topicCount > 0 ? mastery : null} label={t('study.mastery')} />
          }
          onPress={() => router.push(`/subject/${id}`)}
        />
      ))}
    </Screen>
  );
}
