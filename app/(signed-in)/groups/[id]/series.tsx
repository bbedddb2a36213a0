export { GroupSeriesScreen as default } from '@/features/series/screens/GroupSeriesScreen';
