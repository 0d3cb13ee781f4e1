export { UnbuiltScreen as ComplaintReviewScreen } from '../UnbuiltScreen';
