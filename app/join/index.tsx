export { EnterInviteScreen as default } from '@/features/invites/screens/EnterInviteScreen';
