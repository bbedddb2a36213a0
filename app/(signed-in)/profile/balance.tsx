export { BalanceScreen as default } from '@/features/profile/screens/BalanceScreen';
