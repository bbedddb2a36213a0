export { NewSeriesScreen as default } from '@/features/series/screens/NewSeriesScreen';
