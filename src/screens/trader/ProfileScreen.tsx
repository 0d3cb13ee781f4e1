export { UnbuiltScreen as ProfileScreen } from '../UnbuiltScreen';
