import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { asOf, awaitsWork, byUrgency, type AssignmentState } from '@portal/contract/assignments';
import { AssignmentStatus } from '@/components/assignments/AssignmentStatus';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useNow } from '@/hooks/useNow';
import { assignmentsRead } from '@/store/reads/assignments';

const FILTERS = ['all', 'open', 'submitted', 'graded'] as const;
type Filter = (typeof FILTERS)[number];

const passes = (filter: Filter, state: AssignmentState) =>
  filter === 'all' || filter === (awaitsWork(state) ? 'open' : state);

export function AssignmentsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const read = useCachedRead(assignmentsRead);
  const [filter, setFilter] = useState<Filter>('all');
  const shown = read.data?.assignments
    .map((assignment) => asOf(assignment, now))
    .filter(({ state }) => passes(filter, state));
  return (
    <ListScreen
      tab
      testID="assignments-screen"
      title={t('navigation.assignments')}
      read={read}
      above={
        <Chips
          testID="assignment-filter"
          label={t('assignments.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`assignments.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      items={shown && byUrgency(shown, now)}
      keyOf={({ id }) => id}
      renderItem={(assignment) => (
        <ListRow
          testID="assignment-row"
          title={assignment.title}
          detail={assignment.subjectName}
          onPress={() => router.push(`/assignment/${assignment.id}`)}
        >
          <AssignmentStatus assignment={assignment} now={now} />
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="document-text-outline"
          title={t('assignments.empty')}
          hint={t(filter === 'all' ? 'assignments.emptyHint' : 'assignments.emptyFilterHint')}
        />
      }
    />
  );
}
