export { RequestScreen as default } from '@/features/bookings/screens/RequestScreen';
