export { UnbuiltScreen as SafetyGuideScreen } from '../UnbuiltScreen';
