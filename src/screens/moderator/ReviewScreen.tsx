export { UnbuiltScreen as ReviewScreen } from '../UnbuiltScreen';
