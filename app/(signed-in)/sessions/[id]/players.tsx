export { PlayersScreen as default } from '@/features/attendance/screens/PlayersScreen';
