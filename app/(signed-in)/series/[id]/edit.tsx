export { EditSeriesScreen as default } from '@/features/series/screens/EditSeriesScreen';
