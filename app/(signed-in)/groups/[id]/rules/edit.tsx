export { EditRulesScreen as default } from '@/features/rules/screens/EditRulesScreen';
