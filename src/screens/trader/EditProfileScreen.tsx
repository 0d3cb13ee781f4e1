export { UnbuiltScreen as EditProfileScreen } from '../UnbuiltScreen';
