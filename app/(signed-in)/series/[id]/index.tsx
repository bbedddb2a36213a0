export { SeriesScreen as default } from '@/features/series/screens/SeriesScreen';
