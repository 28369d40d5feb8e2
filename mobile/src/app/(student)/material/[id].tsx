export { MaterialScreen as default } from '@/screens/MaterialScreen';
