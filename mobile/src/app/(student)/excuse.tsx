export { ExcuseScreen as default } from '@/screens/ExcuseScreen';
