import { render } from '@testing-library/react-native';
import NativeDatePicker from 'react-native-date-picker';
import { DatePicker } from './DatePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));

async function renderPicker(props) {
  await render(<DatePicker isOpen title="Date" date="2001-07-06" {...props} />);
  return NativeDatePicker.mock.lastCall[0];
}

test('opens at local noon of the calendar date', async () => {
  const nativeProps = await renderPicker();

  expect(nativeProps.date).toEqual(new Date(2001, 6, 6, 12));
});

test('allows the whole of maximumDate', async () => {
  const nativeProps = await renderPicker({ maximumDate: '2001-07-06' });

  expect(nativeProps.maximumDate).toEqual(
    new Date(2001, 6, 6, 23, 59, 59, 999),
  );
});

test.each([0, 23])('confirms the local date at hour %i', async hour => {
  const onConfirm = jest.fn();
  const nativeProps = await renderPicker({ onConfirm });

  nativeProps.onConfirm(new Date(2001, 6, 7, hour, 30));

  expect(onConfirm).toHaveBeenCalledWith('2001-07-07');
});
