export { SessionBookingScreen as default } from '@/features/bookings/screens/SessionBookingScreen';
