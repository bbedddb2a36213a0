export { ShareScreen as default } from '@/features/rosters/screens/ShareScreen';
