export { UnbuiltScreen as BadgeCandidatesScreen } from '../UnbuiltScreen';
