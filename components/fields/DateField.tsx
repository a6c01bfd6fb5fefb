import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { formatCalendarDate, formatLongShowDate } from '../../formatters/dates';
import { usePlatform } from '../../platform/PlatformContext';
import { SelectField } from '../../primitives/SelectField';
import { useDisclosure } from '../../primitives/useDisclosure';

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD, or empty when no date is chosen. */
  date: string;
  onChange: (date: string) => void;
  maximumDate?: string;
  error?: string | null;
}

export function DateField({
  label,
  date,
  onChange,
  maximumDate,
  error,
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform();
  const { isDark } = useTheme();
  const picker = useDisclosure();
  return (
    <>
      <SelectField
        label={label}
        icon="calendar-blank-outline"
        value={date ? formatLongShowDate(date) : null}
        placeholder="Choose a date"
        error={error}
        onPress={picker.onOpen}
      />
      <DatePicker
        isOpen={picker.isOpen}
        title={label}
        date={date || formatCalendarDate(new Date())}
        maximumDate={maximumDate}
        isDark={isDark}
        onCancel={picker.onClose}
        onConfirm={chosenDate => {
          picker.onClose();
          onChange(chosenDate);
        }}
      />
    </>
  );
}
