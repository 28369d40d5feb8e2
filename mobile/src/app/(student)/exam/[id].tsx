export { ExamScreen as default } from '@/screens/ExamScreen';
