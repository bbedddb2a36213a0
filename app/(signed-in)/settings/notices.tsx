export { EmailSettingsScreen as default } from '@/features/inbox/screens/EmailSettingsScreen';
