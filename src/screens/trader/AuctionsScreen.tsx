export { UnbuiltScreen as AuctionsScreen } from '../UnbuiltScreen';
