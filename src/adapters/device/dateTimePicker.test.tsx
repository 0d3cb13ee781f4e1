import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const PICKED_DATE = new Date('2027-03-12T21:30:00Z');

function createPicker(handlers = { onChange: jest.fn(), onClose: jest.fn() }) {
  return (
    <dateTimePicker.Picker
      mode="time"
      value={new Date(0)}
      timeZone="Europe/Istanbul"
      accessibilityLabel="Time"
      {...handlers}
    />
  );
}

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(createPicker(handlers));
  return { picker: screen.getByLabelText('Time'), ...handlers };
}

test('the native picker uses the given time zone', () => {
  expect(renderPicker().picker).toHaveProp('timeZoneName', 'Europe/Istanbul');
});

test('a picked value is reported', () => {
  const { picker, onChange } = renderPicker();

  fireEvent(picker, 'valueChange', {}, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

test('only the Android dialog closes after a pick', () => {
  const { picker, onClose } = renderPicker();

  fireEvent(picker, 'valueChange', {}, PICKED_DATE);

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('only the Android dialog keeps its handler when the parent renders again', () => {
  const { onValueChange } = renderPicker().picker.props;

  screen.rerender(createPicker());

  expect(screen.getByLabelText('Time').props.onValueChange === onValueChange).toBe(
    Platform.OS === 'android',
  );
});
