export { UnbuiltScreen as ManageCategoriesScreen } from '../UnbuiltScreen';
