export { RequestInboxScreen as default } from '@/features/bookings/screens/RequestInboxScreen';
