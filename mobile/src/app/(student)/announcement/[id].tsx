export { AnnouncementScreen as default } from '@/screens/AnnouncementScreen';
