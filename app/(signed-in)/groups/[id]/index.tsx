export { GroupScreen as default } from '@/features/groups/screens/GroupScreen';
