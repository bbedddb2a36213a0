export { MembersScreen as default } from '@/features/groups/screens/MembersScreen';
