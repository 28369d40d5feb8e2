export { TopicTestScreen as default } from '@/screens/TopicTestScreen';
