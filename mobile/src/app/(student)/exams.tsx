export { ExamsScreen as default } from '@/screens/ExamsScreen';
