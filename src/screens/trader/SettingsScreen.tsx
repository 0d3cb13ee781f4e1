export { UnbuiltScreen as SettingsScreen } from '../UnbuiltScreen';
