import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';

import type { RootStackParamList } from './types';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootStackParamList>,
  Action
>;

/**
 * Overrides the stack router, which moves a screen to the top when `getId` finds it in the stack.
 * react-native-screens cannot reorder screens: afterwards they stop receiving touches
 * (software-mansion/react-native-screens#4382). Here `navigate` returns to that screen instead,
 * and `push` adds a second one.
 */
export function preserveScreenOrder<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.type === 'PUSH') {
        return router.getStateForAction(state, action, { ...options, routeGetIdList: {} });
      }
      const { type, payload = {} } = action;
      const hasGetId = 'name' in payload && options.routeGetIdList[String(payload.name)];
      if (type === 'NAVIGATE' && hasGetId) {
        const popAction = { ...action, payload: { ...payload, pop: true } };
        return router.getStateForAction(state, popAction, options);
      }
      return router.getStateForAction(state, action, options);
    },
  };
}
