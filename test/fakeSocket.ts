import { EventEmitter } from 'node:events';

interface SocketOptions {
  auth: (sendAuth: (auth: { token?: string }) => void) => void;
}

/** Replaces the Socket.IO client in Jest. Its handshake succeeds unless the token is refused. */
export class FakeSocket extends EventEmitter {
  active = false;
  disconnected = true;
  readonly refusedTokens = new Set<string | undefined>();
  readonly handshakeTokens: (string | undefined)[] = [];

  constructor(private readonly options: SocketOptions) {
    super();
  }

  connect(): this {
    this.options.auth(({ token }) => {
      this.handshakeTokens.push(token);
      void Promise.resolve().then(() => {
        this.disconnected = this.refusedTokens.has(token);
        this.active = !this.disconnected;
        this.emit(this.active ? 'connect' : 'connect_error', new Error('unauthenticated'));
      });
    });
    return this;
  }

  disconnect(reason = 'io client disconnect'): void {
    this.active = false;
    this.disconnected = true;
    this.emit('disconnect', reason);
  }

  onAny(listener: (name: string, payload: unknown) => void): void {
    this.on('serverEvent', listener);
  }

  receiveEvent(name: string, payload: unknown): void {
    this.emit('serverEvent', name, payload);
  }
}

let latestSocket: FakeSocket | undefined;

export function io(_url: string, options: SocketOptions): FakeSocket {
  latestSocket = new FakeSocket(options);
  return latestSocket.connect();
}

export function getLatestSocket(): FakeSocket {
  if (!latestSocket) {
    throw new Error('No socket has been opened. Dispatch signIn first.');
  }
  return latestSocket;
}
