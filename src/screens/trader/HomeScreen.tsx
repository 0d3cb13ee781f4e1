export { UnbuiltScreen as HomeScreen } from '../UnbuiltScreen';
