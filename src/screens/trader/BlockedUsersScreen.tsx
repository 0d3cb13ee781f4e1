export { UnbuiltScreen as BlockedUsersScreen } from '../UnbuiltScreen';
