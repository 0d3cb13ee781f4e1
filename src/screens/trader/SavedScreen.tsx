export { UnbuiltScreen as SavedScreen } from '../UnbuiltScreen';
