export { UnbuiltScreen as ItemDetailScreen } from '../UnbuiltScreen';
