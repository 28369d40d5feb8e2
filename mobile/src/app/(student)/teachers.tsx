export { TeachersScreen as default } from '@/screens/TeachersScreen';
