export { EditSessionScreen as default } from '@/features/sessionForm/screens/EditSessionScreen';
