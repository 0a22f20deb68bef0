import type { ReactElement } from 'react';

type Props = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export default function CheckboxControl({ label, isChecked, onChange }: Props): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
