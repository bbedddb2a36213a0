export { BlocksScreen as default } from '@/features/availability/screens/BlocksScreen';
