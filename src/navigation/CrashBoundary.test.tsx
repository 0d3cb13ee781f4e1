import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { CrashBoundary } from './CrashBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const RENDER_ERROR = new Error('Rendering failed.');
const Content = jest.fn();

function renderFailingContent() {
  Content.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  return renderWithProviders(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('reports an error thrown during rendering', async () => {
  const { adapters } = await renderFailingContent();

  expect(adapters.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('hides the splash screen after an error in the first render', async () => {
  await renderFailingContent();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('mounts its children again on restart', async () => {
  await renderFailingContent();
  Content.mockImplementation(() => <Text>Home</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart Denkas' }));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
