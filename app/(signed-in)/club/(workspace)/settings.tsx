export { ClubSettingsScreen as default } from '@/features/clubs/screens/ClubSettingsScreen';
