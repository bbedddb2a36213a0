export { AppearanceScreen as default } from '@/features/appearance/screens/AppearanceScreen';
