export { GridScreen as default } from '@/features/availability/screens/GridScreen';
