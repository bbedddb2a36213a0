export { GameInvitesScreen as default } from '@/features/friendGames/screens/GameInvitesScreen';
