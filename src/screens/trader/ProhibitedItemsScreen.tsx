export { UnbuiltScreen as ProhibitedItemsScreen } from '../UnbuiltScreen';
