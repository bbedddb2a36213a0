export { GroupAuditScreen as default } from '@/features/audit/screens/AuditScreen';
