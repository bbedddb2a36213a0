export { PasteListScreen as default } from '@/features/rosters/screens/PasteListScreen';
