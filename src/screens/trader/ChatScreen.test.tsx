import {
  createMatch,
  createMatchSide,
  createMessage,
  createMessages,
  MATCH_ID,
  MATCH_PATH,
  MESSAGES_PATH,
  OWN_ID,
  PARTNER_ID,
} from '@test/chatFixtures';
import { getLatestSocket } from '@test/fakeSocket';
import { renderWithProviders } from '@test/renderWithProviders';
import { createTestStore, TOKENS } from '@test/testStore';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { MatchResponse, MessageResponse } from '@/api/generated';
import { MessageBubble } from '@/components/chat/MessageBubble';
import type { RootScreenProps } from '@/navigation/types';
import { signIn } from '@/store/sessionThunks';

import { ChatScreen } from './ChatScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/components/chat/MessageBubble', () => ({
  MessageBubble: jest.fn(jest.requireActual('@/components/chat/MessageBubble').MessageBubble),
}));

// Jest has no layout. These sizes, as in FlashList's own Jest setup, make the list virtualize.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 45 }),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useKeyboardState).mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

const LAYOUT_DURATION_MS = 500;
const SCREEN_PROPS = { route: { params: { matchId: MATCH_ID } } } as RootScreenProps<'Chat'>;

async function renderChat(messages: MessageResponse[], fields: Partial<MatchResponse> = {}) {
  const testStore = createTestStore();
  const lastSequence = messages.length;
  const own = createMatchSide(OWN_ID, { readSequence: lastSequence });
  const match = createMatch({ lastSequence, own, ...fields });
  testStore.server.onGet(MATCH_PATH).reply(200, match);
  testStore.server.onGet(MESSAGES_PATH).reply(200, { results: messages, nextCursor: null });
  testStore.server.onPut(`${MATCH_PATH}/read-position`).reply(204, '');
  await testStore.rehydration;
  await testStore.store.dispatch(signIn(TOKENS));
  await renderWithProviders(<ChatScreen {...SCREEN_PROPS} />, testStore);
  await screen.findByText(messages.at(-1)?.body ?? 'Say hello');
  await act(() => jest.advanceTimersByTimeAsync(LAYOUT_DURATION_MS));
  jest.mocked(MessageBubble).mockClear();
  return { ...testStore, match };
}

function getRenderedBodies() {
  return jest.mocked(MessageBubble).mock.calls.map(([{ body }]) => body);
}

function receiveEvent(name: string, payload: unknown) {
  return act(async () => getLatestSocket().receiveEvent(name, payload));
}

describe('in a chat of 2,000 messages', () => {
  test('typing re-renders no message row', async () => {
    await renderChat(createMessages(1, 2_000));

    for (const text of ['M', 'Me', 'Mer']) {
      fireEvent.changeText(screen.getByLabelText('Message'), text);
    }

    expect(screen.getByDisplayValue('Mer')).toBeOnTheScreen();
    expect(getRenderedBodies()).toEqual([]);
  });

  test('a new message and its read position render only its own row', async () => {
    const { match } = await renderChat(createMessages(1, 2_000));

    await receiveEvent('message:new', createMessage(2_001));
    await screen.findByText('Message 2001');
    const own = { ...match.own, readSequence: 2_001 };
    await receiveEvent('match:update', { ...match, own, revision: 2, lastSequence: 2_001 });

    expect(getRenderedBodies()).toEqual(['Message 2001']);
  });
});

test('a received message advances the read position', async () => {
  const { server } = await renderChat(createMessages(1, 2));

  await receiveEvent('message:new', createMessage(3));

  await waitFor(() =>
    expect(server.history.put.map(({ data }) => data)).toEqual(['{"sequence":3}']),
  );
});

test('the read position stops before a missed message', async () => {
  const { server } = await renderChat(createMessages(1, 2));

  await receiveEvent('message:new', createMessage(4));

  await waitFor(() =>
    expect(server.history.put.map(({ data }) => data)).toEqual(['{"sequence":2}']),
  );
});

test('a long press copies the message', async () => {
  await renderChat(createMessages(1, 1));

  await act(async () => fireEvent(screen.getByText('Message 1'), 'longPress'));

  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test.each([
  [999, false],
  [1_000, true],
])('with %i letters and an emoji, Send is disabled: %s', async (letterCount, isDisabled) => {
  await renderChat([]);
  const text = `${'a'.repeat(letterCount)}🚲`;

  fireEvent.changeText(screen.getByLabelText('Message'), text);

  expect(screen.getByRole('button', { name: 'Send', disabled: isDisabled })).toBeOnTheScreen();
});

test('a draft over the length limit is kept', async () => {
  await renderChat([]);
  const text = 'a'.repeat(1_001);

  fireEvent.changeText(screen.getByLabelText('Message'), text);

  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

test('a deleted partner is named Deleted user', async () => {
  const partner = createMatchSide(PARTNER_ID);
  partner.user = { ...partner.user, displayName: null, isDeleted: true };

  await renderChat(createMessages(1, 1), { partner, readOnly: true });

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});

test('a read-only chat has no composer', async () => {
  await renderChat(createMessages(1, 1), { readOnly: true });

  expect(screen.queryByLabelText('Message')).toBeNull();
});

test.each([
  ['negotiating', 1],
  ['cancelled', 0],
] as const)(
  'a read-only chat of a %s trade has %i Cancel trade buttons',
  async (state, expectedCount) => {
    await renderChat(createMessages(1, 1), { state, readOnly: true });

    expect(screen.queryAllByRole('button', { name: 'Cancel trade' })).toHaveLength(expectedCount);
  },
);

test('the own price does not await Agreed while the partner has no price', async () => {
  await renderChat([], { own: createMatchSide(OWN_ID, { price: 8_000 }) });

  expect(screen.getByText('Not agreed yet')).toBeOnTheScreen();
});

test('the price panel is one line while the keyboard is open', async () => {
  const { match } = await renderChat([]);
  jest.mocked(useKeyboardState).mockReturnValue(true);

  await receiveEvent('match:update', { ...match, revision: 2, priceDifference: 800 });

  expect(await screen.findByText('You receive 800 TL')).toBeOnTheScreen();
  expect(screen.queryByText('Their price')).toBeNull();
});
