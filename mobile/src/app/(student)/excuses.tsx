export { ExcusesScreen as default } from '@/screens/ExcusesScreen';
