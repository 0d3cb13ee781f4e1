export { UnbuiltScreen as ChatScreen } from '../UnbuiltScreen';
