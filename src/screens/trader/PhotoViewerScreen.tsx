export { UnbuiltScreen as PhotoViewerScreen } from '../UnbuiltScreen';
