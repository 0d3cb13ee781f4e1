export { UnbuiltScreen as TraderProfileScreen } from '../UnbuiltScreen';
