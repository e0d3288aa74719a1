import { native } from './support/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../native/android/DateTimePicker';
import { flushPromises } from './support/fakeTimers';

function buildPicker(props = {}) {
  return (
    <DateTimePicker
      mode="date"
      title="Valid from"
      value="2027-03-28"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

beforeEach(() => {
  native.RNCDatePicker.open.mockReturnValue(new Promise(jest.fn()));
});

it('opens the dialog at the value, in UTC', () => {
  render(buildPicker());

  expect(native.RNCDatePicker.open.mock.lastCall[0]).toMatchObject({
    value: Date.parse('2027-03-28T12:00:00Z'),
    timeZoneName: 'UTC',
  });
});

it.each([
  { mode: 'date', value: '2027-03-28', module: native.RNCDatePicker, expectedValue: '2027-04-02' },
  { mode: 'time', value: '09:00', module: native.RNCTimePicker, expectedValue: '01:30' },
])('confirms the selected $mode', async ({ mode, value, module, expectedValue }) => {
  const onConfirm = jest.fn();
  module.open.mockResolvedValue({
    action: `${mode}SetAction`,
    timestamp: Date.parse('2027-04-02T01:30:00Z'),
    utcOffset: 0,
  });

  render(buildPicker({ mode, value, onConfirm }));
  await flushPromises();

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('cancels when the dialog is dismissed', async () => {
  const onCancel = jest.fn();
  native.RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });

  render(buildPicker({ onCancel }));
  await flushPromises();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its callbacks change', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(native.RNCDatePicker.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  render(buildPicker());

  screen.unmount();

  expect(native.RNCDatePicker.dismiss).toHaveBeenCalledTimes(1);
});
