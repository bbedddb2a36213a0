export { NewSessionScreen as default } from '@/features/sessionForm/screens/NewSessionScreen';
