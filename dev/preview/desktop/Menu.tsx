import type { ReactElement } from 'react';

interface MenuProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange(value: Option): void;
}

export function Menu<Option extends string>({
  label,
  options,
  value,
  onChange,
}: MenuProps<Option>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Option)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
