import { expect, type Page } from '@playwright/test';

const SOCKET_URL_PATTERN = /socket\.io/;
const SOCKET_IO_CONNECT_PACKET = '40';

/** Refuses the socket from the next page load on, so that no event or resync changes the cache. */
export function blockSocket(page: Page): Promise<void> {
  return page.routeWebSocket(SOCKET_URL_PATTERN, (socket) => socket.close());
}

/** Runs `action`, and waits until the server has accepted a socket that opened after its start. */
export async function waitForSocketConnection(page: Page, action: () => Promise<unknown>) {
  let isConnected = false;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      isConnected ||= String(payload).startsWith(SOCKET_IO_CONNECT_PACKET);
    }),
  );
  await action();
  await expect.poll(() => isConnected, 'the socket is connected').toBe(true);
}
