import { useAssignmentErrands } from '@/hooks/useAssignmentErrands';
import { useAttendanceErrands } from '@/hooks/useAttendance';
import { useChatErrands } from '@/hooks/useChatErrands';
import { useLessonReminders } from '@/hooks/useLessonReminders';
import { useOfflineCopies } from '@/hooks/useOfflineCopies';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useQuizErrands } from '@/hooks/useQuizErrands';
import { useServerLink } from '@/hooks/useServerLink';
import { pushGateway } from '@/services/pushGateway';
import { useStudentIdErrands } from '@/hooks/useStudentIdErrands';

/** What runs for as long as a student is signed in. It draws nothing, so it redraws nothing. */
export function Errands() {
  usePushMessages(pushGateway);
  useLessonReminders();
  useAssignmentErrands();
  useAttendanceErrands();
  useChatErrands();
  useQuizErrands();
  useStudentIdErrands();
  useOfflineCopies();
  // Last, since it starts the outbox, whose kinds the others describe.
  useServerLink();
  return null;
}
