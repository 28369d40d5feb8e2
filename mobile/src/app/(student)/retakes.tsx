export { RetakesScreen as default } from '@/screens/RetakesScreen';
