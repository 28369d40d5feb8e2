export { FacePracticeScreen as default } from '@/screens/FacePracticeScreen';
