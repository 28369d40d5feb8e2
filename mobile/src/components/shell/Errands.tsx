import { useDeadlineReminders } from '@/hooks/useDeadlineReminders';
import { useLessonReminders } from '@/hooks/useLessonReminders';
import { useOfflineBriefs } from '@/hooks/useOfflineBriefs';
import { useOfflineCopies } from '@/hooks/useOfflineCopies';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useServerLink } from '@/hooks/useServerLink';
import { useStudentIdErrands } from '@/hooks/useStudentIdErrands';
import { pushGateway } from '@/services/pushGateway';
import { SeenNotices } from './SeenNotices';

/** What runs for as long as a student is signed in. It draws nothing, so it redraws nothing. */
export function Errands() {
  usePushMessages(pushGateway);
  useLessonReminders();
  useDeadlineReminders();
  useStudentIdErrands();
  useOfflineCopies();
  useOfflineBriefs();
  useServerLink();
  return <SeenNotices />;
}
