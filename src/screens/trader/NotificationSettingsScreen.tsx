export { UnbuiltScreen as NotificationSettingsScreen } from '../UnbuiltScreen';
