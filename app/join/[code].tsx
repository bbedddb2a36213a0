export { OpenInviteScreen as default } from '@/features/invites/screens/OpenInviteScreen';
