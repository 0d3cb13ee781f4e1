export { UnbuiltScreen as MeetingProposalScreen } from '../UnbuiltScreen';
