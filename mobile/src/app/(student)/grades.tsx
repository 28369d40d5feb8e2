export { GradesScreen as default } from '@/screens/GradesScreen';
