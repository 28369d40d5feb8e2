export { SubjectsScreen as default } from '@/screens/SubjectsScreen';
