export { RatesScreen as default } from '@/features/availability/screens/RatesScreen';
