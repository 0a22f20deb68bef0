import type { ReactElement } from 'react';

type Props<Value> = {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SelectControl<Value extends string>({
  label,
  values,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(values[event.target.selectedIndex] ?? value)}
      >
        {values.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
