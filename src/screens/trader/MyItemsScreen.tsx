export { UnbuiltScreen as MyItemsScreen } from '../UnbuiltScreen';
