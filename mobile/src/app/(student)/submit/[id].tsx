export { SubmissionScreen as default } from '@/screens/SubmissionScreen';
