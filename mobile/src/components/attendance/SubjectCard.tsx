import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SubjectAttendance } from '@portal/contract/attendance';
import { statusOfSubject } from '@/utils/attendance/wording';
import { Card } from '../Card';
import { BadgedTitle } from './BadgedTitle';
import { SubjectStanding } from './SubjectStanding';

type SubjectCardProps = Readonly<{ subject: SubjectAttendance; semester: number }>;

export function SubjectCard({ subject, semester }: SubjectCardProps) {
  const { t } = useTranslation();
  return (
    <Card
      testID="attendance-subject"
      onPress={() => router.push(`/attendance-subject/${subject.subjectId}?semester=${semester}`)}
    >
      <BadgedTitle title={subject.subjectName} status={statusOfSubject(t, subject)} />
      <SubjectStanding subject={subject} />
    </Card>
  );
}
