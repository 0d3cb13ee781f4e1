export { UnbuiltScreen as ItemEditorScreen } from '../UnbuiltScreen';
