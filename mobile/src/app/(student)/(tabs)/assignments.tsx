export { AssignmentsScreen as default } from '@/screens/AssignmentsScreen';
