export { UnbuiltScreen as SentRequestsScreen } from '../UnbuiltScreen';
