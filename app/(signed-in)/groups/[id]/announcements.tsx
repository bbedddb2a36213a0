export { GroupAnnouncementsScreen as default } from '@/features/announcements/screens/GroupAnnouncementsScreen';
