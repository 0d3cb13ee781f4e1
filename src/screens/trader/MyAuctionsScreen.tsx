export { UnbuiltScreen as MyAuctionsScreen } from '../UnbuiltScreen';
