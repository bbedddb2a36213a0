export { PlayerTabs as default } from '@/features/shell/screens/PlayerTabs';
