import { useNavigation } from '@react-navigation/native';

import { useAcceptTradeRequestMutation } from '@/api/tradeRequests';
import { reportMatch } from '@/store/celebrationSlice';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that accepts a request, celebrates the match and opens its chat. */
export function useAcceptRequest(): (requestId: string) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [acceptRequest] = useAcceptTradeRequestMutation();

  return async (requestId) => {
    const match = await acceptRequest({ requestId }).unwrap();
    dispatch(reportMatch(match));
    navigation.navigate('Chat', { matchId: match.id });
  };
}
