export { ReliabilityScreen as default } from '@/features/profile/screens/ReliabilityScreen';
