export { UnbuiltScreen as AuctionOffersScreen } from '../UnbuiltScreen';
