export { SessionAnnouncementsScreen as default } from '@/features/announcements/screens/SessionAnnouncementsScreen';
