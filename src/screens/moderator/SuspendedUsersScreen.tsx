export { UnbuiltScreen as SuspendedUsersScreen } from '../UnbuiltScreen';
