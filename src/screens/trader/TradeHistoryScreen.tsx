export { UnbuiltScreen as TradeHistoryScreen } from '../UnbuiltScreen';
