import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../datePicker';

/** The picker takes instants. Local noon exists on every day, also when clocks change. */
function toLocalNoon(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

function toEndOfDay(date: string): Date {
  return dayjs(date).endOf('day').toDate();
}

export function DatePicker({
  isOpen,
  title,
  date,
  maximumDate,
  isDark,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement | null {
  // A closed picker is unmounted, because each instance removes the Android
  // event listeners of all other instances when it renders.
  if (!isOpen) {
    return null;
  }
  return (
    <NativeDatePicker
      modal
      open
      mode="date"
      title={title}
      theme={isDark ? 'dark' : 'light'}
      date={toLocalNoon(date)}
      maximumDate={maximumDate ? toEndOfDay(maximumDate) : undefined}
      onConfirm={instant => onConfirm(dayjs(instant).format('YYYY-MM-DD'))}
      onCancel={onCancel}
    />
  );
}
