export { GroupInvitesScreen as default } from '@/features/invites/screens/GroupInvitesScreen';
