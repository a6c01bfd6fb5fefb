import dayjs, { type Dayjs } from 'dayjs';
import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../platform/datePicker';
import { SystemDialog } from '../preview/device/SystemDialog';

const FIRST_YEAR = 1950;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function CalendarDialog(props: DatePickerProps): ReactElement {
  const [selected, setSelected] = useState(dayjs(props.date));
  const maximum = props.maximumDate
    ? dayjs(props.maximumDate)
    : dayjs().add(5, 'year');

  function selectDate(date: Dayjs): void {
    setSelected(date.isAfter(maximum) ? maximum : date);
  }

  return (
    <SystemDialog
      label="System date picker"
      colorScheme={props.isDark ? 'dark' : 'light'}
      onCancel={props.onCancel}
    >
      <header>
        <button onClick={props.onCancel}>Cancel</button>
        <h2>{props.title}</h2>
        <button onClick={() => props.onConfirm(selected.format('YYYY-MM-DD'))}>
          Confirm
        </button>
      </header>
      <div className="calendar-menus">
        <select
          aria-label="Month"
          value={selected.month()}
          onChange={event =>
            selectDate(selected.month(Number(event.target.value)))
          }
        >
          {createRange(0, 11).map(monthIndex => (
            <option key={monthIndex} value={monthIndex}>
              {selected.month(monthIndex).format('MMMM')}
            </option>
          ))}
        </select>
        <select
          aria-label="Year"
          value={selected.year()}
          onChange={event =>
            selectDate(selected.year(Number(event.target.value)))
          }
        >
          {createRange(FIRST_YEAR, maximum.year()).map(year => (
            <option key={year}>{year}</option>
          ))}
        </select>
      </div>
      <div className="calendar-days">
        {WEEKDAYS.map(weekday => (
          <span key={weekday}>{weekday}</span>
        ))}
        {createRange(1, selected.date(1).day()).map(columnIndex => (
          <span key={columnIndex} />
        ))}
        {createRange(1, selected.daysInMonth()).map(day => (
          <button
            key={day}
            aria-pressed={day === selected.date()}
            disabled={selected.date(day).isAfter(maximum)}
            onClick={() => selectDate(selected.date(day))}
          >
            {day}
          </button>
        ))}
      </div>
    </SystemDialog>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement | null {
  return props.isOpen ? <CalendarDialog {...props} /> : null;
}
