export { UnbuiltScreen as AuditLogScreen } from '../UnbuiltScreen';
