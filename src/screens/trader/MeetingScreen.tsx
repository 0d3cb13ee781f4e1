export { UnbuiltScreen as MeetingScreen } from '../UnbuiltScreen';
