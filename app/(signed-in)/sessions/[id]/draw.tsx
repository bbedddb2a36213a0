export { DrawScreen as default } from '@/features/draws/screens/DrawScreen';
