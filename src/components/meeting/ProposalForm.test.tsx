import { createMatch, MATCH_PATH } from '@test/chatFixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { createFakeAdapters, createTestStore, TOKENS } from '@test/testStore';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';

import type { DateTimePickerProps } from '@/adapters/types';
import { signIn } from '@/store/sessionThunks';

import { ProposalForm } from './ProposalForm';

const MEETINGS_PATH = `${MATCH_PATH}/meetings`;

function PastTimePicker({ onChange }: DateTimePickerProps) {
  return <Button title="Pick past time" onPress={() => onChange(new Date(Date.now() - 1000))} />;
}

/** Renders the form as on Android without a Google Maps key. */
async function renderFilledForm() {
  const testStore = createTestStore({
    ...createFakeAdapters(),
    PinMap: null,
    dateTimePicker: { presentation: 'dialog', Picker: PastTimePicker },
  });
  await testStore.store.dispatch(signIn(TOKENS));
  const onSent = jest.fn();
  const match = createMatch({ state: 'locked' });
  await renderWithProviders(
    <ProposalForm match={match} header={null} onSent={onSent} />,
    testStore,
  );
  fireEvent.changeText(screen.getByLabelText('Place'), 'Akasya AVM');
  const listProposals = () =>
    testStore.server.history.post.filter(({ url }) => url === MEETINGS_PATH);
  return { server: testStore.server, onSent, listProposals };
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('ProposalForm', () => {
  it('sends a proposal without a pin when maps are unavailable', async () => {
    const { server, onSent, listProposals } = await renderFilledForm();
    server.onPost(MEETINGS_PATH).reply(200, {});

    await pressButton('Send suggestion');

    await waitFor(() => expect(onSent).toHaveBeenCalled());
    expect(listProposals().map(({ data }) => JSON.parse(data))).toEqual([
      { placeName: 'Akasya AVM', startsAt: expect.any(String) },
    ]);
  });

  it('refuses a time in the past', async () => {
    const { listProposals } = await renderFilledForm();
    await pressButton(/^Time/);
    await pressButton(/Pick past time/i);

    await pressButton('Send suggestion');

    expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
    expect(listProposals()).toEqual([]);
  });
});
