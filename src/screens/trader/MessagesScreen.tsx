export { UnbuiltScreen as MessagesScreen } from '../UnbuiltScreen';
