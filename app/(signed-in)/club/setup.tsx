export { ClubSetupScreen as default } from '@/features/clubs/screens/ClubSetupScreen';
