import './support/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../native/ios/DateTimePicker';

function renderPicker(mode: 'date' | 'time', value: string) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker mode={mode} title="Valid from" value={value} {...callbacks} />);
  return callbacks;
}

it.each([
  ['date', '2027-03-28', '2027-04-02'],
  ['time', '09:00', '01:30'],
] as const)('confirms the selected %s on Done', (mode, value, expectedValue) => {
  const { onConfirm } = renderPicker(mode, value);
  const nativeEvent = { timestamp: Date.parse('2027-04-02T01:30:00Z'), utcOffset: 0 };

  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

it('confirms the initial value if the user changes nothing', () => {
  const { onConfirm } = renderPicker('time', '00:00');

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('00:00');
});

it('cancels on Close', () => {
  const { onCancel } = renderPicker('date', '2027-03-28');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
