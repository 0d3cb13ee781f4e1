export { UnbuiltScreen as SuspendedScreen } from '../UnbuiltScreen';
