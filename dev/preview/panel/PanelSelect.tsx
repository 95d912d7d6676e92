import type { ReactNode } from 'react';

export interface PanelSelectProps<Value> {
  label: string;
  /** Values by the text that the panel shows for them. */
  options: Readonly<Record<string, Value>>;
  initialValue?: Value;
  onChange: (value: Value) => void;
}

export function PanelSelect<Value>({
  label,
  options,
  initialValue,
  onChange,
}: PanelSelectProps<Value>): ReactNode {
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        defaultValue={names.find(name => options[name] === initialValue)}
        onChange={event => onChange(options[event.target.value] as Value)}>
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
