import type { ComponentType } from 'react';

/** Dates are calendar dates, YYYY-MM-DD. */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  date: string;
  maximumDate?: string;
  isDark: boolean;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** The system's modal date picker. */
export type DatePicker = ComponentType<DatePickerProps>;
