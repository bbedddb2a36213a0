export { SplitScreen as default } from '@/features/ledger/screens/SplitScreen';
