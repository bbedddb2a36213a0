export { RollCallScreen as default } from '@/features/attendance/screens/RollCallScreen';
