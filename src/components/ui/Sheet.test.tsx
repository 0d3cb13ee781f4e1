import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { Button } from './Button';
import { Sheet } from './Sheet';

const Stack = createNativeStackNavigator();

test('a sheet closes when another screen opens', async () => {
  const onClose = jest.fn();
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="First">
        {({ navigation }) => (
          <Sheet open onClose={onClose}>
            <Button label="Open" onPress={() => navigation.navigate('Second')} />
          </Sheet>
        )}
      </Stack.Screen>
      <Stack.Screen name="Second">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
