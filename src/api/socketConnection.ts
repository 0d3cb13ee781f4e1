import { io, type Socket } from 'socket.io-client';

import { resolveServerUrl } from './serverUrl';
import type { Session } from './session';

const FIRST_ATTEMPT_TIMEOUT_MS = 1_500;
const RETRY_BASE_DELAY_MS = 1_000;
const RETRY_MAX_DELAY_MS = 60_000;

/** Socket.IO retries transport failures itself, and stays `active` while it does. */
function isTokenRefused(socket: Socket, { message: errorCode }: Error): boolean {
  return !socket.active && errorCode !== 'account_suspended' && errorCode !== 'onboarding_required';
}

/**
 * The signed-in user's Socket.IO connection. It passes each server event to `onEvent`, and adds a
 * `resync` event whenever it connects after a period in which events may have been missed.
 */
export class SocketConnection {
  private socket: Socket | null = null;
  private firstAttempt = Promise.resolve();
  private isFirstAttemptPending = false;
  private refusalCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: Pick<Session, 'getTokens' | 'refreshTokens'>,
    private readonly onEvent: (name: string, payload: unknown) => void,
  ) {}

  open(): void {
    this.close();
    const socket = io(resolveServerUrl('/'), {
      transports: ['websocket'],
      forceNew: true,
      auth: (sendAuth) => sendAuth({ token: this.session.getTokens()?.accessToken }),
    });
    this.socket = socket;
    socket.onAny(this.onEvent);
    socket.on('connect', () => {
      this.refusalCount = 0;
      if (!this.isFirstAttemptPending) {
        this.onEvent('resync', {});
      }
    });
    socket.on('connect_error', (error) => {
      if (isTokenRefused(socket, error)) {
        this.retryWithNewToken(socket);
      } else if (error.message === 'account_suspended') {
        this.onEvent('resync', {});
      }
    });
    socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') {
        this.retryWithNewToken(socket);
      }
    });
    this.trackFirstAttempt(socket);
  }

  close(): void {
    this.pause();
    this.socket = null;
  }

  /** Disconnects until `resume`. */
  pause(): void {
    clearTimeout(this.retryTimer);
    this.socket?.disconnect();
  }

  /** Connects at once, without waiting for a scheduled retry. */
  resume(): void {
    if (this.socket?.disconnected) {
      this.pause();
      this.socket.connect();
    }
  }

  /**
   * Resolves when the first attempt after `open` succeeds, fails or times out. A query sent
   * afterwards can miss no event, so a normal launch needs no `resync` and no second request.
   */
  waitForFirstAttempt(): Promise<void> {
    return this.firstAttempt;
  }

  private trackFirstAttempt(socket: Socket): void {
    this.isFirstAttemptPending = true;
    this.firstAttempt = new Promise((resolve) => {
      const finishAttempt = () => {
        clearTimeout(timeoutTimer);
        this.isFirstAttemptPending = false;
        resolve();
      };
      const timeoutTimer = setTimeout(finishAttempt, FIRST_ATTEMPT_TIMEOUT_MS);
      socket.once('connect', finishAttempt);
      socket.on('connect_error', (error) => {
        // The access token has expired at most launches, so the attempt includes its refresh.
        if (!isTokenRefused(socket, error)) {
          finishAttempt();
        }
      });
    });
  }

  /** The server refuses or closes a socket whose token has expired or whose session has ended. */
  private retryWithNewToken(socket: Socket): void {
    const delayMs = Math.min(
      (2 ** this.refusalCount - 1) * RETRY_BASE_DELAY_MS,
      RETRY_MAX_DELAY_MS,
    );
    this.refusalCount += 1;
    const reconnectSocket = () => {
      if (this.socket === socket) {
        socket.connect();
      }
    };
    // After a failed refresh the server refuses the old token, which schedules the next retry.
    this.retryTimer = setTimeout(() => {
      this.session.refreshTokens().then(reconnectSocket, reconnectSocket);
    }, delayMs);
  }
}
