export { GameDayScreen as default } from '@/features/gameDay/screens/GameDayScreen';
