import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { formatCalendarDate } from '../../formatters/dates';
import { truncateDate } from '../../model/datePrecision';
import type { DatePrecision, ShowEvent } from '../../model/show';
import { Chip } from '../../primitives/Chip';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { SectionHeader } from '../../primitives/headers';
import { Column, Fill, Row, WrappingRow } from '../../primitives/layout';
import { OptionSheet } from '../../primitives/OptionSheet';
import {
  SegmentedControl,
  type Option,
} from '../../primitives/SegmentedControl';
import { SelectField } from '../../primitives/SelectField';
import { useDisclosure } from '../../primitives/useDisclosure';
import { DateField } from './DateField';

const EARLIEST_YEAR = 1940;

const PRECISION_OPTIONS: Option<DatePrecision>[] = [
  { value: 'day', label: 'Exact day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year only' },
];

const MONTH_OPTIONS: Option<string>[] = Array.from(
  { length: 12 },
  (_, monthIndex) => {
    const month = dayjs(new Date(2000, monthIndex, 1));
    return { value: month.format('MM'), label: month.format('MMMM') };
  },
);

function listYearOptions(latestYear: number): Option<string>[] {
  return Array.from({ length: latestYear - EARLIEST_YEAR + 1 }, (_, index) => {
    const year = String(latestYear - index);
    return { value: year, label: year };
  });
}

type ShowDate = Pick<ShowEvent, 'date' | 'datePrecision'>;

interface ShowDateFieldProps extends ShowDate {
  error: string | null;
  onChange: (value: ShowDate) => void;
}

/** A show's date, as exactly as the user remembers it. */
export function ShowDateField({
  date,
  datePrecision,
  error,
  onChange,
}: ShowDateFieldProps): ReactElement {
  const now = dayjs();
  const today = formatCalendarDate(now.toDate());
  const yesterday = formatCalendarDate(now.subtract(1, 'day').toDate());
  const [year = now.format('YYYY'), month = '01'] = date ? date.split('-') : [];

  // The date before truncation, so that going back to "Exact day" restores the day.
  const [enteredDate, setEnteredDate] = useState(date);

  function changeDate(newDate: string, precision = datePrecision): void {
    setEnteredDate(newDate);
    onChange({
      date: truncateDate(newDate, precision),
      datePrecision: precision,
    });
  }

  return (
    <Column $gap="sm">
      <SectionHeader title="When" />
      <SegmentedControl
        label="How well you know the date"
        options={PRECISION_OPTIONS}
        value={datePrecision}
        onChange={precision => changeDate(enteredDate, precision)}
      />
      {datePrecision === 'day' ? (
        <DateField
          label="Date"
          date={date}
          maximumDate={today}
          onChange={changeDate}
        />
      ) : (
        <Row $gap="sm">
          {datePrecision === 'month' && (
            <OptionField
              label="Month"
              options={MONTH_OPTIONS}
              value={date ? month : null}
              onSelect={newMonth => changeDate(`${year}-${newMonth}-01`)}
            />
          )}
          <OptionField
            label="Year"
            options={listYearOptions(now.year())}
            value={date ? year : null}
            onSelect={newYear => changeDate(`${newYear}-${month}-01`)}
          />
        </Row>
      )}
      {error !== null && <ErrorMessage message={error} />}
      {datePrecision === 'day' && date === '' && (
        <WrappingRow $gap="sm">
          <Chip label="Tonight" onPress={() => changeDate(today)} />
          <Chip label="Last night" onPress={() => changeDate(yesterday)} />
        </WrappingRow>
      )}
    </Column>
  );
}

interface OptionFieldProps {
  label: string;
  options: Option<string>[];
  value: string | null;
  onSelect: (value: string) => void;
}

function OptionField({ label, ...listProps }: OptionFieldProps): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = listProps.options.find(
    option => option.value === listProps.value,
  );
  return (
    <Fill>
      <SelectField
        label={label}
        placeholder={label}
        value={selectedOption?.label ?? listProps.value}
        onPress={sheet.onOpen}
      />
      <OptionSheet {...sheet} {...listProps} title={label} />
    </Fill>
  );
}
