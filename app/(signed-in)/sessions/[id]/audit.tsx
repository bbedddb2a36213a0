export { SessionAuditScreen as default } from '@/features/audit/screens/AuditScreen';
