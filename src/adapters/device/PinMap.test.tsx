import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { isMapAvailable, PinMap } from './PinMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

test('without a Google Maps key the map is available only on iOS', () => {
  expect(isMapAvailable()).toBe(Platform.OS === 'ios');
});

test('a press on the map reports its coordinates', () => {
  const onPinChange = jest.fn();
  render(
    <PinMap
      center={{ lat: 41, lng: 29 }}
      pin={null}
      onPinChange={onPinChange}
      accessibilityLabel="Map"
    />,
  );

  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 40.99, longitude: 29.02 } },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 40.99, lng: 29.02 });
});
