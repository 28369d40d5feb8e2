export { SubjectAttendanceScreen as default } from '@/screens/SubjectAttendanceScreen';
