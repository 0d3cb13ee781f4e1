import type { Adapters } from '@/adapters/types';

import type { Session } from './session';
import type { SocketConnection } from './socketConnection';

/** The `extra` argument of every thunk and endpoint. */
export interface Services {
  adapters: Adapters;
  session: Session;
  socketConnection: SocketConnection;
}
