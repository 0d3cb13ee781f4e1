import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { CashOutcome } from './CashOutcome';

test.each([
  ['locked', 800, 'You receive 800 TL'],
  ['locked', -800, 'You pay 800 TL'],
  ['completed', 800, 'You received 800 TL'],
  ['completed', -800, 'You paid 800 TL'],
  ['completed', 0, 'Even trade'],
  ['cancelled', -800, 'Cancelled, nothing to pay'],
] as const)(
  'a %s match with a difference of %d reads "%s"',
  async (state, difference, expected) => {
    await renderWithProviders(<CashOutcome difference={difference} state={state} />);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
