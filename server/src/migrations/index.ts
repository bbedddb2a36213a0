export { InstallExtensions1799000000000 } from './1799000000000-InstallExtensions';
export { CreateSchema1799000000001 } from './1799000000001-CreateSchema';
export { ProtectAuditLog1799000000002 } from './1799000000002-ProtectAuditLog';
export { FoldMemberNames1799000000003 } from './1799000000003-FoldMemberNames';
export { TuneStoredResponses1799000000004 } from './1799000000004-TuneStoredResponses';
